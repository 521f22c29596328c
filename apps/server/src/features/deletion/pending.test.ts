import { createApi } from '@campus/contract';
import {
  getAccount,
  requestSignInMail,
  setPassword,
  signInWithCode,
  signInWithPassword,
} from '@campus/contract/accounts';
import { cancelDeletion, completeDeletion, listDeletions, requestDeletion } from '@campus/contract/deletion';
import { downloadData } from '@campus/contract/export';
import { DAY } from '@campus/domain/time';
import { expect, test, vi } from 'vitest';
import { campusForTest, outcome } from '../../testing/index.ts';
import { retireUnproven } from './unproven.ts';

const device = { kind: 'phone', name: '' };

test('a pending account can only look, download, cancel and leave, until an operator completes it', async () => {
  const campus = await campusForTest();
  const [{ api }, bystander, { id, email, ...leaver }] = [
    await campus.staff(),
    await campus.member(),
    await campus.member(),
  ];
  await leaver.api(requestDeletion);
  const again = await campus.member({ email });
  const open = campus.app.declaredRoutes.filter(({ access }) => access === 'account');
  expect(open.map(({ method, path }) => `${method} ${path}`).sort()).toEqual([
    'DELETE /api/account/deletion',
    'GET /api/account',
    'GET /api/account/export',
    'POST /api/account/deletion',
    'POST /api/account/onboarding',
    'POST /api/sign-out',
  ]);
  expect(await again.api(downloadData)).toContain('records.csv');

  const now = campus.clock.now();
  const complete = (memberId) => outcome(api(completeDeletion, { params: { id: memberId } }));
  expect((await api(listDeletions)).deletions).toEqual([{ id, requestedAt: now, dueAt: now + 14 * DAY }]);
  expect([await complete(bystander.id), await complete(id), await complete(id)]).toEqual([
    'not_found',
    'ok',
    'not_found',
  ]);
  expect([
    (await api(listDeletions)).deletions[0].purgedAt,
    await outcome(again.api(getAccount)),
    await outcome(bystander.api(getAccount)),
  ]).toEqual([now, 'signed_out', 'ok']);
  const log = campus.context.db.read.selectFrom('audit_log').select('subject');
  expect(await log.where('action', '=', 'deletion.complete').execute()).toEqual([{ subject: id }]);
});

test('an unproven account gets its whole notice, and only its mailbox can keep it', async () => {
  const campus = await campusForTest();
  const { email, api } = await campus.member();
  const password = 'a few words together';
  await api(setPassword, { body: { password } });
  const signIn = async (route, proof) => {
    const { token } = await campus.api(route, { body: { email, device, ...proof } });
    return createApi(campus.transport({ authorization: `Bearer ${token}` }));
  };
  const stateAfter = async (days) => {
    campus.clock.advance(days * DAY);
    await retireUnproven(campus.context).catch(() => undefined);
    return (await (await signIn(signInWithPassword, { password }))(getAccount)).state;
  };
  vi.spyOn(campus.mailbox, 'send').mockRejectedValueOnce(new Error('The queue is away.'));
  expect([await stateAfter(366), await stateAfter(31), await stateAfter(31)]).toEqual([
    'active',
    'active',
    'deleting',
  ]);

  expect(await outcome((await signIn(signInWithPassword, { password }))(cancelDeletion))).toBe(
    'proof_needed',
  );
  await campus.api(requestSignInMail, { body: { email, language: 'en' } });
  const [code] = /\d{8}/.exec(campus.mailbox.mails[0].text);
  await (
    await signIn(signInWithCode, { code })
  )(cancelDeletion);
  expect(await stateAfter(31)).toBe('active');
});
