import type { Device, SignedIn } from '@campus/contract/accounts';
import { DAY, MINUTE, SECOND } from '@campus/domain/time';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../platform/context.ts';
import type { Sql } from '../../platform/database/index.ts';
import { signInCookie } from '../../platform/http/cookies.ts';
import { hashToken, newId, newToken } from '../../platform/secrets.ts';
import { asAccount, type Member } from './members.ts';
import type { SignInMethod } from './tables.ts';

const OWN_DEVICE_IDLE = 90 * DAY;
const LONGEST_SIGN_IN = 365 * DAY;
const SIGN_INS_PER_MEMBER = 100;
export const IDLE_LIMITS: Record<Device['kind'], number> = {
  phone: OWN_DEVICE_IDLE,
  ownBrowser: OWN_DEVICE_IDLE,
  sharedBrowser: 30 * MINUTE,
};

export interface NewSession {
  member: Member;
  device: Device;
  method: SignInMethod;
  id?: string;
}

/** Gives the token, which is stored only as a hash. */
export async function createSession(
  { wallClock }: Context,
  tx: Sql,
  { member, device, method, id = newId() }: NewSession,
): Promise<string> {
  const token = newToken();
  const now = wallClock.now();
  await tx
    .insertInto('sessions')
    .values({
      id,
      token_hash: hashToken(token),
      member_id: member.id,
      device_kind: device.kind,
      device_name: device.name,
      method,
      created_at: now,
      last_seen_at: now,
    })
    .execute();
  return token;
}

/** Signs the member in: a phone gets the token in the reply, a browser only in a cookie. */
export async function signIn(context: Context, reply: FastifyReply, session: NewSession): Promise<SignedIn> {
  const signInId = newId();
  const token = await context.db.write(async (tx) => {
    const own = tx.selectFrom('sessions').select('id').where('member_id', '=', session.member.id);
    const leastUsed = own
      .orderBy('last_seen_at', 'desc')
      .limit(SIGN_INS_PER_MEMBER)
      .offset(SIGN_INS_PER_MEMBER - 1);
    await tx.deleteFrom('sessions').where('id', 'in', leastUsed).execute();
    return createSession(context, tx, { ...session, id: signInId });
  });
  const signedIn = { account: asAccount(session.member), signInId, serverTime: context.clock.now() };
  const { kind } = session.device;
  if (kind === 'phone') return { ...signedIn, token };
  signInCookie(context.config, 'app').write(
    reply,
    token,
    kind === 'ownBrowser' ? LONGEST_SIGN_IN / SECOND : undefined,
  );
  return signedIn;
}

export async function sweepSessions({ db, wallClock }: Context): Promise<void> {
  const now = wallClock.now();
  await db.write((tx) =>
    tx
      .deleteFrom('sessions')
      .where((session) =>
        session.or([
          session('created_at', '<', now - LONGEST_SIGN_IN),
          ...Object.entries(IDLE_LIMITS).map(([kind, idle]) =>
            session('device_kind', '=', kind as Device['kind']).and('last_seen_at', '<', now - idle),
          ),
        ]),
      )
      .execute(),
  );
}
