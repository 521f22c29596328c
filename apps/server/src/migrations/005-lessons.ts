import { sql } from 'kysely';
import type { Migration } from '../platform/database/index.ts';

export const up: Migration = async (db) => {
  await sql`create table lessons (id text primary key, definition text not null, status text not null,
    created_at bigint not null)`.execute(db);
  await sql`create table lesson_images (id text primary key, media_type text not null, base64 text not null)`.execute(
    db,
  );
};
