import { sql } from 'kysely';
import type { Migration } from '../platform/database/index.ts';

export const up: Migration = async (db) => {
  for (const statement of [
    `create table coupons (id text primary key, store_id text not null references stores (id), item text not null,
       cost integer not null, cash_cents bigint not null, valid_days integer not null, status text not null,
       stock bigint not null check (stock >= 0))`,
    `create table stock_changes (id text primary key, coupon_id text not null references coupons (id), delta bigint not null)`,
    `create table redemptions (id text primary key, member_id text references members (id) on delete set null,
       coupon_id text not null references coupons (id), store_id text not null references stores (id),
       store_name text not null, item text not null, cost integer not null, cash_cents bigint not null,
       code text not null unique, status text not null, issued_at bigint not null, expires_at bigint not null,
       used_at bigint, used_day text, confirmation text)`,
    `create index redemptions_by_member on redemptions (member_id, status)`,
    `create index redemptions_by_expiry on redemptions (status, expires_at)`,
    `create index redemptions_by_use on redemptions (store_id, used_day, cash_cents)`,
  ]) {
    await sql.raw(statement).execute(db);
  }
};
