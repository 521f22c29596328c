import { ApiError } from '@campus/contract';
import { measurements } from '@campus/contract/records';
import type { Measurement } from '@campus/domain/records';
import type { RefusedEdit } from '@campus/sync';
import { useState, type ReactElement } from 'react';
import { usePreferences } from '@/features/accounts';
import { describeRecord, RecordSheet } from '@/features/records';
import { useRefusedEdits, useStore } from '@/platform/data';
import { errorText } from '@/platform/errors';
import { formatWhen, t } from '@/platform/i18n';
import { attempt, Button, Card, EmptyState, ListRow, Notice, Screen } from '@/ui';

/** What the member wrote in a plan item, schedule or checkup, by which to know it again. */
function wordsIn(data: unknown): string {
  const { text, name, date } = Object(data) as Record<string, unknown>;
  return [text, name, date].filter((part) => typeof part === 'string').join(' · ');
}

function RefusedCard({
  edit,
  onFix,
}: {
  edit: RefusedEdit;
  onFix: (record: Measurement) => void;
}): ReactElement {
  const store = useStore();
  const units = usePreferences();
  const record =
    edit.collection === measurements.name ? measurements.schema.safeParse(edit.data).data : undefined;
  const dismiss = (): void => attempt(store.dismiss(edit.entry));
  const reason =
    edit.reason === 'in_future'
      ? t(
          'Its date is in the future. This device’s clock may have been wrong.',
          '날짜가 미래로 되어 있어요. 기기의 시계가 틀렸을 수 있어요.',
        )
      : edit.reason === 'account_full'
        ? errorText(new ApiError(413, edit.reason, ''))
        : t(
            `The server did not accept its values. (${edit.reason})`,
            `서버가 이 값을 받지 않았어요. (${edit.reason})`,
          );
  return (
    <Card>
      <ListRow
        title={record ? describeRecord(record, units).title : t('An edit', '변경 사항')}
        detail={record ? formatWhen(record.takenAt, 'fullMoment') : wordsIn(edit.data)}
      />
      <Notice tone="caution" text={reason} />
      {record && <Button label={t('Fix and save', '고쳐서 저장')} onPress={() => onFix(record)} />}
      <Button kind="plain" label={t('Discard', '버리기')} onPress={dismiss} />
    </Card>
  );
}

export default function AttentionScreen(): ReactElement {
  const store = useStore();
  const refused = useRefusedEdits();
  // The sheet outlives its card, since a fixed reading may need its safety advice.
  const [fixing, setFixing] = useState<{ edit: RefusedEdit; record: Measurement }>();
  return (
    <Screen title={t('Needs attention', '확인 필요')} parent="/">
      {refused.length === 0 && (
        <EmptyState icon="check" title={t('Nothing needs your attention', '확인할 내용이 없어요')} />
      )}
      {refused.map((edit) => (
        <RefusedCard key={edit.entry} edit={edit} onFix={(record) => setFixing({ edit, record })} />
      ))}
      {fixing && (
        <RecordSheet
          type={fixing.record.type}
          editing={{ id: fixing.edit.id, data: fixing.record }}
          onSaved={() => attempt(store.dismiss(fixing.edit.entry))}
          onClose={() => setFixing(undefined)}
        />
      )}
    </Screen>
  );
}
