import { planItems, planTicks } from '@campus/contract/plan';
import { ledger } from '@campus/contract/points';
import { measurements } from '@campus/contract/records';
import { completionOf } from '@campus/domain/plan';
import {
  GUIDELINE_MINUTES,
  meanOf,
  toShown,
  type Quantity,
  type Totals,
  type Unit,
} from '@campus/domain/records';
import { addDays, localInstant, weekStartOf, type IsoDate } from '@campus/domain/time';
import type { LocalStore } from '@campus/sync';
import type { ReactElement } from 'react';
import { usePreferences } from '@/features/accounts';
import { readWeek } from '@/features/plan';
import { daySpan, formatIn, readTotals } from '@/features/records';
import { useStoreQuery, useToday } from '@/platform/data';
import { formatNumber, formatPoints, t } from '@/platform/i18n';
import { Caption, Card, ListRow, ProgressBar, Row, Stack, Text, type Color } from '@/ui';

async function readReview(store: LocalStore, weekStart: IsoDate) {
  const [last, current]: [Totals, Totals] = [{}, {}];
  for (const type of ['weight', 'bp', 'glucose', 'activity'] as const) {
    const [before, now] = await readTotals(store, type, [
      daySpan(addDays(weekStart, -7), 7),
      daySpan(weekStart, 7),
    ]);
    Object.assign(last, before);
    Object.assign(current, now);
  }
  const { items, ticks } = await readWeek(store, weekStart);
  const entries = await store.list(ledger, { from: localInstant(weekStart) });
  const earned = entries.reduce(
    (sum, { data }) => sum + (data.delta > 0 && data.reason !== 'refund' ? data.delta : 0),
    0,
  );
  return { last, current, earned, plan: completionOf(items, ticks) };
}

const Goal = ({
  label,
  figure,
  percent,
  color,
}: {
  label: string;
  figure: string;
  percent: number;
  color?: Color;
}): ReactElement => (
  <Stack gap={1}>
    <Row spread wrap>
      <Text>{label}</Text>
      <Caption>{figure}</Caption>
    </Row>
    <ProgressBar label={label} percent={percent} color={color} />
  </Stack>
);

export function WeeklyReview(): ReactElement | null {
  const weekStart = weekStartOf(useToday());
  const { weightUnit, glucoseUnit, hideWeightAndDiet } = usePreferences();
  const { data } = useStoreQuery(
    ['review', weekStart],
    [measurements, planItems, planTicks, ledger],
    (store) => readReview(store, weekStart),
  );
  if (!data) return null;
  const { last, current, earned, plan } = data;
  const minutes = current.guidelineMinutes?.sum ?? 0;
  const averages: [Quantity, string, Unit][] = [
    ['weight', t('Average weight', '평균 체중'), weightUnit],
    ['systolic', t('Average upper pressure', '평균 수축기 혈압'), 'mmHg'],
    ['diastolic', t('Average lower pressure', '평균 이완기 혈압'), 'mmHg'],
    ['fasting', t('Average fasting sugar', '평균 공복 혈당'), glucoseUnit],
    ['postMeal', t('Average sugar after meals', '평균 식후 혈당'), glucoseUnit],
  ];
  function against(now: number, before: number | undefined, unit: Unit): string | undefined {
    if (before === undefined) return undefined;
    const change = toShown(now, unit) - toShown(before, unit);
    const amount = formatNumber(Math.abs(change), 1);
    if (change === 0) return t('Same as last week', '지난주와 같아요');
    return change > 0
      ? t(`${amount} above last week`, `지난주보다 ${amount} 높아요`)
      : t(`${amount} below last week`, `지난주보다 ${amount} 낮아요`);
  }
  return (
    <Card
      title={t('This week', '이번 주')}
      action={
        earned > 0 && <Caption>{t(`${formatPoints(earned)} earned`, `${formatPoints(earned)} 적립`)}</Caption>
      }
    >
      {plan.scheduled > 0 && (
        <Goal
          label={t('Plan', '계획')}
          figure={t(`${plan.done} of ${plan.scheduled} done`, `${plan.scheduled}번 중 ${plan.done}번 완료`)}
          percent={plan.percent}
        />
      )}
      <Goal
        label={t('Activity', '신체 활동')}
        color="activity"
        figure={t(
          `${minutes} of the guideline’s ${GUIDELINE_MINUTES} minutes`,
          `권장 ${GUIDELINE_MINUTES}분 중 ${minutes}분`,
        )}
        percent={(100 * minutes) / GUIDELINE_MINUTES}
      />
      {averages.map(([quantity, name, unit]) => {
        const mean = quantity === 'weight' && hideWeightAndDiet ? undefined : meanOf(current, quantity);
        return (
          mean !== undefined && (
            <ListRow key={quantity} title={name} detail={against(mean, meanOf(last, quantity), unit)}>
              <Text bold>{formatIn(mean, unit)}</Text>
            </ListRow>
          )
        );
      })}
    </Card>
  );
}
