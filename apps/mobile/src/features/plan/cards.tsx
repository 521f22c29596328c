import { planItems } from '@campus/contract/plan';
import { planItemId, tickId } from '@campus/domain/plan';
import { weekdayOf, weekStartOf } from '@campus/domain/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useRow, useStore, useToday } from '@/platform/data';
import { formatWhen, t } from '@/platform/i18n';
import { attempt, Button, Caption, Card, Checkbox, space, Stack, Text, toast } from '@/ui';
import { EVERY_DAY } from '@/ui/weekday-field';
import { setTick, useCopyOfLastPlan, useWeek } from './week';

export function TodayCard(): ReactElement {
  const store = useStore();
  const today = useToday();
  const day = weekdayOf(today);
  const { items, ticks, isLoading } = useWeek(weekStartOf(today));
  const copy = useCopyOfLastPlan(weekStartOf(today));
  const due = items.filter(({ data }) => data.days.includes(day));
  return (
    <Card
      gap={1}
      title={t('Today', '오늘')}
      action={
        <Button kind="plain" label={t('Weekly plan', '주간 계획')} onPress={() => router.push('/plan')} />
      }
    >
      <Caption>{formatWhen(today, 'longDay')}</Caption>
      {due.map((item) => (
        <Checkbox
          key={item.id}
          label={item.data.text}
          detail={item.data.target}
          value={ticks.has(tickId(item.id, day))}
          onChange={(isDone) => setTick(store, item, day, isDone)}
        />
      ))}
      {due.length === 0 && !isLoading && (
        <Text color="muted">
          {t(
            'No plan items for today – add a small habit to your week.',
            '오늘은 계획이 없어요. 작은 습관 하나를 추가해 보세요.',
          )}
        </Text>
      )}
      {items.length === 0 && copy && (
        <Stack style={{ paddingTop: space(2) }}>
          <Button kind="secondary" label={t('Keep your last plan', '지난 계획 이어 가기')} onPress={copy} />
        </Stack>
      )}
    </Card>
  );
}

/** Plans the text for the days that are left of this week. */
export function AddToPlanButton({ text }: { text: string }): ReactElement {
  const store = useStore();
  const today = useToday();
  const weekStart = weekStartOf(today);
  const id = planItemId(weekStart, text);
  const isPlanned = useRow(planItems, id).data !== undefined;
  const add = (): void =>
    attempt(
      store
        .put(planItems, id, { weekStart, text, days: EVERY_DAY.slice(weekdayOf(today)) })
        .then(() => toast(t('Added to this week’s plan', '이번 주 계획에 추가했어요'))),
    );
  return isPlanned ? (
    <Button
      kind="plain"
      icon="check"
      label={t('In your plan', '계획에 있어요')}
      onPress={() => router.push('/plan')}
    />
  ) : (
    <Button kind="secondary" icon="plus" label={t('Add to plan', '계획에 추가')} onPress={add} />
  );
}
