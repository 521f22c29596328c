import { sql, type RawBuilder } from 'kysely';
import type { Engine } from '../../platform/database/engine.ts';
import { rowAsJson } from './encoding.ts';

export interface Page {
  /** Rows as JSON, joined by commas. */
  json: string | Uint8Array;
  /** The version to continue from. */
  reached: number;
}

export interface PageRequest {
  after: number;
  /** A version that is known to be committed. */
  head: number;
  limit: number;
}

/** One statement is one snapshot. A page holds a row at most once, so the order inside it does not matter. */
async function pullPage(
  db: Engine,
  source: RawBuilder<unknown>,
  { after, head, limit }: PageRequest,
): Promise<Page> {
  if (after >= head) return { json: '', reached: after };
  // PostgreSQL expects few rows at high versions. If it could see the limit, it would sort all the rest for each page.
  const hiddenLimit = sql`(select cast(${limit} as integer))`;
  const { rows } = await sql<{ json: Page['json'] | null; reached: number | null }>`
    select ${db.undecoded(sql`string_agg(json, ',')`)} as json, max(version) as reached
    from (select ${rowAsJson} as json, version from ${source} version > ${after} order by version limit ${hiddenLimit}) as page
  `.execute(db.read);
  return { json: rows[0]?.json ?? '', reached: rows[0]?.reached ?? head };
}

export const pullOwn = (db: Engine, memberId: string, request: PageRequest): Promise<Page> =>
  pullPage(db, sql`member_rows where member_id = ${memberId} and`, request);

export const pullPublished = (db: Engine, request: PageRequest): Promise<Page> =>
  pullPage(db, sql`published_rows where`, request);
