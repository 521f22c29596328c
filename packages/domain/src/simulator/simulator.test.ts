import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { bundledFoods } from '../food-catalogue/index.ts';
import { indexFoods } from '../food-search/index.ts';
import { mealTotals, minutes, peakOf, simulateMeal, suggestSwaps } from './index.ts';

const search = indexFoods(bundledFoods);
const one = (query) => ({ food: search(query)[0], portions: 1 });
const meals = fc.array(
  fc.record({ food: fc.constantFrom(...bundledFoods), portions: fc.constantFrom(0.5, 1, 1.5, 2, 3) }),
  { minLength: 1, maxLength: 6 },
);
const forMeals = (holds) =>
  fc.assert(
    fc.property(meals, (meal) => void holds(meal)),
    { numRuns: 500 },
  );

test('the catalogue has 500 foods, 150 of them Korean, each with its own names', () => {
  expect(
    Math.min(...['id', 'name', 'nameKo'].map((key) => new Set(bundledFoods.map((food) => food[key])).size)),
  ).toBe(bundledFoods.length);
  expect([
    bundledFoods.length >= 500,
    bundledFoods.filter(({ id }) => id.startsWith('mfds')).length >= 150,
  ]).toEqual([true, true]);
});

test.each([
  ['banana', 'Banana'],
  ['soda', 'Cola'],
  ['Coke', 'Cola'],
  ['water', 'Water'],
  ['ㄱㅂ', 'Gimbap'],
  ['김바', 'Gimbap'],
  ['bananna', 'Banana'],
  ['bnaana', 'Banana'],
  ['bibimbop', 'Bibimbap'],
  ['stew kimchi', 'Kimchi stew'],
  ['김치 찌개', 'Kimchi stew'],
  ['rice', 'White rice'],
])('"%s" finds %s first', (query, name) => expect(search(query)[0].name).toBe(name));

test('a recent food comes before its equals', () =>
  expect(search('chick', [one('chicken curry').food.id])[0].name).toBe('Chicken curry'));

test('check 10: with soda the peak is higher and the later craving larger than with water', () => {
  forMeals((meal) => {
    const [soda, water] = ['soda', 'water'].map((drink) => simulateMeal([...meal, one(drink)]));
    expect(peakOf(soda.glucose).value).toBeGreaterThan(peakOf(water.glucose).value);
    expect(peakOf(soda.craving).value).toBeGreaterThan(peakOf(water.craving).value);
    expect(peakOf(soda.craving).minute).toBeGreaterThan(peakOf(soda.glucose).minute);
  });
});

test('peak height and time, fat scaling, insulin lag, dopamine peak, and craving only below baseline', () => {
  forMeals((meal) => {
    const { glucose, insulin, dopamine, craving } = simulateMeal(meal);
    const { fatG, fiberG, proteinG, sugarG } = mealTotals(meal);
    const load = meal.reduce((sum, { food, portions }) => sum + (food.carbsG * food.gi * portions) / 100, 0);
    expect([glucose, insulin, dopamine, craving].map(({ length }) => length)).toEqual([37, 37, 37, 37]);
    if (load > 0)
      expect(peakOf(glucose)).toEqual({
        value: expect.closeTo(90 + 1.8 * load * (fatG > 20 + 1e-7 ? 0.8 : 1)),
        minute: fiberG + proteinG > 15 + 1e-7 ? 45 : 35,
      });
    if (sugarG + fatG > 0)
      expect(peakOf(dopamine)).toEqual({ value: expect.closeTo(sugarG + fatG), minute: 15 });
    expect(insulin).toEqual(
      minutes.map((_, index) => expect.closeTo(10 + 0.4 * ((glucose[index - 2] ?? 90) - 90))),
    );
    expect(craving.map((value) => value > 0)).toEqual(glucose.map((value) => value < 90));
  });
});

test('0.1 + 16.1 + 3.8 g of fat is not above 20', () => {
  expect(
    mealTotals([0.1, 16.1, 3.8].map((fatG) => ({ food: { ...one('rice').food, fatG }, portions: 1 })))
      .isFatty,
  ).toBe(false);
});

test('a swap keeps kind and amount, and lowers the peak by a tenth', () => {
  expect(suggestSwaps([one('gimbap'), one('cola')], bundledFoods)[0].item.food.name).toBe('Water');
  forMeals((meal) => {
    for (const { index, item } of suggestSwaps(meal, bundledFoods)) {
      expect([
        item.food.kind,
        (item.portions * item.food.portionG) / (meal[index].portions * meal[index].food.portionG),
      ]).toEqual([meal[index].food.kind, expect.closeTo(1, 1)]);
      expect(peakOf(simulateMeal(meal.with(index, item)).glucose).value).toBeLessThanOrEqual(
        0.9 * peakOf(simulateMeal(meal).glucose).value + 1e-9,
      );
    }
  });
});
