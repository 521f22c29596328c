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
  const nameOf = ({ since, until }: Span): string => `${since}/${until}`;
  return store.db.transaction(async (query) => {
    const kept = await query<Span & { value: string }>(
      'select since, until, value from summaries where collection = ? and grouping = ? and since >= ?',
      collection.name,
      group,
      spans[0]?.since ?? 0,
    );
    const values = new Map(kept.map((summary) => [nameOf(summary), summary.value]));
    const missing = spans.filter((span) => !values.has(nameOf(span)));
    if (missing.length > 0) {
      // Each span's rows come as one text, which crosses from the database's thread far quicker than many.
      const found = await query<Span & { json: string }>(
        `select span.value ->> 'since' as since, span.value ->> 'until' as until, (
           select '[' || coalesce(group_concat(data), '') || ']' from rows where collection = ? and grouping = ?
             and data is not null and sort >= span.value ->> 'since' and sort < span.value ->> 'until'
         ) as json from json_each(?) as span`,
        collection.name,
        group,
        JSON.stringify(missing),
      );
      const made = found.map(({ json, ...span }) => ({
        ...span,
        value: JSON.stringify(summaryOf(JSON.parse(json) as Data[])),
      }));
      await query(
        `insert into summaries select ?, ?, value ->> 'since', value ->> 'until', value ->> 'value' from json_each(?)`,
        collection.name,
        group,
        JSON.stringify(made),
      );
      for (const summary of made) values.set(nameOf(summary), summary.value);
    }
    return spans.map((span) => JSON.parse(values.get(nameOf(span)) ?? 'null') as Summary);
  });
}
