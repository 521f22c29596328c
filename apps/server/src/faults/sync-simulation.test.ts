import { DatabaseSync } from 'node:sqlite';
import { createApi } from '@campus/contract';
import { measurements } from '@campus/contract/records';
import { HOUR, MINUTE } from '@campus/domain/time';
import { LocalStore, SyncEngine } from '@campus/sync';
import { expect, test } from 'vitest';
import { nodeSqliteConnection } from '../platform/database/sqlite.ts';
import { seededRandom } from '../platform/random.ts';
import type { TestCampus } from '../testing/campus.ts';
import { campusForTest, SOAK } from '../testing/index.ts';

const SEEDS = SOAK ? (process.env.TEST_DATABASE_URL ? 1000 : 10_000) : 25;
const SEEDS_PER_CAMPUS = 500;
const STEPS = 30;
const IDS = ['a', 'b', 'c'];

type Sabotage = 'receipts' | 'epoch' | 'account check';

/** Three devices of one member, the real engine and handlers, and a network and disk that misbehave. */
async function simulate(campus: TestCampus, seed: number, without?: Sabotage): Promise<void> {
  const { db } = campus.context;
  const random = seededRandom(seed);
  const [member, other] = [await campus.member(), await campus.member()];
  const own = (table) => db.read.selectFrom(table).selectAll().where('member_id', '=', member.id).execute();
  const late = [];
  /** Each edit that the server accepted since it was last restored, with the stamp of its first outcome. */
  let accepted = new Map();
  let isHealed = false;
  const faulty = (share) => !isHealed && random.chance(share);

  async function deliver(request, token) {
    const sent = JSON.parse(request.body);
    if (without === 'receipts') await db.write((tx) => tx.deleteFrom('sync_receipts').execute());
    const body =
      without === 'account check' && token === other.token
        ? JSON.stringify({ ...sent, accountId: other.id })
        : request.body;
    const response = await campus.transport({ authorization: `Bearer ${token}` })({ ...request, body });
    for (const { entry, stamp, refused } of JSON.parse(await response.text()).outcomes ?? []) {
      const key = `${sent.deviceId}/${entry}`;
      if (!refused && !accepted.has(key))
        accepted.set(key, { ...sent.changes.find((change) => change.entry === entry), stamp });
      if (!refused) expect(stamp, 'a repeat gets its first outcome').toBe(accepted.get(key).stamp);
    }
    return response;
  }

  async function transport(request) {
    if (faulty(0.25)) late.push(request);
    if (faulty(0.15)) throw new Error('The request was lost.');
    // A browser's cookie can turn into another account's under an open tab.
    const response = await deliver(request, faulty(0.08) ? other.token : member.token);
    if (faulty(0.15)) throw new Error('The reply was lost.');
    return faulty(0.05) ? { status: 200, text: async () => '<html>Portal</html>' } : response;
  }

  async function device(deviceId) {
    const disk = nodeSqliteConnection(new DatabaseSync(':memory:'));
    const self = { skew: 0, isRunning: false };
    const connection = {
      close: disk.close,
      query: (sql, values) =>
        self.isRunning && sql !== 'rollback' && faulty(0.02)
          ? Promise.reject(new Error('Crash.'))
          : disk.query(sql, values),
    };
    self.restart = async () => {
      self.isRunning = false;
      self.store = await LocalStore.open({
        connection,
        clock: { now: () => campus.clock.now() + self.skew },
        initial: { deviceId, clockOffset: 0 },
      });
      self.engine = new SyncEngine({
        store: self.store,
        api: createApi(transport),
        accountId: member.id,
        pageRows: 2,
      });
      self.isRunning = true;
    };
    await self.restart();
    return self;
  }

  async function restore({ rows, version }) {
    await db.write(async (tx) => {
      for (const table of ['member_rows', 'sync_receipts'])
        await tx.deleteFrom(table).where('member_id', '=', member.id).execute();
      await tx.insertInto('member_rows').values(rows).execute();
      await tx.updateTable('members').set({ version }).where('id', '=', member.id).execute();
      if (without !== 'epoch')
        await tx
          .updateTable('campus_state')
          .set({ epoch: `${seed}.${campus.clock.now()}` })
          .execute();
    });
    // What was accepted and that a device still holds must come back.
    accepted = new Map();
    isHealed = true;
    for (const { store } of devices) {
      for (const row of await store.db.query(
        'select id, stamp from rows where collection = ?',
        measurements.name,
      )) {
        if (row.stamp <= campus.clock.now()) held.push(row);
      }
    }
    isHealed = false;
  }

  const devices = [await device('one'), await device('two'), await device('three')];
  const held = [];
  const backUp = async () =>
    own('member_rows').then((rows) => ({ rows, version: Math.max(...rows.map(({ version }) => version)) }));
  let backup = await backUp();
  for (let step = 0; step < STEPS; step++) {
    campus.clock.advance(1 + random.int(MINUTE));
    const [one, id, roll] = [random.pick(devices), random.pick(IDS), random.int(100)];
    if (roll < 35)
      await one.store
        .put(measurements, id, { type: 'weight', value1: 50 + step, takenAt: 0 })
        .catch(one.restart);
    else if (roll < 42) await one.store.remove(measurements, id).catch(one.restart);
    else if (roll < 75)
      await one.engine.sync().then(({ problem }) => problem === 'storage_failed' && one.restart());
    else if (roll < 85 && late.length > 0)
      await deliver(late.splice(random.int(late.length), 1)[0], member.token);
    else if (roll < 93) one.skew = random.pick([0, -HOUR, 72 * 365 * 24 * HOUR]);
    else if (roll < 96) backup = await backUp();
    else await restore(backup);
  }

  isHealed = true;
  for (const request of late) await deliver(request, member.token);
  for (const { engine } of [...devices, ...devices]) expect((await engine.sync()).problem).toBeUndefined();
  const onServer = (await own('member_rows'))
    .filter(({ collection }) => collection === measurements.name)
    .sort((a, b) => a.id.localeCompare(b.id));
  for (const { store } of devices) {
    expect(await store.pendingCount(), 'queues are empty').toBe(0);
    expect(await store.list(measurements), 'replicas agree').toEqual(
      onServer.flatMap(({ id, data }) => (data ? [{ id, data: JSON.parse(data) }] : [])),
    );
  }
  for (const { id, stamp } of [...accepted.values(), ...held].filter((edit) => IDS.includes(edit.id))) {
    expect(
      onServer.find((row) => row.id === id)?.stamp,
      'an edit is there, or beaten by a newer one',
    ).toBeGreaterThanOrEqual(stamp);
  }
  expect(
    await db.read
      .selectFrom('member_rows')
      .select('id')
      .where('member_id', '=', other.id)
      .where('collection', '=', measurements.name)
      .execute(),
    'no row crosses accounts',
  ).toEqual([]);
}

const firstSeeds = Array.from(
  { length: Math.ceil(SEEDS / SEEDS_PER_CAMPUS) },
  (_, index) => index * SEEDS_PER_CAMPUS,
);

test.each(firstSeeds)('devices agree after faults, from seed %i', async (first) => {
  const campus = await campusForTest();
  for (let seed = first; seed < Math.min(SEEDS, first + SEEDS_PER_CAMPUS); seed++) {
    await simulate(campus, seed).catch((cause) =>
      Promise.reject(new Error(`Seed ${seed}: ${cause.message}`, { cause })),
    );
  }
});

test.each(['receipts', 'epoch', 'account check'] as const)(
  'the simulation fails without the %s',
  async (protection) => {
    const campus = await campusForTest();
    await expect(async () => {
      for (let seed = 0; seed < 100; seed++) await simulate(campus, seed, protection);
    }).rejects.toMatchObject({ name: 'AssertionError' });
  },
);
