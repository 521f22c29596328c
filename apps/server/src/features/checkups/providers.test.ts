import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { json, text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { giveConsent, withdrawConsent } from '@campus/contract/accounts';
import { checkups, linkCheckups } from '@campus/contract/checkups';
import { expect, onTestFinished, test } from 'vitest';
import { campusForTest, outcome } from '../../testing/index.ts';
import { sendJson, startLocalServer } from '../../testing/local-server.ts';

const { REFERENCE_DIR } = process.env;
const params = { kind: 'checkupLinking' };

async function setUp(handle, envOf) {
  const server = await startLocalServer(handle);
  onTestFinished(server.stop);
  const campus = await campusForTest({ env: { ...envOf(server.url), PROVIDER_TIMEOUT_SECONDS: '2' } });
  const member = await campus.member();
  const device = await member.device();
  const consent = () => member.api(giveConsent, { params, body: { version: 1 } });
  const stored = () =>
    device.sync().then(async () => (await device.store.list(checkups)).map(({ data }) => data));
  return {
    server,
    campus,
    member,
    device,
    consent,
    stored,
    link: (arrival) => member.api(linkCheckups, { body: { onPhone: false, arrival } }),
  };
}

test('the gateway needs consent, adds no duplicates, fails cleanly, and unlinking leaves manual rows', async () => {
  const asked = [];
  let answer = (response) =>
    sendJson(response, { year: 2024, date: '2024-05-01', values: { GLU: 98, SBP: 121, OTHER: 1 } });
  const { member, device, consent, stored, link } = await setUp(
    async (request, response) =>
      asked.push([request.headers.authorization, await json(request)]) && answer(response),
    (url) => ({ CHECKUP_GATEWAY_URL: url, CHECKUP_GATEWAY_TOKEN: 'credential' }),
  );
  const manual = { date: '2024-05-01', source: 'manual', values: { GLU: 90 } };
  await device.store.put(checkups, 'own', manual);
  await device.sync();
  expect([await outcome(link()), asked]).toEqual(['consent_needed', []]);
  await consent();
  expect([(await link()).linked.added, (await link()).linked.added, asked[0]]).toEqual([
    1,
    0,
    ['Bearer credential', { email: member.email }],
  ]);
  await member.api(withdrawConsent, { params });
  expect(await stored()).toEqual([manual]);
  await consent();
  await link();
  const linked = await stored();
  expect(linked).toEqual([{ date: '2024-05-01', source: 'linked', values: { GLU: 98, SBP: 121 } }, manual]);

  for (answer of [
    () => undefined,
    (response) => sendJson(response, {}, 403),
    (response) => sendJson(response, '[{"date"'),
    (response) => sendJson(response, [{ date: '2024-13-01', values: { GLU: 98 } }]),
    (response) => sendJson(response, [{ date: '2204-05-01', values: { GLU: 98 } }]),
    (response) => sendJson(response, {}, 302, { location: '/' }),
  ]) {
    expect(await outcome(link())).toBe('import_failed');
  }
  expect(await stored()).toEqual(linked);
});

test('linking again replaces a date whole, and keeps the years that the provider has dropped', async () => {
  const on = (date, values) => ({ date, values });
  const [older, first, second] = [
    on('2015-05-01', { GLU: 88 }),
    on('2024-05-01', { GLU: 98 }),
    on('2024-05-01', { HDL: 61 }),
  ];
  let answer = [older, first, second];
  const { consent, stored, link } = await setUp(
    (_request, response) => sendJson(response, answer),
    (url) => ({ CHECKUP_GATEWAY_URL: url, CHECKUP_GATEWAY_TOKEN: 'credential' }),
  );
  await consent();
  await link();
  answer = [second];
  await link();
  expect(await stored()).toMatchObject([older, second]);
});

test.skipIf(!REFERENCE_DIR)(
  'SMART: PKCE, slow pages and a 429 are followed; a 401, a lone message or a foreign link fail',
  async () => {
    let [challenge, trouble, elsewhereAsked] = ['', 429, 0];
    const elsewhere = await startLocalServer(
      (_request, response) => ++elsewhereAsked && sendJson(response, {}),
    );
    onTestFinished(elsewhere.stop);
    const { server, campus, consent, stored, link } = await setUp(
      async (request, response) => {
        const url = new URL(request.url, server.url);
        if (url.pathname.endsWith('smart-configuration'))
          return sendJson(response, {
            authorization_endpoint: `${server.url}/authorize`,
            token_endpoint: `${server.url}/token`,
          });
        if (url.pathname === '/token') {
          const isProven =
            hash('sha256', new URLSearchParams(await text(request)).get('code_verifier'), 'base64url') ===
            challenge;
          return sendJson(
            response,
            isProven
              ? { access_token: 'clinic-token', token_type: 'Bearer', patient: 'p1' }
              : { error: 'invalid_grant' },
            isProven ? 200 : 400,
          );
        }
        const page = url.searchParams.get('page') ?? '1';
        if (request.headers.authorization !== 'Bearer clinic-token' || (trouble === 401 && page === '2'))
          return sendJson(response, { resourceType: 'OperationOutcome' }, 401);
        if (trouble === 429 && page === '2')
          return ((trouble = 0), sendJson(response, {}, 429, { 'retry-after': '0' }));
        if (trouble === 'message')
          return sendJson(
            response,
            readFileSync(`${REFERENCE_DIR}/fhir/hl7-r4/Bundle-bundle-search-warning.json`, 'utf8'),
          );
        await setTimeout(100);
        sendJson(
          response,
          readFileSync(`${REFERENCE_DIR}/fhir/paged/searchset-page${page}.json`, 'utf8').replaceAll(
            'https://fhir.example.invalid',
            trouble === 'foreign' ? elsewhere.url : server.url,
          ),
        );
      },
      (url) => ({ SMART_FHIR_URL: `${url}/r4`, SMART_CLIENT_ID: 'campus' }),
    );
    await consent();
    async function signInAtClinic(tamper = {}) {
      const { url, attempt } = (await link()).signInFirst;
      challenge = new URL(url).searchParams.get('code_challenge');
      return outcome(
        link({ attempt: { ...attempt, ...tamper }, parameters: { code: 'code', state: attempt.state } }),
      );
    }
    expect([await signInAtClinic({ verifier: 'x'.repeat(43) }), await signInAtClinic()]).toEqual([
      'import_failed',
      'ok',
    ]);
    const expected = JSON.parse(readFileSync(`${REFERENCE_DIR}/fhir/synthea/expected.json`, 'utf8'))[
      'lupe.json'
    ];
    expect((await stored()).map(({ date, values }) => [date.slice(0, 4), values.SBP])).toEqual(
      Object.entries(expected).map(([year, { SBP }]) => [year, expect.closeTo(SBP, 2)]),
    );
    for (trouble of [401, 'message', 'foreign']) expect(await signInAtClinic()).toBe('import_failed');
    expect([elsewhereAsked, campus.logs.join().includes('clinic-token')]).toEqual([0, false]);
  },
);
