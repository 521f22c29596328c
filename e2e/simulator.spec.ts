import {
  choose,
  csvFile,
  DESKTOP,
  expect,
  field,
  giveFile,
  press,
  sees,
  test,
  untilCached,
} from './support/index.ts';

async function pick(page, label, query, name) {
  await field(page, label).fill(query);
  await page.getByRole('button', { name }).first().click();
}

test('check 10: offline, a meal with soda peaks higher and craves more than with water', async ({
  signedIn,
}) => {
  const page = await signedIn();
  await untilCached(page);
  await page.context().setOffline(true);
  await press(page, 'Simulator');
  await pick(page, 'Add a food', 'ㄱㅂ', /^Gimbap/);
  await pick(page, 'Add a food', 'soda', /^Cola/);
  await press(page, 'Run');
  await sees(page, 'educational model');
  await press(page, 'Compare');
  await sees(page, 'Try a swap');
  await pick(page, 'Put in', 'water', /^Water/);
  for (const curve of ['glucose', 'craving']) {
    const card = page.getByTestId(`curve-${curve}`);
    await expect(card).toContainText(/With Water, the peak is \d+ lower/);
    const [soda, water] = await card
      .getByTestId('line-0-180')
      .evaluateAll((lines) => lines.map((line) => line.getBBox().y));
    expect(soda).toBeLessThan(water);
  }
  await page.getByTestId('curve-glucose').getByRole('img', { name: 'Blood sugar' }).click();
  await expect(page.getByText(/^\d+ min: Cola/)).toHaveCount(4);
  await press(page, 'Change the meal');
  await sees(page, 'Cola → Water');
});

test("a cafeteria's menu reaches a diet record, which opens in the simulator", async ({
  campus,
  device,
  signedIn,
}) => {
  const console = await device(DESKTOP);
  await campus.staff(console.context(), 'admin@example.edu');
  await console.goto('/console/foods');
  await giveFile(
    console,
    'Import a menu',
    csvFile(
      'Dish,Portion (g),Carbs,Sugar,Fibre,Protein,Fat\nNorth Hall bowl,400,80,6,5,20,12\nOdd bar,40,5,1,9,2,1\n',
    ),
  );
  await sees(console, 'More fibre than carbohydrate');
  await press(console, 'Import 1 food');
  await sees(console, 'The foods were added');

  const page = await signedIn();
  await press(page, 'Records');
  await choose(page, 'Diet');
  await press(page, 'Add a meal');
  await pick(page, 'Add a food', 'nroth hall', /^North Hall bowl.*estimate/);
  await press(page, 'Save');
  await press(page, 'Add a meal');
  await press(page, /Log this again$/);
  await expect(page.getByTestId('record')).toHaveCount(2);
  await page
    .getByRole('button', { name: /^Open in the simulator/ })
    .first()
    .click();
  await sees(page, /Rises by \d+ to a peak at 45 minutes/);
});
