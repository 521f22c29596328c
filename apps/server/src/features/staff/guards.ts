import { ApiError } from '@campus/contract';
import { HOUR, MINUTE } from '@campus/domain/time';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../platform/context.ts';
import type { Tables } from '../../platform/database/index.ts';
import { signInCookie } from '../../platform/http/cookies.ts';
import type { Guards } from '../../platform/http/endpoint.ts';
import { hashToken } from '../../platform/secrets.ts';
import type { Page } from './tables.ts';

export type StaffCaller = Tables['staff'] & Pick<Tables['staff_sessions'], 'token_hash' | 'verified_at'>;

declare module '../../platform/http/endpoint.ts' {
  interface Callers {
    staff: StaffCaller;
    operator: StaffCaller;
    admin: StaffCaller;
    clerk: StaffCaller & { store_id: string };
  }
}

/** A till stays signed in for weeks; the console for a working day. */
export const STAFF_LIMITS: Record<Page, { idle: number; longest: number }> = {
  console: { idle: HOUR, longest: 12 * HOUR },
  store: { idle: 7 * 24 * HOUR, longest: 30 * 24 * HOUR },
};

const forbidden = (): ApiError => new ApiError(403, 'forbidden', 'Your role does not allow this.');

export function staffGuards({
  db,
  config,
  wallClock,
}: Context): Pick<Guards, 'staff' | 'operator' | 'admin' | 'clerk'> {
  async function signedIn(request: FastifyRequest, page: Page): Promise<StaffCaller> {
    const token_hash = hashToken(signInCookie(config, page).read(request) ?? '');
    const now = wallClock.now();
    const caller = await db.read
      .selectFrom('staff_sessions')
      .innerJoin('staff', 'staff.id', 'staff_id')
      .selectAll('staff')
      .select(['token_hash', 'verified_at', 'last_seen_at'])
      .where((session) => session.and({ token_hash, page }))
      .where('disabled_at', 'is', null)
      .where('last_seen_at', '>', now - STAFF_LIMITS[page].idle)
      .where('created_at', '>', now - STAFF_LIMITS[page].longest)
      .executeTakeFirstOrThrow(() => new ApiError(401, 'signed_out', 'Sign in to continue.'));
    if (now - caller.last_seen_at > MINUTE)
      await db.write((tx) =>
        tx
          .updateTable('staff_sessions')
          .set({ last_seen_at: now })
          .where('token_hash', '=', token_hash)
          .execute(),
      );
    return caller;
  }

  async function verified(request: FastifyRequest, roles: StaffCaller['role'][]): Promise<StaffCaller> {
    const caller = await signedIn(request, 'console');
    if (caller.verified_at === null)
      throw new ApiError(403, 'second_factor_needed', 'Give your second factor first.');
    if (!roles.includes(caller.role)) throw forbidden();
    return caller;
  }

  return {
    staff: (request) => signedIn(request, 'console'),
    operator: (request) => verified(request, ['operator', 'admin']),
    admin: (request) => verified(request, ['admin']),
    async clerk(request) {
      const { store_id, ...caller } = await signedIn(request, 'store');
      if (store_id === null) throw forbidden();
      return { ...caller, store_id };
    },
  };
}
