import { getCampusSettings } from '@campus/contract/campus';
import { checkCode, listCatalogue } from '@campus/contract/coupons';
import { getDashboard } from '@campus/contract/dashboard';
import { requestDeletion } from '@campus/contract/deletion';
import { getStaffSelf, saveStaff } from '@campus/contract/staff';
import { issueCoupon } from './support/coupons.ts';
import { test } from './support/index.ts';
import { LANGUAGES, plain, tap, TIMEOUT, visit } from './support/screens.ts';
import {
  amend,
  cutServer,
  enter,
  ERRORS,
  FORMS,
  offline,
  PAGES,
  steps,
  until,
  untilSaid,
  untranslated,
} from './support/staff-screens.ts';

/** Screens that share one part for a state are all taken in the matrix; otherwise the first stands for them. */
const alike = (screens) => (process.env.SCREENS === 'all' ? screens : screens.slice(0, 1));
const reload = (page) => page.reload();

test.describe.configure({ timeout: TIMEOUT });

for (const language of LANGUAGES) {
  const take = (page, state, screens) => visit(page, `staff-${language}-${state}`, screens, untranslated);

  test(`staff screens of an empty campus, in ${language}`, async ({ campus, device }) => {
    const [page, newcomer] = [await device({ locale: language }), await device({ locale: language })];
    const admin = await campus.staff(page.context(), 'admin@example.edu');
    await take(
      page,
      'empty',
      plain(...PAGES.filter((path) => !/foods|adjust|settings|ranges|staff|audit|status/.test(path))),
    );
    await take(page, 'empty', [
      [
        'console-settings',
        '/console/settings',
        steps(amend(getCampusSettings.path, { contacts: [] }), reload, untilSaid),
      ],
    ]);

    const email = 'new@example.edu';
    await admin(saveStaff, { body: { email, role: 'operator', disabled: false } });
    const askForCode = steps(enter(email), (one) => one.locator('[inputmode=numeric]').waitFor());
    const giveCode = async () => enter(await campus.codeFor(email))(newcomer);
    const giveFactor = async () => enter(await campus.factorOf(email))(newcomer);
    await take(newcomer, 'empty', [
      ...plain('/demo'),
      ['store-sign-in', '/store'],
      ['console-sign-in', '/console'],
      ['console-wrong-code', '', steps(askForCode, enter('1234'), untilSaid)],
      ['console-enrol', '', steps(giveCode, until(/Second factor|2단계/))],
      ['console-recovery-codes', '', steps(giveFactor, until(/I have saved|저장했어요/))],
    ]);
  });

  test.describe(() => {
    test.use({ demoOptions: { empty: false } });

    test(`console screens, in ${language}`, async ({ campus, device }) => {
      const page = await device({ locale: language });
      await campus.staff(page.context(), 'admin@example.edu');
      await (await campus.member('leaver@example.edu')).api(requestDeletion);
      const held = [
        {
          id: 'held',
          code: 'ABCDE23456',
          storeName: 'Green Bowl',
          item: { en: 'Tea', ko: '차' },
          issuedAt: Date.now(),
        },
      ];
      await take(page, 'filled', [
        ...plain(...PAGES),
        ['console-navigation', '', tap(/^(Menu|메뉴)$/)],
        ...FORMS,
        ['console-held', '/console/coupons', steps(amend(listCatalogue.path, { held }), reload, untilSaid)],
        ['console-held-confirm', '', tap(/Release all|모두 사용 가능/)],
      ]);
      const failCount = steps(
        (one) => one.route(/fresh=yes/, (route) => route.abort()),
        amend(getDashboard.path, { isRecounting: true }),
        reload,
        until(/could not be fetched|가져오지 못했어요/),
      );
      await take(page, 'error', [...ERRORS, ['console-count', '/console', failCount]]);

      const openUnfetched = steps(
        (one) => one.context().setOffline(true),
        (one) => one.locator('[href="/console/status"]').dispatchEvent('click'),
        until(/^(Reload|새로 고침|Try again|다시 시도)$/),
      );
      await take(page, 'offline', [['console-unfetched', '/console/missions', openUnfetched]]);
      await page.route(
        ({ pathname }) => pathname.startsWith('/api/') && pathname !== getStaffSelf.path,
        (route) => route.abort(),
      );
      await take(page, 'offline', alike(PAGES.map(offline)));
    });

    test(`store screens, in ${language}`, async ({ campus, device }) => {
      const page = await device({ locale: language });
      const admin = await campus.staff(page.context(), 'admin@example.edu');
      await campus.staff(page.context(), 'clerk@example.edu', 'store');
      const code = await issueCoupon(campus, admin, 'Fruit cup');
      const check = (typed) => steps(enter(typed), (one) => one.getByRole('status').waitFor());
      const confirm = tap(/^(Confirm|사용 처리)$/);
      await take(page, 'filled', [
        ...plain('/demo', '/store'),
        ['store-no-camera', '/store', steps(tap(/Scan|스캔/), untilSaid)],
        ['store-valid', '/store', check(code)],
        ['store-unanswered', '', steps(cutServer, confirm, untilSaid)],
        ['store-confirmed', '', steps(confirm, until(/Hand it over|상품을 건네주세요/))],
        ['store-used', '/store', check(code)],
        ['store-unknown', '/store', check('ABC')],
        ...alike(['held', 'expired', 'otherStore']).map((verdict) => [
          `store-${verdict}`,
          '/store',
          steps(amend(checkCode.path, { verdict }), check(code)),
        ]),
      ]);
      const goOffline = steps(
        (one) => one.context().setOffline(true),
        enter(code),
        until(/be reached|연결할 수 없/),
      );
      await take(page, 'offline', [['store', '/store', goOffline]]);
    });
  });
}
