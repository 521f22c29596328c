import * as collections from '@campus/contract/collections';
import { redeemCoupon } from '@campus/contract/coupons';
import { requestDeletion } from '@campus/contract/deletion';
import { addStarterLessons, listLessons, uploadLessonImage } from '@campus/contract/lessons';
import { formTeam, joinMission } from '@campus/contract/missions';
import { SYNC_PROTOCOL } from '@campus/contract/sync';
import { consentVersions } from '@campus/domain/accounts';
import * as z from 'zod';
import type { TestCampus } from '../../testing/campus.ts';
import { PNG } from '../../testing/files.ts';
import { offer, publishCoupon, publishMission, upload } from '../../testing/index.ts';
import { weight } from './saving.ts';

/** Becomes another id in each request, so that none is dismissed as a repeat. */
export const FRESH = 'fresh-id';
export const FRESH_NUMBER = 987_654_321;

const DATA_SCHEMAS = [
  ...Object.values(collections).flatMap(({ kind, name, schema }) =>
    kind === 'device' ? [[name, z.toJSONSchema(schema, { io: 'input' })]] : [],
  ),
  // A record that earns points, which few generated ones do.
  [collections.measurements.name, { const: weight('note', 0) }],
];

/** The document leaves a change's `data` open, since its collection checks it. This is a sync body per collection. */
export const syncSchemas = (body) =>
  DATA_SCHEMAS.map(([name, data]) => {
    const own = structuredClone(body);
    const { changes } = own.properties;
    changes.minItems = changes.maxItems = 1;
    Object.assign(changes.items.properties, { id: { const: FRESH }, collection: { const: name }, data });
    changes.items.required.push('data');
    return own;
  });

/** Fills the campus, so that generated requests get past "not found". Gives the way to sign in anew. */
export async function prepareCampus(campus: TestCampus) {
  const { api, headers } = await campus.staff('admin');
  await publishCoupon(api, 100_000);
  await publishMission(api);
  await api(addStarterLessons, { body: { status: 'published' } });
  const [lesson] = (await api(listLessons)).lessons;
  const image = (await upload(campus, headers, uploadLessonImage.path, PNG)).json().path.split('/').at(-1);
  const [leaving, known] = [await campus.member(), await campus.member({ email: 'known@example.edu' })];
  await known.api(joinMission, { params: { id: 'walk' } });
  const team = await known.api(formTeam, { params: { id: 'walk' }, body: { name: 'Team', nickname: 'Me' } });
  await leaving.api(requestDeletion);

  return async function signIn() {
    const [member, admin, clerk] = [
      await campus.member(),
      await campus.staff('admin'),
      await campus.staff('clerk', 'cafe'),
    ];
    const asMember = { authorization: `Bearer ${member.token}` };
    await member.grant(5000);
    const tried = (route, id, body?) => member.api(route, { params: { id }, body }).catch(() => undefined);
    await tried(joinMission, 'walk');
    const coupon = await tried(redeemCoupon, 'cup', { requestId: 'first', cost: offer.cost });
    return {
      member,
      headers: { ...admin.headers, cookie: `${admin.headers.cookie}; ${clerk.headers.cookie}`, ...asMember },
      /** By the part of the path before `{id}`. */
      ids: {
        missions: 'walk',
        coupons: 'cup',
        stores: 'cafe',
        statements: 'cafe',
        lessons: lesson.id,
        'lesson-images': image,
        deletions: leaving.id,
        redemptions: coupon?.redemptionId,
      },
      known: {
        requestId: [FRESH],
        entry: [FRESH_NUMBER],
        accountId: [member.id],
        protocol: [SYNC_PROTOCOL],
        email: ['known@example.edu', 'Stranger+tag@example.edu'],
        code: [team.own.code, '12345678'],
        storeId: ['cafe'],
        cost: [offer.cost],
        version: [consentVersions.processing],
        consentVersion: [consentVersions.processing],
        timeZone: ['UTC', 'America/New_York'],
        state: ['sso.web.state'],
        phone: ['119'],
        url: ['https://health.example.edu/help'],
      },
    };
  };
}
