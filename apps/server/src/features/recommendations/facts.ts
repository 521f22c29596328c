import { OWN_ROW_ID, preferences, profile } from '@campus/contract/accounts';
import { checkups } from '@campus/contract/checkups';
import { responses } from '@campus/contract/questionnaires';
import { measurements } from '@campus/contract/records';
import { defaultPreferences } from '@campus/domain/accounts';
import { factsOf, type Facts } from '@campus/domain/recommendations';
import type { Sql } from '../../platform/database/index.ts';
import { notFound } from '../../platform/http/errors.ts';
import { readRanges } from '../checkups/index.ts';
import { latestMemberRow, listMemberRows, readMemberRow } from '../sync/index.ts';

export async function readFacts(db: Sql, memberId: string, year: number): Promise<Facts> {
  const own = await readMemberRow(db, memberId, profile, OWN_ROW_ID);
  if (!own) throw notFound('profile');
  const { hideWeightAndDiet, glucoseUnit } =
    (await readMemberRow(db, memberId, preferences, OWN_ROW_ID)) ?? defaultPreferences;
  const weighed = await latestMemberRow(db, memberId, measurements, 'weight');
  return factsOf({
    profile: own,
    hidesDiet: hideWeightAndDiet,
    checkups: (await listMemberRows(db, memberId, checkups)).map(({ data }) => data),
    lens: { ranges: await readRanges(db), sex: own.sex, glucoseUnit },
    responses: (await listMemberRows(db, memberId, responses)).map(({ data }) => data),
    latestWeightKg: weighed?.type === 'weight' ? weighed.value1 : undefined,
    year,
  });
}
