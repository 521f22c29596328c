import { createApi } from '@campus/contract';
import { OWN_ROW_ID, profile } from '@campus/contract/accounts';
import { CAMPUS_SETTINGS_ID, campusSettings } from '@campus/contract/campus';
import { ledger } from '@campus/contract/points';
import { measurements } from '@campus/contract/records';
import { sync, SYNC_PROTOCOL } from '@campus/contract/sync';
import { DAY, HOUR, MINUTE } from '@campus/domain/time';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestCampus, testProfile, type TestCampus } from '../../testing/campus.ts';
import { openDevice } from '../../testing/device.ts';
import { changeMembers } from './index.ts';
import { applyPushes } from './push.ts';

vi.mock('./push.ts', { spy: true });

let campus: TestCampus;
beforeAll(async () => void (campus = await startTestCampus()));
afterAll(() => campus.close());

const weight = (value1, more = {}) => ({ type: 'weight', takenAt: campus.clock.now(), value1, ...more });
const kg = async (device, id = 'w') => (await device.store.get(measurements, id))?.value1;
const send = (member, changes, more = {}) =>
  member.api(sync, {
    body: { protocol: SYNC_PROTOCOL, accountId: member.id, deviceId: 'd', cursor: null, changes, ...more },
  });
const change = (entry, data, more = {}) => ({
  entry,
  collection: 'measurements',
  id: 'w',
  stamp: campus.clock.now(),
  data,
  ...more,
});

async function twoDevices() {
  const member = await campus.member();
  return { member, a: await member.device(), b: await member.device() };
}

test('a first sync brings the profile and the campus settings', async () => {
  const { a } = await twoDevices();
  await a.sync();
  expect(await a.store.get(profile, OWN_ROW_ID)).toEqual(testProfile);
  expect(await a.store.get(campusSettings, CAMPUS_SETTINGS_ID)).toMatchObject({ timeZone: 'Asia/Seoul' });
});

test('a late upload reaches a device that has synced since, with its text intact', async () => {
  const { a, b } = await twoDevices();
  const record = weight(70.123456789, { note: '"q", \\ \n \0 \ud800 한글 😀' });
  await a.store.put(measurements, 'w', record);
  campus.clock.advance(DAY);
  await b.store.put(measurements, 'x', weight(71));
  await b.sync();
  await a.sync();
  await b.sync();
  expect(await b.store.get(measurements, 'w')).toEqual(record);
  expect(await kg(a, 'x')).toBe(71);
});

test('the newest edit wins whichever arrives first', async () => {
  const { a, b } = await twoDevices();
  await a.store.put(measurements, 'w', weight(70));
  campus.clock.advance(MINUTE);
  await b.store.put(measurements, 'w', weight(71));
  for (const device of [b, a, b]) await device.sync();
  expect([await kg(a), await kg(b)]).toEqual([71, 71]);
});

test('a delete wins a tie, is stored without values, and is not undone by an old edit', async () => {
  const { member, a, b } = await twoDevices();
  await a.store.put(measurements, 'w', weight(70));
  await b.store.remove(measurements, 'w');
  await b.sync();
  campus.clock.advance(80 * DAY);
  await a.sync();
  expect(await kg(a)).toBeUndefined();
  const rows = campus.context.db.read.selectFrom('member_rows').select(['data', 'grouping_key', 'sort']);
  expect(await rows.where('member_id', '=', member.id).where('id', '=', 'w').execute()).toEqual([
    { data: null, grouping_key: '', sort: 0 },
  ]);
});

test('a phone set to 2099 wins once, and its repeat gets the first outcome', async () => {
  const { member, b } = await twoDevices();
  const fromTheFuture = [change(1, weight(70), { stamp: Date.UTC(2099, 0, 1) })];
  const [first] = (await send(member, fromTheFuture)).outcomes;
  campus.clock.advance(MINUTE);
  await b.store.put(measurements, 'w', weight(71));
  await b.sync();
  campus.clock.advance(MINUTE);
  expect((await send(member, fromTheFuture)).outcomes).toMatchObject([
    { stamp: first.stamp, current: { data: { value1: 71 } } },
  ]);
});

test('a phone that is an hour slow keeps its edits', async () => {
  const { member, a } = await twoDevices();
  const slow = await member.device({ now: () => campus.clock.now() - HOUR });
  await slow.sync();
  await a.store.put(measurements, 'w', weight(70));
  await a.sync();
  campus.clock.advance(MINUTE);
  await slow.store.put(measurements, 'w', weight(72));
  await slow.sync();
  await a.sync();
  expect(await kg(a)).toBe(72);
});

test('a refused edit waits with its reason and blocks nothing', async () => {
  const { a, b } = await twoDevices();
  await a.store.put(measurements, 'future', weight(70, { takenAt: campus.clock.now() + 5 * MINUTE + 1 }));
  await a.store.put(measurements, 'w', weight(71, { takenAt: campus.clock.now() + 5 * MINUTE }));
  await a.sync();
  await b.sync();
  expect(await a.store.needsAttention()).toMatchObject([
    { id: 'future', reason: 'in_future', data: { value1: 70 } },
  ]);
  expect([await kg(a, 'future'), await kg(b), await a.store.pendingCount()]).toEqual([undefined, 71, 0]);
});

test('a device cannot write points or values out of range', async () => {
  const { member } = await twoDevices();
  const points = { delta: 999, reason: 'lesson', refId: 'x', day: '2027-01-04', createdAt: 0 };
  const reply = await send(member, [
    change(1, points, { collection: 'ledger' }),
    change(2, weight(301)),
    change(3, []),
  ]);
  expect(reply.outcomes.map(({ refused }) => refused)).toEqual(['not_writable', 'invalid', 'invalid']);
  expect(reply.balance).toBe(0);
});

test.each([
  ['a captive portal', '<html>Welcome</html>'],
  ['JSON from elsewhere', '{"ok":true}'],
])('%s answering 200 leaves the queue alone', async (_, page) => {
  const device = await openDevice(
    'someone',
    createApi(async () => ({ status: 200, text: async () => page })),
    campus.clock,
  );
  await device.store.put(measurements, 'w', weight(70));
  expect(await device.engine.sync()).toMatchObject({ problem: 'unreachable' });
  expect(await device.store.pendingCount()).toBe(1);
});

test('another protocol or another account is refused whole', async () => {
  const { member } = await twoDevices();
  await expect(send(member, [], { protocol: 0 })).rejects.toMatchObject({ code: 'upgrade_needed' });
  await expect(send(member, [change(1, weight(70))], { accountId: 'other' })).rejects.toMatchObject({
    code: 'wrong_account',
  });
});

test('members who use the same row id never see each other', async () => {
  const [one, two] = [await twoDevices(), await twoDevices()];
  await one.a.store.put(measurements, 'w', weight(60));
  await two.a.store.put(measurements, 'w', weight(90));
  await Promise.all([one.a.sync(), two.a.sync()]);
  await Promise.all([one.b.sync(), two.b.sync()]);
  expect([await kg(one.b), await kg(two.b)]).toEqual([60, 90]);
});

test('many rows cross in pages', async () => {
  const { a, b } = await twoDevices();
  await a.store.write(
    measurements,
    Array.from({ length: 1201 }, (_, index) => ({ id: `r${index}`, data: weight(70) })),
  );
  await a.sync();
  await b.sync();
  expect(await b.store.list(measurements, { group: 'weight' })).toHaveLength(1201);
});

test('an edit by the server is later than the version that it replaces', async () => {
  const { member, a } = await twoDevices();
  await a.store.put(measurements, 'w', weight(70));
  await a.store.put(measurements, 'w', weight(71));
  await a.sync();
  await changeMembers(campus.context, [member.id], (changes) => changes.remove(member.id, measurements, 'w'));
  expect(
    (await send(member, [change(1, weight(71), { stamp: campus.clock.now() + 1 })])).outcomes,
  ).toMatchObject([{ current: { data: null } }]);
});

test('on a new epoch a device offers its own rows again, and never its points', async () => {
  const { member, a, b } = await twoDevices();
  await a.store.put(measurements, 'w', weight(70));
  await member.grant(50);
  await a.sync();
  await campus.context.db.write(async (tx) => {
    await tx.deleteFrom('member_rows').where('member_id', '=', member.id).execute();
    await tx.updateTable('campus_state').set({ epoch: 'restored' }).execute();
  });
  await a.sync();
  await b.sync();
  expect([await kg(b), await a.store.list(ledger), await a.store.needsAttention()]).toEqual([70, [], []]);
});

test('a record with the longest id earns its points', async () => {
  const member = await campus.member();
  const record = weight(70, { loggedAt: campus.clock.now() });
  expect(await send(member, [change(1, record, { id: 'x'.repeat(160) })])).toMatchObject({ balance: 2 });
});

test('a repeat that is overtaken by its first sending still brings the points', async () => {
  const member = await campus.member();
  const { cursor } = await send(member, []);
  const save = () => send(member, [change(1, weight(70, { loggedAt: campus.clock.now() }))], { cursor });
  vi.mocked(applyPushes).mockImplementationOnce((...repeat) => save().then(() => applyPushes(...repeat)));
  const { balance, rows } = await save();
  expect([balance, rows.filter(({ collection }) => collection === ledger.name).length]).toEqual([2, 1]);
});
