import { ApiError } from '@campus/contract';
import { adjustPoints } from '@campus/contract/adjustments';
import { ledger } from '@campus/contract/points';
import { ledgerEntryId } from '@campus/domain/points';
import type { Feature } from '../../platform/context.ts';
import { endpoint } from '../../platform/http/endpoint.ts';
import { memberIdOf, requireAddress } from '../accounts/index.ts';
import { postPoints } from '../points/index.ts';
import { audit } from '../staff/index.ts';
import { changeMembers, readMemberRow } from '../sync/index.ts';

export const adjustmentsFeature: Feature = {
  name: 'adjustments',
  endpoints: (context) => [
    endpoint(adjustPoints, async ({ body: { requestId, email, delta, note }, caller }) => {
      if (requireAddress(email) === caller.email)
        throw new ApiError(403, 'own_account', 'Nobody adjusts their own points.');
      const memberId = await memberIdOf(context.db.read, email);
      await changeMembers(context, [memberId], async (changes) => {
        // After a lost reply, an operator may correct the amount and save again.
        const earlier = await readMemberRow(
          changes.tx,
          memberId,
          ledger,
          ledgerEntryId('adjustment', requestId),
        );
        if (earlier && earlier.delta !== delta)
          throw new ApiError(
            409,
            'already_adjusted',
            `This adjustment was already made, as ${earlier.delta} points. Begin a new one.`,
          );
        const made = await postPoints(changes, [
          { memberId, reason: 'adjustment', refId: requestId, delta, label: note },
        ]);
        if (made.length > 0)
          await audit(context, changes.tx, caller, {
            action: 'points.adjust',
            subject: memberId,
            detail: `${delta}: ${note}`,
          });
      });
      return {};
    }),
  ],
};
