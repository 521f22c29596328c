import { setImmediate } from 'node:timers/promises';
import * as collections from '@campus/contract/collections';
import { measurements } from '@campus/contract/records';
import { DAY, HOUR, MINUTE } from '@campus/domain/time';
import { expect } from 'vitest';
import { seededRandom } from '../../platform/random.ts';
import type { TestCampus } from '../../testing/campus.ts';
import { EditHistory } from './edit-history.ts';
import { SimulatedDevice } from './simulated-device.ts';
import { simulatedServer } from './simulated-server.ts';

const STEPS = 80;
const SKEWS = [0, 1500, -HOUR, 72 * 365 * DAY];
const PUBLISHED = Object.values(collections).flatMap(({ kind, name }) => (kind === 'published' ? name : []));

export const PROTECTIONS = [
  'receipts',
  'a new epoch',
  'the account check',
  'transactions on the device',
] as const;

const asText = (rows): string[] =>
  rows
    .map(
      ({ collection, id, stamp, data }) => `${collection}/${id} ${stamp} ${JSON.stringify(JSON.parse(data))}`,
    )
    .sort();

/**
 * Three devices and two accounts, with the real engine and handlers. The seed alone decides what happens next:
 * a message waits in `inFlight` until a step moves it, so edits, crashes and restores fall between any two.
 */
export async function simulate(
  campus: TestCampus,
  seed: number,
  without?: (typeof PROTECTIONS)[number],
): Promise<void> {
  const { clock } = campus;
  const random = seededRandom(seed);
  let isHealed = false;
  const faulty = (share: number): boolean => !isHealed && random.chance(share);
  const server = await simulatedServer(campus, { faulty, without });
  const history = new EditHistory();
  const inFlight: (() => unknown)[] = [];

  async function deliver(request, cookie: string, token: string) {
    const sent = JSON.parse(request.body);
    if (without === 'the account check') sent.accountId = cookie;
    const { status, body } = await server.handle({ ...request, body: JSON.stringify(sent) }, token);
    if (status === 200) history.answered(sent, JSON.parse(body).outcomes);
    return { status, text: async () => body };
  }

  function send(request, cookie: string) {
    const token = server.tokens.get(cookie);
    const arrive = () => deliver(request, cookie, token);
    if (isHealed) return arrive();
    const { promise, resolve, reject } = Promise.withResolvers();
    const lose = () => reject(new Error('Lost.'));
    const portal = { status: 200, text: async () => '<html>Portal</html>' };
    inFlight.push(async () => {
      if (faulty(0.2)) inFlight.push(arrive);
      if (faulty(0.1)) return lose();
      const reply = await arrive();
      inFlight.push(() => (faulty(0.12) ? lose() : resolve(faulty(0.04) ? portal : reply)));
    });
    return promise;
  }

  async function moveMessage(): Promise<void> {
    await inFlight.splice(random.int(inFlight.length), 1)[0]?.();
    await setImmediate();
  }

  async function edit({ store, accountId, disk }: SimulatedDevice, step: number): Promise<void> {
    const [id, note, isRefused] = [random.pick(['a', 'b', 'c']), `${accountId}/${step}`, random.chance(0.06)];
    if (random.chance(0.15)) return store.remove(measurements, id).catch(() => undefined);
    if (isRefused) history.noLongerHeld(disk, id);
    const takenAt = isRefused ? clock.now() + 30 * DAY : 0;
    await store
      .put(measurements, id, { type: 'weight', value1: 70, takenAt, loggedAt: store.now(), note })
      .then(
        () => history.unanswered.add(note),
        (error) => expect(error.message).toBe('The device crashed.'),
      );
  }

  /** Signing out wipes the database once its queue is empty. A sign-in that has expired leaves it. */
  async function switchAccount(device: SimulatedDevice): Promise<void> {
    if (random.chance(0.5) && !device.disk.prepare('select 1 from queue').get()) {
      history.noLongerHeld(device.disk);
      device.wipe();
    }
    await device.open(random.pick(server.accounts));
  }

  const world = { clock, faulty, random, send, without };
  const devices = ['one', 'two', 'three'].map((name) => new SimulatedDevice(name, world));
  for (const device of devices) await device.open(server.accounts[0]);
  let backup = await server.snapshot();

  for (let step = 0; step < STEPS; step++) {
    // Often no time passes, so that stamps tie.
    clock.advance(random.pick([0, 0, 1, random.int(MINUTE)]));
    const [device, roll] = [random.pick(devices), random.int(100)];
    if (roll < 22) await edit(device, step);
    else if (roll < 44) await Promise.race([device.engine.sync(), setImmediate()]);
    else if (roll < 86) await moveMessage();
    else if (roll < 90) device.skew = random.pick(SKEWS);
    else if (roll < 94) await switchAccount(device);
    else if (roll < 96) device.cookie = random.pick(server.accounts);
    else if (roll < 98) backup = await server.snapshot();
    else await server.restore(backup).then(() => history.restored(backup, devices, clock.now()));
    for (const one of devices) if (one.life.isOver) await one.open();
  }

  isHealed = true;
  // What was sent before may still arrive, but no device waits for it any more.
  for (const { engine } of devices) engine.stop();
  while (inFlight.length > 0) await moveMessage();
  const replicas = [];
  for (const device of devices) {
    for (const accountId of device.disks.keys()) {
      await device.open(accountId);
      replicas.push({ device, accountId });
      expect((await device.engine.sync()).problem).toBeUndefined();
    }
  }
  const settled = await server.snapshot();
  history.expectKeptIn(settled);
  for (const { device, accountId } of replicas) {
    await device.open(accountId);
    const { engine, store, disk } = device;
    expect([(await engine.sync()).problem, await store.pendingCount()], 'queues are empty').toEqual([
      undefined,
      0,
    ]);
    const own = disk
      .prepare('select * from rows')
      .all()
      .filter(({ collection }) => !PUBLISHED.includes(collection));
    expect([store.state.balance, ...asText(own)], 'replicas agree').toEqual([
      settled.members.find(({ id }) => id === accountId).balance,
      ...asText(settled.member_rows.filter(({ member_id }) => member_id === accountId)),
    ]);
  }
  for (const { disks } of devices) for (const { database } of disks.values()) database.close();
}
