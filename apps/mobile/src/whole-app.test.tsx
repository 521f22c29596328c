// The whole app as a phone runs it: the real router, session and storage code, against a real server.
import { timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { renderRouter } from 'expo-router/testing-library';

const [{ spawn }, { on, once }, { mkdtempSync, rmSync }, { request }, { tmpdir }, { text }] = [
  'child_process',
  'events',
  'fs',
  'http',
  'os',
  'stream/consumers',
].map((name) => process.getBuiltinModule(name));

const mockPhone = { origin: '', keychain: new Map(), databases: new Map(), linkListeners: new Set() };

jest.unmock('expo-router');
jest.mock('@/platform/network/server-address', () => ({
  get serverOrigin() {
    return mockPhone.origin;
  },
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockPhone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockPhone.keychain.set(key, value),
  deleteItemAsync: async (key) => mockPhone.keychain.delete(key),
}));
jest.mock('expo-sqlite', () => ({
  deleteDatabaseAsync: async (name) => mockPhone.databases.delete(name),
  async openDatabaseAsync(name) {
    const database = new (process.getBuiltinModule('node:sqlite').DatabaseSync)(':memory:');
    mockPhone.databases.set(name, database);
    return {
      execAsync: async (sql) => database.exec(sql),
      getFirstAsync: async () => ({ cipher_version: 'stand-in' }),
      prepareAsync: async (sql) => ({
        executeAsync: async (values) => ({ getAllAsync: async () => database.prepare(sql).all(...values) }),
        finalizeAsync: async () => {},
      }),
      closeAsync: async () => database.close(),
    };
  },
}));

globalThis.fetch = async (url, { method, headers, body } = {}) => {
  const [response] = await once(request(url, { method, headers }).end(body), 'response');
  return { status: response.statusCode, text: () => text(response) };
};

// A timer for each unused query would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (work, delay) => setTimeout(work, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

const DATA_DIR = mkdtempSync(`${tmpdir()}/campus-phone-`);
let server;
beforeAll(async () => {
  const env = { ...process.env, DATA_DIR, PORT: '0' };
  server = spawn(process.execPath, ['../server/src/main.ts', 'demo', '--empty'], { env });
  for await (const [output] of on(server.stdout, 'data'))
    if ((mockPhone.origin = /Ready: (\S+)/.exec(output)?.[1])) break;
});
afterAll(async () => {
  server.kill();
  await once(server, 'exit');
  rmSync(DATA_DIR, { recursive: true });
});

const patience = { timeout: 20_000 };
const sees = (shown) => screen.findAllByText(shown, {}, patience);
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }, patience));
const type = async (label, typed) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, patience), typed);
const openLink = (url) => act(() => Promise.all([...mockPhone.linkListeners].map((hear) => hear({ url }))));

test('a new member signs in by link, logs a record, changes language and leaves nothing behind', async () => {
  jest.requireMock('expo-linking').addEventListener = (_type, hear) => {
    mockPhone.linkListeners.add(hear);
    return { remove: () => mockPhone.linkListeners.delete(hear) };
  };
  await renderRouter('./src/app');
  jest.useRealTimers();
  await sees('Send me a code');
  await openLink('campushealth://sign-in/return?code=unasked');
  await press('Back to sign-in');
  await type('University e-mail', 'student@example.edu');
  await press('Send me a code');
  await sees(/We sent a link/);
  await openLink(`${mockPhone.origin}/sign-in/link#expired`);
  await sees(/has expired/);
  const mailbox = await (await fetch(`${mockPhone.origin}/api/demo/mail`)).text();
  await openLink(/http[^"\\ ]+#[\w-]+/.exec(mailbox)[0]);
  await sees('Sign in as student@example.edu?');
  await press('Sign in');

  await type('Birth year', '2004');
  await type('Height (cm)', '170');
  await press('Female', 'radio');
  await press('Activity', 'radio');
  await press(/^I agree/, 'checkbox');
  const notification = { request: { content: { data: { kind: 'plan' } } } };
  Notifications.useLastNotificationResponse.mockReturnValueOnce({ notification });
  await press('Get started');
  await sees(/^Nothing planned yet/);
  await press('Back');
  await press('Log a measure');
  await type('Weight (kg)', '61,5');
  await press('Save');
  await sees('2 points');

  await press('Campus');
  await press(/^Coupons/, 'link');
  await sees('At campus stores');
  await press('Back');
  await press('Home');
  await press('Settings');
  await press('한국어', 'radio');
  expect(mockPhone.keychain.size).toBe(2);
  await press('로그아웃');
  await sees(/학교 이메일/);
  expect([mockPhone.keychain.size, mockPhone.databases.size]).toEqual([0, 0]);
});
