import { roundTo } from '../text/index.ts';

export const KG_PER_LB = 0.45359237;
export const GLUCOSE_MG_DL_PER_MMOL_L = 18.016;

export type Unit = 'kg' | 'lb' | 'mg/dL' | 'mmol/L' | 'mmHg' | 'min';

const FACTORS: Partial<Record<Unit, number>> = { lb: KG_PER_LB, 'mmol/L': GLUCOSE_MG_DL_PER_MMOL_L };
const DECIMALS: Record<Unit, number> = { kg: 1, lb: 1, 'mg/dL': 0, 'mmol/L': 1, mmHg: 0, min: 0 };

/** Into kg or mg/dL, unrounded, so that it reads back as it was typed. */
export const toStored = (value: number, unit: Unit): number => value * (FACTORS[unit] ?? 1);

export const toShown = (stored: number, unit: Unit, decimals = DECIMALS[unit]): number =>
  roundTo(stored / (FACTORS[unit] ?? 1), decimals);

/** The limits in the member's unit, rounded inwards so that both can be typed. */
export function shownLimits(
  { min, max }: { min: number; max: number },
  unit: Unit,
): { min: number; max: number } {
  const scale = 10 ** DECIMALS[unit];
  return {
    min: Math.ceil(toShown(min, unit, 6) * scale) / scale,
    max: Math.floor(toShown(max, unit, 6) * scale) / scale,
  };
}
