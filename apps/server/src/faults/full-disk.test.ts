import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { getAccount } from '@campus/contract/accounts';
import { measurements } from '@campus/contract/records';
import { LocalStore, STORAGE_FAILED, SyncEngine } from '@campus/sync';
import { sql } from 'kysely';
import { expect, onTestFinished, test, type TestContext } from 'vitest';
import { nodeSqliteConnection } from '../platform/database/sqlite-connection.ts';
import { addCrowd } from '../testing/crowd.ts';
import { campusForTest, ON_POSTGRES } from '../testing/index.ts';
import { startPostgres } from '../testing/postgres-server.ts';
import { realCampus } from '../testing/real-campus.ts';
import { httpApi, startServe } from '../testing/server-process.ts';
import { weight } from './testing/saving.ts';
import { smallDisk } from './testing/small-disk.ts';
import { startHastyServer, Writers } from './testing/writers.ts';

/** The data folder and the database share one disk, which fills while the real server runs. */
async function serveOnSmallDisk(testContext: TestContext, start = startServe) {
  const disk = smallDisk(testContext, ON_POSTGRES ? 128 : 32);
  const postgres = ON_POSTGRES ? await startPostgres(disk.path) : undefined;
  onTestFinished(() => postgres?.remove());
  const campus = await realCampus(postgres?.url, { DATA_DIR: join(disk.path, 'data') });
  const members = await campus.with((context) => addCrowd(context, 4));
  const { url } = await campus.serve({}, start);
  const writers = new Writers(members);
  await writers.write(url, 1);
  return {
    disk,
    url,
    writers,
    token: members[0].token,
    problems: () => campus.with((context) => writers.problems(context)),
  };
}

test("the server's full disk gives a clear error, leaves reading alone, and recovers", async (testContext) => {
  const { disk, url, writers, token, problems } = await serveOnSmallDisk(testContext);
  const upload = () =>
    fetch(`${url}/api/imports?timeZone=UTC`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream' },
      body: `Date,Weight (kg)\n${'2026-01-13,70\n'.repeat(50_000)}`,
    });
  await disk.fill(500_000);
  const refused = await upload();
  expect([refused.status, (await refused.json()).code]).toEqual([503, 'storage_full']);
  await disk.fill();
  expect(await writers.write(url)).toEqual(new Set(['storage_full']));
  expect(await httpApi(url, token)(getAccount)).toMatchObject({ state: 'active' });
  disk.free();
  expect([await writers.write(url, 2), (await upload()).status]).toEqual([new Set(['ok']), 200]);
  expect(await problems()).toEqual([]);
});

test.skipIf(ON_POSTGRES)(
  'the full disk loses records on a server that answers before its commit',
  async (testContext) => {
    const { disk, url, writers, problems } = await serveOnSmallDisk(testContext, startHastyServer);
    await disk.fill();
    await writers.write(url, 3);
    disk.free();
    expect(await problems()).toContain('an acknowledged record is lost');
  },
);

const records = (prefix: string, length: number) =>
  Array.from({ length }, (_, index) => ({ id: prefix + index, data: weight('x'.repeat(1000)) }));

/** The app's store on a disk with room for a few records. Gives what it holds after a save and a sync that do not fit. */
async function fillDevice(testContext: TestContext, weaken = (query) => query) {
  const disk = smallDisk(testContext, 4);
  const member = await (await campusForTest()).member();
  const database = new DatabaseSync(join(disk.path, 'device.sqlite'));
  onTestFinished(() => database.close());
  const { query, close } = nodeSqliteConnection(database);
  const store = await LocalStore.open({
    connection: { close, query: weaken(query) },
    clock: Date,
    initial: { deviceId: 'd', clockOffset: 0 },
  });
  const engine = new SyncEngine({ store, api: member.api, accountId: member.id });
  const elsewhere = await member.device();
  await elsewhere.store.write(measurements, records('theirs', 200));
  await elsewhere.sync();
  await store.write(measurements, records('before', 1));

  await disk.fill(100_000);
  await expect(store.write(measurements, records('own', 200))).rejects.toThrow(/disk is full/);
  expect((await engine.sync()).problem).toBe(STORAGE_FAILED);
  const held = async () => ({
    rows: (await store.list(measurements)).length,
    queued: await store.pendingCount(),
  });
  return { disk, store, engine, held };
}

test.skipIf(ON_POSTGRES)('a device keeps its queue while the server is full', async () => {
  const campus = await campusForTest();
  const { store, engine } = await (await campus.member()).device();
  await store.write(measurements, records('r', 200));
  await sql`pragma max_page_count = 1`.execute(campus.context.db.writer);
  expect([(await engine.sync()).problem, await store.pendingCount()]).toEqual(['storage_full', 200]);
  await sql`pragma max_page_count = 1000000`.execute(campus.context.db.writer);
  expect([(await engine.sync()).problem, await store.pendingCount(), store.state.balance]).toEqual([
    undefined,
    0,
    10,
  ]);
});

test.skipIf(ON_POSTGRES)(
  "a device's full disk stores no part of a save or a sync, and recovers",
  async (testContext) => {
    const { disk, store, engine, held } = await fillDevice(testContext);
    expect([await held(), store.state.cursor]).toEqual([{ rows: 1, queued: 1 }, null]);
    disk.free();
    await store.write(measurements, records('own', 200));
    expect([(await engine.sync()).problem, await held()]).toEqual([undefined, { rows: 401, queued: 0 }]);
  },
);

test.skipIf(ON_POSTGRES)(
  "a device's full disk stores half a save that commits row by row",
  async (testContext) => {
    const { held } = await fillDevice(testContext, (query) => async (text, values) => {
      if (!text.startsWith('insert into edits')) return query(text, values);
      for (const row of JSON.parse(values.at(-1))) await query(text, values.with(-1, JSON.stringify([row])));
      return { rows: [] };
    });
    expect((await held()).rows).toBeGreaterThan(1);
  },
);
