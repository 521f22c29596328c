import { ApiError, type RouteRequest } from '@campus/contract';
import { type completeOnboarding, OWN_ROW_ID, preferences, profile } from '@campus/contract/accounts';
import type { Context } from '../../platform/context.ts';
import { changeMembers } from '../sync/index.ts';
import { recordConsent } from './consents.ts';
import { stateOf } from './members.ts';

export type Onboarding = RouteRequest<typeof completeOnboarding>['body'];

/** A repeat, as after a lost reply, changes nothing. */
export function onboard(context: Context, memberId: string, answers: Onboarding): Promise<void> {
  return changeMembers(context, [memberId], async (changes) => {
    if (stateOf(changes.member(memberId)) !== 'onboarding') return;
    if (profile.refuse?.(answers.profile, changes.now))
      throw new ApiError(400, 'in_future', 'The birth year is in the future.');
    recordConsent(changes, memberId, 'processing', answers.consentVersion);
    changes.put(memberId, profile, OWN_ROW_ID, answers.profile);
    changes.put(memberId, preferences, OWN_ROW_ID, answers.preferences);
    await changes.tx
      .updateTable('members')
      .set({ onboarded_at: changes.now })
      .where('id', '=', memberId)
      .execute();
  });
}
