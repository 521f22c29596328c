import type { Page } from '@playwright/test';
import { button, expect, signIn, test, untilCached } from './support/index.ts';
import { LANGUAGES, plain, tap, TIMEOUT, visit, type Screen } from './support/screens.ts';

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
test.use({ demoOptions: { empty: false } });
test.describe.configure({ timeout: TIMEOUT });

for (const language of LANGUAGES) {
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
    await visit(stranger, `${language}-empty`, plain('/sign-in', '/sign-in/link#spent'));
    const page = await device();
    await signIn(page, campus, 'first@example.edu');
    await page.getByRole('heading', { name: 'Welcome' }).waitFor();
    await visit(page, `${language}-empty`, [['onboarding', '/']]);
    await campus.member('first@example.edu');
    const member = await device();
    await enter(member, campus, 'first@example.edu');
    await visit(member, `${language}-empty`, EVERY_MEMBER);
  });
}
