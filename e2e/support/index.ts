import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { NOON_ZONE, startDemo, type Demo } from './campus.ts';

export { expect };

/** Refusals and cut connections are part of the tests, and the browser logs each. */
const EXPECTED_NOISE = /Failed to load resource|Blocked script execution|^AsyncRequireError/;

interface Fixtures {
  demoOptions: Parameters<typeof startDemo>[0];
  campus: Demo;
  /** A page in a browser profile of its own. An error in its console fails the test. */
  device: (options?: BrowserContextOptions) => Promise<Page>;
  /** A device on which an onboarded member has signed in. */
  signedIn: (email?: string, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  demoOptions: [{}, { option: true }],
  async campus({ demoOptions }, provide) {
    const campus = await startDemo(demoOptions);
    await provide(campus);
    await campus.stop();
  },
  async device({ browser, campus }, provide) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await provide(async (options) => {
      const context = await browser.newContext({ baseURL: campus.url, timezoneId: NOON_ZONE, ...options });
      contexts.push(context);
      context.on(
        'console',
        (message) =>
          message.type() === 'error' && !EXPECTED_NOISE.test(message.text()) && errors.push(message.text()),
      );
      context.on('weberror', (error) => errors.push(String(error.error().stack)));
      return context.newPage();
    });
    for (const context of contexts) await context.close();
    expect(errors).toEqual([]);
  },
  async signedIn({ campus, device }, provide) {
    await provide(async (email = 'student@example.edu', options) => {
      await campus.member(email);
      const page = await device(options);
      await signIn(page, campus, email);
      await expect(button(page, 'Log a measure')).toBeVisible();
      return page;
    });
  },
});

type Scope = Pick<Page, 'getByRole' | 'getByText'>;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const press = (scope: Scope, name: string | RegExp) => button(scope, name).click();
export const field = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('textbox', { name, exact: true });
export const choose = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('radio', { name, exact: true }).click();
export const follow = (scope: Scope, name: string) => scope.getByRole('link', { name }).first().click();
export const sees = (scope: Scope, text: string | RegExp) =>
  expect(scope.getByText(text).filter({ visible: true }).first()).toBeVisible();

export async function signIn(page: Page, campus: Pick<Demo, 'codeFor'>, email: string): Promise<void> {
  if (!page.url().endsWith('/sign-in')) await page.goto('/');
  await field(page, 'University e-mail').fill(email);
  await choose(page, /^My own device/);
  await press(page, 'Send me a code');
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(await campus.codeFor(email));
  await press(page, 'Sign in');
}

export async function onboard(page: Page): Promise<void> {
  await field(page, 'Birth year').fill('1975');
  await field(page, 'Height (cm)').fill('172,5');
  await choose(page, 'Male');
  await choose(page, 'Blood sugar');
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  await press(page, 'Get started');
  await expect(button(page, 'Log a measure')).toBeVisible();
}

/** From Home. */
export async function logMeasure(page: Page, type: string, values: Record<string, string>): Promise<void> {
  await press(page, 'Log a measure');
  await choose(page.getByRole('dialog'), type);
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
  await press(page, 'Save');
}

export const setAirplane = (page: Page, on: boolean) =>
  page.getByRole('checkbox', { name: 'Airplane mode (demo)' }).setChecked(on);

export const untilCached = (page: Page) =>
  page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));

export async function giveFile(
  page: Page,
  opener: string,
  file: Parameters<Page['setInputFiles']>[1],
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await press(page, opener);
  await (await chooser).setFiles(file);
}

export const csvFile = (text: string) => ({
  name: 'table.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
});

export const DESKTOP = { viewport: { width: 1280, height: 900 } };
