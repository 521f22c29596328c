import { checkIn } from '@campus/contract/missions';
import { measurements } from '@campus/contract/records';
import { missionLimits, totalOfRecords } from '@campus/domain/missions';
import { parseDecimal } from '@campus/domain/text';
import { addDays, startOfDayInZone } from '@campus/domain/time';
import type { ReactElement } from 'react';
import { useCampus, useCampusDay } from '@/features/accounts';
import { useApi, useRows, useSync } from '@/platform/data';
import { t } from '@/platform/i18n';
import { Button, TextField, toast } from '@/ui';
import { FormSheet, unlessProblems, useFields } from '@/ui/form';
import type { Listed } from './cards';
import { missionProblems, targetText } from './wording';

interface Props extends Listed {
  onClose: () => void;
}

function CheckInForm({
  id,
  mission,
  checkIns,
  recorded,
  onClose,
}: Props & { recorded: number | undefined }): ReactElement {
  const api = useApi();
  const { syncNow } = useSync();
  const day = useCampusDay();
  const target = targetText(mission);
  const form = useFields({
    initial: { total: String(Math.max(recorded ?? 0, checkIns?.[day] ?? 0) || '') },
    read({ total }) {
      // Totals are whole, so "10,000" is ten thousand.
      const number = parseDecimal(total.replace(/[,. ](?=\d{3}\b)/g, '')) ?? -1;
      return unlessProblems(
        {
          total:
            number >= 0 && number <= missionLimits.dailyTarget
              ? undefined
              : t('Enter a number.', '숫자를 입력해 주세요.'),
        },
        () => Math.floor(number),
      );
    },
    async save(total) {
      await api(checkIn, { params: { id }, body: { day, total } }).finally(syncNow);
      toast(
        total >= mission.dailyTarget
          ? t('Today’s target is met', '오늘 목표를 달성했어요')
          : t('Saved. You can add to it until midnight.', '저장했어요. 자정까지 다시 입력할 수 있어요.'),
      );
      onClose();
    },
    wording: missionProblems(),
  });
  const hint = recorded
    ? t(`From today’s records. The target is ${target}.`, `오늘의 기록에서 가져왔어요. 목표: ${target}`)
    : t(`The target is ${target}.`, `목표: ${target}`);
  return (
    <FormSheet title={t('Check in', '체크인')} form={form} onClose={onClose}>
      <TextField
        large
        autoFocus
        inputMode="numeric"
        maxLength={9}
        label={t('Today’s total', '오늘의 합계')}
        hint={hint}
        onSubmitEditing={form.submit}
        {...form.field('total')}
      />
      {form.values.total === '' && (
        <Button
          kind="secondary"
          icon="check"
          label={t('I met the target', '목표를 달성했어요')}
          onPress={() => {
            form.field('total').onChange(String(mission.dailyTarget));
            form.submit();
          }}
        />
      )}
    </FormSheet>
  );
}

export default function CheckInSheet(props: Props): ReactElement | null {
  const day = useCampusDay();
  const zone = useCampus()?.timeZone ?? 'UTC';
  const { data, isLoading } = useRows(measurements, {
    group: props.mission.recordType ?? 'none',
    from: startOfDayInZone(day, zone),
    to: startOfDayInZone(addDays(day, 1), zone),
  });
  return isLoading ? null : <CheckInForm {...props} recorded={totalOfRecords(data.map((row) => row.data))} />;
}
