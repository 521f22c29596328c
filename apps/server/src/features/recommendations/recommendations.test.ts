import { text } from 'node:stream/consumers';
import { giveConsent, OWN_ROW_ID, withdrawConsent } from '@campus/contract/accounts';
import { checkups } from '@campus/contract/checkups';
import { planItems, planTicks } from '@campus/contract/plan';
import { responses } from '@campus/contract/questionnaires';
import { getRecommendations, recommendations } from '@campus/contract/recommendations';
import { measurements } from '@campus/contract/records';
import { expect, onTestFinished, test } from 'vitest';
import { campusForTest, outcome } from '../../testing/index.ts';
import { sendJson, startLocalServer } from '../../testing/local-server.ts';

const completion = (content) => ({
  choices: [{ finish_reason: 'stop', message: { role: 'assistant', content } }],
});
const items = (count) =>
  completion(
    JSON.stringify({
      items: Array.from({ length: count }, (_, index) => ({
        title: `Idea ${index}`,
        reason: 'Because',
        category: 'sleep',
      })),
    }),
  );

async function setUp() {
  const ai = { requests: [], answer: (response) => sendJson(response, items(3)) };
  const server = await startLocalServer(async (request, response) => {
    ai.requests.push(JSON.stringify(request.headers) + (await text(request)));
    ai.answer(response);
  });
  onTestFinished(server.stop);
  const campus = await campusForTest({
    env: { AI_URL: server.url, AI_MODEL: 'local', AI_TIMEOUT_SECONDS: '3' },
  });
  const member = await campus.member({ email: 'planted.name@example.edu' });
  const device = await member.device();
  await device.store.put(responses, 'r', {
    category: 'diet',
    version: 1,
    answers: {},
    score: 0,
    level: 'risk',
    submittedAt: 0,
  });
  await device.store.put(checkups, 'c', { date: '2026-03-17', source: 'manual', values: { GLU: 137.25 } });
  await device.store.put(measurements, 'w', {
    type: 'weight',
    value1: 83.75,
    takenAt: 0,
    note: 'Planted Name wrote this',
  });
  await device.sync();
  await member.api(giveConsent, { params: { kind: 'outsideAi' }, body: { version: 1 } });
  async function get(refresh = false) {
    await member.api(getRecommendations, { body: { language: 'en', refresh } });
    await device.sync();
    return (await device.store.get(recommendations, OWN_ROW_ID)).items.map(
      ({ category, byAi }) => `${category}${byAi ? ' by AI' : ''}`,
    );
  }
  return { ai, campus, member, device, get };
}

test('a failing AI gives the rules, with no error and without spending Refresh', async () => {
  const { ai, get } = await setUp();
  const failures = [
    (response) => response.writeHead(200, { 'content-type': 'application/json' }).write('{'),
    (response) => sendJson(response, {}, 429),
    (response) => sendJson(response, {}, 500),
    (response) => sendJson(response, '{"choices":'),
    (response) => sendJson(response, completion('{"items": [')),
    (response) => sendJson(response, items(0)),
    (response) => sendJson(response, items(50)),
  ];
  for (ai.answer of failures) expect(await get(true)).toEqual(['diet', 'diet', 'activity']);
  expect(ai.requests).toHaveLength(failures.length);
});

test('the AI gets only derived facts, once a day, and the risk that it left out is added', async () => {
  const { ai, campus, member, device, get } = await setUp();
  expect(await get()).toEqual(['diet', 'sleep by AI', 'sleep by AI', 'sleep by AI']);
  expect(ai.requests[0]).toContain(
    JSON.stringify(
      JSON.stringify({
        ageBand: '30-39',
        flaggedIndicators: [{ code: 'GLU', direction: 'high' }],
        levels: { diet: 'risk' },
      }),
    ),
  );
  expect(await get()).toContain('sleep by AI');
  await device.store.remove(checkups, 'c');
  await device.sync();
  expect([(await get()).join(), ai.requests.length]).toEqual([expect.not.stringContaining('AI'), 1]);
  expect([await get(true), await outcome(get(true))]).toEqual([
    expect.arrayContaining(['sleep by AI']),
    'refresh_used',
  ]);
  expect([...ai.requests, ...campus.logs].join()).not.toMatch(
    new RegExp(`planted|137\\.25|83\\.75|2026-03-17|${member.id}`, 'i'),
  );

  await member.api(withdrawConsent, { params: { kind: 'outsideAi' } });
  campus.clock.advance(86_400_000);
  expect([(await get()).join(), ai.requests.length]).toEqual([expect.not.stringContaining('AI'), 2]);
});

test('two offline devices tick different days of one item, and both ticks and an untick survive', async () => {
  const member = await (await campusForTest()).member();
  const [a, b] = [await member.device(), await member.device()];
  await a.store.put(planItems, 'walk', { weekStart: '2026-12-28', text: 'Walk', days: [0, 1, 2] });
  await a.store.put(planTicks, 'walk.2', { date: '2026-12-30' });
  for (const device of [a, b]) await device.sync();
  await a.store.put(planTicks, 'walk.0', { date: '2026-12-28' });
  await b.store.put(planTicks, 'walk.1', { date: '2026-12-29' });
  await b.store.remove(planTicks, 'walk.2');
  for (const device of [a, b, a]) await device.sync();
  for (const { store } of [a, b])
    expect((await store.list(planTicks)).map(({ id }) => id)).toEqual(['walk.0', 'walk.1']);
});
