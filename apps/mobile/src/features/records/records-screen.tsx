import type { Row as Stored } from '@campus/contract';
import { measurements } from '@campus/contract/records';
import type { Measurement, MeasurementType } from '@campus/domain/records';
import { router, useLocalSearchParams } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { usePreferences } from '@/features/accounts';
import { Adherence } from '@/features/medications';
import { useGrowingRows, useStore } from '@/platform/data';
import { formatWhen, t } from '@/platform/i18n';
import {
  Button,
  Caption,
  Card,
  Chips,
  EmptyState,
  IconButton,
  LARGE_TEXT,
  ListRow,
  Row,
  Screen,
  Skeleton,
  Stack,
  Text,
  removeWithUndo,
  useTextScale,
} from '@/ui';
import { LongList } from '@/ui/long-list';
import { SwipeRow } from '@/ui/swipe-row';
import { describeRecord, typeIcons, typeNames, typeOptions } from './describe';
import { Latest } from './latest';
import { RecordChart } from './record-chart';
import RecordSheet from './record-sheet';

/** How far back the latest reading looks for one of its kind. */
const COMPARED_AMONG = 20;
/** Roughly, of the card with the chart. */
const CARD_HEIGHT = 440;

const RecordRow = memo(function RecordRow({
  row,
  onEdit,
}: {
  row: Stored<Measurement>;
  onEdit: (row: Stored<Measurement>) => void;
}): ReactElement {
  const { id, data } = row;
  const edit = (): void => onEdit(row);
  const store = useStore();
  const { title, kind } = describeRecord(data, usePreferences());
  const isLarge = useTextScale() >= LARGE_TEXT;
  const remove = (): void => removeWithUndo(store, measurements, { id, data });
  return (
    <SwipeRow onEdit={edit} onDelete={remove}>
      <Row wrap gap={0} testID="record" style={{ justifyContent: 'flex-end' }}>
        <Stack gap={0} style={isLarge ? { width: '100%' } : { flex: 1 }}>
          <Text bold>{title}</Text>
          <Caption>{[formatWhen(data.takenAt, 'fullMoment'), kind].filter(Boolean).join(' · ')}</Caption>
          {data.note ? (
            <Caption color="text" numberOfLines={2}>
              {data.note}
            </Caption>
          ) : null}
        </Stack>
        {data.type === 'diet' && data.foods.length > 0 && (
          <IconButton
            icon="activity"
            color="muted"
            label={t(`Open in the simulator: ${title}`, `시뮬레이터에서 열기: ${title}`)}
            onPress={() => router.navigate({ pathname: '/simulator', params: { record: id } })}
          />
        )}
        <IconButton icon="pencil" color="muted" label={t(`Edit ${title}`, `${title} 수정`)} onPress={edit} />
        <IconButton
          icon="trash"
          color="muted"
          label={t(`Delete ${title}`, `${title} 삭제`)}
          onPress={remove}
        />
      </Row>
    </SwipeRow>
  );
});

const TypeTabs = memo(function TypeTabs({ type }: { type: MeasurementType }): ReactElement {
  return (
    <Chips
      bare
      label={t('Type', '종류')}
      options={typeOptions(usePreferences())}
      value={type}
      onChange={(chosen) => router.setParams({ type: chosen })}
    />
  );
});

/** It follows the store by itself, so a new row need not wait for it to be drawn. */
const Trend = memo(function Trend({ type }: { type: MeasurementType }): ReactElement {
  return (
    <RecordChart
      type={type}
      footer={type === 'medication' ? (days) => <Adherence days={days} /> : undefined}
    />
  );
});

function RecordList({
  type,
  onEdit,
}: {
  type: MeasurementType;
  onEdit: (row: Stored<Measurement>) => void;
}): ReactElement {
  const { data: rows, isLoading, more } = useGrowingRows(measurements, type);
  const latest = rows[0]?.data;
  const header = isLoading ? (
    <Skeleton heights={[CARD_HEIGHT]} />
  ) : (
    <Card>
      {latest ? (
        <>
          <Latest record={latest} earlier={rows.slice(1, COMPARED_AMONG).map(({ data }) => data)} />
          <Trend type={type} />
        </>
      ) : (
        <EmptyState
          icon={typeIcons[type]}
          color={type}
          title={t('No records yet – add your first', '아직 기록이 없어요. 첫 기록을 남겨 보세요')}
          text={t(
            'Or import them from another app or a spreadsheet.',
            '다른 앱이나 스프레드시트에서 가져올 수도 있어요.',
          )}
        />
      )}
      {type === 'medication' && (
        <ListRow
          icon="calendarDays"
          color="medication"
          title={t('Medication schedules', '복약 일정')}
          href="/medications"
        />
      )}
    </Card>
  );
  return (
    <LongList
      items={rows}
      header={
        <>
          <TypeTabs type={type} />
          {header}
        </>
      }
      headerHeight={CARD_HEIGHT}
      onEndReached={more}
      renderItem={(row) => <RecordRow row={row} onEdit={onEdit} />}
    />
  );
}

export default function RecordsScreen(): ReactElement {
  const asked = useLocalSearchParams<{ type?: string }>().type;
  const options = typeOptions(usePreferences());
  const type = (options.find(({ value }) => value === asked) ?? options[0])?.value ?? 'bp';
  const [sheet, setSheet] = useState<{ editing?: Stored<Measurement> }>();
  const name = typeNames()[type];
  return (
    <Screen
      fill
      title={t('Records', '기록')}
      actions={
        <IconButton
          icon="fileUp"
          label={t('Import a file', '파일 가져오기')}
          onPress={() => router.push('/import')}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t(`Add ${type === 'diet' ? 'a meal' : name.toLowerCase()}`, `${name} 추가`)}
          onPress={() => setSheet({})}
        />
      }
    >
      <RecordList key={type} type={type} onEdit={(editing) => setSheet({ editing })} />
      {sheet && <RecordSheet type={type} editing={sheet.editing} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
