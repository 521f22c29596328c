import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { defaultRanges, indicatorCodes } from '../checkups/index.ts';
import { concernsOf, forms, scoreResponse } from '../questionnaire-forms/index.ts';
import { categories, levelOf, questionnaireScore } from '../questionnaires/index.ts';
import { factsOf } from '../recommendations/index.ts';
import { actions, completeAiItems, recommendByRules } from './index.ts';

const anyFacts = fc.record({
  shared: fc.record({
    levels: fc.dictionary(fc.constantFrom(...categories), fc.constantFrom('good', 'caution', 'risk')),
    flaggedIndicators: fc.uniqueArray(
      fc.record({ code: fc.constantFrom(...indicatorCodes), direction: fc.constantFrom('high', 'low') }),
    ),
  }),
  interest: fc.constantFrom('weight', 'bloodPressure', 'bloodSugar', 'sleepStress', 'activity'),
  mustNotLoseWeight: fc.boolean(),
});

test('scores round half up in integers, and levels begin at 40 and 70', () => {
  expect([questionnaireScore(23, 40), questionnaireScore(0, 24), questionnaireScore(24, 24)]).toEqual([
    58, 0, 100,
  ]);
  expect([39, 40, 69, 70].map(levelOf)).toEqual(['risk', 'caution', 'caution', 'good']);
});

test.each(categories)('%s has 8 to 12 required items in both languages', (category) => {
  const { items } = forms[category];
  const all = (points) => Object.fromEntries(items.map(({ id }) => [id, points]));
  expect(
    items.length >= 8 &&
      items.length <= 12 &&
      items.every(({ question, advice, options }) =>
        [question, advice, ...options].every(({ en, ko }) => en && /[가-힣]/.test(ko)),
      ),
  ).toBe(true);
  expect([
    scoreResponse(category, all(0), 0).level,
    scoreResponse(category, all(3), 0).score,
    scoreResponse(category, { ...all(3), [items[0].id]: undefined }, 0),
  ]).toEqual(['risk', 100, undefined]);
  if (category === 'substances')
    expect(concernsOf(scoreResponse(category, { ...all(3), smoking: 0 }, 0))).toHaveLength(1);
});

test('there are always three to five different items, with every risk first', () => {
  expect(actions.length).toBeGreaterThanOrEqual(40);
  for (const code of indicatorCodes)
    expect(
      actions.some(({ cues }) => cues.some((cue) => cue.startsWith(`${code}:`))),
      code,
    ).toBe(true);
  const fromAi = ['Lose some weight', 'Sleep more', 'Cut calories'].map((en) => ({
    title: { en, ko: '' },
    reason: { en, ko: '' },
    category: 'sleep',
    byAi: true,
  }));
  fc.assert(
    fc.property(anyFacts, fc.nat(20), (facts, variant) => {
      const risks = categories.filter((category) => facts.shared.levels[category] === 'risk');
      for (const items of [recommendByRules(facts, variant), completeAiItems(fromAi, facts)]) {
        expect(new Set(items.map(({ title }) => title.en)).size).toBe(Math.max(3, Math.min(5, items.length)));
        expect(items.slice(0, risks.length).map(({ category }) => category)).toEqual(risks);
        expect(items.map(({ title }) => title.en).join()).not.toMatch(/weight|calor/i);
      }
    }),
  );
});

test.each([
  ['Lower your BMI step by step', false],
  ['Reducing body weight helps', false],
  ['Take your blood pressure medication on time', false],
  ['Take 1000 IU of vitamin D', false],
  ['체중을 조금 줄여 보세요', false],
  ['혈압약을 꾸준히 복용하세요', false],
  ['Weigh yourself each morning', 'unless hidden'],
  ['허리둘레가 높았어요', 'unless hidden'],
  ['Walk to lower your blood pressure', true],
  ['약속 장소까지 걸어가기', true],
])("an AI's “%s” is shown: %s", (en, expected) => {
  const item = { title: { en, ko: '' }, reason: { en: 'Because', ko: '' }, category: 'activity', byAi: true };
  const isShown = (hidesDiet) =>
    completeAiItems([item], { shared: { flaggedIndicators: [], levels: {} }, hidesDiet }).includes(item);
  expect([isShown(false), isShown(true)]).toEqual([expected !== false, expected === true]);
});

test('risks come before flags, cautions, the interest and general habits; what was not taken is no risk', () => {
  const data = {
    profile: { birthYear: 1990, heightCm: 170, interestGroup: 'sleepStress' },
    checkups: [{ date: '2026-05-01', values: { BMI: 27 } }],
    lens: { ranges: defaultRanges, sex: 'male', glucoseUnit: 'mg/dL' },
    responses: [
      { category: 'activity', level: 'caution', submittedAt: 2 },
      { category: 'activity', level: 'risk', submittedAt: 1 },
      { category: 'stress', level: 'risk', submittedAt: 1 },
    ],
    year: 2027,
  };
  const reasons = (more) => recommendByRules(factsOf({ ...data, ...more })).map(({ reason }) => reason.en);
  expect(reasons()).toEqual([
    'Your answers on stress are at the risk level.',
    'Body mass index was above range when it was last checked.',
    'Your answers on activity are at the caution level.',
    'It fits the interest that you chose.',
  ]);
  // Perhaps under 18, underweight since the checkup, and hiding weight.
  for (const more of [
    { profile: { ...data.profile, birthYear: 2009 } },
    { latestWeightKg: 53 },
    { hidesDiet: true },
  ])
    expect(reasons(more)).toEqual(reasons().toSpliced(1, 1));
});

test('no item asks about self-harm', () => {
  expect(JSON.stringify(forms)).not.toMatch(/suicid|self.harm|(hurt|harm|kill)\w* yourself|자해|자살/i);
});
