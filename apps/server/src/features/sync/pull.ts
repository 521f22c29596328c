import { sql, type RawBuilder } from 'kysely';
import type { Sql } from '../../platform/database/index.ts';
import { rowAsJson } from './encoding.ts';

export interface Page {
  /** Rows as JSON, joined by commas. */
  json: string;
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
  db: Sql,
  source: RawBuilder<unknown>,
  { after, head, limit }: PageRequest,
): Promise<Page> {
  if (after >= head) return { json: '', reached: after };
  const { rows } = await sql<{ json: string | null; reached: number | null }>`
    select string_agg(json, ',') as json, max(version) as reached
    from (select ${rowAsJson} as json, version from ${source} version > ${after} order by version limit ${limit}) as page
  `.execute(db);
  return { json: rows[0]?.json ?? '', reached: rows[0]?.reached ?? head };
}

export const pullOwn = (db: Sql, memberId: string, request: PageRequest): Promise<Page> =>
  pullPage(db, sql`member_rows where member_id = ${memberId} and`, request);

export const pullPublished = (db: Sql, request: PageRequest): Promise<Page> =>
  pullPage(db, sql`published_rows where`, request);
