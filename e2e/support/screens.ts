import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** `npm run screens` takes the whole matrix; otherwise each screen is visited once. */
const isMatrix = process.env.SCREENS === 'all';
const FOLDER = join(import.meta.dirname, '../../.cache/screens');
const LOOKS = isMatrix
  ? (['light', 'dark'] as const).flatMap((colorScheme) =>
      [320, 390, 1280].map((width) => ({ colorScheme, width })),
    )
  : [{ colorScheme: 'light' as const, width: 390 }];

export const LANGUAGES = isMatrix ? ['en', 'ko'] : ['en'];
export const TIMEOUT = isMatrix ? 1_800_000 : 400_000;

export type Screen = [name: string, path: string, open?: (page: Page) => Promise<unknown>];

export const tap =
  (name: RegExp, role: 'button' | 'link' = 'button') =>
  (page: Page) =>
    page.getByRole(role, { name }).first().click();

export const plain = (...paths: string[]): Screen[] =>
  paths.map((path) => [path.slice(1).replace(/\W+/g, '-') || 'home', path]);

/** Photographs each screen, and fails on what axe reports and on sideways overflow. */
export async function visit(page: Page, prefix: string, screens: Screen[]): Promise<void> {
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
