import { getCampus, getHealth } from '@campus/contract/campus';
import type { Feature } from '../../platform/context.ts';
import { endpoint } from '../../platform/http/endpoint.ts';
import { publishTimeZone, readCampusSettings } from './settings.ts';

export { readCampusSettings, saveCampusSettings } from './settings.ts';

export const campusFeature: Feature = {
  name: 'campus',
  start: publishTimeZone,
  endpoints: ({ db, config, clock }) => [
    endpoint(getCampus, async () => ({
      name: (await readCampusSettings(db.read)).name,
      allowedDomains: config.ALLOWED_DOMAINS,
      timeZone: config.CAMPUS_TIME_ZONE,
      demo: config.demo,
      serverTime: clock.now(),
    })),
    endpoint(getHealth, async () => {
      await db.read.selectFrom('campus_state').select('id').execute();
      return { status: 'ok' as const };
    }),
  ],
};
