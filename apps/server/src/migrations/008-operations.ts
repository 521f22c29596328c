import { sql } from 'kysely';
import type { Migration } from '../platform/database/index.ts';

export const up: Migration = async (db) => {
  for (const statement of [
    `create table mail_queue (id text primary key, sealed text not null, attempts integer not null,
       next_at bigint not null, expires_at bigint not null)`,
    `create index mail_queue_by_time on mail_queue (next_at)`,
    `create table job_runs (name text primary key, ran_at bigint not null, succeeded integer not null)`,
  ]) {
    await sql.raw(statement).execute(db);
  }
};
