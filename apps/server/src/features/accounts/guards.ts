import { ApiError } from '@campus/contract';
import type { Account } from '@campus/contract/accounts';
import type { Cursor } from '@campus/contract/sync';
import { HOUR, MINUTE } from '@campus/domain/time';
import type { FastifyRequest } from 'fastify';
import { sql, type Selectable } from 'kysely';
import { batched } from '../../platform/batching.ts';
import type { Context } from '../../platform/context.ts';
import type { Tables } from '../../platform/database/index.ts';
import { signInCookie } from '../../platform/http/cookies.ts';
import type { Guards } from '../../platform/http/endpoint.ts';
import { hashToken } from '../../platform/secrets.ts';
import { memberPace, storageLimit } from '../allowances/index.ts';
import { deliverWaitingRows, type MemberState } from '../sync/index.ts';
import { stateOf, type Member } from './members.ts';
import { IDLE_LIMITS } from './sessions.ts';

export interface MemberCaller {
  id: string;
  email: string;
  state: Account['state'];
  sessionId: string;
  /** Read with the sign-in, so that a save need not read it again. */
  asRead: MemberState;
  /** Over the storage limit when last measured. */
  isFull: boolean;
  /** The newest versions, read with the sign-in so that a sync with nothing new needs no other query. */
  heads: Cursor;
}

declare module '../../platform/http/endpoint.ts' {
  interface Callers {
    account: MemberCaller;
    member: MemberCaller;
  }
}

type Found = Pick<
  Selectable<Tables['sessions']>,
  'id' | 'token_hash' | 'member_id' | 'device_kind' | 'last_seen_at'
> &
  Pick<Member, 'email' | 'stored_bytes'> &
  MemberState &
  Pick<Tables['campus_state'], 'epoch' | 'published_version'> & { has_waiting_rows: 1 | null };

async function findSessions({ db }: Context, hashes: string[]): Promise<(Found | undefined)[]> {
  const { rows } = await sql<Found>`
    select s.id, s.token_hash, s.member_id, s.device_kind, s.last_seen_at, m.email, m.balance, m.stored_bytes, m.version,
      m.record_day, m.record_slots, m.onboarded_at, m.deletion_requested_at, c.epoch, c.published_version,
      (select 1 from waiting_rows as w where w.member_id = m.id limit 1) as has_waiting_rows
    from ${db.given(
      { hash: 'text' },
      hashes.map((hash) => ({ hash })),
    )}
      cross join sessions as s cross join members as m cross join campus_state as c
    where s.token_hash = given.hash and m.id = s.member_id and c.id = 1`.execute(db.read);
  const byHash = new Map(rows.map((row) => [row.token_hash, row]));
  return hashes.map((hash) => byHash.get(hash));
}

async function markSeen({ db, clock, wallClock }: Context, sessions: Found[]): Promise<undefined[]> {
  await db.write(async (tx) => {
    const memberIds = sessions.map((session) => session.member_id);
    // Locked in the order that saves lock them, or the two could deadlock.
    const members = db.forUpdate(
      tx.selectFrom('members').select('id').where('id', 'in', memberIds).orderBy('id'),
    );
    await tx.updateTable('members').set({ last_seen_at: clock.now() }).where('id', 'in', members).execute();
    await tx
      .updateTable('sessions')
      .set({ last_seen_at: wallClock.now() })
      .where(
        'id',
        'in',
        sessions.map((session) => session.id),
      )
      .execute();
  });
  return [];
}

export function memberGuards(context: Context): Pick<Guards, 'account' | 'member'> {
  const cookie = signInCookie(context.config, 'app');
  const keepPace = memberPace(context);
  const find = batched((hashes: string[]) => findSessions(context, hashes), { maxWeight: 500 });
  const touch = batched((sessions: Found[]) => markSeen(context, sessions), { maxWeight: 500 });
  const deliver = batched((ids: string[]) => deliverWaitingRows(context, ids), { maxWeight: 500 });

  async function findUpToDate(hash: string): Promise<Found | undefined> {
    const session = await find(hash);
    if (!session?.has_waiting_rows) return session;
    await deliver(session.member_id).catch((err: unknown) =>
      context.log.warn({ err }, 'could not deliver waiting rows'),
    );
    return find(hash);
  }

  async function account(request: FastifyRequest): Promise<MemberCaller> {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? cookie.read(request);
    const session = token ? await findUpToDate(hashToken(token)) : undefined;
    const idle = context.wallClock.now() - (session?.last_seen_at ?? 0);
    if (!session || idle > IDLE_LIMITS[session.device_kind])
      throw new ApiError(401, 'signed_out', 'Sign in to continue.');
    keepPace(session.member_id, request);
    if (idle > (session.device_kind === 'sharedBrowser' ? MINUTE : HOUR)) {
      // Reading goes on while the disk is full.
      await touch(session).catch((err: unknown) =>
        context.log.warn({ err }, 'could not note a sign-in as used'),
      );
    }
    const {
      member_id: id,
      version,
      balance,
      record_day,
      record_slots,
      onboarded_at,
      deletion_requested_at,
    } = session;
    return {
      id,
      email: session.email,
      state: stateOf(session),
      sessionId: session.id,
      asRead: { id, version, balance, record_day, record_slots, onboarded_at, deletion_requested_at },
      isFull: session.stored_bytes > storageLimit(context.config),
      heads: { epoch: session.epoch, own: session.version, published: session.published_version },
    };
  }

  return {
    account,
    async member(request) {
      const caller = await account(request);
      if (caller.state === 'deleting')
        throw new ApiError(403, 'deletion_pending', 'This account is being deleted.');
      if (caller.state === 'onboarding')
        throw new ApiError(403, 'onboarding_needed', 'Finish setting up the account first.');
      return caller;
    },
  };
}
