import type { Page } from '@playwright/test';
import { issueCoupon } from './support/coupons.ts';
import { csvFile, test } from './support/index.ts';
import { LANGUAGES, plain, tap, TIMEOUT, visit, type Screen } from './support/screens.ts';

const PROGRAMME = ['', '/missions', '/lessons', '/coupons', '/statements', '/settings'].map(
  (path) => `/console${path}`,
);
const OTHERS = ['foods', 'adjustments', 'deletions', 'ranges', 'staff', 'audit', 'status'].map(
  (name) => `/console/${name}`,
);
const MENU = 'Name,Portion (g),Carbs,Sugar,Protein,Fat\n제육덮밥,450,92,12,31,22\nSoup,300,,1,4,2\n';

const submit = (page: Page) => page.locator('[type=submit]').click();
const untilSaid = (page: Page) => page.getByRole('alert').first().waitFor();
const steps =
  (...all: ((page: Page) => Promise<unknown>)[]) =>
  async (page: Page) => {
    for (const step of all) await step(page);
  };
const enter = (text: string) => steps((page) => page.getByRole('textbox').fill(text), submit);
const check = (code: string) => steps(enter(code), (page) => page.getByRole('status').waitFor());
const giveMenu = (text: string) => (page: Page) => page.locator('[type=file]').setInputFiles(csvFile(text));
const cutServer = (page: Page) => page.route('**/api/**', (route) => route.abort(), { times: 1 });

const FORMS: Screen[] = [
  ...['missions', 'lessons', 'coupons', 'foods', 'settings', 'ranges', 'staff'].map((name): Screen => [
    `console-${name}-form`,
    `/console/${name}`,
    tap(/^(Edit|수정)$/),
  ]),
  ['console-stock-form', '/console/coupons', tap(/Change stock|재고 변경/)],
  ['console-retire-form', '/console/deletions', tap(/Retire an address|주소 폐기/)],
  ['console-templates', '/console/missions', tap(/template|템플릿/)],
  [
    'console-menu',
    '/console/foods',
    steps(giveMenu(MENU), (page) =>
      page
        .getByRole('cell', { name: 'Soup', exact: true })
        .or(page.getByRole('cell', { name: / Soup$/ }))
        .waitFor(),
    ),
  ],
  ['console-menu-error', '/console/foods', steps(giveMenu('one word'), untilSaid)],
  ['console-mission-error', '/console/missions', steps(tap(/New mission|새 미션/), submit, untilSaid)],
  ['console-save-failed', '/console/coupons', steps(tap(/^(Edit|수정)$/), cutServer, submit, untilSaid)],
];

test.describe.configure({ timeout: TIMEOUT });

for (const language of LANGUAGES) {
  test(`staff screens of an empty campus, in ${language}`, async ({ campus, device }) => {
    const page = await device({ locale: language });
    const askForCode = steps(enter('admin@example.edu'), (one) =>
      one.locator('[inputmode=numeric]').waitFor(),
    );
    await visit(page, `staff-${language}-empty`, [
      ...plain('/demo'),
      ['store-sign-in', '/store'],
      ['console-wrong-code', '/console', steps(askForCode, enter('1234'), untilSaid)],
      [
        'console-second-factor',
        '/console',
        steps(
          askForCode,
          async () => enter(await campus.codeFor('admin@example.edu'))(page),
          (one) => one.getByRole('heading', { name: /Second|2단계/ }).waitFor(),
        ),
      ],
    ]);
    await campus.staff(page.context(), 'admin@example.edu');
    await visit(page, `staff-${language}-empty`, plain(...PROGRAMME));
  });

  test.describe(() => {
    test.use({ demoOptions: { empty: false } });

    test(`console screens, in ${language}`, async ({ campus, device }) => {
      const page = await device({ locale: language });
      await campus.staff(page.context(), 'admin@example.edu');
      await visit(page, `staff-${language}-filled`, [...plain(...PROGRAMME, ...OTHERS), ...FORMS]);
      const goOffline = steps(
        (one) => one.context().setOffline(true),
        (one) => one.locator('[href="/console/status"]').dispatchEvent('click'),
        (one) => one.getByRole('button', { name: /Reload|새로 고침|Try again|다시 시도/ }).waitFor(),
      );
      await visit(page, `staff-${language}-offline`, [['console', '/console/missions', goOffline]]);
    });

    test(`store screens, in ${language}`, async ({ campus, device }) => {
      const page = await device({ locale: language });
      const admin = await campus.staff(page.context(), 'admin@example.edu');
      await campus.staff(page.context(), 'clerk@example.edu', 'store');
      const code = await issueCoupon(campus, admin, 'Fruit cup');
      const confirm = tap(/^(Confirm|사용 처리)$/);
      await visit(page, `staff-${language}-filled`, [
        ...plain('/demo', '/store'),
        ['store-no-camera', '/store', steps(tap(/Scan|스캔/), untilSaid)],
        ['store-valid', '/store', check(code)],
        ['store-unanswered', '/store', steps(check(code), cutServer, confirm, untilSaid)],
        [
          'store-confirmed',
          '/store',
          steps(check(code), confirm, (one) => one.getByText(/Hand it over|상품을 건네주세요/).waitFor()),
        ],
        ['store-used', '/store', check(code)],
        ['store-unknown', '/store', check('ABC')],
      ]);
      const goOffline = steps((one) => one.context().setOffline(true), enter(code), untilSaid);
      await visit(page, `staff-${language}-offline`, [['store', '/store', goOffline]]);
    });
  });
}
