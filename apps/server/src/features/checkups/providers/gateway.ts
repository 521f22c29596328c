import type { Clock } from '@campus/domain/time';
import { fetchJson, readYearlyResults, type CheckupProvider } from './provider.ts';

/** The address goes in the body, which proxies do not log. */
export const gatewayProvider =
  (clock: Clock, url: string, token: string): CheckupProvider =>
  async ({ email, signal }) =>
    readYearlyResults(
      await fetchJson(url, {
        method: 'POST',
        signal,
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ email }),
      }),
      clock.now(),
    );
