import { ApiError } from '@campus/contract';
import { getRanges, linkCheckups, RANGES_ID, referenceRanges, saveRanges } from '@campus/contract/checkups';
import { defaultRanges, type RangeTable } from '@campus/domain/checkups';
import { HOUR } from '@campus/domain/time';
import type { Feature } from '../../platform/context.ts';
import type { Sql } from '../../platform/database/index.ts';
import { endpoint } from '../../platform/http/endpoint.ts';
import { countHit } from '../../platform/rate-limit.ts';
import { hasConsent } from '../accounts/index.ts';
import { audited } from '../staff/index.ts';
import { changeMembers, publish, readPublished } from '../sync/index.ts';
import { consentNeeded, providerOf, removeLinked, storeLinked } from './linking.ts';

export { storeLinked } from './linking.ts';
export { sampleProvider } from './providers/sample.ts';

export const readRanges = async (db: Sql): Promise<RangeTable> =>
  (await readPublished(db, referenceRanges, RANGES_ID)) ?? defaultRanges;

export const checkupsFeature: Feature = {
  name: 'checkups',
  endpoints: (context) => [
    endpoint(linkCheckups, async ({ body, caller }) => {
      const provider = await providerOf(context);
      if (!(await hasConsent(context.db.read, caller.id, 'checkupLinking'))) throw consentNeeded();
      await countHit(context, { name: 'link', hits: 30, per: HOUR }, caller.id);
      const signal = AbortSignal.timeout(context.config.PROVIDER_TIMEOUT_SECONDS * 1000);
      const answer = await provider({ ...body, email: caller.email, signal }).catch((err: unknown) => {
        context.log.warn({ err }, 'the checkup provider failed');
        throw new ApiError(
          424,
          'import_failed',
          'Import failed: the provider refused, did not answer in time, or sent something unreadable.',
        );
      });
      if (!Array.isArray(answer)) return { signInFirst: answer };
      return {
        linked: {
          found: answer.length,
          added: await changeMembers(context, [caller.id], (changes) =>
            storeLinked(changes, caller.id, answer),
          ),
        },
      };
    }),
    endpoint(getRanges, () => readRanges(context.db.read)),
    endpoint(saveRanges, ({ body, caller }) =>
      audited(context, caller, { action: 'ranges.save' }, (tx) =>
        publish(context, tx, referenceRanges, [{ id: RANGES_ID, data: body }]),
      ),
    ),
  ],
  async onConsentWithdrawn(changes, memberId, kind) {
    if (kind === 'checkupLinking') await removeLinked(changes, memberId);
  },
};
