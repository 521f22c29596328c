import type { Page } from '@playwright/test';
import { csvFile } from './index.ts';
import { tap, type Screen } from './screens.ts';

type Step = (page: Page) => Promise<unknown>;

export const PAGES = [
  '/console',
  ...'missions lessons foods coupons statements adjustments deletions settings ranges staff audit status'
    .split(' ')
    .map((name) => `/console/${name}`),
];
const MENU = 'Name,Portion (g),Carbs,Sugar,Protein,Fat\n제육덮밥,450,92,12,31,22\nSoup,300,,1,4,2\n';

export const steps =
  (...all: Step[]): Step =>
  async (page) => {
    for (const step of all) await step(page);
  };
const submit: Step = (page) => page.locator('[type=submit]').click();
export const untilSaid: Step = (page) => page.getByRole('alert').first().waitFor();
export const until =
  (text: RegExp): Step =>
  (page) =>
    page.getByText(text).first().waitFor();
const write =
  (text: string): Step =>
  (page) =>
    page.locator('form').getByRole('textbox').first().fill(text);
export const enter = (text: string) => steps(write(text), submit);
export const cutServer: Step = (page) => page.route('**/api/**', (route) => route.abort(), { times: 1 });

/** Changes the server's next reply, for a state that takes a restore or a large campus to reach. */
export const amend =
  (path: string, change: object): Step =>
  (page) =>
    page.route(
      `**${path}`,
      async (route) => route.fulfill({ json: { ...(await (await route.fetch()).json()), ...change } }),
      { times: 1 },
    );

const edit = tap(/^(Edit|수정)$/);
const giveMenu =
  (text): Step =>
  (page) =>
    page.locator('[type=file]').setInputFiles(csvFile(text));
const refused = (open: RegExp) => steps(tap(open), submit, untilSaid);
const on = (name: string, state: string, ...all: Step[]): Screen => [
  `console-${name}-${state}`,
  `/console/${name}`,
  steps(...all),
];

export const FORMS: Screen[] = [
  ...['missions', 'lessons', 'coupons', 'foods', 'settings', 'ranges'].map((name) => on(name, 'form', edit)),
  on('staff', 'form', (page) => page.getByRole('row', { name: 'operator@' }).getByRole('button').click()),
  on('coupons', 'stock', tap(/Change stock|재고 변경/)),
  on('deletions', 'retire', tap(/Retire an address|주소 폐기/)),
  on('deletions', 'confirm', tap(/Complete now|지금 삭제/)),
  on('missions', 'templates', tap(/template|템플릿/)),
  on('foods', 'menu', giveMenu(MENU), until(/^Soup$/)),
  on('foods', 'encoding', giveMenu(Buffer.from('Name,Carbs\nCaf\xe9,1\n', 'latin1')), (page) =>
    page.getByRole('heading', { level: 2 }).waitFor(),
  ),
  on('foods', 'no-match', (page) => page.getByRole('searchbox').fill('zzz')),
];

export const ERRORS: Screen[] = [
  on('missions', 'error', refused(/New mission|새 미션/)),
  on('lessons', 'error', refused(/New lesson|새 학습/)),
  on('foods', 'error', refused(/New food|새 음식/)),
  on('foods', 'menu-error', giveMenu('one word'), untilSaid),
  on('coupons', 'error', refused(/New coupon|새 쿠폰/)),
  on('coupons', 'store-error', refused(/New store|새 매장/)),
  on('coupons', 'unsaved', edit, cutServer, submit, untilSaid),
  on('adjustments', 'error', submit, untilSaid),
  on('settings', 'error', edit, enter(''), untilSaid),
  on('ranges', 'error', edit, enter('500'), untilSaid),
  on('staff', 'error', tap(/Add staff|담당자 추가/), enter('Operator@example.edu'), untilSaid),
];

/** A page whose code has arrived and whose data has not. */
export const offline = (path: string): Screen => [
  path.slice(1).replace('/', '-'),
  '',
  async (page) => {
    await page.context().setOffline(false);
    await page.goto(path);
    await page
      .getByRole('main')
      .getByRole('heading')
      .filter({ hasNotText: 'Campus Health' })
      .first()
      .waitFor();
    await page.context().setOffline(true);
    await until(/offline|오프라인/)(page);
  },
];

/** Runs in the page. Lists text in the other language, but for names, addresses, codes and what staff typed. */
export function untranslated(): string[] {
  const names =
    /(Sign in to )?Campus Health|English|한국어|\S*example\.edu|\S*\/(console|store)|https|xlsx|SQLite|misugaru|Carbs$|Etc\/GMT|mmHg|mL\/min|Library Café|Green Bowl|Student Co-op|Example University|Emergency \(sample number\)|Campus health centre|Counselling service|^[\w-]{16}$/g;
  const ofTheMenu = /^(table\.csv|Name|Portion \(g\)|Sugar|Protein|Fat|Soup|제육덮밥)$/;
  const foreign = document.documentElement.lang === 'ko' ? /[A-Za-z][a-z]{2}/ : /[가-힣]/;
  // A food is listed under both of its names.
  const foods = location.pathname.endsWith('/foods') ? ', td:first-child' : '';
  return [...document.body.querySelectorAll(`:not(style, script, textarea, code${foods})`)]
    .flatMap((element) => [
      element.ariaLabel ?? '',
      ...[...element.childNodes].map((node) => (node instanceof Text ? node.data : '')),
    ])
    .filter((text) => !ofTheMenu.test(text) && foreign.test(text.replace(names, '')))
    .map((text) => `untranslated: ${text}`);
}
