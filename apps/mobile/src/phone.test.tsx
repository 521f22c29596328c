// What differs on a phone, where the browser tests cannot see it.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';
import { TextInput } from 'react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import { PermissionNotice, ReminderScheduler } from '@/features/reminders';
import { openTestMember } from '@/platform/data/testing';
import { discardCachedFiles } from '@/platform/files';
import { clearNotifications, replaceNotifications } from '@/platform/notifications';
import { loadSignIn, peekSignIn, saveSignIn } from '@/platform/session/saved';
import { writeSecret } from '@/platform/storage/secrets';
import { Sheet, Text } from '@/ui';
import { useFieldInView } from '@/ui/field-in-view';
import { WhenField } from '@/ui/when-field';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

const onIos = process.env.EXPO_OS === 'ios';
beforeEach(() => jest.clearAllMocks());

test('reminders are replaced in place, once, and a past one costs no other', async () => {
  await clearNotifications();
  jest.clearAllMocks();
  const [past, soon] = [-1, 60_000].map((ahead) => ({ kind: 'dose', at: Date.now() + ahead, text: 'Due' }));
  const kept = { identifier: `dose-${soon.at}` };
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([kept, { identifier: 'stale' }]);
  await replaceNotifications([past, soon]);
  await replaceNotifications([past, soon]);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([[kept]]);
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['stale']]);
  expect(Notifications.cancelAllScheduledNotificationsAsync).not.toHaveBeenCalled();
});

test('a phone that may delay reminders offers the setting that ends it', async () => {
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await render(<PermissionNotice />);
  await fireEvent.press(await screen.findByRole('button', { name: 'Allow' }));
  expect(Notifications.requestExactAlarmPermissionsAsync).toHaveBeenCalled();
});

test('a tapped reminder opens its screen', async () => {
  const notification = { request: { content: { data: { kind: 'couponExpiry' } } } };
  Notifications.useLastNotificationResponse.mockReturnValueOnce({ notification });
  await render(<ReminderScheduler />, { wrapper: (await openTestMember()).Provider });
  await waitFor(() => expect(Notifications.getAllScheduledNotificationsAsync).toHaveBeenCalled());
  expect(router.navigate.mock.calls).toEqual([['/coupons']]);
});

test('a sign-in code reaches the router as it was issued', () => {
  const code = 'a+b&c=%41';
  const path = redirectSystemPath({ path: `campushealth://sign-in/return?code=${encodeURIComponent(code)}` });
  const routed = new URL(extractExpoPathFromURL([], path), 'https://app.example');
  expect([routed.pathname, routed.searchParams.get('code')]).toEqual(['/sign-in/return', code]);
});

test('a backup restored without the keychain is signed out', async () => {
  await saveSignIn({ account: { id: 'member' }, token: 'secret' });
  expect(await loadSignIn()).toMatchObject({ token: 'secret' });
  await writeSecret('token', undefined);
  expect([await loadSignIn(), peekSignIn()]).toEqual([undefined, undefined]);
});

test('on iOS a sheet waits for the one that it replaces', async () => {
  const sheet = (name) => (
    <Sheet key={name} title="Sheet" onClose={() => {}}>
      <Text>{name}</Text>
    </Sheet>
  );
  await render(sheet('Form'));
  expect(screen.getByText('Form')).toBeTruthy();
  jest.useFakeTimers();
  await screen.rerender(sheet('Advice'));
  expect(screen.queryByText('Advice') === null).toBe(onIos);
  await act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
  expect(screen.getByText('Advice')).toBeTruthy();
});

test('on iOS the field that the keyboard hides is scrolled to', async () => {
  const field = { measureLayout: (_content, give) => give(0, 500, 300, 48) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  const { ref = {}, onLayout } = (await renderHook(useFieldInView)).result.current;
  ref.current = { getInnerViewRef: () => ({}), scrollTo: jest.fn() };
  for (const height of [700, 300]) onLayout?.({ nativeEvent: { layout: { height } } });
  expect(ref.current.scrollTo.mock.calls).toEqual(onIos ? [[{ y: 280 }]] : []);
});

test('files left in the cache are discarded', () => {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create({ intermediates: true });
  const file = new File(folder, 'export.csv');
  file.writeSync('120,80');
  expect(file.exists).toBe(true);
  discardCachedFiles();
  expect(file.exists).toBe(false);
});

test('each phone’s own picker gives a time as HH:MM', async () => {
  const onChange = jest.fn();
  await render(<WhenField mode="time" label="Time" value="08:00" onChange={onChange} />);
  if (!onIos) await fireEvent.press(screen.getByRole('button'));
  const picker = onIos ? screen.getByLabelText('Time').props : DateTimePickerAndroid.open.mock.lastCall[0];
  picker.onValueChange({}, new Date(2000, 0, 3, 21, 5));
  expect([picker.value.getHours(), onChange.mock.calls]).toEqual([8, [['21:05']]]);
});
