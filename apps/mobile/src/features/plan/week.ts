import type { Row } from '@campus/contract';
import { planItems, planTicks } from '@campus/contract/plan';
import { planItemId, tickId, type PlanItem } from '@campus/domain/plan';
import { addDays, dayNumber, type IsoDate } from '@campus/domain/time';
import type { LocalStore } from '@campus/sync';
import { useStore, useStoreQuery } from '@/platform/data';
import { attempt } from '@/ui';

export interface Week {
  items: Row<PlanItem>[];
  ticks: Set<string>;
}

export async function readWeek(store: LocalStore, weekStart: IsoDate, weeks = 1): Promise<Week> {
  const span = { from: dayNumber(weekStart), to: dayNumber(weekStart) + 7 * weeks };
  const items = (await store.list(planItems, span)).sort((a, b) => a.data.text.localeCompare(b.data.text));
  return { items, ticks: new Set((await store.list(planTicks, span)).map(({ id }) => id)) };
}

export function useWeek(weekStart: IsoDate): Week & { isLoading: boolean } {
  const { data, isLoading } = useStoreQuery(['week', weekStart], [planItems, planTicks], (store) =>
    readWeek(store, weekStart),
  );
  return { items: data?.items ?? [], ticks: data?.ticks ?? new Set(), isLoading };
}

/** The items of the latest week before this one that has any, so that a plan outlasts a holiday. */
async function readLastPlan(store: LocalStore, weekStart: IsoDate): Promise<Row<PlanItem>[]> {
  const to = dayNumber(weekStart);
  const [last] = await store.list(planItems, { to, order: 'desc', limit: 1 });
  return last ? store.list(planItems, { from: dayNumber(last.data.weekStart), to }) : [];
}

/** Copies the items of the last plan that this week lacks. Undefined when there are none. */
export function useCopyOfLastPlan(weekStart: IsoDate): (() => void) | undefined {
  const store = useStore();
  const { items, isLoading } = useWeek(weekStart);
  const { data: last = [] } = useStoreQuery(['last-plan', weekStart], [planItems], (local) =>
    readLastPlan(local, weekStart),
  );
  const copies = last
    .map(({ data }) => ({ id: planItemId(weekStart, data.text), data: { ...data, weekStart } }))
    .filter((copy) => !items.some(({ id, data }) => data.text === copy.data.text || id === copy.id));
  return isLoading || copies.length === 0 ? undefined : () => attempt(store.write(planItems, copies));
}

export const setTick = (store: LocalStore, { id, data }: Row<PlanItem>, day: number, isDone: boolean): void =>
  attempt(
    store.write(planTicks, [
      { id: tickId(id, day), data: isDone ? { date: addDays(data.weekStart, day) } : null },
    ]),
  );
