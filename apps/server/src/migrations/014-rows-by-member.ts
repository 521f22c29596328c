import { sql } from 'kysely';
import type { Migration } from '../platform/database/index.ts';

/** Stores each member's rows side by side. In the order of their arrival, a pull reads a page for every row. */
export const up: Migration = async (db, engine) => {
  if (engine.name !== 'sqlite') return;
  for (const statement of [
    `alter table member_rows rename to rows_by_arrival`,
    `create table member_rows (member_id text not null references members (id) on delete cascade,
       collection text not null, id text not null, version bigint not null, stamp bigint not null,
       grouping_key text not null, sort bigint not null, data text, device_id text not null,
       primary key (member_id, version), unique (member_id, collection, id)) without rowid`,
    `insert into member_rows select * from rows_by_arrival order by member_id, version`,
    `drop table rows_by_arrival`,
  ]) {
    await sql.raw(statement).execute(db);
  }
};
