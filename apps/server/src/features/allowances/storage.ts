import { setImmediate } from 'node:timers/promises';
import { ApiError } from '@campus/contract';
import { sql } from 'kysely';
import type { Config } from '../../platform/config.ts';
import type { Context } from '../../platform/context.ts';

/** A row's keys and index entries. */
const ROW_OVERHEAD = 200;
/** No collection's schema lets a row grow past this. */
const LARGEST_ROW = 200_000;
const ROWS_PER_QUERY = 5000;

export const storageLimit = (config: Config): number => Math.floor(config.MEMBER_STORAGE_MB * 2 ** 20);

async function bytesOfRows({ db }: Context, memberId: string, head: number): Promise<number> {
  let total = 0;
  for (let after = 0; after < head; await setImmediate()) {
    const { rows } = await sql<{ bytes: number | null; reached: number | null }>`
      select sum(${sql.lit(ROW_OVERHEAD)} + coalesce(octet_length(data), 0)) as bytes, max(version) as reached
      from (
        select data, version from member_rows
        where member_id = ${memberId} and version > ${after} and version <= ${head}
        order by version limit ${ROWS_PER_QUERY}
      ) as page`.execute(db.read);
    total += rows[0]?.bytes ?? 0;
    after = rows[0]?.reached ?? head;
  }
  return total;
}

/** Notes what the member's rows, receipts and kept imports take up, and gives it. */
async function measure(context: Context, memberId: string): Promise<number> {
  const { db } = context;
  const { rows } = await sql<{ version: number; other: number }>`
    select version,
      (select count(*) * ${sql.lit(ROW_OVERHEAD)} from sync_receipts where member_id = members.id) +
      (select coalesce(sum(octet_length(content)), 0) from imports join import_parts on import_id = imports.id
        where member_id = members.id) as other
    from members where id = ${memberId}`.execute(db.read);
  const { version = 0, other = 0 } = rows[0] ?? {};
  const stored_bytes = other + (await bytesOfRows(context, memberId, version));
  await db.write((tx) =>
    tx
      .updateTable('members')
      .set({ stored_bytes, measured_version: version })
      .where('id', '=', memberId)
      .execute(),
  );
  return stored_bytes;
}

/** Measures only those who have written often enough that they could be over the limit, so a sync counts nothing. */
export async function measureBusyMembers(context: Context): Promise<void> {
  const limit = storageLimit(context.config);
  const { rows } = await sql<{ id: string }>`
    select id from members where stored_bytes + (version - measured_version) * ${sql.lit(LARGEST_ROW)} > ${limit}
    union
    select member_id from sync_receipts group by member_id having count(*) * ${sql.lit(LARGEST_ROW)} > ${limit}`.execute(
    context.db.read,
  );
  for (const { id } of rows) await measure(context, id);
}

export async function requireRoom(context: Context, memberId: string): Promise<void> {
  if ((await measure(context, memberId)) <= storageLimit(context.config)) return;
  throw new ApiError(
    413,
    'account_full',
    `This account holds its limit of ${context.config.MEMBER_STORAGE_MB} MB. Delete records or imports first.`,
  );
}
