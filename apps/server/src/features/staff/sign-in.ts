import { ApiError } from '@campus/contract';
import {
  getStaffSelf,
  passSecondFactor,
  requestStaffMail,
  signInStaff,
  signOutStaff,
} from '@campus/contract/staff';
import { SECOND } from '@campus/domain/time';
import type { Context } from '../../platform/context.ts';
import { signInCookie } from '../../platform/http/cookies.ts';
import { endpoint, type Endpoint } from '../../platform/http/endpoint.ts';
import { hashToken, newToken } from '../../platform/secrets.ts';
import { redeemCode, redeemLink, requireAddress, sendChallenge } from '../accounts/index.ts';
import { STAFF_LIMITS } from './guards.ts';
import { authenticatorOf, passFactor } from './second-factor.ts';
import type { Page } from './tables.ts';

export async function createStaffSession(
  { db, wallClock }: Context,
  staffId: string,
  page: Page,
  verified = false,
): Promise<string> {
  const [token, now] = [newToken(), wallClock.now()];
  await db.write(async (tx) => {
    await tx
      .deleteFrom('staff_sessions')
      .where('created_at', '<', now - STAFF_LIMITS.store.longest)
      .execute();
    await tx
      .insertInto('staff_sessions')
      .values({
        token_hash: hashToken(token),
        staff_id: staffId,
        page,
        verified_at: verified ? now : null,
        created_at: now,
        last_seen_at: now,
      })
      .execute();
  });
  return token;
}

export function staffSignInEndpoints(context: Context): Endpoint[] {
  const { db, config } = context;
  const staffOf = (email: string, page: Page): Promise<{ id: string } | undefined> =>
    db.read
      .selectFrom('staff')
      .select('id')
      .where('email', '=', email)
      .where('disabled_at', 'is', null)
      .where('role', page === 'store' ? '=' : '<>', 'clerk')
      .executeTakeFirst();

  return [
    endpoint(requestStaffMail, async ({ body: { page, email: typed, language }, request }) => {
      const email = requireAddress(typed);
      await sendChallenge(context, {
        email,
        audience: page,
        language,
        ip: request.ip,
        deliver: (await staffOf(email, page)) !== undefined,
      });
      return {};
    }),
    endpoint(signInStaff, async ({ body: { page, proof }, reply }) => {
      const email =
        'token' in proof ? await redeemLink(context, page, proof.token) : requireAddress(proof.email);
      if ('code' in proof) await redeemCode(context, page, email, proof.code);
      const staff = await staffOf(email, page);
      if (!staff) throw new ApiError(401, 'wrong_code', 'That code is wrong or has expired.');
      signInCookie(config, page).write(
        reply,
        await createStaffSession(context, staff.id, page),
        page === 'store' ? STAFF_LIMITS.store.longest / SECOND : undefined,
      );
      return {};
    }),
    endpoint(signOutStaff, async ({ body, request, reply }) => {
      const cookie = signInCookie(config, body.page);
      const token = cookie.read(request);
      if (token)
        await db.write((tx) =>
          tx.deleteFrom('staff_sessions').where('token_hash', '=', hashToken(token)).execute(),
        );
      cookie.clear(reply);
      return {};
    }),
    endpoint(getStaffSelf, ({ caller }) => {
      const enrolling = caller.factor_step === null ? authenticatorOf(config, caller) : undefined;
      return {
        ...caller,
        verified: caller.verified_at !== null,
        enrolment: enrolling && { secret: enrolling.secret.base32, uri: enrolling.toString() },
      };
    }),
    endpoint(passSecondFactor, async ({ body, caller }) => ({
      recoveryCodes: await passFactor(context, caller, body.code),
    })),
  ];
}
