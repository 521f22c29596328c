import type { Collection, Row } from '@campus/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from './context';
import { useRows, type Live } from './queries';

const PAGE = 50;
const NONE: never[] = [];

/** A row that is unchanged stays the same object wherever it has moved, so it is not drawn again. */
function reusing<Data>(before: Row<Data>[] | undefined, rows: Row<Data>[]): Row<Data>[] {
  const known = new Map(before?.map((row) => [row.id, row]));
  const reused = rows.map((row) => replaceEqualDeep(known.get(row.id), row));
  return before?.length === reused.length && reused.every((row, index) => row === before[index])
    ? before
    : reused;
}

function withEdits<Data>(
  rows: Row<Data>[],
  edits: Row<Data | null>[],
  collection: Collection<Data>,
  group: string | undefined,
): Row<Data>[] {
  const edited = new Set(edits.map(({ id }) => id));
  const belongs = (row: Row<Data | null>): row is Row<Data> =>
    row.data !== null && (group === undefined || collection.group?.(row.data) === group);
  const sortOf = ({ data }: Row<Data>): number => collection.sort?.(data) ?? 0;
  return [...edits.filter(belongs), ...rows.filter(({ id }) => !edited.has(id))].sort(
    (a, b) => sortOf(b) - sortOf(a) || (a.id < b.id ? 1 : -1),
  );
}

/** Newest first, a page more at each call of `more`. */
export function useGrowingRows<Data>(
  collection: Collection<Data>,
  group?: string,
): Live<Row<Data>[]> & { more: () => void } {
  const store = useStore();
  const [limit, setLimit] = useState(PAGE);
  const { data, isLoading } = useRows(collection, { group, order: 'desc', limit });
  const [{ read, shown }, setRows] = useState<{ read?: Row<Data>[]; shown?: Row<Data>[] }>({});
  if (!isLoading && data !== read) setRows({ read: data, shown: reusing(shown, data) });
  // A committed edit shows at once, without waiting for the list to be read again.
  useEffect(
    () =>
      store.subscribe(({ collections, edits }) => {
        if (!edits || collections === 'all' || !collections.has(collection.name)) return;
        setRows((rows) => ({
          ...rows,
          shown:
            rows.shown &&
            withEdits(rows.shown, edits as Row<Data | null>[], collection, group).slice(0, limit),
        }));
      }),
    [store, collection, group, limit],
  );
  return {
    data: shown ?? NONE,
    isLoading: !shown,
    more: () => data.length === limit && setLimit(limit + PAGE),
  };
}
