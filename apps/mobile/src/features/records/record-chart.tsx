import { measurements } from '@campus/contract/records';
import { meanOf, toShown, type MeasurementType, type Quantity } from '@campus/domain/records';
import { dayNumber, fromDayNumber } from '@campus/domain/time';
import { useState, type ReactElement } from 'react';
import { usePreferences } from '@/features/accounts';
import { useStoreQuery, useToday } from '@/platform/data';
import { formatNumber, formatWhen, t } from '@/platform/i18n';
import { Caption, Chips, Stack, type Color } from '@/ui';
import { Chart, type Series } from '@/ui/chart';
import { contextNames, statusNames, typeNames } from './describe';
import { daySpan, RANGES, readTotals, startsOf } from './totals';
import { unitOf } from './typed-record';

/** The axis reaches this share either side of a reading, so that a small change looks small. */
const LEAST_SWING = 0.02;

const linesOf = (
  type: MeasurementType,
): { quantity: Quantity; name: string; dashed?: boolean; color?: Color }[] =>
  ({
    weight: [{ quantity: 'weight', name: typeNames().weight }] as const,
    bp: [
      { quantity: 'systolic', name: t('Upper', '수축기') },
      { quantity: 'diastolic', name: t('Lower', '이완기'), dashed: true },
    ] as const,
    glucose: [
      { quantity: 'fasting', name: contextNames().fasting },
      { quantity: 'postMeal', name: contextNames().postMeal, dashed: true },
      { quantity: 'none', name: contextNames().none, color: 'muted' },
    ] as const,
    medication: [
      { quantity: 'taken', name: statusNames().taken },
      { quantity: 'skipped', name: statusNames().skipped, color: 'muted', dashed: true },
    ] as const,
    diet: [{ quantity: 'meals', name: t('Meals logged', '기록한 끼니') }] as const,
    activity: [{ quantity: 'minutes', name: typeNames().activity }] as const,
  })[type].slice();

export function RecordChart({
  type,
  footer,
}: {
  type: MeasurementType;
  footer?: (days: number) => ReactElement;
}): ReactElement {
  const unit = unitOf(type, usePreferences());
  const today = useToday();
  const [range, setRange] = useState<keyof typeof RANGES>('month');
  const { steps, days, tickEvery, tick } = RANGES[range];
  const starts = startsOf(range, today);
  const last = starts.at(-1) ?? today;
  const { data: totals, isLoading } = useStoreQuery(
    ['record-chart', type, range, today],
    [measurements],
    (store) =>
      readTotals(
        store,
        type,
        starts.map((start) => daySpan(start, days)),
      ),
  );

  const isReading = type === 'weight' || type === 'bp' || type === 'glucose';
  const series = linesOf(type)
    .map(({ quantity, name, dashed, color = type }): Series => ({
      name,
      color,
      dashed,
      shape: isReading || dashed ? 'dots' : 'bars',
      joinWithin: isReading ? undefined : 0,
      points: starts.flatMap((start, index) => {
        const value = isReading ? meanOf(totals?.[index], quantity) : totals?.[index]?.[quantity]?.sum;
        return value === undefined ? [] : [{ x: dayNumber(start), y: toShown(value, unit) }];
      }),
    }))
    .filter(({ points }) => points.length > 0);
  const first = series[0]?.points[0]?.y ?? 0;
  const what = isReading
    ? days === 1
      ? t('Daily average', '하루 평균')
      : t('Weekly average', '주간 평균')
    : days === 1
      ? t('Daily total', '하루 합계')
      : t('Weekly total', '주간 합계');
  const suffix = isReading ? ` ${unit}` : type === 'activity' ? t(' min', '분') : '';

  return (
    <Stack>
      <Chips
        bare
        label={t('Period', '기간')}
        value={range}
        onChange={setRange}
        options={[
          { value: 'week', label: t('7 days', '7일') },
          { value: 'month', label: t('30 days', '30일') },
          { value: 'year', label: t('1 year', '1년') },
        ]}
      />
      {series.length > 0 ? (
        <>
          <Caption>
            {[what, series.length === 1 && series[0]?.name, suffix.trim()].filter(Boolean).join(' · ')}
          </Caption>
          <Chart
            title={`${typeNames()[type]}: ${what}`}
            series={series}
            include={isReading ? [first * (1 - LEAST_SWING), first * (1 + LEAST_SWING)] : [0, 3]}
            formatY={(y) => formatNumber(y, 1) + suffix}
            x={{
              from: dayNumber(starts[0] ?? last),
              to: dayNumber(last),
              ticks: starts.filter((_, index) => (steps - 1 - index) % tickEvery === 0).map(dayNumber),
              tick: (x) => formatWhen(fromDayNumber(x), tick),
              describe: (x) =>
                days === 1
                  ? formatWhen(fromDayNumber(x), 'day')
                  : t(`Week of ${formatWhen(fromDayNumber(x))}`, `${formatWhen(fromDayNumber(x))} 주`),
            }}
          />
        </>
      ) : (
        <Caption centered style={{ minHeight: isLoading ? 260 : 0 }}>
          {isLoading ? '' : t('Nothing recorded in this period.', '이 기간에는 기록이 없어요.')}
        </Caption>
      )}
      {footer?.(steps * days)}
    </Stack>
  );
}
