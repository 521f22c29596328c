import type { Api } from '@campus/contract';
import { SyncEngine, type LocalStore, type StoreEvent } from '@campus/sync';
import { QueryClient, type QueryFilters } from '@tanstack/react-query';

/** One account's data on this device, and what keeps the screens and the server up to date with it. */
export interface DataSource {
  store: LocalStore;
  engine: SyncEngine;
  queries: QueryClient;
  stop: () => void;
}

/** Lets a query follow refused edits, which belong to no collection. */
export const REFUSED_EDITS = { name: ':refused' };

/** Milliseconds that work which follows an edit leaves to the screen. */
export const AFTER_PAINT = 30;

const pause = (milliseconds: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, milliseconds));

function touchedBy({ source, collections }: StoreEvent): QueryFilters {
  return {
    predicate: ({ meta }) =>
      (meta?.collections as string[] | undefined)?.some((name) =>
        name === REFUSED_EDITS.name ? source !== 'edit' : collections === 'all' || collections.has(name),
      ) ?? false,
  };
}

export function createDataSource(store: LocalStore, api: Api, accountId: string): DataSource {
  const engine = new SyncEngine({ store, api, accountId });
  // The store is on the device, so nothing may wait for a network.
  const local = { networkMode: 'always', retry: false } as const;
  const queries = new QueryClient({ defaultOptions: { queries: local, mutations: local } });
  const unsubscribe = store.subscribe((event) => {
    const touched = touchedBy(event);
    // A screen opened later must not start from old rows, even for a frame: a form would keep them.
    queries.removeQueries({ ...touched, type: 'inactive' });
    // Invalidating alone would let a first read that is under way stand.
    // Plain rows are read first: they are what the member has just changed, and cost the least.
    void queries.cancelQueries(touched).then(async () => {
      // React first draws what the edit itself changed, such as a sheet that closes.
      await pause(0);
      await Promise.all([
        queries.invalidateQueries({ ...touched, refetchType: 'none' }),
        queries.refetchQueries({ ...touched, queryKey: ['store', 'rows'] }),
        queries.refetchQueries({ ...touched, queryKey: ['store', 'row'] }),
      ]);
      await pause(AFTER_PAINT);
      await queries.refetchQueries({ ...touched, stale: true });
    });
  });
  return {
    store,
    engine,
    queries,
    stop() {
      unsubscribe();
      engine.stop();
      queries.clear();
    },
  };
}
