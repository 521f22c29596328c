import { listSignIns, endSignIn } from '@campus/contract/accounts';
import {
  button,
  choose,
  expect,
  field,
  logMeasure,
  press,
  sees,
  setAirplane,
  signIn,
  test,
} from './support/index.ts';

const NOTE = 'a planted private note';

const filesHoldNote = (page) =>
  page.evaluate(async (note) => {
    async function holds(handle) {
      if (handle.kind === 'file') return (await (await handle.getFile()).text()).includes(note);
      return (await Promise.all((await Array.fromAsync(handle.values())).map(holds))).includes(true);
    }
    return holds(await navigator.storage.getDirectory());
  }, NOTE);

const warnsOnClosing = (page) =>
  page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));

test('an expired sign-in keeps its queue for that account alone, and a sign-out leaves no bytes', async ({
  campus,
  signedIn,
}) => {
  await campus.member('other@example.edu');
  const page = await signedIn();
  await setAirplane(page, true);
  await logMeasure(page, 'Weight', { 'Weight (kg)': '70', 'Note (optional)': NOTE });
  await sees(page, '+2 pending');
  await page.context().clearCookies();
  await page.getByRole('checkbox', { name: 'Airplane mode (demo)' }).click();
  await sees(page, 'edits that are waiting on this device');

  await signIn(page, campus, 'other@example.edu');
  await expect(button(page, '0 points')).toBeVisible();
  await press(page, 'Records');
  await sees(page, 'No records yet');
  await press(page, 'Home');
  await press(page, 'Settings');
  await press(page, 'Sign out');
  await expect(field(page, 'University e-mail')).toBeVisible();

  await signIn(page, campus, 'student@example.edu');
  await expect(button(page, '2 points')).toBeVisible();
  expect(await filesHoldNote(page)).toBe(true);
  await press(page, 'Settings');
  await press(page, 'Sign out');
  await expect(field(page, 'University e-mail')).toBeVisible();
  expect(await filesHoldNote(page)).toBe(false);
});

test('a record is edited and deleted by swiping, and a device signed out from afar wipes itself', async ({
  campus,
  signedIn,
}) => {
  const { api } = await campus.member('student@example.edu');
  const page = await signedIn();
  await logMeasure(page, 'Weight', { 'Weight (kg)': '70', 'Note (optional)': NOTE });
  await press(page, 'Records');
  const record = page.getByTestId('record');
  async function swipe(distance) {
    await record.hover();
    const { x, y, width, height } = await record.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
    await page.mouse.up();
  }
  await swipe(-150);
  await expect(record).toHaveCount(0);
  await press(page, 'Undo');
  await swipe(150);
  await expect(field(page, 'Weight (kg)')).toHaveValue('70');

  const { id } = (await api(listSignIns)).signIns.find(({ kind }) => kind === 'ownBrowser');
  await api(endSignIn, { params: { id } });
  await page.reload();
  await sees(page, 'its copy of your data was removed');
  expect(await filesHoldNote(page)).toBe(false);
});

test('without storage, closing warns of unsent edits; a shared computer signs out after 30 idle minutes', async ({
  campus,
  device,
}) => {
  await campus.member('guest@example.edu');
  const page = await device();
  await page.clock.install();
  await page.addInitScript(() => {
    navigator.storage.getDirectory = () => Promise.reject(new DOMException('', 'SecurityError'));
  });
  await signIn(page, campus, 'guest@example.edu');
  await expect(button(page, 'Log a measure')).toBeVisible();
  await setAirplane(page, true);
  await logMeasure(page, 'Weight', { 'Weight (kg)': '70' });
  await expect.poll(() => warnsOnClosing(page)).toBe(true);
  await setAirplane(page, false);
  await expect.poll(() => warnsOnClosing(page)).toBe(false);
  await press(page, 'Settings');
  await press(page, 'Sign out');

  await field(page, 'University e-mail').fill('guest@example.edu');
  await choose(page, /^A shared computer/);
  await press(page, 'Send me a code');
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(await campus.codeFor('guest@example.edu'));
  await press(page, 'Sign in');
  await expect(button(page, '2 points')).toBeVisible();
  expect(await page.context().cookies()).toMatchObject([{ httpOnly: true, expires: -1 }]);
  await page.clock.fastForward('28:00');
  await expect(button(page, '2 points')).toBeVisible();
  await page.clock.fastForward('03:00');
  await sees(page, 'Your sign-in has ended');
  await expect.poll(() => page.context().cookies()).toEqual([]);
});
