import { ApiError } from '@campus/contract';
import type { Account } from '@campus/contract/accounts';
import { canonicalAddress, DAYS_UNTIL_PURGE, isAllowedAddress } from '@campus/domain/accounts';
import { DAY } from '@campus/domain/time';
import type { Selectable } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Sql, Tables } from '../../platform/database/index.ts';
import { newId } from '../../platform/secrets.ts';

export type Member = Selectable<Tables['members']>;

export function stateOf(member: Pick<Member, 'onboarded_at' | 'deletion_requested_at'>): Account['state'] {
  if (member.deletion_requested_at !== null) return 'deleting';
  return member.onboarded_at === null ? 'onboarding' : 'active';
}

export const readMember = (db: Sql, id: string): Promise<Member> =>
  db.selectFrom('members').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

export const asAccount = (member: Member): Account => ({
  id: member.id,
  email: member.email,
  state: stateOf(member),
  hasPassword: member.password_hash !== null,
  ...(member.deletion_requested_at !== null && {
    purgeAt: member.deletion_requested_at + DAYS_UNTIL_PURGE * DAY,
  }),
});

export function requireAddress(typed: string): string {
  const address = canonicalAddress(typed);
  if (!address) throw new ApiError(400, 'invalid_address', 'That is not an e-mail address.');
  return address;
}

export function requireAllowedAddress({ config }: Context, typed: string): string {
  const address = requireAddress(typed);
  if (!isAllowedAddress(address, config.ALLOWED_DOMAINS)) {
    throw new ApiError(
      403,
      'domain_not_allowed',
      `Use an address at ${config.ALLOWED_DOMAINS.join(' or ')}.`,
    );
  }
  return address;
}

/** The account of an address whose mailbox has just been proven, made if it is new. */
export function provenMember({ clock }: Context, tx: Sql, email: string, id = newId()): Promise<Member> {
  const now = clock.now();
  return tx
    .insertInto('members')
    .values({ id, email, created_at: now, proven_at: now, last_seen_at: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ proven_at: now, warned_at: null }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function memberIdOf(db: Sql, typedAddress: string): Promise<string> {
  const member = db.selectFrom('members').select('id').where('email', '=', requireAddress(typedAddress));
  return (
    await member.executeTakeFirstOrThrow(
      () => new ApiError(404, 'no_such_member', 'No member has that address.'),
    )
  ).id;
}
