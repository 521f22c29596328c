import type { Locator } from '@playwright/test';
import { issueCoupon } from './support/coupons.ts';
import { button, DESKTOP, expect, field, sees, test } from './support/index.ts';

async function tabTo(target: Locator): Promise<void> {
  for (let presses = 0; presses < 60; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`Tab never reaches ${String(target)}`);
}

async function type(target: Locator, text: string): Promise<void> {
  await tabTo(target);
  await target.page().keyboard.type(text);
}

test('an empty campus reaches its first statement by keyboard, and a form outlives a sign-in', async ({
  campus,
  device,
}) => {
  const page = await device(DESKTOP);
  const activate = (name: string, role: 'button' | 'link' = 'button') =>
    type(page.getByRole(role, { name, exact: true }), '\n');
  async function signIn(email: string, needsFactor: boolean) {
    await type(field(page, 'E-mail address'), `${email}\n`);
    await expect(field(page, 'Code')).toBeFocused();
    await page.keyboard.type(`${await campus.codeFor(email)}\n`);
    if (needsFactor)
      await type(field(page, 'Authenticator or recovery code'), `${await campus.factorOf(email)}\n`);
  }

  await page.goto('/console');
  await signIn('admin@example.edu', true);
  await activate('Add a store and publish a coupon', 'link');
  await activate('New store');
  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.type('Café\n');
  await expect(button(page, 'New store')).toBeFocused();

  await activate('New coupon');
  await type(field(page, 'Item (English)'), 'Tea\n');
  await expect(field(page, 'Paid to the store')).toBeFocused();
  await page.keyboard.type('1,800');
  await type(field(page, 'First stock'), '5');
  await type(page.getByRole('combobox', { name: 'Status' }), 'P');
  await page.context().clearCookies();
  await activate('Save');
  await signIn('admin@example.edu', true);
  await expect(field(page, 'Paid to the store')).toHaveValue('1,800');
  await activate('Save');
  await expect(page.getByRole('row', { name: 'Tea' })).toHaveText(/TeaCafé501,8005Published/);

  await activate('Change stock');
  await type(field(page, 'Add to the stock'), '-9');
  await activate('Save');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await expect(button(page, 'Save')).toBeFocused();
  page.once('dialog', (question) => void question.accept());
  await page.keyboard.press('Escape');
  await expect(button(page, 'Change stock')).toBeFocused();

  await activate('Staff', 'link');
  await activate('Add staff');
  await type(field(page, 'E-mail address'), 'till@example.edu');
  await type(page.getByRole('combobox', { name: 'Role' }), 'C');
  await activate('Save');
  await sees(page, 'Clerk, Café');

  const code = await issueCoupon(campus, campus.staffApi(page.context()), 'Tea');
  await page.goto('/store');
  await signIn('till@example.edu', false);
  await type(field(page, 'Coupon code'), `${code}\n`);
  await activate('Confirm');
  await sees(page, 'Hand it over');
  await activate('Next coupon');
  await expect(field(page, 'Coupon code')).toBeFocused();

  await page.goto('/console');
  await activate('Statements', 'link');
  await expect(page.getByRole('row', { name: 'Café' })).toHaveText(/Café11,800/);
  const download = page.waitForEvent('download');
  await activate('Download CSV', 'link');
  await download;
});
