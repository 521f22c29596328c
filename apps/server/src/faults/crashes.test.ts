import { DatabaseSync } from 'node:sqlite';
import { setTimeout } from 'node:timers/promises';
import { createApi } from '@campus/contract';
import { getAccount, requestSignInMail, signInWithCode } from '@campus/contract/accounts';
import { measurements } from '@campus/contract/records';
import { sync, SYNC_PROTOCOL } from '@campus/contract/sync';
import { DAY, dayInZone } from '@campus/domain/time';
import { LocalStore } from '@campus/sync';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { storeMission } from '../features/missions/index.ts';
import { findProblems } from '../features/operations/index.ts';
import { nodeSqliteConnection } from '../platform/database/sqlite.ts';
import { seededRandom } from '../platform/random.ts';
import { addCrowd } from '../testing/crowd.ts';
import { campusForTest, outcome, SOAK, walk } from '../testing/index.ts';
import { startPostgres } from '../testing/postgres-server.ts';
import { realCampus } from '../testing/real-campus.ts';
import { httpApi } from '../testing/server-process.ts';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);
const record = (note = '') => ({ type: 'weight', value1: 70, takenAt: 0, loggedAt: Date.now(), note });
let entry = 0;
const save = (api, accountId, id) =>
  api(sync, {
    body: {
      protocol: SYNC_PROTOCOL,
      accountId,
      deviceId: 'd',
      cursor: null,
      limit: 1,
      changes: [{ entry: ++entry, collection: measurements.name, id, stamp: 1, data: record() }],
    },
  });

/** Gives the acknowledged records that are missing after the kills. `hasty` believes a record saved before its answer. */
async function killUnderWrites(rounds: number, hasty = false): Promise<string[]> {
  const campus = await realCampus();
  const members = await campus.with((context) => addCrowd(context, 8));
  const random = seededRandom(9);
  const acknowledged = [];
  for (let round = 0; round < rounds; round++) {
    const [server, before] = [await campus.serve(), acknowledged.length];
    const writers = members.map(async ({ id, token }) => {
      for (let result = 'ok'; result === 'ok';) {
        const rowId = `r${++entry}`;
        result = await outcome(save(httpApi(server.url, token), id, rowId));
        if (result === 'ok' || hasty) acknowledged.push(rowId);
      }
    });
    await expect.poll(() => acknowledged.length, { timeout: 30_000 }).toBeGreaterThan(before);
    await setTimeout(random.int(200));
    await server.stop('SIGKILL');
    await Promise.all(writers);
  }
  return campus.with(async (context) => {
    const stored = new Set(
      (await context.db.read.selectFrom('member_rows').select('id').execute()).map(({ id }) => id),
    );
    return [...acknowledged.filter((id) => !stored.has(id)), ...(await findProblems(context))];
  });
}

test('kill -9 under writes loses no acknowledged record', async () =>
  expect(await killUnderWrites(SOAK ? 100 : 2)).toEqual([]));

test('the kill test fails if a record counts as saved before its commit', async () =>
  expect(await killUnderWrites(2, true)).not.toEqual([]));

test.skipIf(onPostgres)(
  'a full disk on the server gives a clear error, keeps the queue, and recovers',
  async () => {
    const campus = await campusForTest();
    const device = await (await campus.member()).device();
    await device.store.write(
      measurements,
      Array.from({ length: 200 }, (_, index) => ({ id: `r${index}`, data: record('x'.repeat(2000)) })),
    );
    await sql`pragma max_page_count = 1`.execute(campus.context.db.writer);
    expect([(await device.engine.sync()).problem, await device.store.pendingCount()]).toEqual([
      'storage_full',
      200,
    ]);
    await sql`pragma max_page_count = 1000000`.execute(campus.context.db.writer);
    await device.sync();
    expect([await device.store.pendingCount(), device.store.state.balance]).toEqual([0, 10]);
  },
);

test('a full disk on the device stores neither row nor queue entry, and recovers', async () => {
  const disk = new DatabaseSync(':memory:');
  const store = await LocalStore.open({
    connection: nodeSqliteConnection(disk),
    clock: Date,
    initial: { deviceId: 'd', clockOffset: 0 },
  });
  const write = () =>
    store.write(
      measurements,
      ['a', 'b', 'c', 'd'].map((id) => ({ id, data: record('x'.repeat(2000)) })),
    );
  disk.exec('pragma max_page_count = 1');
  await expect(write()).rejects.toThrow(/disk is full/);
  expect([await store.list(measurements), await store.pendingCount()]).toEqual([[], 0]);
  disk.exec('pragma max_page_count = 1000');
  await write();
  expect(await store.pendingCount()).toBe(4);
});

test.skipIf(!onPostgres)(
  'a database that crashes gives a clear error, and the server carries on once it is back',
  async () => {
    const postgres = await startPostgres();
    onTestFinished(() => postgres.remove());
    const campus = await realCampus(postgres.url);
    const [{ id, token }] = await campus.with((context) => addCrowd(context, 1));
    const api = httpApi((await campus.serve()).url, token);
    await save(api, id, 'before');
    postgres.stop('immediate');
    expect(await outcome(save(api, id, 'during'))).toBe('database_unavailable');
    postgres.start();
    expect((await save(api, id, 'after')).balance).toBe(4);
  },
);

test.skipIf(!onPostgres)(
  'two servers share sign-ins, and killing either during a close pays nobody twice',
  async () => {
    const [campus, participants] = [await realCampus(), 4000];
    const ended = dayInZone(Date.now() - 2 * DAY, 'Asia/Seoul');
    await campus.with(async (context) => {
      await addCrowd(context, participants);
      await context.db.write(async (tx) => {
        await storeMission({ ...context, clock: { now: () => 0 } }, tx, {
          id: 'walk',
          status: 'published',
          mission: { ...walk, startDate: ended, endDate: ended },
        });
        await sql`insert into participations (mission_id, member_id, joined_at, days_met) select 'walk', id, 0, 1 from members`.execute(
          tx,
        );
      });
    });
    await campus.with(async (context) => {
      const paid = async () => (await context.db.read.selectFrom('ledger').select('delta').execute()).length;
      const doomed = await campus.serve();
      await expect.poll(paid, { interval: 5, timeout: 30_000 }).toBeGreaterThan(0);
      await doomed.stop('SIGKILL');
      expect(await paid()).toBeLessThan(participants);
      const [alsoDoomed, survivor] = await Promise.all([campus.serve(), campus.serve()]);
      await alsoDoomed.stop('SIGKILL');
      await expect.poll(paid, { timeout: 30_000 }).toBe(participants);
      expect([
        await findProblems(context),
        await context.db.read.selectFrom('members').select('balance').distinct().execute(),
      ]).toEqual([[], [{ balance: walk.maxPoints }]]);

      const [{ email }] = await context.db.read.selectFrom('members').select('email').limit(1).execute();
      const there = createApi(({ url, ...request }) => fetch(survivor.url + url, request));
      await there(requestSignInMail, { body: { email, language: 'en' } });
      const { token } = await there(signInWithCode, {
        body: { email, code: await campus.smtp.codeFor(email), device: { kind: 'phone', name: '' } },
      });
      const here = httpApi((await campus.serve()).url, token);
      expect((await save(here, (await here(getAccount)).id, 'w')).balance).toBe(walk.maxPoints + 2);
    });
  },
);
