import { SECOND } from '@campus/domain/time';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../platform/context.ts';
import { tooManyAttempts } from '../../platform/rate-limit.ts';

/** How much unused allowance a member saves up, for a first sync or a long queue. */
const SAVED_UP = 500 * SECOND;
const BYTES_PER_REQUEST = 16 * 1024;

/** A large body counts as several requests, and one of unstated length as the largest. Uploads have their own limits. */
function costOf(request: FastifyRequest): number {
  const { headers } = request;
  const length = headers['transfer-encoding'] ? Infinity : Number(headers['content-length'] ?? 0);
  if (length < BYTES_PER_REQUEST || headers['content-type'] === 'application/octet-stream') return 1;
  return 1 + Math.floor(Math.min(length, request.routeOptions.bodyLimit) / BYTES_PER_REQUEST);
}

/** Refuses a member who calls too fast, before the body is read. Each server counts in memory, so it costs no query. */
export function memberPace({
  config,
  wallClock,
}: Context): (memberId: string, request: FastifyRequest) => void {
  const interval = SECOND / config.MEMBER_REQUESTS_PER_SECOND;
  /** When each member will have earned back all that they have spent. */
  const paidOffAt = new Map<string, number>();
  return (memberId, request) => {
    const now = wallClock.now();
    const owed = Math.min(SAVED_UP, Math.max(0, (paidOffAt.get(memberId) ?? 0) - now));
    const owing = owed + costOf(request) * interval;
    paidOffAt.set(memberId, now + (owing > SAVED_UP ? owed : owing));
    if (owing > SAVED_UP) throw tooManyAttempts(owing - SAVED_UP);
  };
}
