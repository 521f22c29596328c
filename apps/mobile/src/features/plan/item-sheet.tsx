import type { Row } from '@campus/contract';
import { planItems } from '@campus/contract/plan';
import { planItemId, type PlanItem } from '@campus/domain/plan';
import { timeOfDaySchema, type IsoDate } from '@campus/domain/time';
import type { ReactElement } from 'react';
import { PermissionNotice } from '@/features/reminders';
import { newId, useStore } from '@/platform/data';
import { t } from '@/platform/i18n';
import { Button, Checkbox, removeWithUndo, TextField } from '@/ui';
import { FormSheet, unlessProblems, useFields } from '@/ui/form';
import { daysProblem, EVERY_DAY, WeekdayField } from '@/ui/weekday-field';
import { WhenField } from '@/ui/when-field';

export function ItemSheet({
  weekStart,
  editing,
  onClose,
}: {
  weekStart: IsoDate;
  editing?: Row<PlanItem>;
  onClose: () => void;
}): ReactElement {
  const store = useStore();
  const item = editing?.data;
  const form = useFields({
    initial: {
      text: item?.text ?? '',
      target: item?.target ?? '',
      days: item?.days ?? EVERY_DAY,
      reminds: item?.remindAt !== undefined,
      time: item?.remindAt ?? '09:00',
    },
    read: ({ text, target, days, reminds, time }) =>
      unlessProblems(
        {
          text: text.trim() ? undefined : t('Say what you will do.', '무엇을 할지 적어 주세요.'),
          days: daysProblem(days),
          time:
            reminds && !timeOfDaySchema.safeParse(time).success
              ? t('Choose a time.', '시간을 골라 주세요.')
              : undefined,
        },
        (): PlanItem => ({
          weekStart,
          text,
          days,
          target: target.trim() || undefined,
          remindAt: reminds ? time : undefined,
        }),
      ),
    async save(edited) {
      const usual = planItemId(weekStart, edited.text);
      await store.put(
        planItems,
        editing?.id ?? ((await store.get(planItems, usual)) ? newId() : usual),
        edited,
      );
      onClose();
    },
  });
  return (
    <FormSheet
      title={editing ? t('Edit item', '계획 수정') : t('Add an item', '계획 추가')}
      form={form}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={t('What will you do?', '무엇을 할까요?')}
        maxLength={200}
        {...form.field('text')}
      />
      <WeekdayField {...form.field('days')} />
      <TextField
        label={t('Target (optional)', '목표(선택)')}
        placeholder={t('20 minutes', '20분')}
        maxLength={60}
        {...form.field('target')}
      />
      <Checkbox label={t('Remind me', '알림 받기')} {...form.field('reminds')} />
      {form.values.reminds && <WhenField mode="time" label={t('Time', '시간')} {...form.field('time')} />}
      {form.values.reminds && <PermissionNotice />}
      {editing && (
        <Button
          kind="plain"
          icon="trash"
          label={t('Delete', '삭제')}
          onPress={() => {
            removeWithUndo(store, planItems, editing);
            onClose();
          }}
        />
      )}
    </FormSheet>
  );
}
