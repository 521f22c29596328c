import type { Page } from '@playwright/test';
import { csvFile } from './index.ts';
import { plain, tap, type Screen } from './screens.ts';

type Step = (page: Page) => Promise<unknown>;

export const steps =
  (...all: Step[]): Step =>
  async (page) => {
    for (const step of all) await step(page);
  };
export const type =
  (text: string, place = 0): Step =>
  (page) =>
    page.getByRole('textbox').nth(place).fill(text);
export const until =
  (role: Parameters<Page['getByRole']>[0], name?: RegExp): Step =>
  (page) =>
    page.getByRole(role, { name }).first().waitFor();
const pick =
  (place: number): Step =>
  (page) =>
    page.getByRole('dialog').getByRole('radio').nth(place).click();
const give =
  (text: string): Step =>
  async (page) => {
    const chooser = page.waitForEvent('filechooser');
    await tap(/Choose a file|파일 선택/)(page);
    await (await chooser).setFiles(csvFile(text));
  };
const closed: Step = (page) => page.getByRole('dialog').waitFor({ state: 'detached' });
const sheet = (opener: RegExp) => steps(tap(opener), until('dialog'));
const log = sheet(/Log a measure|기록하기/);
const save = tap(/^(Save|저장)$/);
const addFood = (name: string) => steps(type(name), tap(/GI/));
const addSchedule = (name: string) =>
  steps(
    sheet(/Add a schedule|일정 추가/),
    type(name),
    type('500 mg', 1),
    save,
    until('button', new RegExp(name)),
  );

const sendFromTheFuture: Step = (page) =>
  page.context().route('**/api/sync', (route) =>
    route.continue({
      postData: route
        .request()
        .postData()
        .replace(/"takenAt":\d+/, '"takenAt":4000000000000'),
    }),
  );

async function answerAll(page: Page): Promise<void> {
  await page.getByRole('radiogroup').first().waitFor();
  for (const [index, group] of (await page.getByRole('radiogroup').all()).entries())
    await group
      .getByRole('radio')
      .nth(index % 2)
      .click();
}
const seeReport = tap(/See my report|리포트 보기/);

export const EVERY_MEMBER = plain(
  ...['/', '/health', '/checkups', '/records', '/campus', '/simulator', '/plan', '/medications'],
  ...['/missions', '/lessons', '/coupons', '/points', '/report', '/recommendations', '/import', '/summary'],
);

export const RECORDS: Screen[] = [
  ['schedule-form', '/medications', sheet(/Add a schedule|일정 추가/)],
  ['schedules', '/medications', steps(addSchedule('B12'), addSchedule('C'), addSchedule('D3'))],
  ...plain(
    ...['/', '/plan'],
    ...['bp', 'glucose', 'medication', 'diet', 'activity'].map((name) => `/records?type=${name}`),
  ),
  ['records-table', '/records', tap(/^(Table|표 보기)$/)],
  [
    'records-deleted',
    '',
    steps(tap(/^(Hide table|표 닫기)$/), tap(/^Delete|삭제$/), until('button', /Undo|되돌리기/)),
  ],
  ['log-error', '/', steps(log, save, until('alert'))],
  ...['bp', 'glucose', 'medication', 'diet', 'activity'].map((name, index): Screen => [
    `log-${name}`,
    '',
    pick(index + 1),
  ]),
  ['log-discard', '', steps(type('30'), tap(/^(Close|닫기)$/))],
  ['log-safety', '/', steps(log, pick(2), type('50'), save, until('button', /Got it|^확인$/))],
  ['plan-form', '/plan', sheet(/^Edit|수정$/)],
  ['simulator-search', '/simulator', steps(addFood('gimbap'), addFood('cola'), type('rice'))],
  ['simulator-run', '', tap(/^(Run|실행)$/)],
  ['simulator-swap', '', sheet(/^(Compare|비교하기)$/)],
  ['simulator-comparison', '', tap(/→/)],
  ['simulator-saved', '/simulator', until('heading', /Saved runs|저장된 실행/)],
  [
    'attention-refused',
    '/',
    steps(
      sendFromTheFuture,
      log,
      pick(2),
      type('100'),
      save,
      tap(/^(Review|확인)$/),
      until('button', /Fix and save|고쳐서/),
    ),
  ],
  [
    'attention-fixed',
    '',
    steps(
      (page) => page.context().unrouteAll(),
      sheet(/Fix and save|고쳐서/),
      type('50'),
      save,
      (page) => page.getByText(/Nothing needs|확인할 내용이 없어요/).waitFor(),
      until('button', /Got it|^확인$/),
    ),
  ],
  [
    'other-tab',
    '',
    async (page) => {
      // The first tab reloads as it hands over.
      await Promise.all([page.waitForEvent('load'), (await page.context().newPage()).goto('/')]);
      await page.bringToFront();
      await until('button', /Use it here|여기서 사용/)(page);
    },
  ],
];

export const HEALTH: Screen[] = [
  ...plain(
    '/health',
    '/checkups',
    '/checkups/indicators/GLU',
    '/checkups/gone',
    '/checkups/return',
    '/summary',
  ),
  ['checkup', '/checkups', steps(tap(/^\d{4}/, 'link'), until('heading', /\d{4}/))],
  ['checkup-form', '/checkups', steps(sheet(/Add manually|직접 추가/), save)],
  ['questionnaire', '/questionnaires/stress', seeReport],
  ['report', '', steps(answerAll, seeReport, until('button', /Get recommendations|추천 받기/))],
  ['ai-consent', '', sheet(/Get recommendations|추천 받기/)],
  [
    'recommendations',
    '',
    steps(tap(/Agree and use|동의하고 AI/), until('button', /Add to plan|계획에 추가/)),
  ],
  ['import-error', '/import', steps(give('{"resourceType": "Bundle", "entry": ['), until('alert'))],
  ['import-question', '', steps(give('Date;Weight\n2025-03-02;70,4\n'), until('button', /^kg$/))],
  ['import-preview', '', steps(tap(/^kg$/), until('button', /^(Import|가져오기)$/))],
  ['import-done', '', steps(tap(/^(Import|가져오기)$/), until('button', /Undo import|가져오기 되돌리기/))],
  ...plain('/settings', '/settings/reminders', '/settings/privacy', '/attention', '/nowhere'),
  ['profile', '/settings', sheet(/Profile and interest|프로필과/)],
  ['password', '/settings', sheet(/Set a password|비밀번호 설정/)],
  ['unlink', '/settings', sheet(/Unlink|연동 해제/)],
  ['deletion', '/settings/privacy', sheet(/Request deletion|삭제 요청/)],
];

export const CAMPUS: Screen[] = [
  ...plain('/campus', '/missions', '/missions/water', '/missions/pause', '/missions/gone', '/missions/walk'),
  ['check-in', '', sheet(/^(Check in|체크인)$/)],
  ['team-leaving', '/missions/walk', sheet(/Leave the team|팀 나가기/)],
  ['team-form', '', steps(tap(/^(Leave|나가기)$/), sheet(/Form a team|팀 만들기/))],
  ...plain('/lessons', '/lessons/starter-bloodSugar-1', '/lessons/starter-activity-1'),
  ['lesson-activity', '', sheet(/quiz|퀴즈|Reflect|생각/)],
  ...plain('/points', '/coupons'),
  ['redeem', '', sheet(/Redeem:|교환:/)],
  ['coupon', '', steps(tap(/Redeem for|로 교환/), until('timer'))],
  ['coupon-mark-used', '', sheet(/Mark used|사용 완료로/)],
  ['coupon-used', '', steps(tap(/Yes, it is used|네, 사용했어요/), closed)],
];

export const OFFLINE: Screen[] = [
  ['home', '/', steps(log, type('70'), save, closed)],
  ...plain('/coupons', '/missions/walk', '/checkups', '/settings/privacy'),
  ['unsent', '/settings', sheet(/^(Sign out|로그아웃)$/)],
];
