import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { test } from '@playwright/test';
import { TOTP } from 'otpauth';
import { testSettings } from '../apps/server/src/testing/campus.ts';
import { scratchStorage } from '../apps/server/src/testing/database.ts';
import { startIdentityProvider } from '../apps/server/src/testing/identity-provider.ts';
import { freePort, runCommand, startServe } from '../apps/server/src/testing/server-process.ts';
import { startSmtp } from '../apps/server/src/testing/smtp.ts';
import { button, choose, expect, field, logMeasure, onboard, press, sees, signIn } from './support/index.ts';

test('serve, over TLS with real mail and single sign-on, has nothing of the demo', async ({ browser }) => {
  const [storage, smtp, PORT] = [await scratchStorage(''), await startSmtp(), String(await freePort())];
  const [TLS_KEY, TLS_CERT, PUBLIC_URL] = [
    join(storage.env.DATA_DIR, 'key.pem'),
    join(storage.env.DATA_DIR, 'cert.pem'),
    `https://localhost:${PORT}`,
  ];
  execFileSync(
    'openssl',
    [
      'req',
      '-x509',
      '-newkey',
      'rsa:2048',
      '-nodes',
      '-subj',
      '/CN=localhost',
      '-keyout',
      TLS_KEY,
      '-out',
      TLS_CERT,
    ],
    { stdio: 'ignore' },
  );
  const provider = await startIdentityProvider(PUBLIC_URL);
  const env = {
    ...testSettings,
    ...storage.env,
    ...provider.env,
    PORT,
    PUBLIC_URL,
    TLS_KEY,
    TLS_CERT,
    TRUSTED_PROXIES: '',
    SMTP_URL: smtp.url,
  };
  await runCommand(env, 'add-admin', 'head@example.edu');
  const server = await startServe(env);
  const context = await browser.newContext({
    baseURL: PUBLIC_URL,
    ignoreHTTPSErrors: true,
    serviceWorkers: 'block',
  });
  try {
    const page = await context.newPage();
    expect((await page.goto('/')).headers()['strict-transport-security']).toContain('max-age=');
    await expect(page.getByRole('radio', { name: /^A shared computer/ })).toBeChecked();
    await signIn(page, smtp, 'member@example.edu');
    await onboard(page);
    await logMeasure(page, 'Weight', { 'Weight (kg)': '70' });
    await expect(button(page, '2 points')).toBeVisible();
    await expect(page.getByText('Airplane mode')).toHaveCount(0);
    for (const path of ['/demo', '/api/demo', '/api/demo/mail'])
      expect((await context.request.get(path)).status()).toBe(404);
    expect((await context.request.post('/api/demo/next-day')).status()).toBe(404);
    await page.goto('/checkups');
    await press(page, 'Link records');
    await press(page, 'Agree and link');
    await sees(page, 'no checkup provider');

    await page.goto('/settings');
    await press(page, 'Sign out');
    await choose(page, /^My own device/);
    provider.signInAs({ email: 'member@example.edu', email_verified: true });
    await press(page, 'Use my university account');
    await expect(button(page, '2 points')).toBeVisible();

    await page.goto('/console');
    await page.getByLabel('E-mail address').fill('head@example.edu');
    await press(page, 'Send me a code');
    await field(page, 'Code').fill(await smtp.codeFor('head@example.edu'));
    await press(page, 'Sign in');
    await field(page, 'Authenticator or recovery code').fill(
      new TOTP({ secret: await page.getByTestId('factor-key').innerText() }).generate(),
    );
    await press(page, 'Continue');
    await press(page, 'I have saved them');
    await page.goto('/console/staff');
    await expect(page.getByRole('row')).toHaveText([/head@example.edu/]);
  } finally {
    await context.close();
    await Promise.all([server.stop(), smtp.stop(), provider.stop()]);
    await storage.remove();
  }
});
