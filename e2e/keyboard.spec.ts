import type { Locator, Page } from '@playwright/test';
import { button, DESKTOP, expect, field, sees, signIn, test } from './support/index.ts';

/** Tabs to the control. Every stop on the way must be on show, with a ring around it. */
async function tabTo(page: Page, control: Locator): Promise<void> {
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 60; presses++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
    const fault = await page.evaluate(() => {
      const stop = document.activeElement;
      // A date field's picker button draws its own ring, and a lesson's frame is only read.
      if (stop.matches('body, iframe, input[type=date], input[type=time]')) return '';
      const isSeen = getComputedStyle(stop).outlineStyle === 'solid' && !stop.closest('[aria-hidden=true]');
      return isSeen ? '' : stop.outerHTML.slice(0, 200);
    });
    expect(fault).toBe('');
  }
  throw new Error(`Tab never reached ${control}`);
}

function keyboardOf(page: Page) {
  const keys = async (...names: string[]) => {
    for (const name of names) await page.keyboard.press(name);
  };
  const use = (control: Locator | string | RegExp, key = 'Enter') =>
    tabTo(
      page,
      typeof control === 'string' || control instanceof RegExp ? button(page, control) : control,
    ).then(() => keys(key));
  const write = (name: string, text: string) =>
    tabTo(page, field(page, name)).then(() => page.keyboard.type(text));
  return { keys, use, write };
}

test('a member signs in, records, undoes, plans, answers and compares by keyboard alone', async ({
  campus,
  device,
}) => {
  const page = await device(DESKTOP);
  const { keys, use, write } = keyboardOf(page);
  const radio = (name: string) => page.getByRole('radio', { name, exact: true });
  const title = (name: string) => page.getByRole('heading', { level: 1, name });

  await page.goto('/');
  await write('University e-mail', 'keys@example.edu\n');
  await expect(field(page, 'Code')).toBeFocused();
  await page.keyboard.type(`${await campus.codeFor('keys@example.edu')}\n`);
  await write('Birth year', '1990\n');
  await expect(field(page, 'Height (cm)')).toBeFocused();
  await page.keyboard.type('170');
  await keys('Tab', 'ArrowRight', 'Tab', 'ArrowLeft', 'Tab', 'Space');
  await expect(page.getByRole('radio', { checked: true })).toHaveText(['Male', 'Activity']);
  await use('Get started');

  await use('Log a measure');
  await expect(field(page, 'Weight (kg)')).toBeFocused();
  for (const key of ['Tab', 'Shift+Tab'])
    for (let presses = 0; presses < 16; presses++) {
      await keys(key);
      await expect(page.getByRole('dialog').locator(':focus-within').first()).toBeAttached();
    }
  await keys('Escape');
  await expect(button(page, 'Log a measure')).toBeFocused();
  await keys('Enter');
  await write('Weight (kg)', '70');
  await keys('Escape');
  await sees(page, 'Discard what you entered?');
  await keys('Escape', 'Enter');
  await sees(page, 'Saved. +2 points');

  await use('Weekly plan');
  await expect(title('Weekly plan')).toBeFocused();
  await use('Add an item');
  await write('What will you do?', 'Stretch\n');
  await use(page.getByRole('checkbox', { name: 'Mon, Stretch' }), 'Space');
  await sees(page.getByRole('main'), '1 of 7 done');
  await use('Back');
  await expect(button(page, 'Weekly plan')).toBeFocused();

  await use('Records');
  await use('Delete 70 kg');
  await expect(button(page, 'Undo')).toBeFocused();
  await keys('Enter');
  await use('Edit 70 kg');
  await expect(field(page, 'Weight (kg)')).toBeFocused();
  await keys('Escape');
  await expect(button(page, 'Edit 70 kg')).toBeFocused();
  await use(radio('Weight'), 'ArrowRight');
  await keys('Space');
  await expect(radio('Blood pressure')).toBeChecked();

  await use('Health');
  await use(page.getByRole('link', { name: 'Sleep' }));
  await use('See my report');
  const questions = page.getByRole('radiogroup');
  await expect(questions.first().getByRole('radio').first()).toBeFocused();
  for (let left = await questions.count(); left > 0; left--) await keys('ArrowUp', 'Tab');
  await use('See my report');
  await sees(page, '100 of 100');

  await use('Simulator');
  await write('Add a food', 'cola');
  await sees(page, /^Cola$/);
  await keys('Enter');
  await expect(field(page, 'Add a food')).toBeFocused();
  await use('Run');
  await use('Compare');
  await use(/^Cola → Water/);
  await use('Stop comparing');
  await expect(button(page, 'Stop comparing')).toHaveCount(0);
});

test.describe(() => {
  test.use({ demoOptions: { empty: false } });

  test('a member checks in, learns, redeems, adds a checkup and exports by keyboard alone', async ({
    campus,
    device,
  }) => {
    const page = await device(DESKTOP);
    const { use, write } = keyboardOf(page);
    const link = (name: string) => page.getByRole('link', { name }).last();
    await signIn(page, campus, 'member@example.edu');

    await use(/^Check in/);
    await write('Today’s total', '45\n');
    await sees(page, 'Done today');

    await use('Campus');
    await use(link('Coupons'));
    await use('Redeem: Soy milk');
    await use(/^Redeem for/);
    await use('Mark used');
    await use('Yes, it is used');
    await sees(page, /^Used$/);

    await page.goto('/lessons/starter-activity-1');
    await use('Take the quiz');
    await use(page.getByRole('radio', { name: '120' }), 'ArrowDown');
    await use('Complete the lesson');
    await sees(page, 'Lesson complete');

    await page.goto('/checkups');
    await use('Add manually');
    await write('Fasting glucose', '96\n');
    await sees(page, 'Back in range');

    await page.goto('/settings');
    await use(link('Privacy'));
    const [download] = await Promise.all([page.waitForEvent('download'), use('Download my data')]);
    expect(download.suggestedFilename()).toBe('campus-health.zip');
  });
});
