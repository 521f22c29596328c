import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@campus/contract';
import { checkups } from '@campus/contract/checkups';
import { withoutKnown, type CheckupResult } from '@campus/domain/checkups';
import type { Context } from '../../platform/context.ts';
import { hasConsent } from '../accounts/index.ts';
import { listMemberRows, type MemberChanges } from '../sync/index.ts';
import { gatewayProvider } from './providers/gateway.ts';
import type { CheckupProvider } from './providers/provider.ts';
import { sampleProvider } from './providers/sample.ts';

export const consentNeeded = (): ApiError =>
  new ApiError(403, 'consent_needed', 'Linking needs the consent to link checkup records.');

export async function providerOf(context: Context): Promise<CheckupProvider> {
  const { SMART_FHIR_URL, SMART_CLIENT_ID, CHECKUP_GATEWAY_URL, CHECKUP_GATEWAY_TOKEN, demo } =
    context.config;
  if (SMART_FHIR_URL && SMART_CLIENT_ID)
    return (await import('./providers/smart.ts')).smartProvider(context, SMART_FHIR_URL, SMART_CLIENT_ID);
  if (CHECKUP_GATEWAY_URL && CHECKUP_GATEWAY_TOKEN)
    return gatewayProvider(context.clock, CHECKUP_GATEWAY_URL, CHECKUP_GATEWAY_TOKEN);
  if (demo) return sampleProvider(context.clock);
  throw new ApiError(409, 'no_provider', 'This campus has no checkup provider.');
}

/** Gives the number of checkups added or changed. Rows that the member typed or imported are never touched. */
export async function storeLinked(
  changes: MemberChanges,
  memberId: string,
  results: CheckupResult[],
): Promise<number> {
  // Asked again under the member's lock: they may have unlinked while the provider was answering.
  if (!(await hasConsent(changes.tx, memberId, 'checkupLinking'))) throw consentNeeded();
  const rows = await listMemberRows(changes.tx, memberId, checkups);
  const stored = new Map(rows.map(({ id, data }) => [id, data]));
  const own = rows.map(({ data }) => data).filter(({ source }) => source !== 'linked');
  const byDate = Map.groupBy(withoutKnown(results, own), ({ date }) => date);
  const wanted = [...byDate].flatMap(([date, ofDate]) =>
    ofDate.map((result, index) => ({
      id: `linked:${date}:${index}`,
      data: { ...result, source: 'linked' as const },
    })),
  );
  const fresh = wanted.filter(({ id, data }) => !isDeepStrictEqual(stored.get(id), data));
  for (const { id, data } of fresh) changes.put(memberId, checkups, id, data);
  // A date that the provider gives is replaced whole. One that it no longer gives may only be too old for it.
  const [given, kept] = [new Set(results.map(({ date }) => date)), new Set(wanted.map(({ id }) => id))];
  for (const { id, data } of rows)
    if (data.source === 'linked' && given.has(data.date) && !kept.has(id))
      changes.remove(memberId, checkups, id);
  return fresh.length;
}

export async function removeLinked(changes: MemberChanges, memberId: string): Promise<void> {
  for (const { id, data } of await listMemberRows(changes.tx, memberId, checkups))
    if (data.source === 'linked') changes.remove(memberId, checkups, id);
}
