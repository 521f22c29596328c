import { ApiError } from '@campus/contract';
import { beginSingleSignOn, finishSingleSignOn } from '@campus/contract/accounts';
import { APP_SCHEME, RETURN_PATHS, returnFromOutside, type Arrival } from '@campus/contract/outside';
import * as oauth from 'openid-client';
import type { Context } from '../../platform/context.ts';
import { endpoint, RawReply, type Endpoint } from '../../platform/http/endpoint.ts';
import { allowancesFor, arrive, depart } from '../../platform/outside.ts';
import { registeredMember } from './account-ids.ts';
import { requireAllowedAddress } from './members.ts';
import { signIn } from './sessions.ts';

export function singleSignOnEndpoints(context: Context): Endpoint[] {
  const { config, log } = context;
  let discovered: oauth.Configuration | undefined;

  async function withProvider<Result>(
    use: (client: oauth.Configuration) => Promise<Result>,
  ): Promise<Result> {
    const { OIDC_ISSUER, OIDC_CLIENT_ID = '', OIDC_CLIENT_SECRET } = config;
    if (!OIDC_ISSUER) throw new ApiError(404, 'sso_failed', 'This campus has no single sign-on.');
    try {
      const authentication = OIDC_CLIENT_SECRET ? oauth.ClientSecretBasic(OIDC_CLIENT_SECRET) : oauth.None();
      discovered ??= await oauth.discovery(new URL(OIDC_ISSUER), OIDC_CLIENT_ID, undefined, authentication, {
        execute: allowancesFor(OIDC_ISSUER),
      });
      return await use(discovered);
    } catch (err) {
      log.warn({ err }, 'single sign-on failed');
      throw new ApiError(401, 'sso_failed', "The university's sign-in did not go through.");
    }
  }

  /** In this flow a provider may give the address only from its user-info endpoint. */
  const claimsOf = (arrival: Arrival): Promise<Record<string, unknown>> =>
    withProvider(async (client) => {
      const tokens = await arrive(config, client, 'sso', arrival);
      const claims = tokens.claims();
      return claims?.email ? claims : oauth.fetchUserInfo(client, tokens.access_token, claims?.sub ?? '');
    });

  return [
    endpoint(beginSingleSignOn, ({ body }) =>
      // On a shared computer, the university may still have the previous person signed in.
      withProvider((client) =>
        depart(config, client, 'sso', body.onPhone, { scope: 'openid email', prompt: 'login' }),
      ),
    ),
    endpoint(finishSingleSignOn, async ({ body, reply }) => {
      const { email, email_verified } = await claimsOf(body.arrival);
      if (typeof email !== 'string' || email_verified !== true)
        throw new ApiError(403, 'address_not_verified', 'The university has not verified this address.');
      const member = await registeredMember(context, requireAllowedAddress(context, email));
      return signIn(context, reply, { member, device: body.device, method: 'sso' });
    }),
    endpoint(returnFromOutside, ({ query, reply }) => {
      const [purpose, target] = query.state.split('.') as [keyof typeof RETURN_PATHS, string];
      const location = `${target === 'phone' ? `${APP_SCHEME}://` : '/'}${RETURN_PATHS[purpose]}?${new URLSearchParams(query as Record<string, string>).toString()}`;
      reply.code(303);
      return new RawReply('', { location });
    }),
  ];
}
