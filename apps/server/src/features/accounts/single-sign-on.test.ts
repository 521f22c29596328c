import { beginSingleSignOn, finishSingleSignOn } from '@campus/contract/accounts';
import { expect, onTestFinished, test } from 'vitest';
import { testSettings } from '../../testing/campus.ts';
import { startIdentityProvider } from '../../testing/identity-provider.ts';
import { campusForTest, outcome } from '../../testing/index.ts';

test('a phone signs in with a verified address of an allowed domain, and only the device that began can finish', async () => {
  const provider = await startIdentityProvider(testSettings.PUBLIC_URL);
  onTestFinished(provider.stop);
  const campus = await campusForTest({ env: provider.env });
  const member = await campus.member({ email: 'ana@example.edu' });
  async function signInAs(claims, tamper = {}) {
    provider.signInAs(claims);
    const { url, attempt } = await campus.api(beginSingleSignOn, { body: { onPhone: true } });
    expect(new URL(url).searchParams.get('prompt')).toBe('login');
    const callback = await provider.visit(url);
    const backInApp = new URL(
      (await campus.app.inject(callback.pathname + callback.search)).headers.location,
    );
    expect(backInApp.href).toMatch(/^campushealth:\/\/sign-in\/return\?/);
    const arrival = {
      attempt: { ...attempt, ...tamper },
      parameters: Object.fromEntries(backInApp.searchParams),
    };
    return campus.api(finishSingleSignOn, { body: { arrival, device: { kind: 'phone', name: '' } } });
  }
  const ana = { email: 'Ana@example.edu', email_verified: true };
  expect((await signInAs(ana)).account.id).toBe(member.id);
  expect([
    await outcome(signInAs({ ...ana, email_verified: false })),
    await outcome(signInAs({ ...ana, email: 'ana@example.com' })),
    await outcome(signInAs(ana, { verifier: 'x'.repeat(43) })),
    await outcome(signInAs(ana, { nonce: 'another' })),
  ]).toEqual(['address_not_verified', 'domain_not_allowed', 'sso_failed', 'sso_failed']);
});
