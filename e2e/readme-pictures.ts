// Photographs the sample member's phone for scripts/readme-pictures.sh.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import config from './playwright.config.ts';
import { NOON_ZONE, startDemo } from './support/campus.ts';
import { field, follow, press, signIn } from './support/index.ts';
import { tap } from './support/screens.ts';

const campus = await startDemo({ empty: false });
const browser = await chromium.launch(config.use.launchOptions);
try {
  const { viewport, locale } = config.use;
  const page = await browser.newPage({
    baseURL: campus.url,
    viewport,
    locale,
    timezoneId: NOON_ZONE,
    deviceScaleFactor: 2,
  });
  const sees = (text: string) => page.getByText(text).first().waitFor();
  const photograph = (name: string) =>
    page.screenshot({
      path: join(import.meta.dirname, `../.cache/readme/${name}.png`),
      // The demo's airplane switch is no part of a real campus's app.
      style: 'aside { display: none !important }',
    });

  await signIn(page, campus, 'member@example.edu');
  await page.getByRole('checkbox', { name: /^Swap/ }).click();
  await page.getByRole('checkbox', { name: /^Swap/, checked: true }).waitFor();
  await sees('Lesson of the day');
  await sees('This week');
  await photograph('1-home');

  await press(page, 'Health');
  await follow(page, 'Fasting glucose');
  await sees('What it is');
  await photograph('2-checkups');

  await page.goto('/simulator');
  for (const food of ['Gimbap', 'Cola']) {
    await field(page, 'Add a food').fill(food);
    await tap(new RegExp(`^${food}.*GI`))(page);
  }
  for (const name of [/^Run$/, /^Compare$/, /→ Water/]) await tap(name)(page);
  await sees('Comparing');
  await photograph('3-simulator');

  await page.goto('/missions/walk');
  await sees('Code for friends');
  await photograph('4-mission');
} finally {
  await browser.close();
  await campus.stop();
}
