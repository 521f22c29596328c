import { expect, test } from 'vitest';
import { adherenceOf, dosesOn } from '../medications/index.ts';
import { canTick, completionOf, planItemId } from '../plan/index.ts';
import { noticesAfter } from './index.ts';

const daily = {
  course: 'c',
  name: 'Iron',
  times: ['08:00'],
  days: [0, 1, 2, 3, 4, 5, 6],
  startDate: '2026-01-01',
};
const item = { id: 'i', data: { weekStart: '2026-03-02', text: 'Walk', days: [0, 5, 6] } };
const sources = {
  settings: { plan: false, planTime: '20:00', doses: true, campus: true },
  items: [],
  ticks: new Set(),
  schedules: [daily],
  answeredDoses: new Set(),
  missions: [],
  couponExpiries: [],
  deviceZone: 'America/New_York',
  campusZone: 'Asia/Seoul',
};
const times = (more, since) =>
  noticesAfter({ ...sources, ...more }, Date.parse(since)).map(({ at }) =>
    new Date(at).toISOString().slice(5, 16),
  );

test('a reminder keeps its time of day across both daylight-saving changes and a change of zone', () => {
  expect(times({}, '2026-03-07T00:00Z').slice(0, 2)).toEqual(['03-07T13:00', '03-08T12:00']);
  expect(times({}, '2026-10-31T00:00Z').slice(0, 2)).toEqual(['10-31T12:00', '11-01T13:00']);
  expect(times({ deviceZone: 'Asia/Seoul' }, '2026-03-07T00:00Z')[0]).toBe('03-07T23:00');
});

test('the nearest 48 are kept, without what is done', () => {
  const many = times(
    {
      schedules: [{ ...daily, times: ['08:00', '14:00', '20:00'] }],
      answeredDoses: new Set(['dose:c:2026-03-07:08:00']),
    },
    '2026-03-07T06:00Z',
  );
  expect([many.length, many[0], many]).toEqual([48, '03-07T19:00', many.toSorted()]);
  expect(
    times(
      {
        schedules: [],
        settings: { ...sources.settings, plan: true },
        items: [item],
        ticks: new Set(['i.5']),
      },
      '2026-03-07T00:00Z',
    ),
  ).toEqual(['03-09T00:00']);
  expect(
    times(
      {
        schedules: [],
        missions: [{ startDate: '2026-03-09', endDate: '2026-03-10', joined: true }],
        couponExpiries: [Date.parse('2026-03-20T05:00Z')],
      },
      '2026-03-07T00:00Z',
    ),
  ).toEqual(['03-09T00:00', '03-11T00:00', '03-19T05:00']);
});

test('completion counts only scheduled days, and the future cannot be ticked', () => {
  expect(completionOf([item], new Set(['i.0', 'i.1']))).toEqual({ done: 1, scheduled: 3, percent: 33 });
  expect([0, 1, 5, 6].map((day) => canTick(item.data, day, '2026-03-07'))).toEqual([
    true,
    false,
    true,
    false,
  ]);
  expect(planItemId('2026-03-02', ' walk')).toBe(planItemId('2026-03-02', 'Walk'));
});

test('adherence follows a schedule that changed, and leaves out doses not yet due', () => {
  const schedules = [
    { ...daily, endDate: '2026-01-02' },
    { ...daily, startDate: '2026-01-03', times: ['08:00', '20:00'] },
  ];
  expect(
    adherenceOf(schedules, new Set(['dose:c:2026-01-01:08:00']), '2025-12-01', {
      date: '2026-01-03',
      time: '12:00',
    }),
  ).toEqual([{ name: 'Iron', due: 3, taken: 1 }]);
});

test('a schedule that two devices changed on different days does not double its doses', () => {
  const schedules = [
    { ...daily, startDate: '2026-01-05', times: ['10:00'] },
    { ...daily, startDate: '2026-01-03', times: ['09:00'] },
  ];
  const timesOn = (date) => dosesOn(schedules, date).map(({ time }) => time);
  expect([timesOn('2026-01-04'), timesOn('2026-01-05')]).toEqual([['09:00'], ['10:00']]);
});
