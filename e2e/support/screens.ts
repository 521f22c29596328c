import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** `npm run screens` takes the whole matrix; otherwise each screen is visited once. */
const isMatrix = process.env.SCREENS === 'all';
const FOLDER = join(import.meta.dirname, '../../.cache/screens');

interface Look {
  name: string;
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  /** The browser's own setting, normally 16. */
  fontSize?: number;
  /** The window grows until nothing scrolls, and axe runs. */
  whole?: boolean;
}

const PHONE: Look = { name: 'light-390', colorScheme: 'light', width: 390, height: 844, whole: true };
const LOOKS: Look[] = isMatrix
  ? [
      PHONE,
      { name: 'dark-390', colorScheme: 'dark', width: 390, height: 844 },
      { name: 'dark-1280', colorScheme: 'dark', width: 1280, height: 800, whole: true },
      { name: 'light-1280', colorScheme: 'light', width: 1280, height: 800 },
      { name: 'dark-320', colorScheme: 'dark', width: 320, height: 568 },
      { name: 'light-320', colorScheme: 'light', width: 320, height: 568 },
      { name: 'large-text', colorScheme: 'light', width: 320, height: 700, fontSize: 32, whole: true },
    ]
  : [PHONE];

export const LANGUAGES = isMatrix ? ['en', 'ko'] : ['en'];
export const TIMEOUT = isMatrix ? 1_800_000 : 400_000;

/** An empty path stays on the page that the screen before it left. */
export type Screen = [name: string, path: string, open?: (page: Page) => Promise<unknown>];

export const tap =
  (name: RegExp, role: 'button' | 'link' = 'button') =>
  (page: Page) =>
    page.getByRole(role, { name }).first().click();

export const plain = (...paths: string[]): Screen[] =>
  paths.map((path) => [path.slice(1).replace(/\W+/g, '-') || 'home', path]);

/** Sets the browser's text size, as its settings page does. */
export async function setFontSize(page: Page, standard: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard } });
}

const settle = (page: Page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  });

/** Cards read their rows one after another, and the page is whole once it stops changing. */
const untilStill = (page: Page) =>
  page.evaluate(
    (quiet) =>
      new Promise((resolve) => {
        let timer = setTimeout(resolve, quiet);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, quiet);
        }).observe(document.body, { childList: true, subtree: true });
      }),
    isMatrix ? 500 : 100,
  );

async function show(page: Page, { colorScheme, width, height, whole }: Look): Promise<void> {
  await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
  await page.setViewportSize({ width, height });
  await settle(page);
  if (!whole) return;
  const hidden = await page.evaluate(() =>
    Math.max(
      ...[
        ...(document.querySelector('[aria-modal=true]') ?? document).querySelectorAll('html, [tabindex="0"]'),
      ].map((box) => box.scrollHeight - box.clientHeight),
    ),
  );
  if (hidden < 8) return;
  await page.setViewportSize({ width, height: Math.min(height + hidden, 3 * height) });
  await settle(page);
}

async function axeFindings(page: Page): Promise<string[]> {
  // A frame that may run no script cannot run axe either.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 160)}`);
}

/** Photographs each screen, and fails on what axe or `inspect` finds, and on sideways overflow. */
export async function visit(
  page: Page,
  prefix: string,
  screens: Screen[],
  inspect = (): string[] => [],
): Promise<void> {
  for (const [name, path, open] of screens) {
    if (path) await page.goto(path);
    await page
      .getByRole('heading', { level: 1, includeHidden: !path })
      .filter(path ? { hasNotText: /^Campus Health$/ } : {})
      .first()
      .waitFor({ state: 'attached' });
    await open?.(page);
    await expect(page.getByRole('progressbar', { name: /^(Loading|불러오는 중)$/ })).toHaveCount(0);
    await untilStill(page);
    for (const look of LOOKS) {
      if (look.fontSize) await setFontSize(page, look.fontSize);
      await show(page, look);
      await page.screenshot({ path: join(FOLDER, `${prefix}-${name}-${look.name}.png`) });
      const overflows = await page.evaluate(() => document.documentElement.scrollWidth > innerWidth);
      expect
        .soft(
          [
            ...(look.whole ? await axeFindings(page) : []),
            ...(await page.evaluate(inspect)),
            ...(overflows ? ['scrolls sideways'] : []),
          ],
          `${prefix}-${name}-${look.name}`,
        )
        .toEqual([]);
      if (look.fontSize) await setFontSize(page, 16);
    }
    if (isMatrix) await show(page, PHONE);
  }
}
