import {
  button,
  choose,
  expect,
  field,
  logMeasure,
  press,
  sees,
  setAirplane,
  test,
  untilCached,
} from './support/index.ts';

test('check 3: a glucose of 650 is refused with the range, and nothing is saved', async ({ signedIn }) => {
  const page = await signedIn();
  await logMeasure(page, 'Blood sugar', { 'Blood sugar (mg/dL)': '650' });
  await sees(page, /from 20 to 600 mg\/dL.*urgent care/);
  await press(page, 'Close');
  await press(page, 'Discard');
  await page.goto('/records?type=glucose');
  await sees(page, 'No records yet');

  await press(page, 'Add blood sugar');
  await field(page, 'Blood sugar (mg/dL)').fill('30');
  await press(page, 'Save');
  for (const text of ['very low', 'Did you mean mmol/L?', 'Campus health centre']) await sees(page, text);
});

test('check 4: the sixth weight of a day is saved, with no ledger row', async ({ signedIn }) => {
  const page = await signedIn();
  for (const kg of ['70', '70,1', '70.2', '70.3', '70.4', '70.5'])
    await logMeasure(page, 'Weight', { 'Weight (kg)': kg });
  await sees(page, 'Only the first 5 records');
  await press(page, '10 points');
  await expect(page.getByTestId('ledger-entry')).toHaveCount(5);
  await page.goto('/records');
  await expect(page.getByTestId('record')).toHaveCount(6);

  await press(page, 'Delete 70.5 kg');
  await expect(page.getByTestId('record')).toHaveCount(5);
  await press(page, 'Undo');
  await expect(page.getByTestId('record')).toHaveCount(6);
  const row = page.getByTestId('record').first();
  await row.hover({ position: { x: 200, y: 10 } });
  await page.mouse.down();
  await page.mouse.move(30, (await row.boundingBox()).y + 10, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByTestId('record')).toHaveCount(5);
});

test('check 11: a pressure logged offline survives a reload and reaches a second device', async ({
  signedIn,
}) => {
  const [page, second] = [await signedIn(), await signedIn()];
  await untilCached(page);
  await page.context().setOffline(true);
  await sees(page, "You're offline");
  await logMeasure(page, 'Blood pressure', { 'Upper (systolic)': '128', 'Lower (diastolic)': '82' });
  await sees(page, '+2 pending');
  await page.reload();
  await press(page, 'Records');
  await choose(page, 'Blood pressure');
  await sees(page, '128/82 mmHg');

  await page.context().setOffline(false);
  await press(page, 'Home');
  await expect(button(page, '2 points')).toBeVisible();
  await second.goto('/records?type=bp');
  await sees(second, '128/82 mmHg');
  await press(second, 'Home');
  await expect(button(second, '2 points')).toBeVisible();

  await setAirplane(second, true);
  await logMeasure(second, 'Activity', { Minutes: '30' });
  await sees(second, '+2 pending');
  await setAirplane(second, false);
  await expect(button(second, '4 points')).toBeVisible();
});
