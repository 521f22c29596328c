import { ApiError } from '@campus/contract';
import { setPassword, signInWithPassword } from '@campus/contract/accounts';
import { MINUTE } from '@campus/domain/time';
import type { Context } from '../../platform/context.ts';
import { keepDecision } from '../../platform/decisions.ts';
import { endpoint, type Endpoint } from '../../platform/http/endpoint.ts';
import { countHit, forgetHits, type RateLimit } from '../../platform/rate-limit.ts';
import { hashPassword, hashToken, verifyPassword } from '../../platform/secrets.ts';
import { ATTEMPTS_PER_IP, redeemCode } from './challenges.ts';
import { asAccount, readMember, requireAllowedAddress, type Member } from './members.ts';
import { signIn } from './sessions.ts';

const GUESSES: RateLimit = { name: 'password', hits: 10, per: 15 * MINUTE };
const FRESH_PROOF = 15 * MINUTE;

async function memberWithPassword(
  context: Context,
  email: string,
  password: string,
  ip: string,
): Promise<Member> {
  await countHit(context, GUESSES, email);
  await countHit(context, ATTEMPTS_PER_IP, ip);
  const member = await context.db.read
    .selectFrom('members')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await verifyPassword(password, member?.password_hash)) || !member) {
    throw new ApiError(401, 'wrong_password', 'That address and password do not match.');
  }
  await forgetHits(context, GUESSES, email);
  return member;
}

async function requireFreshProof({ db, wallClock }: Context, sessionId: string): Promise<void> {
  await db.read
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .where('method', '<>', 'password')
    .where('created_at', '>', wallClock.now() - FRESH_PROOF)
    .executeTakeFirstOrThrow(
      () => new ApiError(403, 'fresh_sign_in_needed', 'Confirm with a mailed code first.'),
    );
}

export const passwordEndpoints = (context: Context): Endpoint[] => [
  endpoint(signInWithPassword, async ({ body, request, reply }) => {
    const member = await memberWithPassword(
      context,
      requireAllowedAddress(context, body.email),
      body.password,
      request.ip,
    );
    return signIn(context, reply, { member, device: body.device, method: 'password' });
  }),
  endpoint(setPassword, async ({ body, caller, request }) => {
    if (body.currentPassword)
      await memberWithPassword(context, caller.email, body.currentPassword, request.ip);
    else if (body.code) await redeemCode(context, 'app', caller.email, body.code);
    else await requireFreshProof(context, caller.sessionId);
    const password_hash = await hashPassword(body.password);
    const account = await context.db.write(async (tx) => {
      await tx.updateTable('members').set({ password_hash }).where('id', '=', caller.id).execute();
      // Whoever knew the old password is signed out with it.
      await tx
        .deleteFrom('sessions')
        .where((session) => session.and({ member_id: caller.id, method: 'password' }))
        .where('id', '<>', caller.sessionId)
        .execute();
      return asAccount(await readMember(tx, caller.id));
    });
    const value = hashToken(password_hash);
    await keepDecision(context, { subject_id: caller.id, topic: 'password', name: '', value });
    return account;
  }),
];
