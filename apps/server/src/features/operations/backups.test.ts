import { existsSync, readdirSync, truncateSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY } from '@campus/domain/time';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import * as migrations from '../../migrations/index.ts';
import { migrate, openDatabase } from '../../platform/database/index.ts';
import { scratchStorage } from '../../testing/database.ts';
import { campusForTest } from '../../testing/index.ts';
import { dumpPostgres, restorePostgres } from '../../testing/postgres-dumps.ts';
import { keepBackups, writeBackup } from './backups.ts';
import { copyDatabase } from './move.ts';

const { TEST_DATABASE_URL } = process.env;

test.skipIf(TEST_DATABASE_URL)('one backup a day is made, and kept 14 days', async () => {
  const { context, clock } = await campusForTest();
  const after = async (days) => {
    clock.advance(days * DAY);
    await keepBackups(context);
    return readdirSync(join(context.config.DATA_DIR, 'backups')).length;
  };
  expect([await after(0), await after(0.5), await after(13), await after(0.6)]).toEqual([1, 1, 2, 1]);
});

test.skipIf(TEST_DATABASE_URL)('a copy that is under way stays whole when its backup expires', async () => {
  const { context, clock } = await campusForTest();
  const path = await writeBackup(context);
  truncateSync(path, 20e6);
  await using copying = await open(path);
  clock.advance(15 * DAY);
  await keepBackups(context);
  expect([existsSync(path), (await copying.stat()).size]).toEqual([false, 20e6]);
});

async function emptyDatabase(postgres) {
  const { env, remove } = await scratchStorage(postgres);
  const db = await openDatabase({ dataDir: env.DATA_DIR, databaseUrl: env.DATABASE_URL });
  onTestFinished(() => db.close().then(remove));
  return { db, env };
}

/** From before sales and slots were counted: three records that earned points, and two used coupons. */
async function oldDatabase(postgres) {
  const { db, env } = await emptyDatabase(postgres);
  await migrate(db, Object.fromEntries(Object.entries(migrations).filter(([name]) => name < 'm010')));
  for (const statement of [
    sql`insert into members (id, email, created_at, proven_at, last_seen_at) values ('m', 'm@example.edu', 0, 0, 0)`,
    sql`insert into ledger values ('m', 'record', 'a', 2, '2027-01-03', 0),
      ('m', 'record', 'b', 2, '2027-01-04', 0), ('m', 'record', 'c', 2, '2027-01-04', 0)`,
    sql`insert into member_rows values ('m', 'measurements', 'a', 2, 20, 'weight', 7, '{"value1":70}', 'phone'),
      ('m', 'measurements', 'b', 1, 10, '', 0, null, 'laptop')`,
    sql`insert into stores values ('cafe', 'Café', 'published')`,
    sql`insert into coupons values ('cup', 'cafe', 'Cup', 1, 100, 7, 'published', 0)`,
    ...['x', 'y'].map(
      (id) => sql`insert into redemptions
      values (${id}, 'm', 'cup', 'cafe', 'Café', 'Cup', 1, 100, ${id}, 'used', 0, 1, 0, '2027-01-04', null)`,
    ),
  ])
    await statement.execute(db.writer);
  return { db, env };
}

const memberRows = ({ read }) => read.selectFrom('member_rows').selectAll().orderBy('version').execute();

async function expectCounted({ read }) {
  const { rows } = await sql`select record_day, record_slots, used from members, store_sales`.execute(read);
  expect(rows).toEqual([{ record_day: '2027-01-04', record_slots: 2, used: 2 }]);
}

test('an upgrade keeps every row of a member, deleted ones too, and counts what came before it', async () => {
  const { db } = await oldDatabase(TEST_DATABASE_URL);
  const before = await memberRows(db);
  await migrate(db, { ...migrations });
  expect([before.length, await memberRows(db)]).toEqual([2, before]);
  await expectCounted(db);
});

test.skipIf(!TEST_DATABASE_URL)(
  'a dump from before an upgrade restores over the upgraded database',
  async () => {
    const { db, env } = await oldDatabase(TEST_DATABASE_URL);
    const dump = join(env.DATA_DIR, 'dump');
    dumpPostgres(env.DATABASE_URL, dump);
    await migrate(db, { ...migrations });
    restorePostgres(env.DATABASE_URL, dump);
    await migrate(db, { ...migrations });
    await expectCounted(db);
  },
);

test.skipIf(!TEST_DATABASE_URL)(
  'an upgraded SQLite database moves with every page of its rows and what the upgrade counted',
  async () => {
    const [from, to] = [await oldDatabase(''), await emptyDatabase(TEST_DATABASE_URL)];
    for (const { db } of [from, to]) await migrate(db, { ...migrations });
    await sql`with recursive counted (n) as (select 3 union all select n + 1 from counted where n < 1200)
      insert into member_rows select 'm', 'measurements', 'r' || n, n, 1, '', 0, '{}', 'phone' from counted`.execute(
      from.db.writer,
    );
    await copyDatabase(from.db, to.db);
    expect(await memberRows(to.db)).toHaveLength(1200);
    expect(await memberRows(to.db)).toEqual(await memberRows(from.db));
    await expectCounted(to.db);
  },
);
