import type { Row } from '@campus/contract';
import { measurements } from '@campus/contract/records';
import {
  NOTE_MAX_LENGTH,
  safetyAdvice,
  type Measurement,
  type MeasurementType,
} from '@campus/domain/records';
import { useState, type ReactElement } from 'react';
import { usePreferences } from '@/features/accounts';
import { AFTER_PAINT, newId, useStore } from '@/platform/data';
import { t } from '@/platform/i18n';
import { Chips, Columns, TextField, toast } from '@/ui';
import { FormSheet, useFields } from '@/ui/form';
import { WhenField } from '@/ui/when-field';
import { announceSaved } from './announce';
import { typeNames, typeOptions } from './describe';
import { RecordFields } from './record-fields';
import { SafetySheet } from './safety-sheet';
import { readRecord, typedRecord } from './typed-record';

interface Props {
  /** Without one, the sheet offers all types. */
  type?: MeasurementType;
  editing?: Row<Measurement>;
  onSaved?: () => void;
  onClose: () => void;
}

export default function RecordSheet({ type: fixedType, editing, onSaved, onClose }: Props): ReactElement {
  const store = useStore();
  const units = usePreferences();
  const options = typeOptions(units);
  const [type, setType] = useState(fixedType ?? options[0]?.value ?? 'bp');
  const [initial] = useState(() => typedRecord(editing?.data, units, store.now()));
  const [saved, setSaved] = useState<Measurement>();
  const form = useFields({
    initial,
    read: (typed) => readRecord(typed, { type, units, initial, now: store.now(), original: editing?.data }),
    async save(record) {
      const id = editing?.id ?? newId();
      await store.put(measurements, id, record);
      onSaved?.();
      if (safetyAdvice(record)) setSaved(record);
      else onClose();
      if (editing) toast(t('Saved', '저장했어요'));
      else setTimeout(() => void announceSaved(store, id), AFTER_PAINT);
    },
  });
  const advice = saved && safetyAdvice(saved);
  if (saved && advice) return <SafetySheet record={saved} advice={advice} onClose={onClose} />;

  return (
    <FormSheet
      title={fixedType ? typeNames()[type] : t('Log a measure', '기록하기')}
      form={form}
      onClose={onClose}
    >
      {!fixedType && (
        <Chips
          bare
          label={t('Type', '종류')}
          options={options}
          value={type}
          onChange={(chosen) => {
            form.forgive();
            setType(chosen);
          }}
        />
      )}
      <RecordFields key={type} type={type} form={form} />
      <Columns>
        <WhenField mode="date" label={t('Date', '날짜')} {...form.field('date')} />
        <WhenField mode="time" label={t('Time', '시간')} {...form.field('time')} />
      </Columns>
      <TextField
        label={t('Note (optional)', '메모(선택)')}
        multiline
        maxLength={NOTE_MAX_LENGTH}
        {...form.field('note')}
      />
    </FormSheet>
  );
}
