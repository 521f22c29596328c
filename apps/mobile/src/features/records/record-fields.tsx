import { measurements } from '@campus/contract/records';
import type { MeasurementType } from '@campus/domain/records';
import type { ReactElement } from 'react';
import { usePreferences } from '@/features/accounts';
import { MealEditor } from '@/features/foods';
import { useRows } from '@/platform/data';
import { t } from '@/platform/i18n';
import { Chips, Columns, ListRow, optionsOf, TextField } from '@/ui';
import type { Fields } from '@/ui/form';
import { contextNames, describeRecord, intensityNames, mealNames, statusNames } from './describe';
import { unitOf, type TypedRecord } from './typed-record';

/** The fields that differ by type. The first is focused, with the last value as its hint. */
export function RecordFields({
  type,
  form,
}: {
  type: MeasurementType;
  form: Fields<TypedRecord>;
}): ReactElement {
  const units = usePreferences();
  const recent = useRows(measurements, { group: type, order: 'desc', limit: 12 }).data.map(
    ({ data }) => data,
  );
  const last = recent[0] && describeRecord(recent[0], units).title;
  const { field } = form;
  const number = { large: true, inputMode: 'decimal', maxLength: 8, onSubmitEditing: form.submit } as const;
  const first = {
    ...number,
    ...field('value1'),
    autoFocus: true,
    hint: last && t(`Last: ${last}`, `최근: ${last}`),
  };
  const unit = unitOf(type, units);

  switch (type) {
    case 'weight':
      return <TextField {...first} label={t(`Weight (${unit})`, `체중(${unit})`)} />;
    case 'bp':
      return (
        <Columns>
          <TextField {...first} label={t('Upper (systolic)', '수축기(최고)')} />
          <TextField {...number} {...field('value2')} label={t('Lower (diastolic)', '이완기(최저)')} />
        </Columns>
      );
    case 'glucose':
      return (
        <>
          <TextField {...first} label={t(`Blood sugar (${unit})`, `혈당(${unit})`)} />
          <Chips
            label={t('Measured', '측정 시점')}
            options={optionsOf(contextNames())}
            {...field('context')}
          />
        </>
      );
    case 'medication':
      return (
        <>
          <Columns>
            <TextField
              autoFocus
              label={t('Name', '약 이름')}
              maxLength={200}
              hint={first.hint}
              {...field('name')}
            />
            <TextField label={t('Dose (optional)', '용량(선택)')} maxLength={200} {...field('dose')} />
          </Columns>
          <Chips label={t('Status', '상태')} options={optionsOf(statusNames())} {...field('status')} />
        </>
      );
    case 'activity':
      return (
        <>
          <TextField {...first} label={t('Minutes', '시간(분)')} />
          <Chips label={t('Effort', '강도')} options={optionsOf(intensityNames())} {...field('intensity')} />
          <TextField
            label={t('What did you do? (optional)', '어떤 활동이었나요? (선택)')}
            maxLength={200}
            {...field('name')}
          />
        </>
      );
    case 'diet': {
      const meals = new Map(
        recent.flatMap((meal) =>
          meal.type === 'diet' && meal.foods.length > 0
            ? [[describeRecord(meal, units).title, meal.foods] as const]
            : [],
        ),
      );
      const repeat = (foods: TypedRecord['foods']): void => {
        field('foods').onChange(foods);
        form.submit();
      };
      return (
        <>
          <Chips label={t('Meal', '끼니')} options={optionsOf(mealNames())} {...field('meal')} />
          {form.values.foods.length === 0 &&
            [...meals]
              .slice(0, 3)
              .map(([title, foods]) => (
                <ListRow
                  key={title}
                  icon="plus"
                  color="diet"
                  title={title}
                  detail={t('Log this again', '이 식사 다시 기록')}
                  onPress={() => repeat(foods)}
                />
              ))}
          <MealEditor {...field('foods')} />
        </>
      );
    }
  }
}
