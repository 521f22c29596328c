import type { Preferences } from '@campus/domain/accounts';
import {
  isInFuture,
  mayBeMmol,
  measurementLimits,
  shownLimits,
  toShown,
  toStored,
  usualMeal,
  type EatenFood,
  type GlucoseContext,
  type Measurement,
  type MeasurementOf,
  type MeasurementType,
  type Unit,
} from '@campus/domain/records';
import { parseDecimal } from '@campus/domain/text';
import {
  isoDateSchema,
  localDay,
  localInstant,
  localTime,
  timeOfDaySchema,
  type Instant,
} from '@campus/domain/time';
import { t } from '@/platform/i18n';
import { unlessProblems, type Problems, type Reading } from '@/ui/form';

export interface TypedRecord {
  value1: string;
  value2: string;
  name: string;
  dose: string;
  note: string;
  date: string;
  time: string;
  context: GlucoseContext | undefined;
  status: 'taken' | 'skipped';
  meal: MeasurementOf<'diet'>['meal'];
  intensity: NonNullable<MeasurementOf<'activity'>['intensity']>;
  foods: EatenFood[];
}

export const unitOf = (type: MeasurementType, { weightUnit, glucoseUnit }: Preferences): Unit =>
  type === 'weight' ? weightUnit : type === 'glucose' ? glucoseUnit : type === 'bp' ? 'mmHg' : 'min';

export function typedRecord(record: Measurement | undefined, units: Preferences, now: Instant): TypedRecord {
  const takenAt = record?.takenAt ?? now;
  const blank: TypedRecord = {
    value1: '',
    value2: '',
    name: '',
    dose: '',
    note: '',
    date: localDay(takenAt),
    time: localTime(takenAt),
    context: undefined,
    status: 'taken',
    meal: usualMeal(localTime(takenAt)),
    intensity: 'moderate',
    foods: [],
  };
  if (!record) return blank;
  const shown = (stored: number): string => String(toShown(stored, unitOf(record.type, units)));
  const first = 'value1' in record ? record.value1 : 'minutes' in record ? record.minutes : undefined;
  return {
    ...blank,
    ...record,
    value1: first === undefined ? '' : shown(first),
    value2: record.type === 'bp' ? shown(record.value2) : '',
  };
}

export interface RecordContext {
  type: MeasurementType;
  units: Preferences;
  now: Instant;
  initial: TypedRecord;
  original?: Measurement;
}

/** A field that was left alone keeps its stored value, which can be finer than what the form shows. */
export function readRecord(
  typed: TypedRecord,
  { type, units, now, initial, original }: RecordContext,
): Reading<TypedRecord, Measurement> {
  const problems: Problems<TypedRecord> = {};
  const unit = unitOf(type, units);

  function amount(field: 'value1' | 'value2', limits: { min: number; max: number }): number {
    const stored = (original as Partial<Record<typeof field, number>> | undefined)?.[field];
    if (stored !== undefined && typed[field] === initial[field]) return stored;
    const number = parseDecimal(typed[field]);
    const value = toStored(number ?? NaN, unit);
    if (value >= limits.min && value <= limits.max) return value;
    const { min, max } = shownLimits(limits, unit);
    const isReading = number !== undefined && (type === 'bp' || type === 'glucose');
    problems[field] = [
      t(
        `Enter a number from ${min} to ${max} ${unit}.`,
        `${min}~${max} ${unit === 'min' ? '분' : unit} 사이의 숫자를 입력해 주세요.`,
      ),
      isReading &&
        unit === 'mg/dL' &&
        mayBeMmol(value) &&
        t(
          'Did you mean mmol/L? You can change the unit in Settings.',
          '혹시 mmol/L 단위인가요? 설정에서 단위를 바꿀 수 있어요.',
        ),
      isReading &&
        t(
          'If your meter really shows this, get urgent care now.',
          '측정기에 정말 이 수치가 나온다면 바로 응급 진료를 받으세요.',
        ),
    ]
      .filter(Boolean)
      .join(' ');
    return value;
  }

  const isUntouched = typed.date === initial.date && typed.time === initial.time;
  const takenAt = isUntouched ? (original?.takenAt ?? now) : localInstant(typed.date, typed.time);
  if (!isoDateSchema.safeParse(typed.date).success || typed.date < '1901')
    problems.date = t('Choose a date.', '날짜를 골라 주세요.');
  else if (!timeOfDaySchema.safeParse(typed.time).success)
    problems.time = t('Choose a time.', '시간을 골라 주세요.');
  else if (isInFuture(takenAt, now))
    problems.time = t('Choose a time that is not in the future.', '미래가 아닌 시간을 골라 주세요.');

  const filled = (text: string): string | undefined => text.trim() || undefined;
  const common = { ...(original ?? { loggedAt: now }), takenAt, note: filled(typed.note) };

  function record(): Measurement {
    switch (type) {
      case 'weight':
        return { ...common, type, value1: amount('value1', measurementLimits.weight) };
      case 'bp': {
        const [value1, value2] = [
          amount('value1', measurementLimits.systolic),
          amount('value2', measurementLimits.diastolic),
        ];
        if (value1 <= value2 && !problems.value1)
          problems.value2 ??= t(
            'The lower number must be below the upper one.',
            '이완기 혈압은 수축기 혈압보다 낮아야 해요.',
          );
        return { ...common, type, value1, value2 };
      }
      case 'glucose':
        return {
          ...common,
          type,
          value1: amount('value1', measurementLimits.glucose),
          context: typed.context ?? 'none',
        };
      case 'medication':
        if (!filled(typed.name))
          problems.name = t('Enter the medication’s name.', '약 이름을 입력해 주세요.');
        return { ...common, type, name: typed.name, dose: filled(typed.dose), status: typed.status };
      case 'diet':
        if (typed.foods.length === 0 && !common.note)
          problems.note = t(
            'Add a food, or describe the meal here.',
            '음식을 추가하거나 여기에 적어 주세요.',
          );
        return { ...common, type, meal: typed.meal, foods: typed.foods };
      case 'activity':
        return {
          ...common,
          type,
          minutes: Math.round(amount('value1', measurementLimits.minutes)),
          name: filled(typed.name),
          intensity: typed.intensity,
        };
    }
  }
  const result = record();
  return unlessProblems(problems, () => result);
}
