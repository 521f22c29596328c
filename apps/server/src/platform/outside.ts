import type { Arrival, Departure, RETURN_PATHS } from '@campus/contract/outside';
import { returnFromOutside } from '@campus/contract/outside';
import * as oauth from 'openid-client';
import type { Config } from './config.ts';
import { newToken } from './secrets.ts';

/** Plain HTTP passes the settings only for this machine's own address. */
export const allowancesFor = (url: string): ((client: oauth.Configuration) => void)[] =>
  url.startsWith('http:') ? [oauth.allowInsecureRequests] : [];

const callbackOf = (config: Config): string => config.PUBLIC_URL + returnFromOutside.path;

/** Begins an authorisation-code sign-in with PKCE. The server keeps nothing, so any server can finish it. */
export async function depart(
  config: Config,
  client: oauth.Configuration,
  purpose: keyof typeof RETURN_PATHS,
  onPhone: boolean,
  parameters: Record<string, string>,
): Promise<Departure> {
  const attempt = {
    state: `${purpose}.${onPhone ? 'phone' : 'web'}.${newToken()}`,
    verifier: newToken(),
    nonce: newToken(),
  };
  const url = oauth.buildAuthorizationUrl(client, {
    ...parameters,
    redirect_uri: callbackOf(config),
    state: attempt.state,
    ...(purpose === 'sso' && { nonce: attempt.nonce }),
    code_challenge: await oauth.calculatePKCECodeChallenge(attempt.verifier),
    code_challenge_method: 'S256',
  });
  return { url: url.href, attempt };
}

export function arrive(
  config: Config,
  client: oauth.Configuration,
  purpose: keyof typeof RETURN_PATHS,
  { attempt, parameters }: Arrival,
): ReturnType<typeof oauth.authorizationCodeGrant> {
  return oauth.authorizationCodeGrant(
    client,
    new URL(`${callbackOf(config)}?${new URLSearchParams(parameters).toString()}`),
    {
      expectedState: attempt.state,
      pkceCodeVerifier: attempt.verifier,
      ...(purpose === 'sso' && { expectedNonce: attempt.nonce, idTokenExpected: true }),
    },
  );
}
