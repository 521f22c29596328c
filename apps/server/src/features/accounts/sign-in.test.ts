import { CLIENT_HEADER, createApi } from '@campus/contract';
import {
  completeOnboarding,
  describeSignInLink,
  getAccount,
  giveConsent,
  requestSignInMail,
  setPassword,
  signInWithCode,
  signInWithLink,
  signInWithPassword,
  signOut,
} from '@campus/contract/accounts';
import { defaultPreferences } from '@campus/domain/accounts';
import { MINUTE } from '@campus/domain/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestCampus, testProfile, type TestCampus } from '../../testing/campus.ts';

let campus: TestCampus;
beforeAll(async () => void (campus = await startTestCampus()));
afterAll(() => campus.close());

const device = { kind: 'phone', name: 'Phone' };
async function mailTo(email) {
  await campus.api(requestSignInMail, { body: { email, language: 'en' } });
  const [{ to, text }] = campus.mailbox.mails;
  return { to, code: /\d{8}/.exec(text)[0], token: /#(\S+)/.exec(text)[1] };
}
const byCode = (email, code) => campus.api(signInWithCode, { body: { email, code, device } });
const byLink = (token) => campus.api(signInWithLink, { body: { token, device } });
const byPassword = (email, password) => campus.api(signInWithPassword, { body: { email, password, device } });
const refusal = (call) =>
  call.then(
    () => 'accepted',
    (error) => error.code,
  );

test('a code signs in once, and a tag or capitals name the same account', async () => {
  const { to, code, token } = await mailTo('Ana+x@EXAMPLE.edu');
  const { account } = await byCode('ana@example.edu', `${code.slice(0, 4)} ${code.slice(4)}`);
  expect([to, account.email, account.state]).toEqual(['ana@example.edu', 'ana@example.edu', 'onboarding']);
  expect([await refusal(byCode(to, code)), await refusal(byLink(token))]).toEqual([
    'wrong_code',
    'link_expired',
  ]);
});

test('looking at a link consumes nothing', async () => {
  const { token } = await mailTo('ben@example.edu');
  expect(await campus.api(describeSignInLink, { body: { token } })).toEqual({ email: 'ben@example.edu' });
  expect([await refusal(byLink(token)), await refusal(byLink(token))]).toEqual(['accepted', 'link_expired']);
});

test.each([
  [4, 'accepted'],
  [5, 'wrong_code'],
])('after %i wrong tries the right code is %s', async (tries, outcome) => {
  const { to, code } = await mailTo(`tries${tries}@example.edu`);
  await Promise.all(Array.from({ length: tries }, () => refusal(byCode(to, 'wrong'))));
  expect(await refusal(byCode(to, code))).toBe(outcome);
});

test('code and link last ten minutes', async () => {
  const { to, code, token } = await mailTo('cy@example.edu');
  campus.clock.advance(10 * MINUTE);
  expect([await refusal(byCode(to, code)), await refusal(byLink(token))]).toEqual([
    'wrong_code',
    'link_expired',
  ]);
});

test('other domains are refused, and one address cannot be flooded', async () => {
  expect(await refusal(mailTo('a@sub.example.edu'))).toBe('domain_not_allowed');
  for (let sent = 0; sent < 10; sent++) await mailTo('flood@example.edu');
  expect([await refusal(mailTo('flood+1@example.edu')), await refusal(mailTo('calm@example.edu'))]).toEqual([
    'too_many_attempts',
    'accepted',
  ]);
});

test('tokens and codes are stored only as hashes', async () => {
  const { code, token } = await mailTo('dee@example.edu');
  const session = await byLink((await mailTo('dee@example.edu')).token);
  const { read } = campus.context.db;
  const stored = JSON.stringify([
    await read.selectFrom('sign_in_challenges').selectAll().execute(),
    await read.selectFrom('sessions').selectAll().execute(),
  ]);
  for (const secret of [code, token, session.token]) expect(stored).not.toContain(secret);
});

test('nothing is open to an account before it consents', async () => {
  const { token } = await byLink((await mailTo('eve@example.edu')).token);
  const api = createApi(campus.transport({ authorization: `Bearer ${token}` }));
  const onboard = (consentVersion) =>
    api(completeOnboarding, {
      body: { profile: testProfile, preferences: defaultPreferences, consentVersion },
    });
  expect(await refusal(api(giveConsent, { params: { kind: 'outsideAi' }, body: { version: 1 } }))).toBe(
    'onboarding_needed',
  );
  expect(await refusal(onboard(0))).toBe('consent_outdated');
  expect((await onboard(1)).state).toBe('active');
  await api(signOut);
  expect(await refusal(api(getAccount))).toBe('signed_out');
});

test('a password needs a fresh proof, and a refusal does not tell whether the account exists', async () => {
  const member = await campus.member();
  const password = 'plum tree by the library';
  expect(await refusal(byPassword(member.email, password))).toBe('wrong_password');
  expect(await refusal(byPassword('nobody@example.edu', password))).toBe('wrong_password');
  await member.api(setPassword, { body: { password } });
  const { token } = await byPassword(member.email, password);
  campus.clock.advance(16 * MINUTE);
  expect(await refusal(member.api(setPassword, { body: { password: `new ${password}` } }))).toBe(
    'fresh_sign_in_needed',
  );
  await member.api(setPassword, { body: { password: `new ${password}`, currentPassword: password } });
  expect(await refusal(createApi(campus.transport({ authorization: `Bearer ${token}` }))(getAccount))).toBe(
    'signed_out',
  );
});

test('a shared browser gets a guarded cookie that ends after 30 idle minutes', async () => {
  const { token } = await mailTo('fay@example.edu');
  const response = await campus.app.inject({
    method: 'POST',
    url: signInWithLink.path,
    body: { token, device: { kind: 'sharedBrowser', name: 'Library' } },
  });
  const [cookie] = response.cookies;
  expect(response.json().token).toBeUndefined();
  expect(cookie).toMatchObject({
    name: '__Host-campus_app',
    httpOnly: true,
    secure: true,
    sameSite: 'Strict',
  });
  expect(cookie.maxAge).toBeUndefined();
  const cookies = { [cookie.name]: cookie.value };
  expect((await campus.app.inject({ method: 'POST', url: signOut.path, cookies })).json().code).toBe(
    'cross_site_request',
  );
  const statusAfter = async (minutes) => {
    campus.clock.advance(minutes * MINUTE);
    return (await campus.app.inject({ url: getAccount.path, cookies, headers: { [CLIENT_HEADER]: '1' } }))
      .statusCode;
  };
  expect([await statusAfter(29), await statusAfter(29), await statusAfter(31)]).toEqual([200, 200, 401]);
});
