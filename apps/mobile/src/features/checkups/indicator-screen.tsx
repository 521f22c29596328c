import { measurements } from '@campus/contract/records';
import { indicatorGuide } from '@campus/domain/checkup-guide';
import {
  bmiOf,
  flagOf,
  historyOf,
  shownIndicators,
  shownRange,
  shownUnit,
  shownValue,
  trendOf,
  type IndicatorCode,
  type Trend,
} from '@campus/domain/checkups';
import type { Point } from '@campus/domain/charts';
import { meanOf, type MeasurementType, type Quantity } from '@campus/domain/records';
import { localInstant, yearOf } from '@campus/domain/time';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { usePreferences, useProfile } from '@/features/accounts';
import { readTotals } from '@/features/records';
import { useStoreQuery, useToday } from '@/platform/data';
import { formatNumber, formatWhen, said, t } from '@/platform/i18n';
import { Caption, Card, Checkbox, EmptyState, Figure, Notice, Screen, Stack, Text } from '@/ui';
import { Chart, type Series } from '@/ui/chart';
import { changeText, flagText, nameOf, rangeText, useCheckups, useLens } from './lens';

const AT_HOME: Partial<Record<IndicatorCode, [MeasurementType, Quantity]>> = {
  SBP: ['bp', 'systolic'],
  DBP: ['bp', 'diastolic'],
  GLU: ['glucose', 'fasting'],
  BMI: ['weight', 'weight'],
};

/** Each year's average of the member's own readings. */
function useHomePoints(code: IndicatorCode, years: number[], isWanted: boolean): Point[] {
  const heightCm = useProfile()?.heightCm ?? NaN;
  const [type, quantity] = AT_HOME[code] ?? [];
  const spans = years.map((year) => ({
    since: localInstant(`${year}-01-01`),
    until: localInstant(`${year + 1}-01-01`),
  }));
  const { data } = useStoreQuery(['home-years', isWanted && type, years], [measurements], async (store) =>
    isWanted && type ? readTotals(store, type, spans) : [],
  );
  return years.flatMap((x, index) => {
    const mean = quantity && meanOf(data?.[index], quantity);
    return mean === undefined ? [] : [{ x, y: code === 'BMI' ? bmiOf(mean, heightCm) : mean }];
  });
}

function TrendChart({
  code,
  trend: { firstYear, lastYear, points },
}: {
  code: IndicatorCode;
  trend: Trend;
}): ReactElement {
  const lens = useLens();
  const thisYear = yearOf(useToday());
  const [withHome, setWithHome] = useState(false);
  const years = Array.from(
    { length: Math.max(lastYear, withHome ? thisYear : 0) - firstYear + 1 },
    (_, index) => firstYear + index,
  );
  const home = useHomePoints(code, years, withHome);
  const series: Series[] = [
    {
      name: t('Checkups', '검진'),
      color: 'action',
      joinWithin: 1,
      points: points.map((point) => ({
        x: yearOf(point.date),
        y: shownValue(lens, code, point.value),
        flag: flagText(lens, code, point),
      })),
    },
    {
      name: t('At home, yearly average', '집에서 잰 연평균'),
      color: 'activity',
      dashed: true,
      joinWithin: 1,
      points: home.map(({ x, y }) => ({ x, y: shownValue(lens, code, y) })),
    },
  ];
  return (
    <>
      <Chart
        title={nameOf(code)}
        series={series.filter((one) => one.points.length > 0)}
        band={shownRange(lens, code)}
        formatY={(y) => `${formatNumber(y, 2)} ${shownUnit(lens, code)}`}
        x={{ from: firstYear, to: years.at(-1) ?? lastYear, ticks: years, tick: String, describe: String }}
      />
      <Caption>
        {t(
          `The shaded band is the reference range: ${rangeText(lens, code)}. Rings mark results outside it.`,
          `색칠한 부분이 참고 범위(${rangeText(lens, code)})예요. 범위를 벗어난 결과는 고리로 표시했어요.`,
        )}
      </Caption>
      {AT_HOME[code] && (
        <Checkbox
          label={t('Show my home readings', '집에서 잰 기록 함께 보기')}
          detail={
            withHome && home.length === 0 ? t('None in these years', '이 기간에는 기록이 없어요') : undefined
          }
          value={withHome}
          onChange={setWithHome}
        />
      )}
    </>
  );
}

export default function IndicatorScreen(): ReactElement {
  const lens = useLens();
  const asked = useLocalSearchParams<{ code: string }>().code;
  const code = shownIndicators(usePreferences().hideWeightAndDiet).find((one) => one === asked);
  const { data: checkups, isLoading } = useCheckups();
  const [latest, before] = code ? historyOf(checkups, code).reverse() : [];
  if (!code || !latest) {
    return (
      <Screen title={t('Checkups', '건강검진')} parent="/checkups" loading={isLoading}>
        <EmptyState
          icon="chartLine"
          title={t('No checkup has this result yet', '아직 이 항목의 결과가 없어요')}
        />
      </Screen>
    );
  }
  const flag = flagText(lens, code, latest);
  const trend = trendOf(checkups, code);
  return (
    <Screen title={nameOf(code, latest.fastingUnknown)} parent="/checkups">
      <Card>
        <Stack gap={0}>
          <Caption>{formatWhen(latest.date)}</Caption>
          <Figure
            value={formatNumber(shownValue(lens, code, latest.value), 2)}
            unit={shownUnit(lens, code)}
          />
          <Text color={flag?.color ?? 'action'} bold>
            {[flag?.text ?? t('In range', '참고 범위 안'), changeText(lens, code, latest, before)]
              .filter(Boolean)
              .join(', ')}
          </Text>
        </Stack>
        {trend.points.length > 0 && <TrendChart code={code} trend={trend} />}
      </Card>
      {flagOf(lens, code, latest.value)?.seeClinician && !latest.fastingUnknown && (
        <Notice
          tone="caution"
          text={t(
            'A result at this level is worth showing to a clinician, if you have not yet.',
            '아직 진료를 받지 않았다면 이 결과를 의료진에게 보여 주세요.',
          )}
        />
      )}
      {trend.points.some(({ fastingUnknown }) => fastingUnknown) && (
        <Notice
          text={t(
            'The source did not say whether you were fasting for some of these. After a meal, a higher value is normal.',
            '일부 결과는 공복 여부가 적혀 있지 않아요. 식후라면 더 높게 나오는 것이 정상이에요.',
          )}
        />
      )}
      <Card title={t('What it is', '어떤 수치인가요')}>
        <Text>{said(indicatorGuide[code])}</Text>
      </Card>
    </Screen>
  );
}
