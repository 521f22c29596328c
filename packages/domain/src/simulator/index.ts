import { nutrients, type Food, type Nutrients } from '../foods/index.ts';
import type { EatenFood } from '../records/index.ts';
import { roundTo } from '../text/index.ts';

export const BASELINE = 90;
export const STEP_MINUTES = 5;
export const minutes = Array.from({ length: 37 }, (_, index) => index * STEP_MINUTES);
export const curveNames = ['glucose', 'insulin', 'dopamine', 'craving'] as const;
export type CurveName = (typeof curveNames)[number];
/** Relative indices, on the five-minute grid. */
export type Curves = Record<CurveName, number[]>;

/** Per gram of a drink. USDA's cola has a trace of fat, which must not tip a meal over a threshold. */
const TRACE = 0.005;

const gamma = (u: number, k: number): number => (u > 0 ? (u * Math.exp(1 - u)) ** k : 0);
const fade = (x: number): number => (x <= 0 ? 1 : x >= 1 ? 0 : 1 - 3 * x ** 2 + 2 * x ** 3);

export interface MealTotals extends Nutrients {
  load: number;
  /** Fibre and protein put the peak ten minutes later. */
  isSlow: boolean;
  /** Fat lowers the curve by a fifth. */
  isFatty: boolean;
}

export function mealTotals(meal: readonly EatenFood[]): MealTotals {
  const sums = { carbsG: 0, sugarG: 0, fiberG: 0, proteinG: 0, fatG: 0, load: 0 };
  for (const { food, portions } of meal) {
    sums.load += (food.carbsG * food.gi * portions) / 100;
    for (const name of nutrients) {
      const isTrace =
        food.category === 'drink' &&
        name !== 'carbsG' &&
        name !== 'sugarG' &&
        food[name] < roundTo(TRACE * food.portionG, 6);
      if (!isTrace) sums[name] += food[name] * portions;
    }
  }
  // Rounded, so that a threshold does not depend on the order of adding.
  return {
    ...sums,
    isSlow: roundTo(sums.fiberG + sums.proteinG, 6) > 15,
    isFatty: roundTo(sums.fatG, 6) > 20,
  };
}

const riseOf = ({ load, isFatty }: MealTotals): number => 1.8 * load * (isFatty ? 0.8 : 1);

export function simulateMeal(meal: readonly EatenFood[]): Curves {
  const totals = mealTotals(meal);
  const peakAt = totals.isSlow ? 45 : 35;
  const rise = riseOf(totals);
  const drive = rise === 0 ? 0 : rise + 2 * (totals.isFatty ? 0.8 : 1) * totals.sugarG;
  const dip = (20 * drive) / (drive + 200);
  const glucose = (t: number): number =>
    BASELINE + rise * gamma(t / peakAt, 3) * fade((t - peakAt) / 85) - dip * gamma((t - peakAt - 25) / 60, 6);
  return {
    glucose: minutes.map(glucose),
    insulin: minutes.map((t) => 10 + 0.4 * (glucose(t - 10) - BASELINE)),
    dopamine: minutes.map((t) => (totals.sugarG + totals.fatG) * gamma(t / 15, 2)),
    craving: minutes.map((t) => (t > peakAt ? 5 * Math.max(0, BASELINE - glucose(t)) : 0)),
  };
}

export function peakOf(curve: readonly number[]): { value: number; minute: number } {
  const value = Math.max(...curve);
  return { value, minute: curve.indexOf(value) * STEP_MINUTES };
}

export interface Swap {
  index: number;
  item: EatenFood;
  /** How much lower the glucose peak is, as a share of the peak. */
  saving: number;
}

const SWAPS = 3;
const WORTH_SWAPPING = 0.1;

/** The same weight of another food of the same kind, where that lowers the peak by a tenth or more. Staples first. */
export function suggestSwaps(meal: readonly EatenFood[], catalogue: readonly Food[]): Swap[] {
  const peak = (items: readonly EatenFood[]): number => BASELINE + riseOf(mealTotals(items));
  const now = peak(meal);
  const perItem = meal.map(({ food, portions }, index) => {
    const kind = catalogue.find(({ id }) => id === food.id)?.kind;
    return catalogue
      .filter((other) => kind && other.kind === kind && !other.archived)
      .map((other) => ({ other, portions: roundTo((portions * food.portionG) / other.portionG, 2) }))
      .filter((swap) => swap.portions >= 0.25 && swap.portions <= 20)
      .map(({ other, portions: amount }) => {
        const item = { food: other, portions: amount };
        return {
          index,
          item,
          saving: 1 - peak(meal.map((one, place) => (place === index ? item : one))) / now,
        };
      })
      .filter(({ saving }) => saving >= WORTH_SWAPPING)
      .sort(
        (a, b) =>
          Number(b.item.food.plain ?? false) - Number(a.item.food.plain ?? false) ||
          b.saving - a.saving ||
          a.item.food.name.length - b.item.food.name.length,
      );
  });
  // Each item's best comes before any item's second best.
  return Array.from({ length: SWAPS }, (_, place) =>
    perItem.flatMap((swaps) => swaps[place] ?? []).sort((a, b) => b.saving - a.saving),
  )
    .flat()
    .slice(0, SWAPS);
}
