import type { Page } from '@playwright/test';
import { CAMPUS, EVERY_MEMBER, HEALTH, OFFLINE, RECORDS, steps, type, until } from './support/app-screens.ts';
import { flawsOnScreen } from './support/flaws.ts';
import { button, expect, signIn, test, untilCached } from './support/index.ts';
import { LANGUAGES, plain, tap, TIMEOUT, visit, type Screen } from './support/screens.ts';

test.describe.configure({ timeout: TIMEOUT });

for (const language of LANGUAGES) {
  const look = (page: Page, state: string, screens: Screen[]) =>
    visit(page, `${language}-${state}`, screens, flawsOnScreen);

  test.describe(() => {
    test.use({ demoOptions: { empty: false } });

    for (const [part, screens] of Object.entries({ records: RECORDS, health: HEALTH, campus: CAMPUS }))
      test(`${part} screens with data, in ${language}`, async ({ campus, device }) => {
        const page = await device();
        await signIn(page, campus, 'member@example.edu');
        await expect(button(page, 'Log a measure')).toBeVisible();
        await untilCached(page);
        if (language === 'ko') {
          await page.goto('/settings');
          await page.getByRole('radio', { name: '한국어' }).click();
          await page.getByRole('heading', { name: '설정' }).waitFor();
        }
        await look(page, 'filled', screens);
        if (screens !== CAMPUS) return;
        await page.context().setOffline(true);
        await look(page, 'offline', OFFLINE);
      });
  });

  test(`screens of a new member, in ${language}`, async ({ campus, device }) => {
    const page = await device({ locale: language });
    const send = tap(/Send me a code|코드 받기/);
    const askForCode = steps(type('first@example.edu'), send, until('textbox', /^(Code|코드)$/));
    const enter = async () => {
      await type(await campus.codeFor('first@example.edu'))(page);
      await tap(/^(Sign in|로그인)$/)(page);
    };
    const start = tap(/Get started|시작하기/);
    await look(page, 'empty', [
      ...plain('/sign-in/link#spent', '/sign-in/return', '/sign-in'),
      ['sign-in-refused', '', steps(type('me@elsewhere.edu'), send, until('alert'))],
      ['sign-in-password', '', tap(/Use a password|비밀번호로/)],
      ['sign-in-code', '/sign-in', askForCode],
      ['onboarding', '', steps(enter, until('checkbox'))],
      ['onboarding-error', '', start],
      [
        'onboarded',
        '',
        steps(
          type('2006'),
          type('168', 1),
          async () => {
            for (const group of await page.getByRole('radiogroup').all())
              await group.getByRole('radio').first().click();
            await page.getByRole('checkbox').click();
          },
          start,
          until('navigation'),
        ),
      ],
      ...EVERY_MEMBER.slice(1),
      ['link-consent', '/checkups', tap(/Link records|검진 기록 연동/)],
      [
        'signed-out',
        '/settings/privacy',
        steps(tap(/Request deletion|삭제 요청/), tap(/Delete my data|내 데이터 삭제/), until('textbox')),
      ],
      ['deletion-pending', '', steps(askForCode, enter, until('button', /Cancel the deletion|삭제 취소/))],
    ]);
  });
}
