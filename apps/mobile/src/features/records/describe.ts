import type { Preferences } from '@campus/domain/accounts';
import { nameWithDose } from '@campus/domain/medications';
import {
  measurementTypes,
  toShown,
  type GlucoseContext,
  type Measurement,
  type MeasurementOf,
  type MeasurementType,
  type Unit,
} from '@campus/domain/records';
import { formatNumber, said, t } from '@/platform/i18n';
import type { IconName, Option } from '@/ui';

export const typeIcons: Record<MeasurementType, IconName> = {
  weight: 'scale',
  bp: 'heartPulse',
  glucose: 'droplet',
  medication: 'pill',
  diet: 'apple',
  activity: 'footprints',
};

export const typeNames = (): Record<MeasurementType, string> => ({
  weight: t('Weight', '체중'),
  bp: t('Blood pressure', '혈압'),
  glucose: t('Blood sugar', '혈당'),
  medication: t('Medication', '복약'),
  diet: t('Diet', '식사'),
  activity: t('Activity', '활동'),
});

export const typeOptions = ({ hideWeightAndDiet }: Preferences): Option<MeasurementType>[] =>
  measurementTypes
    .filter((type) => !hideWeightAndDiet || (type !== 'weight' && type !== 'diet'))
    .map((type) => ({ value: type, label: typeNames()[type], icon: typeIcons[type], color: type }));

export const contextNames = (): Record<GlucoseContext, string> => ({
  fasting: t('Fasting', '공복'),
  postMeal: t('After a meal', '식후'),
  none: t('Other time', '기타'),
});

export const mealNames = (): Record<MeasurementOf<'diet'>['meal'], string> => ({
  breakfast: t('Breakfast', '아침'),
  lunch: t('Lunch', '점심'),
  dinner: t('Dinner', '저녁'),
  snack: t('Snack', '간식'),
});

export const statusNames = (): Record<'taken' | 'skipped', string> => ({
  taken: t('Taken', '복용'),
  skipped: t('Skipped', '건너뜀'),
});

export const intensityNames = (): Record<'light' | 'moderate' | 'vigorous', string> => ({
  light: t('Light', '가볍게'),
  moderate: t('Moderate', '보통'),
  vigorous: t('Vigorous', '격렬하게'),
});

export const formatIn = (stored: number, unit: Unit): string =>
  `${formatNumber(toShown(stored, unit), 1)}${unit === 'min' ? t(' min', '분') : ` ${unit}`}`;

export function describeRecord(
  record: Measurement,
  { weightUnit, glucoseUnit }: Preferences,
): { title: string; kind?: string } {
  switch (record.type) {
    case 'weight':
      return { title: formatIn(record.value1, weightUnit) };
    case 'bp':
      return { title: `${formatNumber(record.value1)}/${formatIn(record.value2, 'mmHg')}` };
    case 'glucose':
      return {
        title: formatIn(record.value1, glucoseUnit),
        kind: record.context === 'none' ? undefined : contextNames()[record.context],
      };
    case 'medication':
      return {
        title: nameWithDose(record),
        kind: statusNames()[record.status],
      };
    case 'diet':
      return record.foods.length > 0
        ? {
            title: record.foods.map(({ food }) => said({ en: food.name, ko: food.nameKo ?? '' })).join(', '),
            kind: mealNames()[record.meal],
          }
        : { title: mealNames()[record.meal] };
    case 'activity':
      return {
        title: [formatIn(record.minutes, 'min'), record.name].filter(Boolean).join(' · '),
        kind: record.intensity && intensityNames()[record.intensity],
      };
  }
}
