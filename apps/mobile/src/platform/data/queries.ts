import type { Collection, Row } from '@campus/contract';
import type { LocalStore, RefusedEdit, RowQuery } from '@campus/sync';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useStore } from './context';
import { REFUSED_EDITS } from './source';

export interface Live<Data> {
  data: Data;
  isLoading: boolean;
}

/** Reads again whenever one of the collections changes. The key must hold all that `read` depends on. */
export function useStoreQuery<Data>(
  key: QueryKey,
  collections: readonly Pick<Collection, 'name'>[],
  read: (store: LocalStore) => Promise<Data>,
): Live<Data | undefined> {
  const store = useStore();
  const { data, isPending } = useQuery({
    queryKey: ['store', ...key],
    // Boxed, since a query may not give undefined.
    queryFn: async () => ({ value: await read(store) }),
    meta: { collections: collections.map(({ name }) => name) },
    staleTime: Infinity,
    // An unreadable store must not look like an empty one.
    throwOnError: true,
  });
  return { data: data?.value, isLoading: isPending };
}

const NONE: never[] = [];

/** Empty while loading. */
export function useRows<Data>(collection: Collection<Data>, query: RowQuery = {}): Live<Row<Data>[]> {
  const rows = useStoreQuery(['rows', collection.name, query], [collection], (store) =>
    store.list(collection, query),
  );
  return { data: rows.data ?? NONE, isLoading: rows.isLoading };
}

export const useRow = <Data>(collection: Collection<Data>, id: string | undefined): Live<Data | undefined> =>
  useStoreQuery(['row', collection.name, id], [collection], async (store) =>
    id === undefined ? undefined : store.get(collection, id),
  );

export const useRefusedEdits = (): RefusedEdit[] =>
  useStoreQuery(['refused'], [REFUSED_EDITS], (store) => store.needsAttention()).data ?? NONE;
