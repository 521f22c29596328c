import { foods } from '@campus/contract/foods';
import { measurements } from '@campus/contract/records';
import { simulatorRuns } from '@campus/contract/simulator';
import type { FoodSearch } from '@campus/domain/food-search';
import type { Food } from '@campus/domain/foods';
import { useRows, useStoreQuery } from '@/platform/data';

/** The bundled foods with the campus's own. Its code is fetched only when a food is first needed. */
export const useCatalogue = (): { all: () => Food[]; search: FoodSearch } | undefined =>
  useStoreQuery(['catalogue'], [foods], async (store) => {
    const [{ withCampusFoods }, { indexFoods }, own] = await Promise.all([
      import('@campus/domain/food-catalogue'),
      import('@campus/domain/food-search'),
      store.list(foods),
    ]);
    const all = withCampusFoods(own.map(({ data }) => data));
    // Behind a function, so that the query cache does not compare thousands of foods.
    return { all: () => all, search: indexFoods(all) };
  }).data;

export function useRecentFoodIds(): string[] {
  const meals = useRows(measurements, { group: 'diet', order: 'desc', limit: 20 }).data.flatMap(({ data }) =>
    data.type === 'diet' ? data.foods : [],
  );
  const runs = useRows(simulatorRuns, { order: 'desc', limit: 10 }).data.flatMap(({ data }) => data.items);
  return [...meals, ...runs].map(({ food }) => food.id);
}
