import type { Route } from '@playwright/test';
import {
  button,
  expect,
  field,
  follow,
  logMeasure,
  onboard,
  press,
  sees,
  signIn,
  test,
  untilCached,
} from './support/index.ts';

const FAULTS = {
  none: (route: Route) => route.continue(),
  /** Fails from the member's next action on. */
  aboutToDrop: (route: Route) => route.continue(),
  /** The server does the work, and its reply is lost. */
  dropped: (route: Route) => route.fetch().then(() => route.abort()),
  portal: (route: Route) => route.fulfill({ contentType: 'text/html', body: '<h1>Campus Wi-Fi</h1>' }),
  silent: async () => undefined,
};

test.use({ demoOptions: { empty: false } });

test('a new student on a small phone loses nothing to a failing connection', async ({ campus, device }) => {
  const page = await device({ viewport: { width: 320, height: 568 }, hasTouch: true });
  let fault: keyof typeof FAULTS = 'portal';
  await page.context().route('**/api/**', (route) => {
    const request = route.request();
    if (fault === 'aboutToDrop' && request.method() !== 'GET' && !request.url().endsWith('/sync'))
      fault = 'dropped';
    return FAULTS[fault](route).catch(() => undefined);
  });
  async function reconnect() {
    await expect(button(page, 'Retry')).toBeVisible();
    // The app may get there first by itself.
    fault = 'none';
    await page.evaluate(() =>
      [...document.querySelectorAll('button')].find((one) => one.ariaLabel === 'Retry')?.click(),
    );
    await expect(page.getByText("You're offline")).toHaveCount(0);
  }

  await page.goto('/');
  await field(page, 'University e-mail').fill('new@example.edu');
  await press(page, 'Send me a code');
  await sees(page, "Can't sign in right now");
  fault = 'none';
  await signIn(page, campus, 'new@example.edu');
  await field(page, 'Birth year').waitFor();
  fault = 'aboutToDrop';
  const onboarding = onboard(page);
  await sees(page, 'could not be reached');
  fault = 'none';
  await press(page, 'Get started');
  await onboarding;
  await untilCached(page);
  await sees(page, 'Lesson of the day');

  fault = 'portal';
  await logMeasure(page, 'Activity', { Minutes: '35' });
  await sees(page, '+2 pending');
  await page.reload();
  await sees(page, '35 of the guideline');
  await reconnect();
  await expect(button(page, '2 points')).toBeVisible();

  await press(page, 'All missions');
  await follow(page, 'Move for 30 minutes');
  fault = 'aboutToDrop';
  await press(page, 'Join');
  await reconnect();
  await expect(button(page, 'Check in')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.goto('/');
  await press(page, 'Check in: Move for 30 minutes');
  await expect(field(page, 'Today’s total')).toHaveValue('35');
  fault = 'aboutToDrop';
  await press(page, 'Save');
  await sees(page, 'could not be reached');
  fault = 'none';
  await press(page, 'Save');
  await sees(page, 'Done today');

  await campus.nextDay();
  await page.reload();
  await press(page, 'Check in: Move for 30 minutes');
  await press(page, 'I met the target');
  await sees(page, '2 of 21 days');

  await campus.nextDay(11);
  await page.goto('/missions/walk');
  await sees(page, 'You received 20 points');
  await page.goto('/');
  for (const weight of ['60', '61', '62', '63']) await logMeasure(page, 'Weight', { 'Weight (kg)': weight });
  await press(page, '30 points');
  await press(page, 'See coupons');
  await press(page, 'Redeem: Soy milk');
  fault = 'aboutToDrop';
  await press(page, 'Redeem for 30 points');
  await sees(page, 'you will not be charged twice');
  fault = 'none';
  await press(page, 'Redeem for 30 points');
  await expect(page.getByTestId('coupon-code')).toBeVisible();

  fault = 'silent';
  await page.goto('/');
  await logMeasure(page, 'Weight', { 'Weight (kg)': '64' });
  await press(page, 'Settings');
  await press(page, 'Sign out');
  await sees(page, 'Some edits are not sent yet');
});

test.describe(() => {
  test.use({ demoOptions: { empty: true } });

  test('a screen that failed to download opens later, and declining the AI needs no connection', async ({
    signedIn,
  }) => {
    const page = await signedIn(undefined, { serviceWorkers: 'block' });
    await page.route('**/health-*.js', (route) => route.abort());
    await press(page, 'Health');
    await sees(page, 'It has not been downloaded yet');
    await page.unrouteAll();
    await Promise.all([page.waitForEvent('load'), press(page, 'Try again')]);
    await press(page, 'Health');
    await follow(page, 'Recommendations');
    await press(page, 'Get recommendations');
    await page.route('**/api/**', (route) => route.abort());
    await press(page, 'Use guidelines only');
    await sees(page, 'Guideline-based');
  });
});
