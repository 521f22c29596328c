import type { Collection } from '@campus/contract';
import type { LocalStore } from './store.ts';

export interface Span {
  since: number;
  until: number;
}

/**
 * One summary per span of `sort`, for spans in order that do not overlap. Each is kept until one of its rows
 * changes, so a chart costs the same however many rows lie behind it. A collection has one kind of summary.
 */
export function summarize<Data, Summary>(
  store: LocalStore,
  collection: Collection<Data>,
  group: string,
  spans: readonly Span[],
  summaryOf: (rows: Data[]) => Summary,
): Promise<Summary[]> {
  const key = { collection: collection.name, grouping: group };
  const nameOf = ({ since, until }: Span): string => `${since}/${until}`;
  return store.db.transaction().execute(async (tx) => {
    const kept = await tx
      .selectFrom('summaries')
      .select(['since', 'until', 'value'])
      .where((summary) => summary.and(key))
      .where('since', '>=', spans[0]?.since ?? 0)
      .execute();
    const values = new Map(kept.map((summary) => [nameOf(summary), summary.value]));
    const missing = spans.filter((span) => !values.has(nameOf(span)));
    if (missing.length > 0) {
      const rows = await tx
        .selectFrom('rows')
        .select(['sort', 'data'])
        .where((row) => row.and(key))
        .where('data', 'is not', null)
        .where('sort', '>=', missing[0]?.since ?? 0)
        .where('sort', '<', missing.at(-1)?.until ?? 0)
        .execute();
      const made = missing.map(({ since, until }) => {
        const within = rows.filter(({ sort }) => sort >= since && sort < until);
        return {
          ...key,
          since,
          until,
          value: JSON.stringify(summaryOf(within.map(({ data }) => JSON.parse(data ?? 'null') as Data))),
        };
      });
      await tx.insertInto('summaries').values(made).execute();
      for (const summary of made) values.set(nameOf(summary), summary.value);
    }
    return spans.map((span) => JSON.parse(values.get(nameOf(span)) ?? 'null') as Summary);
  });
}
