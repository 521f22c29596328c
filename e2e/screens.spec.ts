import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { button, expect, signIn, test, untilCached } from './support/index.ts';

/** `npm run screens` takes the whole matrix; otherwise each screen is visited once. */
const isMatrix = process.env.SCREENS === 'all';
const FOLDER = join(import.meta.dirname, '../.cache/screens');
const LOOKS = isMatrix
  ? (['light', 'dark'] as const).flatMap((colorScheme) =>
      [320, 390, 1280].map((width) => ({ colorScheme, width })),
    )
  : [{ colorScheme: 'light' as const, width: 390 }];

type Screen = [name: string, path: string, open?: (page: Page) => Promise<unknown>];

const tap =
  (name: RegExp, role: 'button' | 'link' = 'button') =>
  (page: Page) =>
    page.getByRole(role, { name }).first().click();

async function compareMeals(page: Page): Promise<void> {
  for (const food of ['gimbap', 'cola']) {
    await page.getByRole('textbox').fill(food);
    await page.getByRole('button', { name: /GI/ }).first().click();
  }
  await tap(/^(Run|실행)$/)(page);
  await tap(/→/)(page);
}

async function answerAll(page: Page): Promise<void> {
  await page.getByRole('radiogroup').first().waitFor();
  for (const [index, group] of (await page.getByRole('radiogroup').all()).entries())
    await group
      .getByRole('radio')
      .nth(index % 3)
      .click();
  await tap(/See my report|리포트 보기/)(page);
  await page.getByRole('button', { name: /Get recommendations|추천 받기/ }).waitFor();
}

async function getRecommendations(page: Page): Promise<void> {
  await tap(/Use guidelines only|지침 기반으로만/)(page);
  await page
    .getByTestId(/^recommendation-/)
    .first()
    .waitFor();
}

const plain = (...paths: string[]): Screen[] =>
  paths.map((path) => [path.slice(1).replace(/\W+/g, '-') || 'home', path]);

const EVERY_MEMBER = plain(
  '/',
  '/health',
  '/checkups',
  '/records',
  '/campus',
  '/simulator',
  '/plan',
  '/medications',
  '/missions',
  '/lessons',
  '/coupons',
  '/points',
  '/report',
  '/recommendations',
  '/import',
  '/summary',
);
const WITH_DATA: Screen[] = [
  ...plain(
    '/checkups/indicators/GLU',
    '/missions/walk',
    '/lessons/starter-bloodSugar-1',
    '/settings',
    '/settings/privacy',
    '/settings/reminders',
    '/attention',
    '/nowhere',
    '/questionnaires/stress',
  ),
  ...plain(...['bp', 'glucose', 'medication', 'diet', 'activity'].map((type) => `/records?type=${type}`)),
  ['checkup', '/checkups', tap(/^\d{4}/, 'link')],
  ['checkup-form', '/checkups', tap(/Add manually|직접 추가/)],
  [
    'record-form-error',
    '/',
    (page) => tap(/Log a measure|기록하기/)(page).then(() => tap(/^(Save|저장)$/)(page)),
  ],
  ['plan-form', '/plan', tap(/Add an item|계획 추가/)],
  ['schedule-form', '/medications', tap(/Add a schedule|일정 추가/)],
  ['quiz', '/lessons/starter-activity-1', (page) => page.getByRole('button').last().click()],
  ['report-filled', '/questionnaires/stress', answerAll],
  ['recommendations-filled', '/recommendations?get=1', getRecommendations],
  ['comparison', '/simulator', compareMeals],
  [
    'coupon',
    '/coupons',
    (page) =>
      tap(/Redeem:|교환:/)(page)
        .then(() => tap(/Redeem for|로 교환/)(page))
        .then(() => page.getByTestId('coupon-code').waitFor()),
  ],
];
const STAFF: Screen[] = [
  ...plain(
    ...[
      '',
      '/missions',
      '/lessons',
      '/coupons',
      '/statements',
      '/foods',
      '/adjustments',
      '/deletions',
      '/settings',
      '/ranges',
      '/staff',
      '/audit',
      '/status',
    ].map((path) => `/console${path}`),
    '/store',
    '/demo',
  ),
  ...['missions', 'lessons', 'coupons', 'foods', 'settings', 'ranges', 'staff'].map((name): Screen => [
    `console-${name}-form`,
    `/console/${name}`,
    tap(/^(Edit|수정)$/),
  ]),
  [
    'store-answer',
    '/store',
    (page) => tap(/^(Check|확인)$/)(page).then(() => page.getByRole('status').waitFor()),
  ],
];

async function visit(page: Page, prefix: string, screens: Screen[]): Promise<void> {
  for (const [name, path, open] of screens) {
    await page.goto(path);
    await page
      .getByRole('heading', { level: 1 })
      .filter({ hasNotText: /^Campus Health$/ })
      .first()
      .waitFor();
    await open?.(page);
    await expect(page.getByRole('progressbar', { name: /^(Loading|불러오는 중)$/ })).toHaveCount(0);
    for (const { colorScheme, width } of LOOKS) {
      const look = `${prefix}-${name}-${colorScheme}-${width}`;
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      await page.setViewportSize({ width, height: 844 });
      await page.waitForTimeout(isMatrix ? 250 : 100);
      await page.screenshot({ path: join(FOLDER, `${look}.png`), animations: 'disabled' });
      // A frame that may run no script cannot run axe either.
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ iframes: false })
        .analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 160)}`),
          look,
        )
        .toEqual([]);
      expect
        .soft(
          await page.evaluate(() => document.documentElement.scrollWidth - innerWidth),
          `${look} overflows`,
        )
        .toBeLessThanOrEqual(0);
    }
  }
}

test.use({ demoOptions: { empty: false } });
test.describe.configure({ timeout: isMatrix ? 1_800_000 : 400_000 });

for (const language of isMatrix ? ['en', 'ko'] : ['en']) {
  async function enter(page: Page, campus, email: string): Promise<void> {
    await signIn(page, campus, email);
    await expect(button(page, 'Log a measure')).toBeVisible();
    await untilCached(page);
    if (language === 'en') return;
    await page.goto('/settings');
    await page.getByRole('radio', { name: '한국어' }).click();
    await page.getByRole('heading', { name: '설정' }).waitFor();
  }

  test(`screens with data, in ${language}`, async ({ campus, device }) => {
    const page = await device();
    await enter(page, campus, 'member@example.edu');
    await visit(page, `${language}-filled`, [...EVERY_MEMBER, ...WITH_DATA]);
    await page.context().setOffline(true);
    await visit(page, `${language}-offline`, plain('/', '/coupons', '/missions/walk', '/settings/privacy'));
  });

  test(`screens of a new member, in ${language}`, async ({ campus, device }) => {
    const stranger = await device({ locale: language });
    await visit(
      stranger,
      `${language}-empty`,
      plain('/sign-in', '/sign-in/link#spent', '/console', '/store'),
    );
    const page = await device();
    await signIn(page, campus, 'first@example.edu');
    await page.getByRole('heading', { name: 'Welcome' }).waitFor();
    await visit(page, `${language}-empty`, [['onboarding', '/']]);
    await campus.member('first@example.edu');
    const member = await device();
    await enter(member, campus, 'first@example.edu');
    await visit(member, `${language}-empty`, EVERY_MEMBER);
  });

  test(`staff screens, in ${language}`, async ({ campus, device }) => {
    const page = await device({ locale: language });
    await campus.staff(page.context(), 'admin@example.edu');
    await campus.staff(page.context(), 'clerk@example.edu', 'store');
    await visit(page, language, STAFF);
  });
}
