import { ApiError } from '@campus/contract';
import { SECOND } from '@campus/domain/time';
import { sql } from 'kysely';
import type { Context } from './context.ts';
import { hashToken } from './secrets.ts';

export interface RateLimit {
  name: string;
  hits: number;
  /** Milliseconds. */
  per: number;
}

const keyOf = (limit: RateLimit, subject: string): string => hashToken(`${limit.name}:${subject}`);

export const tooManyAttempts = (wait: number): ApiError =>
  new ApiError(429, 'too_many_attempts', 'Too many attempts. Try again later.', {
    retryAfter: Math.ceil(wait / SECOND),
  });

/** Counts one hit, in the database so that servers share it, and refuses past the limit. Not for use in a transaction. */
export async function countHit({ db, wallClock }: Context, limit: RateLimit, subject: string): Promise<void> {
  const now = wallClock.now();
  const { hits, resets_at } = await db.write((tx) =>
    tx
      .insertInto('rate_limits')
      .values({ key: keyOf(limit, subject), hits: 1, resets_at: now + limit.per })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          hits: sql`case when rate_limits.resets_at > ${now} then rate_limits.hits + 1 else 1 end`,
          resets_at: sql`case when rate_limits.resets_at > ${now} then rate_limits.resets_at else excluded.resets_at end`,
        }),
      )
      .returning(['hits', 'resets_at'])
      .executeTakeFirstOrThrow(),
  );
  if (hits > limit.hits) throw tooManyAttempts(resets_at - now);
}

export async function forgetHits({ db }: Context, limit: RateLimit, subject: string): Promise<void> {
  await db.write((tx) => tx.deleteFrom('rate_limits').where('key', '=', keyOf(limit, subject)).execute());
}

export async function sweepRateLimits({ db, wallClock }: Context): Promise<void> {
  await db.write((tx) => tx.deleteFrom('rate_limits').where('resets_at', '<=', wallClock.now()).execute());
}
