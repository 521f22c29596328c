import { ApiError } from '@campus/contract';
import { consents, giveConsent, withdrawConsent } from '@campus/contract/accounts';
import { consentVersions, type ConsentKind } from '@campus/domain/accounts';
import type { Context } from '../../platform/context.ts';
import type { Sql } from '../../platform/database/index.ts';
import { keepDecision } from '../../platform/decisions.ts';
import { endpoint, type Endpoint } from '../../platform/http/endpoint.ts';
import { changeMembers, readMemberRow, type MemberChanges } from '../sync/index.ts';

declare module '../../platform/context.ts' {
  interface Feature {
    /** Removes what depended on the consent, in the transaction that withdraws it. */
    onConsentWithdrawn?(changes: MemberChanges, memberId: string, kind: ConsentKind): Promise<void>;
    /** Runs before the transaction that withdraws the consent to all processing. */
    onProcessingWithdrawn?(context: Context, memberId: string): Promise<void>;
  }
}

export async function hasConsent(db: Sql, memberId: string, kind: ConsentKind): Promise<boolean> {
  const consent = await readMemberRow(db, memberId, consents, kind);
  return consent?.version === consentVersions[kind] && consent.withdrawnAt === undefined;
}

export function recordConsent(
  changes: MemberChanges,
  memberId: string,
  kind: ConsentKind,
  version: number,
): void {
  if (version !== consentVersions[kind]) {
    throw new ApiError(
      409,
      'consent_outdated',
      'The consent text has changed. Update the app and read it again.',
    );
  }
  changes.put(memberId, consents, kind, { version, givenAt: changes.now });
}

export async function withdraw(changes: MemberChanges, memberId: string, kind: ConsentKind): Promise<void> {
  const consent = await readMemberRow(changes.tx, memberId, consents, kind);
  // One that was never given in its present wording is stored as declined, so that the member is not asked again.
  const declined = { version: consentVersions[kind], givenAt: changes.now };
  const current = consent?.version === consentVersions[kind] ? consent : declined;
  changes.put(memberId, consents, kind, { withdrawnAt: changes.now, ...current });
  for (const feature of changes.context.features) await feature.onConsentWithdrawn?.(changes, memberId, kind);
}

export const consentEndpoints = (context: Context): Endpoint[] => [
  endpoint(giveConsent, async ({ params, body, caller }) => {
    await changeMembers(context, [caller.id], (changes) =>
      recordConsent(changes, caller.id, params.kind, body.version),
    );
    return {};
  }),
  endpoint(withdrawConsent, async ({ params: { kind }, caller }) => {
    // First, so that a failure in between cannot leave data that has no consent and no date for its deletion.
    if (kind === 'processing')
      for (const feature of context.features) await feature.onProcessingWithdrawn?.(context, caller.id);
    await changeMembers(context, [caller.id], (changes) => withdraw(changes, caller.id, kind));
    if (kind !== 'processing') {
      const value = String(context.clock.now());
      await keepDecision(context, { subject_id: caller.id, topic: 'consent', name: kind, value });
    }
    return {};
  }),
];
