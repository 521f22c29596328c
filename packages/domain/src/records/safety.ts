import type { Measurement } from './measurement.ts';

export type SafetyAdvice = 'pressureHigh' | 'pressureLow' | 'glucoseUrgentLow' | 'glucoseLow' | 'glucoseHigh';

export function safetyAdvice(record: Measurement): SafetyAdvice | undefined {
  if (record.type === 'bp') {
    if (record.value1 >= 180 || record.value2 >= 120) return 'pressureHigh';
    if (record.value1 < 90) return 'pressureLow';
  }
  if (record.type === 'glucose') {
    if (record.value1 < 54) return 'glucoseUrgentLow';
    if (record.value1 < 70) return 'glucoseLow';
    if (record.value1 >= 300) return 'glucoseHigh';
  }
  return undefined;
}

/** No meter shows more than 35 mmol/L, and a reading that low in mg/dL is rare. */
export const mayBeMmol = (mgPerDl: number): boolean => mgPerDl <= 35;
