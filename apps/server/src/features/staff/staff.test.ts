import { CLIENT_HEADER, createApi } from '@campus/contract';
import { adjustPoints } from '@campus/contract/adjustments';
import { getDashboard } from '@campus/contract/dashboard';
import {
  getStaffSelf,
  listAudit,
  passSecondFactor,
  requestStaffMail,
  saveStaff,
  signInStaff,
} from '@campus/contract/staff';
import { TOTP } from 'otpauth';
import { expect, test } from 'vitest';
import { campusForTest, outcome } from '../../testing/index.ts';

test('a second factor is enrolled, and each code and recovery code works once', async () => {
  const campus = await campusForTest();
  const { email } = await campus.staff();
  async function signIn() {
    await campus.api(requestStaffMail, { body: { page: 'console', email, language: 'en' } });
    const { cookies } = await campus.app.inject({
      method: 'POST',
      url: signInStaff.path,
      body: { page: 'console', proof: { email, code: /\d{8}/.exec(campus.mailbox.mails[0].text)[0] } },
    });
    return createApi(
      campus.transport({ cookie: `${cookies[0].name}=${cookies[0].value}`, [CLIENT_HEADER]: '1' }),
    );
  }
  const api = await signIn();
  expect(await outcome(api(getDashboard))).toBe('second_factor_needed');
  const code = new TOTP({ secret: (await api(getStaffSelf)).enrolment.secret }).generate({
    timestamp: campus.clock.now(),
  });
  const { recoveryCodes } = await api(passSecondFactor, { body: { code } });
  expect(await outcome(api(getDashboard))).toBe('ok');

  const again = await signIn();
  expect((await again(getStaffSelf)).enrolment).toBeUndefined();
  const tries = [];
  for (const typed of [code, '', recoveryCodes[0].toLowerCase(), recoveryCodes[0]])
    tries.push(await outcome(again(passSecondFactor, { body: { code: typed } })));
  expect(tries).toEqual(['wrong_code', 'wrong_code', 'ok', 'wrong_code']);
});

test('a stranger gets the same answer and no mail; disabling ends a sign-in; nobody edits themselves', async () => {
  const campus = await campusForTest();
  expect([
    await campus.api(requestStaffMail, { body: { page: 'console', email: 'x@example.edu', language: 'en' } }),
    campus.mailbox.mails,
  ]).toEqual([{}, []]);
  const [admin, operator] = [await campus.staff('admin'), await campus.staff()];
  await admin.api(saveStaff, { body: { email: operator.email, role: 'operator', disabled: true } });
  expect([
    await outcome(operator.api(getDashboard)),
    await outcome(admin.api(saveStaff, { body: { email: admin.email, role: 'operator', disabled: false } })),
  ]).toEqual(['signed_out', 'own_account']);
});

test('an adjustment counts once, is audited without an address, and is never for oneself', async () => {
  const campus = await campusForTest();
  const [admin, member] = [await campus.staff('admin'), await campus.member()];
  await campus.member({ email: admin.email });
  const adjust = (requestId, email, delta) =>
    outcome(admin.api(adjustPoints, { body: { requestId, email, delta, note: `For ${email}` } }));
  expect([
    await adjust('a', member.email, 30),
    await adjust('a', member.email, 30),
    await adjust('b', member.email, -31),
    await adjust('c', admin.email.replace('@', '+x@'), 5),
  ]).toEqual(['ok', 'ok', 'not_enough_points', 'own_account']);
  expect(await member.balance()).toBe(30);
  expect(
    (await admin.api(listAudit, { query: {} })).entries.filter(({ action }) => action === 'points.adjust'),
  ).toMatchObject([{ subject: member.id, detail: '30: For (address)' }]);
  await expect(campus.context.db.write((tx) => tx.deleteFrom('audit_log').execute())).rejects.toThrow(
    /append-only/,
  );
});

test('the dashboard hides groups of fewer than ten', async () => {
  const campus = await campusForTest();
  const { api } = await campus.staff();
  for (let count = 0; count < 9; count++) await (await campus.member()).grant(5);
  const read = async () =>
    api(getDashboard).then(({ members, outstanding, days }) => [members, outstanding, days.at(-1).issued]);
  expect(await read()).toEqual([null, null, null]);
  await (await campus.member()).grant(5);
  campus.clock.advance(6000);
  expect(await api(getDashboard)).toMatchObject({ members: null, isRecounting: true });
  await expect.poll(read).toEqual([10, 50, 50]);
  expect(await api(getDashboard)).toMatchObject({ countedAt: campus.clock.now(), isRecounting: false });
  await campus.member();
  campus.clock.advance(6000);
  expect(await api(getDashboard, { query: { fresh: 'yes' } })).toMatchObject({
    members: 11,
    isRecounting: false,
  });
});
