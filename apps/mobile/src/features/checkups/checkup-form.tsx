import type { Row } from '@campus/contract';
import { checkups } from '@campus/contract/checkups';
import {
  indicatorCodes,
  indicators,
  isPlausible,
  shownIndicators,
  shownUnit,
  shownValue,
  type Checkup,
  type CheckupValues,
  type IndicatorCode,
  type Lens,
} from '@campus/domain/checkups';
import { toStored } from '@campus/domain/records';
import { parseDecimal } from '@campus/domain/text';
import { isoDateSchema, type IsoDate } from '@campus/domain/time';
import type { ReactElement } from 'react';
import { usePreferences } from '@/features/accounts';
import { newId, useStore, useToday } from '@/platform/data';
import { t } from '@/platform/i18n';
import { Caption, Columns, TextField, toast } from '@/ui';
import { FormSheet, unlessProblems, useFields, type Problems, type Reading } from '@/ui/form';
import { WhenField } from '@/ui/when-field';
import { nameOf, useLens } from './lens';

type Typed = Record<IndicatorCode | 'date', string>;

function readCheckup(
  typed: Typed,
  initial: Typed,
  original: Checkup | undefined,
  lens: Lens,
  today: IsoDate,
): Reading<Typed, Checkup> {
  const problems: Problems<Typed> = {};
  const values: CheckupValues = {};
  for (const code of indicatorCodes.filter((one) => typed[one].trim())) {
    const entered = toStored(parseDecimal(typed[code]) ?? NaN, code === 'GLU' ? lens.glucoseUnit : 'mg/dL');
    values[code] = typed[code] === initial[code] ? original?.values[code] : entered;
    const [min, max] = [indicators[code].min, indicators[code].max].map((limit) =>
      shownValue(lens, code, limit),
    );
    const unit = shownUnit(lens, code);
    if (!isPlausible(code, values[code] ?? NaN))
      problems[code] = t(`Enter ${min} to ${max} ${unit}.`, `${min}~${max} ${unit} 사이로 입력해 주세요.`);
  }
  if ((values.SBP ?? Infinity) <= (values.DBP ?? 0))
    problems.DBP ??= t('This must be below the systolic pressure.', '수축기 혈압보다 낮아야 해요.');
  if (Object.keys(values).length === 0)
    problems.SBP = t('Enter at least one result.', '결과를 하나 이상 입력해 주세요.');
  if (!isoDateSchema.safeParse(typed.date).success || typed.date > today || typed.date < '1900')
    problems.date = t('Choose a date that is not in the future.', '미래가 아닌 날짜를 골라 주세요.');
  return unlessProblems(problems, () => ({ source: 'manual', ...original, date: typed.date, values }));
}

export default function CheckupForm({
  editing,
  onClose,
}: {
  editing?: Row<Checkup>;
  onClose: () => void;
}): ReactElement {
  const store = useStore();
  const lens = useLens();
  const today = useToday();
  const original = editing?.data;
  const shown = (code: IndicatorCode): string =>
    original?.values[code] === undefined ? '' : String(shownValue(lens, code, original.values[code]));
  const initial = {
    ...Object.fromEntries(indicatorCodes.map((code) => [code, shown(code)])),
    date: original?.date ?? today,
  } as Typed;
  const form = useFields({
    initial,
    read: (typed) => readCheckup(typed, initial, original, lens, today),
    async save(checkup) {
      await store.put(checkups, editing?.id ?? newId(), checkup);
      toast(t('Saved', '저장했어요'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={editing ? t('Edit checkup', '검진 결과 수정') : t('Add a checkup', '검진 결과 추가')}
      form={form}
      onClose={onClose}
    >
      <WhenField mode="date" label={t('Date of the checkup', '검진일')} {...form.field('date')} />
      <Caption>
        {t(
          'Fill in what your report shows, and leave the rest empty.',
          '결과지에 있는 항목만 입력하고 나머지는 비워 두세요.',
        )}
      </Caption>
      <Columns least={170}>
        {shownIndicators(usePreferences().hideWeightAndDiet).map((code) => (
          <TextField
            key={code}
            label={nameOf(code, original?.fastingUnknown)}
            hint={shownUnit(lens, code)}
            inputMode="decimal"
            maxLength={8}
            {...form.field(code)}
          />
        ))}
      </Columns>
    </FormSheet>
  );
}
