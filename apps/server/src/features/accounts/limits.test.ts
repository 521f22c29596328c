import {
  getAccount,
  requestSignInMail,
  setPassword,
  signInWithCode,
  signInWithPassword,
} from '@campus/contract/accounts';
import { MINUTE } from '@campus/domain/time';
import { expect, test } from 'vitest';
import { campusForTest, outcome } from '../../testing/index.ts';

const device = { kind: 'phone', name: '' };

test('a forwarded address is believed only from the configured proxy', async () => {
  const campus = await campusForTest({ env: { TRUSTED_PROXIES: '127.0.0.2' } });
  const ask = (remoteAddress, forwarded) =>
    campus.app.inject({
      method: 'POST',
      url: requestSignInMail.path,
      remoteAddress,
      headers: { 'x-forwarded-for': forwarded },
      body: { email: 'ana@example.edu', language: 'en' },
    });
  for (const peer of ['127.0.0.2', '127.0.0.3']) {
    for (const forwarded of ['127.1.0.1', '127.1.0.2', '127.1.0.3']) await ask(peer, forwarded);
  }
  const counts = await campus.context.db.read
    .selectFrom('rate_limits')
    .select('hits')
    .orderBy('hits')
    .execute();
  // Each address behind the proxy, the other peer itself, and the mail address.
  expect(counts.map(({ hits }) => hits)).toEqual([1, 1, 1, 3, 6]);
});

test('ten wrong passwords pause that account alone, and its mailed code still works', async () => {
  const campus = await campusForTest();
  const [guessed, other] = [await campus.member(), await campus.member()];
  const password = 'a few words together';
  await Promise.all([guessed, other].map(({ api }) => api(setPassword, { body: { password } })));
  const signIn = ({ email }, typed = password) =>
    outcome(campus.api(signInWithPassword, { body: { email, password: typed, device } }));
  await Promise.all(Array.from({ length: 10 }, () => signIn(guessed, 'wrong')));
  await campus.api(requestSignInMail, { body: { email: guessed.email, language: 'en' } });
  const [code] = /\d{8}/.exec(campus.mailbox.mails[0].text);
  expect([
    await signIn(guessed),
    await signIn(other),
    await outcome(campus.api(signInWithCode, { body: { email: guessed.email, code, device } })),
  ]).toEqual(['too_many_attempts', 'ok', 'ok']);
  campus.clock.advance(15 * MINUTE);
  expect(await signIn(guessed)).toBe('ok');
});

test('the hundred and first sign-in ends the one that was used longest ago', async () => {
  const campus = await campusForTest();
  const oldest = await campus.member();
  campus.clock.advance(1);
  const { email } = oldest;
  const others = await Promise.all(Array.from({ length: 99 }, () => campus.member({ email })));
  await campus.api(requestSignInMail, { body: { email, language: 'en' } });
  const [code] = /\d{8}/.exec(campus.mailbox.mails[0].text);
  await campus.api(signInWithCode, { body: { email, code, device } });
  const outcomes = await Promise.all([oldest, ...others].map(({ api }) => outcome(api(getAccount))));
  expect(outcomes).toEqual(['signed_out', ...others.map(() => 'ok')]);
});
