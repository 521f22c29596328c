import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getDemo, setDemoBalance } from '@campus/contract/demo';
import { addDays } from '@campus/domain/time';
import {
  button,
  choose,
  DESKTOP,
  expect,
  field,
  follow,
  giveFile,
  press,
  sees,
  test,
} from './support/index.ts';

async function openConsole(campus, device) {
  const page = await device(DESKTOP);
  await campus.staff(page.context(), 'admin@example.edu');
  await page.goto('/console');
  return page;
}

async function save(page, values, status = undefined) {
  for (const [label, value] of Object.entries(values))
    await page.getByLabel(label, { exact: true }).fill(value);
  if (status) await page.getByLabel('Status').selectOption(status);
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function publishCoupon(console) {
  await follow(console, 'Stores and coupons');
  await press(console, 'New store');
  await save(console, { Name: '=도서관 카페' });
  await press(console, 'New coupon');
  await save(
    console,
    {
      'Item (English)': 'Fruit cup',
      'Cost in points': '50',
      'Paid to the store': '2,500',
      'Valid for (days)': '2',
      'First stock': '10',
    },
    'published',
  );
}

async function redeem(page) {
  await page.goto('/coupons');
  await press(page, 'Redeem: Fruit cup');
  await press(page, 'Redeem for 50 points');
}

async function staffSignIn(page, campus, path, email) {
  await page.goto(path);
  await page.getByLabel('E-mail address').fill(email);
  await press(page, 'Send me a code');
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(await campus.codeFor(email));
  await press(page, 'Sign in');
}

test('check 7: seven of ten days pay 70 points, which buy a coupon that a clerk confirms and a statement shows', async ({
  campus,
  device,
  signedIn,
}) => {
  const console = await device(DESKTOP);
  await staffSignIn(console, campus, '/console', 'admin@example.edu');
  await field(console, 'Authenticator or recovery code').fill(await campus.factorOf('admin@example.edu'));
  await press(console, 'Continue');
  await follow(console, 'Missions');
  await press(console, 'New mission');
  const lastDay = addDays((await campus.api(getDemo)).today, 9);
  await save(
    console,
    {
      'Title (English)': 'Daily walk',
      'Description (English)': 'Walk once a day.',
      'Last day': lastDay,
      'Daily target': '1',
      'Most points': '100',
      'Unit (English)': 'walk',
    },
    'published',
  );
  await publishCoupon(console);
  await follow(console, 'Staff');
  await press(console, 'Add staff');
  await console.getByLabel('Role').selectOption('clerk');
  await save(console, { 'E-mail address': 'till@example.edu' });

  const page = await signedIn();
  await press(page, 'Campus');
  await follow(page, 'Daily walk');
  await press(page, 'Join');
  for (let day = 1; day <= 7; day++) {
    await sees(page, `${(day - 1) * 10} points so far, of up to 100 points`);
    await press(page, 'Check in');
    await field(page, 'Today’s total').fill('1');
    await press(page, 'Save');
    await sees(page, `${day} of 10 days`);
    await campus.nextDay();
    const synced = page.waitForResponse('**/api/sync');
    await page.reload();
    await synced;
  }
  await campus.nextDay(2);
  const demo = await device(DESKTOP);
  await demo.goto('/demo');
  await press(demo, '+1 day');
  await sees(demo, addDays(lastDay, 1));
  await page.reload();
  await sees(page, 'You received 70 points');

  await redeem(page);
  const code = await page.getByTestId('coupon-code').innerText();
  const till = await device();
  await staffSignIn(till, campus, '/store', 'till@example.edu');
  for (const verdict of ['Valid', 'Already used']) {
    await field(till, 'Coupon code').fill(code.toLowerCase());
    await press(till, 'Check');
    await sees(till, verdict);
    if (verdict === 'Valid') await press(till, 'Confirm');
    await press(till, 'Next coupon');
  }
  await sees(till, 'Used today: 1');

  await follow(console, 'Statements');
  const download = console.waitForEvent('download');
  await follow(console, 'Download CSV');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(
    `'=도서관 카페,${addDays(lastDay, 1)},Fruit cup,,1,2500,2500`,
  );
});

test('check 8: 40 points do not buy a 50-point coupon, and nothing changes', async ({
  campus,
  device,
  signedIn,
}) => {
  await publishCoupon(await openConsole(campus, device));
  const page = await signedIn();
  await campus.api(setDemoBalance, { body: { email: 'student@example.edu', balance: 40 } });
  await redeem(page);
  await sees(page, 'Not enough points');
  await page.reload();
  await sees(page, '40 points');
  await sees(page, '10 left');
});

test('check 9: a coupon that expires unused is refunded in one ledger row', async ({
  campus,
  device,
  signedIn,
}) => {
  await publishCoupon(await openConsole(campus, device));
  const page = await signedIn();
  await campus.api(setDemoBalance, { body: { email: 'student@example.edu', balance: 60 } });
  await redeem(page);
  await sees(page, /Expires in (1 day 23:59|2 days 00:00)/);
  await campus.nextDay(4);
  await page.goto('/points');
  await expect(page.getByTestId('ledger-entry')).toHaveText([
    /Refund: Fruit cup.*\+50/,
    /Coupon: Fruit cup.*−50/,
    /\+60/,
  ]);
});

test('a lesson with an image is written, and a starter quiz pays after a second try', async ({
  campus,
  device,
  signedIn,
}) => {
  const console = await openConsole(campus, device);
  await follow(console, 'Lessons');
  await press(console, 'Publish them');
  await sees(console, 'The sugar that you drink');
  await press(console, 'New lesson');
  await console.getByLabel('Text, in markdown').fill('Range 70~99 or 100~125 <b>as text</b>');
  await giveFile(console, 'Add an image', join(import.meta.dirname, '../apps/mobile/public/icon-512.png'));
  await expect(console.frameLocator('iframe').getByRole('img')).toBeVisible();
  await console.getByLabel('Blood sugar').check();
  await save(
    console,
    { 'Title (English)': 'Our own lesson', 'Question (English)': 'What will you try?' },
    'published',
  );

  const page = await signedIn();
  await page.goto('/lessons');
  await follow(page, 'Our own lesson');
  await sees(page.frameLocator('iframe'), 'Range 70~99 or 100~125 <b>as text</b>');
  await expect(page.frameLocator('iframe').getByRole('img')).toHaveJSProperty('naturalWidth', 512);
  await press(page, 'Reflect on it');
  await field(page, 'What will you try?').fill('Barley tea');
  await press(page, 'Complete the lesson');
  await sees(page, '+10 points');

  await press(page, 'Back');
  await follow(page, 'The sugar that you drink');
  await press(page, 'Take the quiz');
  await choose(page, 'The sugar in an apple');
  await press(page, 'Complete the lesson');
  await sees(page, 'pressed out of the cells');
  await choose(page, 'The sugar in apple juice');
  await press(page, 'Complete the lesson');
  await sees(page, 'Lesson complete');
  await page.goto('/');
  await expect(button(page, '15 points')).toBeVisible();
});
