import { setTimeout } from 'node:timers/promises';
import { checkups } from '@campus/contract/checkups';
import type { Arrival, Departure } from '@campus/contract/outside';
import { indicatorCodes, type CheckupResult } from '@campus/domain/checkups';
import type { Instant } from '@campus/domain/time';
import * as z from 'zod';

interface ProviderRequest {
  /** Verified by the member's sign-in. */
  email: string;
  onPhone: boolean;
  /** The provider's answer, once the member has signed in there. */
  arrival?: Arrival;
  signal: AbortSignal;
}

/** Gives the member's checkups, or where to sign in first. Any error is shown as "Import failed". */
export type CheckupProvider = (request: ProviderRequest) => Promise<CheckupResult[] | Departure>;

const MAX_REPLY_BYTES = 16 * 2 ** 20;
const ATTEMPTS = 3;

/** Follows no redirect, since that would carry the credential elsewhere, and waits as long as a 429 asks. */
export async function fetchJson(
  url: string,
  request: RequestInit & { signal: AbortSignal },
  attempt = 1,
): Promise<unknown> {
  const response = await fetch(url, { ...request, redirect: 'error' });
  if (!response.ok) {
    await response.body?.cancel();
    if (response.status !== 429 || attempt === ATTEMPTS)
      throw Object.assign(new Error('The provider refused.'), { code: response.status });
    const wait = response.headers.get('retry-after') ?? '1';
    await setTimeout(
      Math.max(0, /^\d+$/.test(wait) ? Number(wait) * 1000 : Date.parse(wait) - Date.now() || 0),
      undefined,
      request,
    );
    return fetchJson(url, request, attempt + 1);
  }
  let size = 0;
  const limited = new TransformStream<Uint8Array, Uint8Array>({
    transform: (chunk, stream) =>
      (size += chunk.length) > MAX_REPLY_BYTES
        ? stream.error(new Error('The reply is too large.'))
        : stream.enqueue(chunk),
  });
  return new Response(response.body?.pipeThrough(limited)).json();
}

const yearlySchema = z.object({ date: z.string(), values: z.record(z.string(), z.number().nullable()) });

/** `{year, date, values}`, alone or in a list. Codes that we do not keep are dropped; a bad value fails the whole reply. */
export function readYearlyResults(json: unknown, now: Instant): CheckupResult[] {
  return z
    .array(yearlySchema)
    .max(1000)
    .parse([json].flat())
    .flatMap(({ date, values }) => {
      const kept = indicatorCodes.flatMap((code) =>
        typeof values[code] === 'number' ? [[code, values[code]] as const] : [],
      );
      if (kept.length === 0) return [];
      const { source, ...result } = checkups.schema.parse({
        date,
        source: 'linked',
        values: Object.fromEntries(kept),
      });
      if (checkups.refuse?.({ source, ...result }, now)) throw new Error('A checkup lies in the future.');
      return [result];
    });
}
