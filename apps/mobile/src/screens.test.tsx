import { OWN_ROW_ID } from '@campus/contract/accounts';
import { checkups } from '@campus/contract/checkups';
import { coupons } from '@campus/contract/coupons';
import { schedules } from '@campus/contract/medications';
import { measurements } from '@campus/contract/records';
import { reminderSettings } from '@campus/contract/reminders';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { useLocalSearchParams } from 'expo-router';
import SettingsScreen from '@/features/accounts/settings/settings-screen';
import CheckupsScreen from '@/features/checkups/checkups-screen';
import IndicatorScreen from '@/features/checkups/indicator-screen';
import CouponsScreen from '@/features/coupons/coupons-screen';
import PlanScreen from '@/features/plan/plan-screen';
import RecordsScreen from '@/features/records/records-screen';
import { ReminderScheduler } from '@/features/reminders';
import RemindersScreen from '@/features/reminders/reminders-screen';
import CampusScreen from '@/features/shell/campus-screen';
import HealthScreen from '@/features/shell/health-screen';
import HomeScreen from '@/features/shell/home-screen';
import SimulatorScreen from '@/features/simulator/simulator-screen';
import { openTestMember } from '@/platform/data/testing';
import { checkedOrigin } from '@/platform/network/server-address';

const now = Date.parse('2027-01-06T12:00:00Z');
const patience = { timeout: 20_000 };
let member;
beforeEach(async () => {
  member = await openTestMember({ now });
  useLocalSearchParams.mockReturnValue({});
});

const show = (ui) => render(ui, { wrapper: member.Provider });
const sees = (text) => screen.findByText(text, {}, patience);
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }, patience));
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, patience), text);

test('Home logs a very high pressure, and at once shows advice with the contacts', async () => {
  await show(<HomeScreen />);
  await sees('0 points');
  await press('Log a measure');
  await press('Blood pressure', 'radio');
  await type('Upper (systolic)', '185');
  await type('Lower (diastolic)', '95');
  await press('Save');
  await sees('Campus clinic');
  expect(await member.store.list(measurements)).toMatchObject([
    { data: { type: 'bp', value1: 185, value2: 95, loggedAt: now } },
  ]);
});

test('Records refuses a glucose of 650', async () => {
  useLocalSearchParams.mockReturnValue({ type: 'glucose' });
  await show(<RecordsScreen />);
  await press('Add blood sugar');
  await type('Blood sugar (mg/dL)', '650');
  await press('Save');
  await sees(/from 20 to 600/);
  expect(await member.store.pendingCount()).toBe(0);
});

test('a checkup is added, flagged and charted', async () => {
  await show(<CheckupsScreen />);
  await press('Add manually');
  await type('Fasting glucose', '104');
  await press('Save');
  await sees('High');
  expect(await member.store.list(checkups)).toHaveLength(1);
  await show(<HealthScreen />);
  await sees('104');
  useLocalSearchParams.mockReturnValue({ code: 'GLU' });
  await show(<IndicatorScreen />);
  expect(await screen.findByTestId('dot-2027-flagged')).toBeTruthy();
});

test('a plan item is added and ticked', async () => {
  await show(<PlanScreen />);
  await press('Add an item');
  await type('What will you do?', 'Stretch');
  await press('Save');
  await press(/Monday|^Mon,/, 'checkbox');
  expect(await sees(/1 of 7 done/)).toBeTruthy();
});

test('the simulator finds a food and runs', async () => {
  await show(<SimulatorScreen />);
  await type('Add a food', 'bananna');
  await fireEvent.press(await sees('Banana'));
  await press('Run');
  expect(await sees(/peak at 35 minutes/)).toBeTruthy();
});

test('Campus, coupons and Settings show what was synced, and change it', async () => {
  await member.receive(
    coupons,
    { cup: { storeName: 'Café', item: { en: 'Fruit cup', ko: '' }, cost: 50, stock: 3, validDays: 7 } },
    40,
  );
  await show(<CampusScreen />);
  await sees('40');
  await show(<CouponsScreen />);
  await press('Redeem: Fruit cup');
  await press('Redeem for 50 points');
  await sees(/not be charged twice/);
  expect(await member.store.getLocal('redeeming:cup')).toBeDefined();
  await show(<SettingsScreen />);
  await press('lb', 'radio');
  await waitFor(() => expect(screen.getByRole('radio', { name: 'lb' })).toBeChecked());
});

test('a refused permission says how to turn it on', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await show(<RemindersScreen />);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await press(/^Remind me of doses/, 'checkbox');
  expect(await sees('Open settings')).toBeTruthy();
});

test('48 dose reminders are scheduled, and none names the drug', async () => {
  await member.store.put(schedules, 's', {
    course: 'c',
    name: 'Metformin',
    times: ['08:00', '20:00'],
    days: [0, 1, 2, 3, 4, 5, 6],
    startDate: '2027-01-01',
  });
  await member.store.put(reminderSettings, OWN_ROW_ID, {
    plan: false,
    planTime: '20:00',
    doses: true,
    campus: false,
  });
  const clock = jest.spyOn(Date, 'now').mockReturnValue(now);
  await show(<ReminderScheduler />);
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(48));
  expect(JSON.stringify(Notifications.scheduleNotificationAsync.mock.calls)).not.toContain('Metformin');
  clock.mockRestore();
});

test('a release build refuses plain HTTP', () => {
  expect([checkedOrigin('http://a.example', false), checkedOrigin('https://a.example/', false)]).toEqual([
    undefined,
    'https://a.example',
  ]);
});
