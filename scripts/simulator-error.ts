// The model's error on sensor data. Usage: npm run simulator-error -- MEALS.csv (see docs/simulator.md).
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { BASELINE, minutes, simulateMeal } from '@campus/domain/simulator';
import { parse } from 'csv-parse/sync';

/** The data has no GI. */
const ASSUMED_GI = 55.7;
const TWO_HOURS = minutes.indexOf(120) + 1;

const mean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;

const rows = parse<Record<string, string>>(
  readFileSync(resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? '')),
  { columns: true, bom: true },
);
const meals = rows
  .filter((row) => ['carbs_g', 'protein_g', 'fat_g', 'fiber_g'].every((name) => row[name]))
  .map((row) => {
    const cell = (name: string): number => Number(row[name]);
    const food = {
      id: '',
      name: '',
      category: 'main',
      portionG: 100,
      gi: ASSUMED_GI,
      carbsG: cell('carbs_g'),
      sugarG: cell('sugar_g'),
      fiberG: cell('fiber_g'),
      proteinG: cell('protein_g'),
      fatG: cell('fat_g'),
    } as const;
    const before = mean([-15, -10, -5, 0].map((minute) => cell(`g${minute}`)));
    return {
      measured: minutes.map((minute) => cell(`g${minute}`) - before),
      modelled: simulateMeal([{ food, portions: 1 }]).glucose.map((value) => value - BASELINE),
    };
  });

const rmse = (guess: (meal: (typeof meals)[number], index: number) => number): number =>
  Math.sqrt(
    mean(meals.flatMap((meal) => meal.measured.map((value, index) => (value - guess(meal, index)) ** 2))),
  );
const averageCurve = minutes.map((_, index) => mean(meals.map(({ measured }) => measured[index] ?? 0)));

function centredAreas(curves: number[][]): number[] {
  const areas = curves.map((curve) => mean(curve.slice(0, TWO_HOURS).map((rise) => Math.max(0, rise))));
  return areas.map((area) => area - mean(areas));
}
const [measured, modelled] = [
  centredAreas(meals.map((meal) => meal.measured)),
  centredAreas(meals.map((meal) => meal.modelled)),
];
const covariance = (a: number[], b: number[]): number =>
  mean(a.map((value, index) => value * (b[index] ?? 0)));

console.log(`Meals: ${meals.length}`);
console.log(`RMSE of the model: ${rmse((meal, index) => meal.modelled[index] ?? 0).toFixed(1)} mg/dL`);
console.log(`RMSE of one average curve: ${rmse((_, index) => averageCurve[index] ?? 0).toFixed(1)} mg/dL`);
console.log(
  `Correlation of two-hour areas: ${(covariance(measured, modelled) / Math.sqrt(covariance(measured, measured) * covariance(modelled, modelled))).toFixed(2)}`,
);
