import type { GlucoseContext, Measurement } from './measurement.ts';

export type Quantity =
  | 'weight'
  | 'systolic'
  | 'diastolic'
  | GlucoseContext
  | 'taken'
  | 'skipped'
  | 'meals'
  | 'minutes'
  | 'guidelineMinutes';
export type Totals = Partial<Record<Quantity, { sum: number; count: number }>>;

/** The WHO's weekly minimum of moderate activity. A vigorous minute counts twice, a light one not at all. */
export const GUIDELINE_MINUTES = 150;
const WORTH = { light: 0, moderate: 1, vigorous: 2 };

function quantitiesOf(record: Measurement): [Quantity, number][] {
  switch (record.type) {
    case 'weight':
      return [['weight', record.value1]];
    case 'bp':
      return [
        ['systolic', record.value1],
        ['diastolic', record.value2],
      ];
    case 'glucose':
      return [[record.context, record.value1]];
    case 'medication':
      return [[record.status, 1]];
    case 'diet':
      return [['meals', 1]];
    case 'activity':
      return [
        ['minutes', record.minutes],
        ['guidelineMinutes', record.minutes * WORTH[record.intensity ?? 'moderate']],
      ];
  }
}

export function totalsOf(records: readonly Measurement[]): Totals {
  const totals: Totals = {};
  for (const [quantity, value] of records.flatMap(quantitiesOf)) {
    const total = (totals[quantity] ??= { sum: 0, count: 0 });
    total.sum += value;
    total.count += 1;
  }
  return totals;
}

/** Undefined without readings: missing is never 0. */
export function meanOf(totals: Totals | undefined, quantity: Quantity): number | undefined {
  const total = totals?.[quantity];
  return total && total.sum / total.count;
}
