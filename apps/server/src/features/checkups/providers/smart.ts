import { loincCodes, LOINC, PRESSURE_PANEL, readFhir } from '@campus/domain/fhir';
import { Findings } from '@campus/domain/imports';
import * as oauth from 'openid-client';
import * as z from 'zod';
import type { Context } from '../../../platform/context.ts';
import { allowancesFor, arrive, depart } from '../../../platform/outside.ts';
import { fetchJson, type CheckupProvider } from './provider.ts';

const MAX_PAGES = 200;
/** Some servers give a pressure only when asked for its panel. */
const CODES = [...Object.values(loincCodes).flat(), PRESSURE_PANEL, '55284-4']
  .map((code) => `${LOINC}|${code}`)
  .join(',');

const metadataSchema = z.object({
  issuer: z.string().optional(),
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
});
const pageSchema = z.object({
  resourceType: z.literal('Bundle'),
  link: z.array(z.object({ relation: z.string(), url: z.string() })).optional(),
});

/** SMART App Launch, standalone. The access token lives only for the length of this call. */
export const smartProvider =
  ({ config, clock }: Context, fhirUrl: string, clientId: string): CheckupProvider =>
  async ({ onPhone, arrival, signal }) => {
    const base = fhirUrl.replace(/\/$/, '');
    const metadata = metadataSchema.parse(
      await fetchJson(`${base}/.well-known/smart-configuration`, { signal }),
    );
    const authentication = config.SMART_CLIENT_SECRET
      ? oauth.ClientSecretBasic(config.SMART_CLIENT_SECRET)
      : oauth.None();
    const client = new oauth.Configuration(
      { ...metadata, issuer: metadata.issuer ?? base },
      clientId,
      undefined,
      authentication,
    );
    for (const allow of allowancesFor(base)) allow(client);
    if (!arrival)
      return depart(config, client, 'clinic', onPhone, {
        aud: base,
        scope: 'launch/patient patient/Observation.read',
      });

    const tokens = await arrive(config, client, 'clinic', arrival);
    const headers = { authorization: `Bearer ${tokens.access_token}`, accept: 'application/fhir+json' };
    const pages: unknown[] = [];
    const search = new URLSearchParams({
      patient: z.string().parse(tokens.patient),
      code: CODES,
      _count: '200',
    });
    for (let next: string | undefined = `${base}/Observation?${search.toString()}`; next;) {
      const url: URL = new URL(next, `${base}/`);
      if (url.origin !== new URL(base).origin || pages.length === MAX_PAGES)
        throw new Error('The paging leaves the server, or does not end.');
      const page = await fetchJson(url.href, { headers, signal });
      pages.push(page);
      next = pageSchema.parse(page).link?.find(({ relation }) => relation === 'next')?.url;
    }
    const findings = new Findings(clock.now());
    readFhir(pages, findings, config.CAMPUS_TIME_ZONE);
    if (findings.checkups.length === 0 && findings.skipCounts.server_message)
      throw new Error('The server sent only a message.');
    return findings.checkups;
  };
