import type { Row as Stored } from '@campus/contract';

import { canTick, completionOf, tickId, type PlanItem } from '@campus/domain/plan';
import { addDays, weekStartOf } from '@campus/domain/time';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useStore, useToday } from '@/platform/data';
import { formatWhen, t } from '@/platform/i18n';
import {
  Button,
  Caption,
  Card,
  Checkbox,
  EmptyState,
  Figure,
  IconButton,
  LARGE_TEXT,
  Mark,
  ProgressBar,
  Row,
  Screen,
  space,
  Stack,
  Text,
  Toggle,
  useTextScale,
} from '@/ui';
import { EVERY_DAY, weekdayName } from '@/ui/weekday-field';
import { ItemSheet } from './item-sheet';
import { setTick, useCopyOfLastPlan, useWeek } from './week';

/** Seven targets of 44 px, and the margins. */
const GRID_WIDTH = 356;

function ItemCard({
  item,
  ticks,
  onEdit,
}: {
  item: Stored<PlanItem>;
  ticks: Set<string>;
  onEdit: () => void;
}): ReactElement {
  const store = useStore();
  const today = useToday();
  const [{ width }, scale] = [useWindowDimensions(), useTextScale()];
  const { text, target, days, weekStart } = item.data;
  const stateOf = (day: number) => ({
    checked: ticks.has(tickId(item.id, day)),
    disabled: !canTick(item.data, day, today),
  });
  return (
    <Card gap={0} style={{ padding: space(2) }}>
      <Row style={{ paddingLeft: space(2) }}>
        <Stack gap={0} grow>
          <Text bold>{text}</Text>
          {target ? <Caption>{target}</Caption> : null}
        </Stack>
        <IconButton icon="pencil" color="muted" label={t(`Edit ${text}`, `${text} 수정`)} onPress={onEdit} />
      </Row>
      {width >= GRID_WIDTH && scale < LARGE_TEXT ? (
        <Row gap={0}>
          {EVERY_DAY.map((day) => {
            const state = stateOf(day);
            const name = <Caption bold={addDays(weekStart, day) === today}>{weekdayName(day)}</Caption>;
            return days.includes(day) ? (
              <Toggle
                key={day}
                role="checkbox"
                label={`${weekdayName(day)}, ${text}`}
                {...state}
                onPress={() => setTick(store, item, day, !state.checked)}
                style={{ flex: 1, flexDirection: 'column', gap: space(1), paddingVertical: space(1) }}
              >
                {name}
                <Mark checked={state.checked} />
              </Toggle>
            ) : (
              <Stack
                key={day}
                gap={1}
                grow
                style={{ alignItems: 'center', alignSelf: 'flex-start', paddingVertical: space(1) }}
              >
                {name}
                <Caption>–</Caption>
              </Stack>
            );
          })}
        </Row>
      ) : (
        <Stack gap={0} style={{ paddingLeft: space(2) }}>
          {days.map((day) => (
            <Checkbox
              key={day}
              label={formatWhen(addDays(weekStart, day), 'longDay')}
              value={stateOf(day).checked}
              disabled={stateOf(day).disabled}
              onChange={(isDone) => setTick(store, item, day, isDone)}
            />
          ))}
        </Stack>
      )}
    </Card>
  );
}

export default function PlanScreen(): ReactElement {
  const [offset, setOffset] = useState(0);
  const weekStart = addDays(weekStartOf(useToday()), 7 * offset);
  const { items, ticks, isLoading } = useWeek(weekStart);
  const copy = useCopyOfLastPlan(weekStart);
  const [sheet, setSheet] = useState<{ editing?: Stored<PlanItem> }>();
  const { done, scheduled, percent } = completionOf(items, ticks);

  return (
    <Screen
      title={t('Weekly plan', '주간 계획')}
      parent="/"
      footer={<Button icon="plus" label={t('Add an item', '계획 추가')} onPress={() => setSheet({})} />}
    >
      <Card>
        <Row spread>
          <IconButton
            icon="chevronLeft"
            label={t('Previous week', '지난주')}
            onPress={() => setOffset(offset - 1)}
          />
          <Text
            bold
            centered
          >{`${formatWhen(weekStart, 'day')} – ${formatWhen(addDays(weekStart, 6), 'day')}`}</Text>
          <IconButton
            icon="chevronRight"
            label={t('Next week', '다음 주')}
            disabled={offset > 0}
            onPress={() => setOffset(offset + 1)}
          />
        </Row>
        {items.length > 0 && (
          <>
            <Figure
              value={`${percent}%`}
              unit={t(`${done} of ${scheduled} done`, `${scheduled}번 중 ${done}번 완료`)}
            />
            <ProgressBar label={t('Weekly completion', '주간 달성률')} percent={percent} />
          </>
        )}
        {items.length === 0 && !isLoading && (
          <EmptyState
            icon="calendarDays"
            title={t(
              'Nothing planned yet – add one small habit',
              '아직 계획이 없어요. 작은 습관 하나를 추가해 보세요',
            )}
          />
        )}
        {copy && offset >= 0 && (
          <Button kind="secondary" label={t('Copy your last plan', '지난 계획 복사')} onPress={copy} />
        )}
      </Card>
      {items.map((item) => (
        <ItemCard key={item.id} item={item} ticks={ticks} onEdit={() => setSheet({ editing: item })} />
      ))}
      {sheet && (
        <ItemSheet weekStart={weekStart} editing={sheet.editing} onClose={() => setSheet(undefined)} />
      )}
    </Screen>
  );
}
