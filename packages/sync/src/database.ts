import { DeviceDatabase, type Query, type SqliteConnection } from './connection.ts';

const forgetSummariesOf = (row: 'old' | 'new'): string =>
  `delete from summaries where collection = ${row}.collection and grouping = ${row}.grouping
     and since <= ${row}.sort and until > ${row}.sort;`;

/**
 * Append only: a device's `user_version` counts the steps that it has run. `data` is JSON, or null for a deleted row.
 *
 * - `rows`: what the member sees, which is the server's rows with this device's unsent edits on top.
 * - `queue`: every unanswered edit, in order. Edits are never merged, so a late copy of one is a known repeat.
 * - `edits`: an insert here stores a row and its queue entry in one statement, stamped later than the version it edits.
 * - `attention`: edits that the server refused.
 * - `summaries`: worked out from a range of rows, and forgotten when one of them changes.
 * - `local`: JSON values that stay on this device, such as the sync state and drafts.
 */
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
  [
    `create view edits as select collection, id, stamp, grouping, sort, data from rows where false`,
    `create trigger edit_made instead of insert on edits begin
       insert into rows values (new.collection, new.id, new.stamp, new.grouping, new.sort, new.data)
         on conflict do update set stamp = max(excluded.stamp, stamp + 1), grouping = excluded.grouping,
           sort = excluded.sort, data = excluded.data;
       insert into queue (collection, id, stamp, data)
         select collection, id, stamp, data from rows where collection = new.collection and id = new.id;
     end`,
  ],
];

export async function openDeviceDatabase(connection: SqliteConnection): Promise<DeviceDatabase> {
  const db = new DeviceDatabase(connection);
  const [state] = await db.query<{ user_version: number }>('pragma user_version');
  const pending = migrations.slice(state?.user_version ?? 0).flat();
  if (pending.length > 0) {
    await db.transaction(async (query) => {
      for (const statement of [...pending, `pragma user_version = ${migrations.length}`])
        await query(statement);
    });
  }
  return db;
}

export async function readLocal<Value>(query: Query, key: string): Promise<Value | undefined> {
  const [row] = await query<{ value: string }>('select value from local where key = ?', key);
  return row && (JSON.parse(row.value) as Value);
}

export async function writeLocal(query: Query, key: string, value: unknown): Promise<void> {
  if (value === undefined) await query('delete from local where key = ?', key);
  else await query('replace into local values (?, ?)', key, JSON.stringify(value));
}
