import { ApiError } from '@campus/contract';
import { checkHeldData } from '@campus/contract/accounts';
import {
  cancelDeletion,
  completeDeletion,
  listDeletions,
  requestDeletion,
  retireAddress,
} from '@campus/contract/deletion';
import type { Feature } from '../../platform/context.ts';
import { endpoint } from '../../platform/http/endpoint.ts';
import { notFound } from '../../platform/http/errors.ts';
import { asAccount, memberIdOf, readMember } from '../accounts/index.ts';
import { audit, audited } from '../staff/index.ts';
import { compactAfterPurges } from './compact.ts';
import {
  cancel,
  detachAddress,
  followRegister,
  purge,
  PURGE_DELAY,
  registerRetirement,
  request,
} from './lifecycle.ts';
import { retireUnproven } from './unproven.ts';

const LISTED = 1000;

export const deletionFeature: Feature = {
  name: 'deletion',
  onProcessingWithdrawn: request,
  afterRestore: followRegister,
  jobs: [
    { name: 'purge', schedule: '*/10 * * * *', run: followRegister },
    { name: 'compact', schedule: '15 4 * * *', waitsForSchedule: true, run: compactAfterPurges },
    { name: 'retire-unproven', schedule: '30 9 * * *', run: retireUnproven },
  ],
  endpoints(context) {
    const { db } = context;
    return [
      endpoint(requestDeletion, ({ caller }) => request(context, caller.id).then(() => ({}))),
      endpoint(cancelDeletion, async ({ caller }) => {
        // Otherwise a password alone would keep an address that may be someone else's by now.
        if ((await readMember(db.read, caller.id)).warned_at !== null)
          throw new ApiError(403, 'proof_needed', 'Sign in with a mailed code to keep this account.');
        await cancel(context, caller.id);
        return asAccount(await readMember(db.read, caller.id));
      }),
      endpoint(checkHeldData, async ({ body }) => {
        const wipe: string[] = [];
        for (const { accountId, signInId, signedInAt } of body.held) {
          const entry = await db.register
            .selectFrom('deletions')
            .selectAll()
            .where('member_id', '=', accountId)
            .executeTakeFirst();
          const ended = await db.read
            .selectFrom('ended_sign_ins')
            .select('id')
            .where('id', '=', signInId)
            .executeTakeFirst();
          if (ended || (entry && (entry.cancelled_at === null || entry.requested_at >= signedInAt)))
            wipe.push(accountId);
        }
        return { wipe };
      }),
      endpoint(listDeletions, async () => {
        const entries = await db.register
          .selectFrom('deletions')
          .selectAll()
          .where('cancelled_at', 'is', null)
          .orderBy('requested_at', 'desc')
          .orderBy('member_id')
          .limit(LISTED)
          .execute();
        return {
          deletions: entries.map(({ member_id, requested_at, purged_at }) => ({
            id: member_id,
            requestedAt: requested_at,
            dueAt: requested_at + PURGE_DELAY,
            purgedAt: purged_at ?? undefined,
          })),
        };
      }),
      endpoint(completeDeletion, async ({ params, caller }) => {
        const deed = { action: 'deletion.complete', subject: params.id };
        if (await purge(context, params.id, () => db.write((tx) => audit(context, tx, caller, deed))))
          return {};
        throw notFound('pending deletion');
      }),
      endpoint(retireAddress, async ({ body, caller }) => {
        const id = await memberIdOf(db.read, body.email);
        await registerRetirement(context, id);
        return audited(context, caller, { action: 'address.retire', subject: id }, (tx) =>
          detachAddress(tx, id),
        );
      }),
    ];
  },
};
