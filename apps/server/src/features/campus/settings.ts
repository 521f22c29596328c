import { CAMPUS_SETTINGS_ID, campusSettings, type CampusSettings } from '@campus/contract/campus';
import type { Context } from '../../platform/context.ts';
import type { Sql } from '../../platform/database/index.ts';
import { publish, readPublished } from '../sync/index.ts';

const defaults: CampusSettings = { name: 'Campus Health', timeZone: 'UTC', contacts: [], maxOpenCoupons: 10 };

export const readCampusSettings = async (db: Sql): Promise<CampusSettings> =>
  (await readPublished(db, campusSettings, CAMPUS_SETTINGS_ID)) ?? defaults;

/** The time zone is the server's setting; it is published so that devices know the campus day. */
export async function saveCampusSettings(
  context: Context,
  tx: Sql,
  settings: Omit<CampusSettings, 'timeZone'>,
): Promise<void> {
  const data = { ...settings, timeZone: context.config.CAMPUS_TIME_ZONE };
  await publish(context, tx, campusSettings, [{ id: CAMPUS_SETTINGS_ID, data }]);
}

export async function publishTimeZone(context: Context): Promise<void> {
  await context.db.write(async (tx) => {
    const settings = await readPublished(tx, campusSettings, CAMPUS_SETTINGS_ID);
    if (settings?.timeZone !== context.config.CAMPUS_TIME_ZONE)
      await saveCampusSettings(context, tx, settings ?? defaults);
  });
}
