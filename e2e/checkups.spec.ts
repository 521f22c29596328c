import { join } from 'node:path';
import { sendJson, startLocalServer } from '../apps/server/src/testing/local-server.ts';
import { csvFile, expect, field, follow, giveFile, press, sees, test } from './support/index.ts';

const drawn = (page, kind) =>
  page
    .locator(`svg [data-testid^="${kind}-"]`)
    .evaluateAll((shapes) => shapes.map((shape) => shape.dataset.testid));

test('check 2: checkups of 2019, 2021 and 2024 are three dots and no line', async ({ signedIn }) => {
  const page = await signedIn();
  await press(page, 'Health');
  await follow(page, 'Checkup history');
  for (const [year, glucose] of [
    [2019, '92'],
    [2021, '95'],
    [2024, '104'],
  ]) {
    await press(page, 'Add manually');
    await page.getByLabel('Date of the checkup').fill(`${year}-01-01`);
    await field(page, 'Fasting glucose').fill(glucose);
    await press(page, 'Save');
  }
  await follow(page, 'Fasting glucose');
  await sees(page, 'High, up 9 since 2021');
  expect([await drawn(page, 'dot'), await drawn(page, 'line')]).toEqual([
    ['dot-2019', 'dot-2021', 'dot-2024-flagged'],
    [],
  ]);
  const [a, b, c] = await page
    .locator('[data-testid^="dot-"]')
    .evaluateAll((dots) => dots.map((dot) => Number(dot.getAttribute('cx'))));
  expect((c - b) / (b - a)).toBeCloseTo(3 / 2);
});

test('a Synthea patient gives nine checkups, charted with flags and gaps', async ({ signedIn }) => {
  test.skip(!process.env.REFERENCE_DIR, 'needs REFERENCE_DIR');
  const page = await signedIn();
  await page.goto('/import');
  await giveFile(page, 'Choose a file', join(process.env.REFERENCE_DIR, 'fhir/synthea/leonel.json'));
  await sees(page, 'Checkups: 9');
  await sees(page, 'Not a kind of data that Campus Health keeps');
  await press(page, 'Import');
  await sees(page, 'Earlier imports');
  await page.goto('/checkups');
  await expect(page.getByTestId('checkup')).toHaveCount(9);
  await follow(page, 'HbA1c');
  await expect(page.getByTestId('band')).toBeVisible();
  await sees(page, '2021');
  expect(await drawn(page, 'line')).toEqual(['line-2013-2017', 'line-2019-2021']);
  expect(await drawn(page, 'dot')).toEqual(
    [2013, 2014, 2015, 2016, 2017, 2019, 2020, 2021].map((year) => `dot-${year}-flagged`),
  );
});

test('a spreadsheet asks what it cannot tell, imports, and is undone; a broken file says why', async ({
  signedIn,
}) => {
  const page = await signedIn();
  await page.goto('/import');
  await giveFile(page, 'Choose a file', csvFile('{"resourceType": "Bundle", "entry": ['));
  await sees(page, 'cut short or damaged');
  await giveFile(page, 'Choose a file', csvFile('My log\n\nDate;Weight\n02/03/2025;70,4\n03/03/2025;70,1\n'));
  await press(page, 'Day, month, year');
  await press(page, 'kg');
  await sees(page, 'Mar 2, 2025 – Mar 3, 2025');
  await press(page, 'Import');
  await press(page, 'Undo import');
  await press(page, 'Import again');
  await sees(page, 'Undo import');
  await page.goto('/records');
  await expect(page.getByTestId('record')).toHaveText([/70.1 kg/, /70.4 kg/]);
});

test('linking asks consent, and unlinking removes what it brought', async ({ signedIn }) => {
  const page = await signedIn();
  await page.goto('/checkups');
  await press(page, 'Link records');
  await press(page, 'Agree and link');
  await expect(page.getByTestId('checkup')).toHaveCount(10);
  await sees(page, 'Out of range since last time');
  await page.goto('/summary');
  await sees(page.frameLocator('iframe'), 'Latest checkups');
  await page.goto('/settings');
  await press(page, 'Unlink checkup records');
  await press(page, 'Unlink');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goto('/checkups');
  await sees(page, 'No checkups yet');
});

test.describe('with a gateway that refuses', () => {
  test.use({
    async demoOptions({ browserName: _ }, provide) {
      const gateway = await startLocalServer((_request, response) => sendJson(response, {}, 403));
      await provide({ env: { CHECKUP_GATEWAY_URL: gateway.url, CHECKUP_GATEWAY_TOKEN: 'token' } });
      await gateway.stop();
    },
  });
  test('"Import failed" offers manual entry', async ({ signedIn }) => {
    const page = await signedIn();
    await page.goto('/checkups');
    await press(page, 'Link records');
    await press(page, 'Agree and link');
    await sees(page, 'Import failed');
    await press(page, 'Enter a checkup by hand');
    await expect(field(page, 'Fasting glucose')).toBeVisible();
  });
});
