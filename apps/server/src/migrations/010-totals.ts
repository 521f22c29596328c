import { sql } from 'kysely';
import type { Migration } from '../platform/database/index.ts';

export const up: Migration = async (db) => {
  for (const statement of [
    // With the day first, today's entries lie together on a few pages.
    `create index ledger_by_day on ledger (day, member_id, reason, delta)`,
    `drop index ledger_by_member_day`,
    `create table store_sales (store_id text not null references stores (id), day text not null, item text not null,
       cash_cents bigint not null, used bigint not null, primary key (store_id, day, item, cash_cents))`,
    `insert into store_sales select store_id, used_day, item, cash_cents, count(*) from redemptions
       where used_day is not null group by store_id, used_day, item, cash_cents`,
    `drop index redemptions_by_use`,
  ]) {
    await sql.raw(statement).execute(db);
  }
};
