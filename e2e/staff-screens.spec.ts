import { test } from './support/index.ts';
import { LANGUAGES, plain, tap, TIMEOUT, visit, type Screen } from './support/screens.ts';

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

test.use({ demoOptions: { empty: false } });
test.describe.configure({ timeout: TIMEOUT });

for (const language of LANGUAGES) {
  test(`staff screens, in ${language}`, async ({ campus, device }) => {
    const page = await device({ locale: language });
    await visit(page, `${language}-empty`, plain('/console', '/store'));
    await campus.staff(page.context(), 'admin@example.edu');
    await campus.staff(page.context(), 'clerk@example.edu', 'store');
    await visit(page, language, STAFF);
  });
}
