import { changeCampusSettings, getCampus, getCampusSettings, getHealth } from '@campus/contract/campus';
import type { Feature } from '../../platform/context.ts';
import { endpoint } from '../../platform/http/endpoint.ts';
import { audited } from '../staff/index.ts';
import { publishTimeZone, readCampusSettings, saveCampusSettings } from './settings.ts';

export { readCampusSettings, saveCampusSettings } from './settings.ts';

export const campusFeature: Feature = {
  name: 'campus',
  start: publishTimeZone,
  endpoints(context) {
    const { db, config, clock } = context;
    return [
      endpoint(getCampusSettings, () => readCampusSettings(db.read)),
      endpoint(changeCampusSettings, ({ body, caller }) =>
        audited(context, caller, { action: 'settings.save' }, (tx) => saveCampusSettings(context, tx, body)),
      ),
      endpoint(getCampus, async () => ({
        name: (await readCampusSettings(db.read)).name,
        allowedDomains: config.ALLOWED_DOMAINS,
        timeZone: config.CAMPUS_TIME_ZONE,
        demo: config.demo,
        hasAi: config.demo || config.AI_URL !== undefined,
        singleSignOn: config.OIDC_ISSUER !== undefined,
        serverTime: clock.now(),
      })),
      endpoint(getHealth, async () => {
        await db.read.selectFrom('campus_state').select('id').execute();
        return { status: 'ok' as const };
      }),
    ];
  },
};
