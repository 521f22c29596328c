import { saveCoupon, saveStore } from '@campus/contract/coupons';
import { saveMission } from '@campus/contract/missions';
import { onTestFinished } from 'vitest';
import { startTestCampus, type TestCampus } from './campus.ts';

/** A campus for one test, closed when it ends. */
export async function campusForTest(options?: Parameters<typeof startTestCampus>[0]): Promise<TestCampus> {
  const campus = await startTestCampus(options);
  onTestFinished(() => campus.close());
  return campus;
}

/** The reason code of a call's refusal, or "ok". */
export const outcome = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'ok',
    (error) => error.code ?? Promise.reject(error),
  );

export const english = (en: string) => ({ en, ko: '' });

export const offer = {
  storeId: 'cafe',
  item: english('Fruit cup'),
  cost: 50,
  cashCents: 250_000,
  validDays: 7,
  status: 'published',
} as const;

/** Publishes the coupon `cup` of the store `cafe`. */
export async function publishCoupon(api, firstStock = 10, more = {}): Promise<void> {
  await api(saveStore, { params: { id: 'cafe' }, body: { name: '카페', status: 'published' } });
  await api(saveCoupon, { params: { id: 'cup' }, body: { ...offer, firstStock, ...more } });
}

/** Ten days from the test clock's first. */
export const walk = {
  title: english('Walk'),
  description: english('Daily'),
  unit: english('walk'),
  startDate: '2027-01-04',
  endDate: '2027-01-13',
  dailyTarget: 1,
  maxPoints: 90,
  teamsAllowed: true,
};

export const publishMission = (api, more = {}, status = 'published', id = 'walk') =>
  api(saveMission, { params: { id }, body: { mission: { ...walk, ...more }, status } });

export const upload = (campus: TestCampus, headers: object, url: string, payload: string | Buffer) =>
  campus.app.inject({
    method: 'POST',
    url,
    payload,
    headers: { ...headers, 'content-type': 'application/octet-stream' },
  });

export const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);
export const SOAK = process.env.SOAK === '1';

/** Settings for a test that sends more than a member may, on a clock that stands still. */
export const UNPACED = { MEMBER_REQUESTS_PER_SECOND: '1000000' };
