import {
  button,
  choose,
  DESKTOP,
  expect,
  field,
  follow,
  logMeasure,
  onboard,
  press,
  sees,
  setAirplane,
  signIn,
  test,
} from './support/index.ts';

test('check 1: a new account onboards to an empty Home', async ({ campus, device }) => {
  const page = await device();
  await page.goto('/');
  await expect(page.getByRole('radio', { name: /^My own device/ })).toBeChecked();
  await field(page, 'University e-mail').fill('someone@example.com');
  await press(page, 'Send me a code');
  await sees(page, 'domain_not_allowed');
  await signIn(page, campus, 'new@example.edu');
  await onboard(page);
  await expect(button(page, '0 points')).toBeVisible();
  await sees(page, 'No plan items');
  await sees(page, 'No missions yet');
});

test('check 12: a deletion request signs out everywhere, and then shows as pending', async ({
  campus,
  signedIn,
  device,
}) => {
  const [page, other] = [await signedIn(), await signedIn()];
  await page.goto('/settings/privacy');
  await press(page, 'Request deletion');
  await press(page, 'Delete my data');
  await sees(page, 'Your deletion request was received');
  await other.reload();
  await sees(other, 'its copy of your data was removed');

  await signIn(page, campus, 'student@example.edu');
  await sees(page, 'Deletion pending');
  const download = page.waitForEvent('download');
  await press(page, 'Download my data');
  expect((await download).suggestedFilename()).toBe('campus-health.zip');

  const console = await device(DESKTOP);
  await campus.staff(console.context(), 'admin@example.edu');
  await console.goto('/console/deletions');
  await press(console, 'Complete now');
  await press(console, 'Delete for good');
  await expect(button(console, 'Complete now')).toHaveCount(0);
  await page.reload();
  await expect(field(page, 'University e-mail')).toBeVisible();
});

test('a mailed link signs in after a confirmation, and a second tab takes over', async ({
  campus,
  device,
}) => {
  await campus.member('link@example.edu');
  const first = await device();
  await first.goto('/');
  await field(first, 'University e-mail').fill('Link+tag@example.edu');
  await press(first, 'Send me a code');
  await expect(field(first, 'Code')).toBeVisible();
  await first.goto(/http\S+/.exec(await campus.mailTo('link@example.edu'))[0]);
  await sees(first, 'Sign in as link@example.edu?');
  await press(first, 'Sign in');
  await logMeasure(first, 'Weight', { 'Weight (kg)': '70' });
  await expect(button(first, '2 points')).toBeVisible();

  const second = await first.context().newPage();
  await second.goto('/records');
  await sees(second, '70 kg');
  await sees(first, 'open in another tab');
});

test('a shared computer keeps nothing, and signing out warns of unsent edits', async ({ campus, device }) => {
  await campus.member('guest@example.edu');
  const page = await device();
  await page.goto('/');
  await field(page, 'University e-mail').fill('guest@example.edu');
  await choose(page, /^A shared computer/);
  await press(page, 'Send me a code');
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(await campus.codeFor('guest@example.edu'));
  await press(page, 'Sign in');
  await expect(button(page, 'Log a measure')).toBeVisible();
  await setAirplane(page, true);
  await logMeasure(page, 'Weight', { 'Weight (kg)': '70' });
  expect(
    await page.evaluate(async () => [
      JSON.stringify(localStorage).includes('guest'),
      await Array.fromAsync((await navigator.storage.getDirectory()).keys()),
    ]),
  ).toEqual([false, []]);
  await press(page, 'Settings');
  await press(page, 'Sign out');
  await press(page, 'Sign out and lose them');
  await expect(field(page, 'University e-mail')).toBeVisible();
});

test('settings: pounds, hiding weight, a password, and Korean', async ({ signedIn }) => {
  const page = await signedIn();
  await press(page, 'Settings');
  await choose(page, 'lb');
  await press(page, /^Set a password/);
  await page.getByLabel('New password').fill('plum tree by the library');
  await press(page, 'Save');
  await sees(page, 'Password saved');
  await press(page, 'Back');
  await logMeasure(page, 'Weight', { 'Weight (lb)': '151' });
  await press(page, 'Records');
  await press(page, 'Edit 151 lb');
  await press(page, 'Save');
  await expect(page.getByTestId('record')).toContainText('151 lb');

  await page.goto('/settings');
  await page.getByRole('checkbox', { name: /^Hide weight/ }).click();
  await press(page, 'Sign out');
  await press(page, 'Use a password');
  await field(page, 'University e-mail').fill('student@example.edu');
  await page.getByLabel('Password', { exact: true }).fill('plum tree by the library');
  await press(page, 'Sign in');
  await expect(button(page, '2 points')).toBeVisible();
  await press(page, 'Records');
  await expect(page.getByRole('radio')).toHaveText([
    'Blood pressure',
    'Blood sugar',
    'Medication',
    'Activity',
  ]);
  await press(page, 'Home');
  await press(page, 'Settings');
  await choose(page, '한국어');
  await follow(page, '개인정보');
  await sees(page, '로그인된 기기');
});
