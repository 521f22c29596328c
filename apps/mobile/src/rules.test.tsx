import { ApiError } from '@campus/contract';
import { consents, giveConsent, OWN_ROW_ID, preferences } from '@campus/contract/accounts';
import { checkups } from '@campus/contract/checkups';
import { coupons, redeemCoupon, redemptions } from '@campus/contract/coupons';
import { schedules } from '@campus/contract/medications';
import { missions, participations } from '@campus/contract/missions';
import { responses } from '@campus/contract/questionnaires';
import { getRecommendations, recommendations } from '@campus/contract/recommendations';
import { measurements } from '@campus/contract/records';
import { defaultPreferences } from '@campus/domain/accounts';
import { dosesOn } from '@campus/domain/medications';
import { addDays, DAY, localDay } from '@campus/domain/time';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { usePreferences } from '@/features/accounts';
import RenewConsentScreen from '@/features/accounts/renew-consent-screen';
import SettingsScreen from '@/features/accounts/settings/settings-screen';
import SignInScreen from '@/features/accounts/sign-in/sign-in-screen';
import CheckupsScreen from '@/features/checkups/checkups-screen';
import CouponScreen from '@/features/coupons/coupon-screen';
import CouponsScreen from '@/features/coupons/coupons-screen';
import MedicationsScreen from '@/features/medications/medications-screen';
import MissionScreen from '@/features/missions/mission-screen';
import ReportScreen from '@/features/questionnaires/report-screen';
import RecommendationsScreen from '@/features/recommendations/recommendations-screen';
import { RecordSheet } from '@/features/records';
import RecordsScreen from '@/features/records/records-screen';
import HomeScreen from '@/features/shell/home-screen';
import { openTestMember } from '@/platform/data/testing';

const now = Date.parse('2027-01-06T12:00:00Z');
const today = localDay(now);
const patience = { timeout: 20_000 };
const english = (en) => ({ en, ko: '' });
let member;
beforeEach(async () => {
  member = await openTestMember({ now });
  useLocalSearchParams.mockReturnValue({});
});

const show = (ui, params = {}) => {
  useLocalSearchParams.mockReturnValue(params);
  return render(ui, { wrapper: member.Provider });
};
const sees = (text) => screen.findByText(text, {}, patience);
const button = (name) => screen.findByRole('button', { name }, patience);
const press = async (name) => fireEvent.press(await button(name));
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, patience), text);

test('a server out of reach is said so at sign-in', async () => {
  await show(<SignInScreen />);
  await type('University e-mail', 'ana@example.edu');
  await press('Send me a code');
  expect(await sees("Can't sign in right now – retry")).toBeTruthy();
});

test('offline, a glucose of 30 is saved with urgent advice, the question of its unit, and pending points', async () => {
  member.setOnline(false);
  await show(<RecordsScreen />, { type: 'glucose' });
  await press('Add blood sugar');
  await type('Blood sugar (mg/dL)', '30,0');
  await press('Save');
  for (const text of [/needs action now/, /Did you mean mmol\/L/, 'Emergency services', /Nobody monitors/])
    await sees(text);
  await show(<HomeScreen />);
  expect(await sees('+2 pending')).toBeTruthy();
});

test('an edit that changes nothing keeps 151 lb, and the finer value under it', async () => {
  await member.store.put(preferences, OWN_ROW_ID, { ...defaultPreferences, weightUnit: 'lb' });
  const record = { type: 'weight', value1: 68.4925, takenAt: now - 1234 };
  await member.receive(measurements, { w: record });
  function OnceUnitsLoad() {
    const editing = { id: 'w', data: record };
    return (
      usePreferences().weightUnit === 'lb' && (
        <RecordSheet type="weight" editing={editing} onClose={() => {}} />
      )
    );
  }
  await show(<OnceUnitsLoad />);
  await screen.findByDisplayValue('151', {}, patience);
  await press('Save');
  await waitFor(async () =>
    expect(await member.store.pending(measurements)).toEqual([{ id: 'w', data: record }]),
  );
});

test('a risk in stress shows the support contacts, and what was not taken is no risk', async () => {
  const answers = { category: 'stress', version: 1, answers: {}, score: 10, level: 'risk', submittedAt: now };
  await member.store.put(responses, 'r', answers);
  await show(<ReportScreen />);
  await sees('Counselling centre');
  expect([screen.getAllByRole('link').length, screen.getAllByText('Risk').length]).toEqual([4, 1]);
  await sees('Not taken yet');
});

test('glucose that may not be fasting says so, and linked rows can be unlinked even without their consent', async () => {
  const checkup = { date: '2026-05-01', source: 'linked', values: { GLU: 130 }, fastingUnknown: true };
  await member.receive(checkups, { c: checkup });
  await show(<CheckupsScreen />);
  await sees('High if fasting');
  await sees('Glucose (fasting not stated)');
  await show(<SettingsScreen />);
  expect(await sees('Unlink checkup records')).toBeTruthy();
});

test('recommendations show what was shared, and name no weight once it is hidden', async () => {
  await member.receive(checkups, { c: { date: '2026-05-01', source: 'manual', values: { BMI: 27 } } });
  const item = {
    title: english('<b>Walk</b>'),
    reason: english('Your BMI is high.'),
    category: 'activity',
    byAi: true,
  };
  const shared = { ageBand: '30-39', flaggedIndicators: [{ code: 'BMI', direction: 'high' }], levels: {} };
  await member.receive(recommendations, {
    [OWN_ROW_ID]: { items: [item], createdAt: now, shared, factsKey: '', variant: 0 },
  });
  await show(<RecommendationsScreen />);
  for (const text of ['<b>Walk</b>', 'Written by AI', 'Body mass index: high', /not medical advice/])
    await sees(text);
  await act(() =>
    member.store.put(preferences, OWN_ROW_ID, { ...defaultPreferences, hideWeightAndDiet: true }),
  );
  await waitFor(() => expect(screen.getAllByText('Guideline-based')).toHaveLength(3), patience);
  expect(screen.queryByText(/BMI|Body mass|weight|Diet/)).toBeNull();
});

test("while the server's database is away, the device runs the rules", async () => {
  member.answer(getRecommendations, () => Promise.reject(new ApiError(503, 'database_unavailable', '')));
  await show(<RecommendationsScreen />);
  await press('Get recommendations');
  expect(await screen.findAllByText('Guideline-based', {}, patience)).toHaveLength(3);
});

test('a late joiner is told what is left; Home lists only joined missions; a check-in needs a connection', async () => {
  const text = { description: english('Daily'), unit: english('walk'), dailyTarget: 1, teamsAllowed: false };
  const mission = { ...text, startDate: '2027-01-03', endDate: '2027-01-12', maxPoints: 90 };
  await member.receive(missions, {
    walk: { ...mission, title: english('Walk') },
    swim: { ...mission, title: english('Swim') },
  });
  await member.receive(participations, { swim: { joinedAt: now, checkIns: {} } });
  await show(<MissionScreen />, { id: 'walk' });
  await sees(/still earn is 63 points/);
  await show(<HomeScreen />);
  await sees('Swim');
  expect(screen.queryByText('Walk')).toBeNull();
  await act(() => member.setOnline(false));
  await show(<MissionScreen />, { id: 'swim' });
  expect(await button('Check in')).toBeDisabled();
});

test('a coupon shows offline; a lost reply from weeks ago does not stand in for a new coupon', async () => {
  const offer = { storeName: 'Café', item: english('Fruit cup'), cost: 50 };
  const issued = { ...offer, code: 'ABCDE23456', status: 'issued', issuedAt: now, expiresAt: now + DAY };
  await member.receive(coupons, { cup: { ...offer, stock: 3, validDays: 7 } });
  await member.receive(redemptions, { open: issued, eaten: { ...issued, status: 'used' } });
  await member.store.setLocal('redeeming:cup', 'lost');
  member.answer(redeemCoupon, ({ body }) => ({ redemptionId: body.requestId === 'lost' ? 'eaten' : 'new' }));
  await show(<CouponsScreen />);
  await sees('Past coupons');
  await press('Redeem: Fruit cup');
  await press('Redeem for 50 points');
  await waitFor(() => expect(router.push.mock.lastCall?.[0].params).toEqual({ id: 'new' }));

  await act(() => member.setOnline(false));
  await show(<CouponScreen />, { id: 'open' });
  await sees('ABCDE 23456');
  expect(await button('Mark used')).toBeDisabled();
});

test('moving a dose that was taken today does not ask for it again', async () => {
  const schedule = { course: 'c', name: 'Iron', times: ['08:00', '20:00'], days: [0, 1, 2, 3, 4, 5, 6] };
  await member.store.put(schedules, 's', { ...schedule, startDate: '2027-01-01' });
  const taken = { type: 'medication', name: 'Iron', status: 'taken', takenAt: now };
  await member.store.put(measurements, `dose:c:${today}:08:00`, taken);
  await show(<MedicationsScreen />);
  await fireEvent.press(await sees('Iron'));
  await press('Remove time 1');
  await press('Save');
  await sees(/^(20:00|8:00\sPM) ·/);
  const stored = (await member.store.list(schedules)).map(({ data }) => data);
  expect([today, addDays(today, 1)].map((day) => dosesOn(stored, day).map(({ time }) => time))).toEqual([
    ['08:00', '20:00'],
    ['20:00'],
  ]);
});

test('a changed consent text is agreed to in its present version', async () => {
  await member.receive(consents, { processing: { version: 0, givenAt: now } });
  const giving = jest.fn(() => ({}));
  member.answer(giveConsent, giving);
  await show(<RenewConsentScreen />);
  await press('Agree and continue');
  expect(giving).toHaveBeenCalledWith({ params: { kind: 'processing' }, body: { version: 1 } });
});

test("the week's review counts guideline minutes and compares averages", async () => {
  await member.receive(measurements, {
    run: { type: 'activity', minutes: 20, intensity: 'vigorous', takenAt: now },
    before: { type: 'weight', value1: 71, takenAt: now - 7 * DAY },
    after: { type: 'weight', value1: 70.4, takenAt: now },
  });
  await show(<HomeScreen />);
  await sees('40 of the guideline’s 150 minutes');
  expect(await sees('0.6 below last week')).toBeTruthy();
});

test('the latest fasting sugar is held against the fasting one before it', async () => {
  await member.receive(measurements, {
    first: { type: 'glucose', value1: 98, context: 'fasting', takenAt: now - 2 * DAY },
    meal: { type: 'glucose', value1: 150, context: 'postMeal', takenAt: now - DAY },
    latest: { type: 'glucose', value1: 104, context: 'fasting', takenAt: now },
  });
  await show(<RecordsScreen />, { type: 'glucose' });
  expect(await sees(/^Up 6 since/)).toBeTruthy();
});
