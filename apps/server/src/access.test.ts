import { CLIENT_HEADER, routeUrl } from '@campus/contract';
import { endSignIn, listSignIns } from '@campus/contract/accounts';
import { markUsed, redeemCoupon } from '@campus/contract/coupons';
import { advanceImport, forgetImport } from '@campus/contract/imports';
import { expect, test } from 'vitest';
import { createSession, provenMember } from './features/accounts/index.ts';
import { createStaffSession } from './features/staff/index.ts';
import { readConfig } from './platform/config.ts';
import { testSettings } from './testing/campus.ts';
import { campusForTest, outcome, publishCoupon, upload } from './testing/index.ts';

const METRICS_TOKEN = 'a token for the metrics of this test';

test('no route answers without its access rule, and each answers with it', async () => {
  const campus = await campusForTest({ env: { METRICS_TOKEN } });
  const { context, app } = campus;
  const operator = await campus.staff();
  await publishCoupon(operator.api);
  const bearer = (token) => ({ authorization: `Bearer ${token}` });
  const newcomer = () =>
    context.db.write(async (tx) =>
      createSession(context, tx, {
        member: await provenMember(context, tx, `n${Math.random()}@example.edu`),
        device: { kind: 'phone', name: '' },
        method: 'mail',
      }),
    );
  const callers = [
    [[], async () => ({})],
    [['account'], async () => bearer(await newcomer())],
    [['account', 'member'], async () => bearer((await campus.member()).token)],
    [
      ['staff'],
      async () => ({
        cookie: `__Host-campus_console=${await createStaffSession(context, operator.id, 'console')}`,
        [CLIENT_HEADER]: '1',
      }),
    ],
    [['staff', 'operator'], async () => operator.headers],
    [['staff', 'operator', 'admin'], async () => (await campus.staff('admin')).headers],
    [['clerk'], async () => (await campus.staff('clerk', 'cafe')).headers],
    [
      [],
      async () => ({
        cookie: (await campus.staff('clerk', 'cafe')).headers.cookie.replace('store', 'console'),
        [CLIENT_HEADER]: '1',
      }),
    ],
    [['monitor'], async () => bearer(METRICS_TOKEN)],
  ];
  const guarded = app.declaredRoutes.filter(({ access }) => access !== 'public');
  expect(guarded.length).toBeGreaterThan(50);
  for (const [rules, headersOf] of callers) {
    const shared = await headersOf();
    for (const route of guarded) {
      const isAllowed = rules.includes(route.access);
      const headers = isAllowed ? await headersOf() : shared;
      const { statusCode } = await app.inject({
        method: route.method,
        url: routeUrl(route, { params: { id: 'x', kind: 'outsideAi' } }),
        headers,
      });
      expect(
        [401, 403].includes(statusCode),
        `${route.method} ${route.path} for ${rules}: ${statusCode}`,
      ).toBe(!isAllowed);
    }
  }
});

test('these and no other routes are public, and the OpenAPI document says so', async () => {
  const { paths } = (await (await campusForTest()).app.inject('/api/openapi.json')).json();
  const open = Object.keys(paths).filter((path) =>
    Object.values(paths[path]).some(({ security }) => security.length === 0),
  );
  expect(open.filter((path) => !/^\/(api\/(staff\/)?sign-in|\.well-known)/.test(path)).sort()).toEqual([
    '/api/campus',
    '/api/held-data',
    '/api/lesson-images/{id}',
    '/api/oauth/callback',
    '/api/staff/sign-out',
    '/healthz',
  ]);
});

test("no route that takes an id reaches another member's row", async () => {
  const campus = await campusForTest();
  await publishCoupon((await campus.staff()).api);
  const [owner, other] = [await campus.member(), await campus.member()];
  await owner.grant(50);
  const owned = {
    [markUsed.path]: (
      await owner.api(redeemCoupon, { params: { id: 'cup' }, body: { requestId: 'r', cost: 50 } })
    ).redemptionId,
    [endSignIn.path]: (await owner.api(listSignIns)).signIns[0].id,
    [advanceImport.path]: (
      await upload(
        campus,
        { authorization: `Bearer ${owner.token}` },
        '/api/imports?timeZone=UTC',
        'date,weight (kg)\n2025-01-01,70\n',
      )
    ).json().id,
  };
  const withIds = campus.app.declaredRoutes.filter(
    ({ access, path }) => ['member', 'account'].includes(access) && path.includes(':id'),
  );
  // The others name published things, and act on the caller's own part in them.
  expect(
    withIds.filter(({ path }) => !owned[path] && !/^\/api\/(missions|lessons|coupons)\//.test(path)),
  ).toEqual([]);
  const call = (member, route) =>
    outcome(
      member.api(route, {
        params: { id: owned[route.path] },
        ...(route.body && { body: { applied: true } }),
      }),
    );
  await call(other, forgetImport);
  for (const route of [markUsed, advanceImport, endSignIn])
    expect([await call(other, route), await call(owner, route)]).toEqual(['not_found', 'ok']);
});

test('serve names every missing or unsafe setting', () => {
  const attempt = (env) => () => readConfig(env, { demo: false });
  expect(attempt({})).toThrow(
    /PUBLIC_URL[^]*ALLOWED_DOMAINS[^]*CAMPUS_TIME_ZONE[^]*SECRET_KEY[^]*SMTP_URL[^]*TLS_CERT/,
  );
  expect(
    attempt({ ...testSettings, PUBLIC_URL: 'http://a.example', CHECKUP_GATEWAY_URL: 'http://b.example' }),
  ).toThrow(/CHECKUP_GATEWAY_URL must[^]*CHECKUP_GATEWAY_TOKEN[^]*PUBLIC_URL must/);
});
