import type { Instant } from '@campus/domain/time';
import type * as z from 'zod';

/**
 * `device`: a member's own rows, written offline and merged by stamp.
 * `server`: a member's own rows that only the server writes.
 * `published`: rows that staff publish to every member.
 */
export type CollectionKind = 'device' | 'server' | 'published';

/** A synced table. Rows are looked up by `group` and ordered by `sort`, on the device and on the server. */
export interface Collection<Data = unknown, Kind extends CollectionKind = CollectionKind> {
  name: string;
  kind: Kind;
  schema: z.ZodType<Data>;
  group?(data: Data): string;
  /** An integer. */
  sort?(data: Data): number;
  /** A rule that needs the time. Gives the reason code for refusing the row. */
  refuse?(data: Data, now: Instant): string | undefined;
}

export const defineCollection = <Data, Kind extends CollectionKind>(
  collection: Collection<Data, Kind>,
): Collection<Data, Kind> => collection;

export interface Row<Data> {
  id: string;
  data: Data;
}
