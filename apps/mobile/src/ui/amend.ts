import type { Collection } from '@campus/contract';
import type { LocalStore } from '@campus/sync';
import { attempt } from './overlays';

let earlier: Promise<unknown> = Promise.resolve();

/** Changes some fields of a row. Changes wait their turn, so that a quick second one keeps the first. */
export function amend<Data>(
  store: LocalStore,
  collection: Collection<Data, 'device'>,
  { id, defaults, change }: { id: string; defaults: Data; change: Partial<Data> },
): void {
  const write = async (): Promise<void> =>
    store.put(collection, id, { ...((await store.get(collection, id)) ?? defaults), ...change });
  attempt((earlier = earlier.then(write, write)));
}
