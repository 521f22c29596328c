import { lessons } from '@campus/contract/lessons';
import { measurements } from '@campus/contract/records';
import { defaultPreferences } from '@campus/domain/accounts';
import { defaultRanges } from '@campus/domain/checkups';
import { localDay, localInstant, MINUTE } from '@campus/domain/time';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { AppState } from 'react-native';
import LessonScreen from '@/features/lessons/lesson-screen';
import QuestionnaireScreen from '@/features/questionnaires/questionnaire-screen';
import { summaryPage } from '@/features/summary/summary';
import { keepInSync } from '@/platform/data/schedule';
import { openTestMember } from '@/platform/data/testing';

const now = Date.parse('2027-01-06T12:00:00Z');
const patience = { timeout: 20_000 };
const english = (en) => ({ en, ko: '' });
let member;
beforeEach(async () => void (member = await openTestMember({ now })));
afterEach(() => jest.useRealTimers());

const show = (ui, params) => {
  useLocalSearchParams.mockReturnValue(params);
  return render(ui, { wrapper: member.Provider });
};
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }, patience));

test('a sync follows the start, an edit, a return to the app, a reconnection and a quiet minute', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const listening = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  let report;
  const engine = { status: {}, sync: jest.fn(), subscribe: (listener) => ((report = listener), () => {}) };
  const syncsAfter = async (event, wait = 100) => {
    engine.sync.mockClear();
    await event();
    jest.advanceTimersByTime(wait);
    return engine.sync.mock.calls.length;
  };
  let stop;
  member.setOnline(false);
  expect([
    await syncsAfter(() => (stop = keepInSync({ store: member.store, engine }))),
    await syncsAfter(() => member.store.put(measurements, 'w', { type: 'weight', value1: 70, takenAt: now })),
    await syncsAfter(() => listening.mock.lastCall[1]('active')),
    await syncsAfter(() => member.setOnline(true)),
    await syncsAfter(() => report({ running: false }), 1.25 * MINUTE),
    await syncsAfter(() => (report({ running: false }), stop()), 2 * MINUTE),
  ]).toEqual([1, 1, 1, 1, 1, 0]);
});

test('offline, a lesson is read without scripts, and its reflection is kept', async () => {
  const activity = { type: 'reflect', question: english('What helped?') };
  const lesson = { title: english('Rest'), body: english('Sleep'), interestGroups: ['activity'], points: 5 };
  await member.receive(lessons, { rest: { ...lesson, activity } });
  member.setOnline(false);
  await show(<LessonScreen />, { id: 'rest' });
  expect((await screen.findByLabelText('Rest', {}, patience)).props.javaScriptEnabled).toBe(false);
  await press('Reflect on it');
  await fireEvent.changeText(await screen.findByLabelText('What helped?', {}, patience), 'A walk');
  await waitFor(async () =>
    expect(await member.store.getLocal('draft:lesson:rest')).toEqual({ reflection: 'A walk' }),
  );
});

test('a questionnaire keeps its draft, and is not submitted with an item open', async () => {
  await show(<QuestionnaireScreen />, { category: 'sleep' });
  await fireEvent.press((await screen.findAllByRole('radio', {}, patience))[0]);
  await screen.unmount();
  await show(<QuestionnaireScreen />, { category: 'sleep' });
  await press('See my report');
  expect(await screen.findByText(/^Still to answer: 2, 3/, {}, patience)).toBeTruthy();
  expect(await member.store.pendingCount()).toBe(0);
});

test("the doctor's summary parts mornings from evenings and fasting from meals, and keeps text as text", async () => {
  const today = localDay(now);
  const at = (time) => ({ takenAt: localInstant(today, time) });
  await member.receive(measurements, {
    a: { type: 'bp', value1: 120, value2: 70, ...at('07:00') },
    b: { type: 'bp', value1: 130, value2: 80, ...at('08:00') },
    c: { type: 'bp', value1: 140, value2: 90, ...at('21:00') },
    d: { type: 'glucose', value1: 90, context: 'fasting', ...at('07:00') },
    e: { type: 'glucose', value1: 150, context: 'postMeal', ...at('09:00') },
    f: { type: 'medication', name: '<img src=x>', status: 'taken', ...at('09:00') },
  });
  const lens = { ranges: defaultRanges, sex: 'female', glucoseUnit: 'mg/dL' };
  const html = await summaryPage(member.store, { today, days: 14, units: defaultPreferences, lens });
  expect(html).not.toContain('<img');
  expect(html.replace(/<[^>]+>/g, ' ')).toMatch(
    /Morning\S* \S+ +125\/75[^]*Evening\S* \S+ +140\/90[^]*Fasting +90 mg[^]*After a meal +150 mg[^]*img src=x/,
  );
});
