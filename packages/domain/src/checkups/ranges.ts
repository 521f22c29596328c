import * as z from 'zod';
import type { Sex } from '../accounts/index.ts';
import { toShown, type Unit } from '../records/index.ts';
import { roundTo } from '../text/index.ts';
import { indicatorCodes, indicators, type IndicatorCode } from './indicators.ts';

const limit = z.number().min(0).max(10_000).optional();

/** `low` to `high`, both included, is in range. Under `clinicUnder` or from `clinicFrom`, see a clinician. */
const rangeSchema = z
  .object({ low: limit, high: limit, clinicUnder: limit, clinicFrom: limit })
  .refine(
    ({ clinicUnder, low, high, clinicFrom }) =>
      [clinicUnder, low, high, clinicFrom]
        .filter((value) => value !== undefined)
        .every((value, index, all) => value >= (all[index - 1] ?? 0)),
    'The limits must rise from the first to the last',
  );
export type Range = z.infer<typeof rangeSchema>;

export const rangeTableSchema = z.record(
  z.enum(indicatorCodes),
  z.object({ male: rangeSchema, female: rangeSchema }),
);
export type RangeTable = z.infer<typeof rangeTableSchema>;

const both = (male: Range, female = male): RangeTable[IndicatorCode] => ({ male, female });

/** Korea's national checkup criteria; HbA1c and the glucose floor are the American Diabetes Association's. */
export const defaultRanges: RangeTable = {
  SBP: both({ high: 119, clinicFrom: 140 }),
  DBP: both({ high: 79, clinicFrom: 90 }),
  BMI: both({ low: 18.5, high: 24.9, clinicFrom: 30 }),
  WAIST: both({ high: 89.9, clinicFrom: 90 }, { high: 84.9, clinicFrom: 85 }),
  GLU: both({ low: 70, high: 99, clinicFrom: 126 }),
  HBA1C: both({ high: 5.6, clinicFrom: 6.5 }),
  TCHOL: both({ high: 199, clinicFrom: 240 }),
  HDL: both({ low: 60, clinicUnder: 40 }),
  LDL: both({ high: 129, clinicFrom: 160 }),
  TG: both({ high: 149, clinicFrom: 200 }),
  AST: both({ high: 40, clinicFrom: 51 }),
  ALT: both({ high: 35, clinicFrom: 46 }),
  GGT: both({ low: 11, high: 63, clinicFrom: 78 }, { low: 8, high: 35, clinicFrom: 46 }),
  HGB: both({ low: 13, high: 16.5, clinicUnder: 12 }, { low: 12, high: 15.5, clinicUnder: 10 }),
  CREAT: both({ high: 1.5, clinicFrom: 1.51 }),
  EGFR: both({ low: 60, clinicUnder: 60 }),
};

/** What a member's values are held against, and shown in. */
export interface Lens {
  ranges: RangeTable;
  sex: Sex;
  glucoseUnit: Extract<Unit, 'mg/dL' | 'mmol/L'>;
}

export const shownValue = ({ glucoseUnit }: Lens, code: IndicatorCode, value: number): number =>
  code === 'GLU' ? toShown(value, glucoseUnit) : roundTo(value, indicators[code].decimals);

export const shownUnit = ({ glucoseUnit }: Lens, code: IndicatorCode): string =>
  code === 'GLU' ? glucoseUnit : indicators[code].unit;

/** In the shown unit. Without a stated sex, a value is flagged only where it would be for both. */
export function shownRange(lens: Lens, code: IndicatorCode): Range {
  const ranges =
    lens.sex === 'unspecified' ? Object.values(lens.ranges[code]) : [lens.ranges[code][lens.sex]];
  const widest = (name: keyof Range, pick: (...values: number[]) => number): number | undefined => {
    const value = pick(...ranges.map((range) => range[name] ?? NaN));
    return Number.isNaN(value) ? undefined : shownValue(lens, code, value);
  };
  return {
    low: widest('low', Math.min),
    high: widest('high', Math.max),
    clinicUnder: widest('clinicUnder', Math.min),
    clinicFrom: widest('clinicFrom', Math.max),
  };
}

export interface Flag {
  direction: 'high' | 'low';
  seeClinician: boolean;
}

/** Judged on the value as it is shown, so that a number and its flag never disagree. */
export function flagOf(lens: Lens, code: IndicatorCode, value: number): Flag | undefined {
  const shown = shownValue(lens, code, value);
  const {
    low = -Infinity,
    high = Infinity,
    clinicUnder = -Infinity,
    clinicFrom = Infinity,
  } = shownRange(lens, code);
  if (shown > high || shown >= clinicFrom) return { direction: 'high', seeClinician: shown >= clinicFrom };
  if (shown < low || shown < clinicUnder) return { direction: 'low', seeClinician: shown < clinicUnder };
  return undefined;
}
