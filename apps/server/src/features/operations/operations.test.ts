import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createApi } from '@campus/contract';
import { completeOnboarding, requestSignInMail, signInWithCode } from '@campus/contract/accounts';
import { markUsed, redeemCoupon, redemptions } from '@campus/contract/coupons';
import { requestDeletion } from '@campus/contract/deletion';
import { measurements } from '@campus/contract/records';
import { defaultPreferences } from '@campus/domain/accounts';
import { DAY } from '@campus/domain/time';
import { expect, onTestFinished, test } from 'vitest';
import { testProfile } from '../../testing/campus.ts';
import { scratchStorage } from '../../testing/database.ts';
import { openDevice } from '../../testing/device.ts';
import { campusForTest, offer, outcome } from '../../testing/index.ts';
import { dumpPostgres, restorePostgres } from '../../testing/postgres-dumps.ts';
import { realCampus } from '../../testing/real-campus.ts';
import { freePort, httpApi, runCommand } from '../../testing/server-process.ts';
import { expireDue, storeCoupon, storeStore } from '../coupons/index.ts';
import { purge } from '../deletion/lifecycle.ts';

const { TEST_DATABASE_URL } = process.env;
const NOTE = 'a planted private note';

async function person(campus, url, email) {
  let signedIn;
  const open = createApi(({ url: path, ...request }) => fetch(url + path, request));
  const api = (...call) => httpApi(url, signedIn.token)(...call);
  async function signIn() {
    await open(requestSignInMail, { body: { email, language: 'en' } });
    signedIn = await open(signInWithCode, {
      body: { email, code: await campus.smtp.codeFor(email), device: { kind: 'phone', name: '' } },
    });
    await api(completeOnboarding, {
      body: { profile: testProfile, preferences: defaultPreferences, consentVersion: 1 },
    });
    return signedIn.account.id;
  }
  const id = await signIn();
  const device = await openDevice(id, api, Date);
  let count = 0;
  const log = () =>
    device.store
      .put(measurements, `r${++count}`, {
        type: 'weight',
        value1: 70,
        takenAt: 0,
        loggedAt: Date.now(),
        note: NOTE,
      })
      .then(device.sync);
  return { id, api, device, signIn, log, count: () => count };
}

test(
  'restore drill: devices lose nothing, no deleted account returns, and no coupon pays twice',
  { timeout: 180_000 },
  async () => {
    const campus = await realCampus();
    const { DATA_DIR, DATABASE_URL } = campus.env;
    const PORT = String(await freePort());
    await campus.with((context) =>
      context.db.write((tx) =>
        storeStore(context, tx, 'cafe', { name: 'Café', status: 'published' }).then(() =>
          storeCoupon(context, tx, 'cup', { ...offer, cost: 2 }, 5),
        ),
      ),
    );
    const server = await campus.serve({ PORT });
    const [regular, leaver] = [
      await person(campus, server.url, 'regular@example.edu'),
      await person(campus, server.url, 'leaver@example.edu'),
    ];
    await Promise.all([regular.log(), leaver.log()]);
    const { redemptionId: id } = await regular.api(redeemCoupon, {
      params: { id: 'cup' },
      body: { requestId: 'r', cost: 2 },
    });

    let backup = DATABASE_URL ? join(DATA_DIR, 'dump') : undefined;
    if (DATABASE_URL) dumpPostgres(DATABASE_URL, backup);
    else void campus.command('backup').then(({ stdout }) => (backup = stdout.trim()));
    while (!backup && regular.count() < 5000) await regular.log();
    await regular.log();
    await regular.device.store.remove(measurements, 'r1');
    await regular.device.sync();
    await regular.api(markUsed, { params: { id } });
    const newcomer = await person(campus, server.url, 'newcomer@example.edu');
    await newcomer.log();
    await leaver.api(requestDeletion);
    await campus.with((context) => purge(context, leaver.id));
    if (!DATABASE_URL)
      await expect(campus.command('restore', backup)).rejects.toMatchObject({
        stderr: expect.stringContaining('Stop the server'),
      });
    await server.stop();
    expect(server.child.exitCode).toBe(0);

    if (DATABASE_URL) restorePostgres(DATABASE_URL, backup);
    else {
      const bytes = readFileSync(backup);
      expect(bytes.includes(NOTE)).toBe(false);
      writeFileSync(`${backup}.cut`, bytes.subarray(0, -1));
      await expect(campus.command('restore', `${backup}.cut`)).rejects.toMatchObject({
        stderr: expect.stringContaining('damaged'),
      });
    }
    await campus.command('restore', DATABASE_URL ? '--after-pg-restore' : backup);
    await campus.serve({ PORT });
    for (const one of [regular, newcomer]) {
      expect([(await one.device.engine.sync()).problem, await one.signIn()]).toEqual(['signed_out', one.id]);
      await one.device.sync();
      const fresh = await openDevice(one.id, one.api, Date);
      await fresh.sync();
      expect(await fresh.store.list(measurements)).toHaveLength(one === regular ? regular.count() - 1 : 1);
    }
    expect([
      (await regular.device.store.get(redemptions, id)).status,
      await outcome(regular.api(markUsed, { params: { id } })),
    ]).toEqual(['held', 'coupon_held']);
    await campus.with(async (context) => {
      await expireDue({ ...context, clock: { now: () => Date.now() + 30 * DAY } });
      expect(
        await context.db.read.selectFrom('ledger').select('delta').where('reason', '=', 'refund').execute(),
      ).toEqual([]);
      expect(
        await context.db.read.selectFrom('members').select('id').where('id', '=', leaver.id).execute(),
      ).toEqual([]);
    });
    expect((await campus.command('check')).stdout).toContain('Every balance');
    expect(
      await (
        await fetch(`${server.url}/metrics`, {
          headers: { authorization: `Bearer ${campus.env.METRICS_TOKEN}` },
        })
      ).text(),
    ).toMatch(/campus_request_seconds_count\{route="\/api\/sync"[^]*campus_job_succeeded\{job="purge"\} 1/);
  },
);

test("check names a wrong balance, and serve refuses a demo's data or another key", async () => {
  const campus = await campusForTest();
  const { id } = await campus.member();
  await campus.context.db.write((tx) => tx.updateTable('members').set({ balance: 7 }).execute());
  const envOf = ({ context: { config } }, more = {}) => ({
    ...Object.fromEntries(Object.entries(config).map(([name, value]) => [name, String(value)])),
    ...more,
  });
  const refuses = (env, command, cause) =>
    expect(runCommand(env, command)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(cause),
    });
  await Promise.all([
    refuses(envOf(campus), 'check', id),
    refuses(envOf(campus, { SECRET_KEY: 'x'.repeat(32) }), 'serve', 'SECRET_KEY'),
    refuses(envOf(await campusForTest({ demo: true })), 'serve', 'demo campus'),
  ]);
});

test.skipIf(!TEST_DATABASE_URL)('after move-database, a device goes on syncing where it was', async () => {
  const [campus, target, PORT] = [await realCampus(''), await scratchStorage(), String(await freePort())];
  onTestFinished(() => target.remove());
  const server = await campus.serve({ PORT });
  const member = await person(campus, server.url, 'mover@example.edu');
  await member.log();
  await server.stop();
  await campus.command('move-database', target.env.DATABASE_URL);
  await expect(campus.command('move-database', target.env.DATABASE_URL)).rejects.toMatchObject({
    stderr: expect.stringContaining('already holds'),
  });
  const moved = await campus.serve({ PORT, ...target.env });
  await member.log();
  expect([member.device.store.state.balance, await member.signIn()]).toEqual([4, member.id]);
  await moved.stop();
});

test('a failing request logs no value, address or token', async () => {
  const campus = await campusForTest();
  const member = await campus.member();
  campus.context.features = [
    ...campus.context.features,
    {
      name: 'broken',
      onRowsCreated: (_changes, created) =>
        Promise.reject(new Error(`${member.email} ${JSON.stringify(created)}`)),
    },
  ];
  const device = await member.device();
  await device.store.put(measurements, 'w', { type: 'weight', value1: 83.75, takenAt: 0, note: NOTE });
  expect([(await device.engine.sync()).problem, campus.logs.length]).toEqual(['server_error', 1]);
  for (const secret of [NOTE, '83.75', member.email, member.token])
    expect(campus.logs.join()).not.toContain(secret);
});
