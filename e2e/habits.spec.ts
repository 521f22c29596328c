import { blockDemoAi } from '@campus/contract/demo';
import { button, choose, expect, field, follow, press, sees, setAirplane, test } from './support/index.ts';

async function answerDietLowest(page) {
  await press(page, 'Health');
  await follow(page, 'Diet');
  await expect(page.getByRole('radiogroup')).toHaveCount(8);
  for (const group of await page.getByRole('radiogroup').all())
    await group.getByRole('radio').first().click();
  await press(page, 'See my report');
  await sees(page, 'Where you can gain most');
}

test('check 5: the lowest diet answers give a risk level and a diet recommendation', async ({ signedIn }) => {
  const page = await signedIn();
  await answerDietLowest(page);
  await sees(page, /^Risk$/);
  await press(page, 'Get recommendations');
  await press(page, 'Agree and use the AI');
  const item = page.getByTestId('recommendation-diet').first();
  await expect(item).toContainText('Written by AI');
  await sees(page, 'Diet: Risk');
  await press(item, 'Add to plan');
  await press(item, 'In your plan');
  await sees(page, '0%');
});

test('check 6: with the AI blocked, the fallback items show and no error does', async ({
  campus,
  signedIn,
}) => {
  await campus.api(blockDemoAi, { body: { blocked: true } });
  const page = await signedIn();
  await answerDietLowest(page);
  await press(page, 'Get recommendations');
  await press(page, 'Agree and use the AI');
  await expect(page.getByTestId('recommendation-diet').first()).toContainText('Guideline-based');
  await expect(page.getByTestId(/^recommendation-/)).toHaveCount(3);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(button(page, 'Refresh')).toBeEnabled();
});

test('offline: a plan item is ticked, a dose is taken, and the rules recommend', async ({ signedIn }) => {
  const page = await signedIn();
  await setAirplane(page, true);
  await press(page, 'Weekly plan');
  await press(page, 'Add an item');
  await field(page, 'What will you do?').fill('Stretch');
  await press(page, 'Save');
  await press(page, 'Back');
  await page.getByRole('checkbox', { name: 'Stretch', exact: true }).press('Space');
  await sees(page, '1 of 7 done');
  await press(page, 'Weekly plan');
  await press(page, 'Next week');
  await press(page, 'Copy your last plan');
  await sees(page, '0 of 7 done');

  await page.goto('/medications');
  await press(page, 'Add a schedule');
  await field(page, 'Name').fill('Iron');
  await press(page, 'Save');
  await sees(page, 'Every day');
  await page.goto('/');
  await choose(page, 'Skipped');
  await choose(page, 'Taken');
  await press(page, 'Records');
  await choose(page, 'Medication');
  await expect(page.getByTestId('record')).toHaveText([/Iron.*Taken/]);
  await sees(page, '1 of 1 doses taken');

  await page.goto('/recommendations');
  await press(page, 'Get recommendations');
  await expect(page.getByTestId(/^recommendation-/)).toHaveCount(3);
});
