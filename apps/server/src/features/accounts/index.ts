import { completeOnboarding, getAccount } from '@campus/contract/accounts';
import type { Feature } from '../../platform/context.ts';
import { endpoint } from '../../platform/http/endpoint.ts';
import { sweepRateLimits } from '../../platform/rate-limit.ts';
import { repeatDecisions } from './after-restore.ts';
import { sweepChallenges } from './challenges.ts';
import { consentEndpoints } from './consents.ts';
import { deviceEndpoints } from './devices.ts';
import { memberGuards } from './guards.ts';
import { asAccount, readMember } from './members.ts';
import { onboard } from './onboarding.ts';
import { passwordEndpoints } from './passwords.ts';
import { sweepSessions } from './sessions.ts';
import { signInEndpoints } from './sign-in.ts';
import { singleSignOnEndpoints } from './single-sign-on.ts';

export { redeemCode, redeemLink, sendChallenge } from './challenges.ts';
export { hasConsent, recordConsent } from './consents.ts';
export { asAccount, memberIdOf, provenMember, readMember, requireAddress } from './members.ts';
export { onboard } from './onboarding.ts';
export { createSession } from './sessions.ts';

export const accountsFeature: Feature = {
  name: 'accounts',
  guards: memberGuards,
  afterRestore: repeatDecisions,
  endpoints: (context) => [
    ...signInEndpoints(context),
    ...passwordEndpoints(context),
    ...consentEndpoints(context),
    ...deviceEndpoints(context),
    ...singleSignOnEndpoints(context),
    endpoint(getAccount, async ({ caller }) => asAccount(await readMember(context.db.read, caller.id))),
    endpoint(completeOnboarding, async ({ body, caller }) => {
      await onboard(context, caller.id, body);
      return asAccount(await readMember(context.db.read, caller.id));
    }),
  ],
  jobs: [
    { name: 'sweep-challenges', schedule: '*/10 * * * *', run: sweepChallenges },
    { name: 'sweep-rate-limits', schedule: '*/10 * * * *', run: sweepRateLimits },
    { name: 'sweep-sessions', schedule: '17 * * * *', run: sweepSessions },
  ],
};
