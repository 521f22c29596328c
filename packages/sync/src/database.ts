import { Kysely, sql, type Generated } from 'kysely';
import { sqliteDialect, type SqliteConnection } from './sqlite-dialect.ts';

interface EditColumns {
  collection: string;
  id: string;
  stamp: number;
  /** JSON, or null for a deleted row. */
  data: string | null;
}

export interface DeviceTables {
  /** What the member sees: the server's rows with this device's unsent edits on top. */
  rows: EditColumns & { grouping: string; sort: number };
  /** Every unanswered edit, in order. Edits are never merged, so a late copy of one is always a known repeat. */
  queue: EditColumns & { entry: Generated<number> };
  /** Edits that the server refused. */
  attention: EditColumns & { entry: number; reason: string };
  /** Worked out from a range of rows, and forgotten by triggers when one of them changes. */
  summaries: { collection: string; grouping: string; since: number; until: number; value: string };
  /** JSON values that stay on this device: sync state, drafts. */
  local: { key: string; value: string };
}

export type DeviceDatabase = Kysely<DeviceTables>;

const forgetSummariesOf = (row: 'old' | 'new'): string =>
  `delete from summaries where collection = ${row}.collection and grouping = ${row}.grouping
     and since <= ${row}.sort and until > ${row}.sort;`;

/** Append only: a device's `user_version` counts the steps that it has run. */
const migrations: string[][] = [
  [
    `create table rows (collection text not null, id text not null, stamp integer not null,
       grouping text not null, sort integer not null, data text, primary key (collection, id)) without rowid`,
    `create index rows_in_order on rows (collection, grouping, sort) where data is not null`,
    `create table queue (entry integer primary key autoincrement, collection text not null, id text not null,
       stamp integer not null, data text)`,
    `create index queue_by_row on queue (collection, id)`,
    `create table attention (entry integer primary key, collection text not null, id text not null,
       stamp integer not null, data text, reason text not null)`,
    `create table summaries (collection text not null, grouping text not null, since integer not null,
       until integer not null, value text not null, primary key (collection, grouping, since, until)) without rowid`,
    `create trigger row_added after insert on rows begin ${forgetSummariesOf('new')} end`,
    `create trigger row_changed after update on rows begin ${forgetSummariesOf('old')} ${forgetSummariesOf('new')} end`,
    `create trigger row_dropped after delete on rows begin ${forgetSummariesOf('old')} end`,
    `create table local (key text primary key, value text not null) without rowid`,
  ],
];

export async function openDeviceDatabase(connection: SqliteConnection): Promise<DeviceDatabase> {
  const db = new Kysely<DeviceTables>({ dialect: sqliteDialect(connection) });
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const pending = migrations.slice(rows[0]?.user_version ?? 0).flat();
  if (pending.length > 0) {
    await db.transaction().execute(async (tx) => {
      for (const statement of pending) await sql.raw(statement).execute(tx);
      await sql.raw(`pragma user_version = ${migrations.length}`).execute(tx);
    });
  }
  return db;
}

export async function readLocal<Value>(db: DeviceDatabase, key: string): Promise<Value | undefined> {
  const row = await db.selectFrom('local').select('value').where('key', '=', key).executeTakeFirst();
  return row && (JSON.parse(row.value) as Value);
}

export async function writeLocal(db: DeviceDatabase, key: string, value: unknown): Promise<void> {
  if (value === undefined) await db.deleteFrom('local').where('key', '=', key).execute();
  else
    await db
      .replaceInto('local')
      .values({ key, value: JSON.stringify(value) })
      .execute();
}
