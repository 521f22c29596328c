import type { Row as Stored } from '@campus/contract';
import { schedules } from '@campus/contract/medications';
import type { Schedule } from '@campus/domain/medications';
import { addDays, timeOfDaySchema, type IsoDate } from '@campus/domain/time';
import type { ReactElement } from 'react';
import { newId, useStore, useToday } from '@/platform/data';
import { t } from '@/platform/i18n';
import { attempt, Button, Columns, IconButton, Row, Stack, TextField, toast } from '@/ui';
import { FormSheet, unlessProblems, useFields } from '@/ui/form';
import { daysProblem, EVERY_DAY, WeekdayField } from '@/ui/weekday-field';
import { WhenField } from '@/ui/when-field';
import { firstDayOfChange } from './change';

const MAX_TIMES = 12;

export function ScheduleSheet({
  editing,
  onClose,
}: {
  editing?: Stored<Schedule>;
  onClose: () => void;
}): ReactElement {
  const store = useStore();
  const today = useToday();
  const old = editing?.data;
  // What was due on earlier days stays as it was.
  const endedBefore = (date: IsoDate): Stored<Schedule | null>[] =>
    editing
      ? [
          {
            id: editing.id,
            data: editing.data.startDate < date ? { ...editing.data, endDate: addDays(date, -1) } : null,
          },
        ]
      : [];
  const form = useFields({
    initial: {
      name: old?.name ?? '',
      dose: old?.dose ?? '',
      times: old?.times ?? ['08:00'],
      days: old?.days ?? EVERY_DAY,
    },
    read: ({ name, dose, times, days }) =>
      unlessProblems(
        {
          name: name.trim() ? undefined : t('Enter the medication’s name.', '약 이름을 입력해 주세요.'),
          days: daysProblem(days),
          times: times.every((time) => timeOfDaySchema.safeParse(time).success)
            ? undefined
            : t('Choose a time.', '시간을 골라 주세요.'),
        },
        () => ({ name, dose: dose.trim() || undefined, times: [...new Set(times)].sort(), days }),
      ),
    async save(edited) {
      const course = old?.course ?? newId();
      const startDate = await firstDayOfChange(store, course, edited.times, today);
      await store.write(schedules, [
        ...endedBefore(startDate),
        { id: `${course}:${startDate}`, data: { ...edited, course, startDate } },
      ]);
      if (startDate > today)
        toast(t('Saved. The new times begin tomorrow.', '저장했어요. 바뀐 시간은 내일부터 적용돼요.'));
      onClose();
    },
  });
  const times = form.field('times');
  const stop = (row: Stored<Schedule>): void => {
    attempt(
      store
        .write(schedules, endedBefore(today))
        .then(() =>
          toast(t('Schedule ended', '복약 일정을 끝냈어요'), () => store.put(schedules, row.id, row.data)),
        ),
    );
    onClose();
  };
  return (
    <FormSheet title={t('Medication schedule', '복약 일정')} form={form} onClose={onClose}>
      <Columns>
        <TextField autoFocus label={t('Name', '약 이름')} maxLength={200} {...form.field('name')} />
        <TextField label={t('Dose (optional)', '용량(선택)')} maxLength={200} {...form.field('dose')} />
      </Columns>
      {times.value.map((time, index) => (
        <Row key={index} style={{ alignItems: 'flex-end' }}>
          <Stack grow>
            <WhenField
              mode="time"
              label={t(`Time ${index + 1}`, `시간 ${index + 1}`)}
              value={time}
              error={time ? undefined : times.error}
              onChange={(chosen) =>
                times.onChange(times.value.map((one, place) => (place === index ? chosen : one)))
              }
            />
          </Stack>
          {times.value.length > 1 && (
            <IconButton
              icon="x"
              label={t(`Remove time ${index + 1}`, `시간 ${index + 1} 삭제`)}
              onPress={() => times.onChange(times.value.filter((_, place) => place !== index))}
            />
          )}
        </Row>
      ))}
      {times.value.length < MAX_TIMES && (
        <Button
          kind="plain"
          icon="plus"
          label={t('Add a time', '시간 추가')}
          onPress={() => times.onChange([...times.value, '20:00'])}
        />
      )}
      <WeekdayField {...form.field('days')} />
      {editing && (
        <Button
          kind="plain"
          icon="trash"
          label={t('End this schedule', '이 일정 끝내기')}
          onPress={() => stop(editing)}
        />
      )}
    </FormSheet>
  );
}
