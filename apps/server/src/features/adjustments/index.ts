import { ApiError } from '@campus/contract';
import { adjustPoints } from '@campus/contract/adjustments';
import type { Feature } from '../../platform/context.ts';
import { endpoint } from '../../platform/http/endpoint.ts';
import { memberIdOf, requireAddress } from '../accounts/index.ts';
import { postPoints } from '../points/index.ts';
import { audit } from '../staff/index.ts';
import { changeMembers } from '../sync/index.ts';

export const adjustmentsFeature: Feature = {
  name: 'adjustments',
  endpoints: (context) => [
    endpoint(adjustPoints, async ({ body: { requestId, email, delta, note }, caller }) => {
      if (requireAddress(email) === caller.email)
        throw new ApiError(403, 'own_account', 'Nobody adjusts their own points.');
      const memberId = await memberIdOf(context.db.read, email);
      await changeMembers(context, [memberId], async (changes) => {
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
