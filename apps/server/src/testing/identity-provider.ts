import { returnFromOutside } from '@campus/contract/outside';
import Provider from 'oidc-provider';
import { startLocalServer } from './local-server.ts';

/** A real OpenID provider, whose sign-in page at once accepts whoever `signInAs` names. */
export async function startIdentityProvider(publicUrl: string) {
  let claims = {};
  const server = await startLocalServer(async (request, response) => {
    if (!request.url.startsWith('/interaction')) return provider.callback()(request, response);
    const grant = new provider.Grant({ accountId: 'someone', clientId: 'campus' });
    grant.addOIDCScope('openid email');
    return provider.interactionFinished(request, response, {
      login: { accountId: 'someone' },
      consent: { grantId: await grant.save() },
    });
  });
  const provider = new Provider(server.url, {
    clients: [
      { client_id: 'campus', client_secret: 'a secret', redirect_uris: [publicUrl + returnFromOutside.path] },
    ],
    claims: { email: ['email', 'email_verified'] },
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false } },
    ttl: { AccessToken: 60, Grant: 60, IdToken: 60, Interaction: 60, Session: 60 },
    findAccount: (_context, accountId) => ({ accountId, claims: () => ({ sub: accountId, ...claims }) }),
  });
  return {
    env: { OIDC_ISSUER: server.url, OIDC_CLIENT_ID: 'campus', OIDC_CLIENT_SECRET: 'a secret' },
    signInAs: (next: object) => void (claims = next),
    /** Follows the provider's redirects as a browser would, and gives the address that it finally sends to. */
    async visit(url: string): Promise<URL> {
      const cookies: string[] = [];
      let next = new URL(url);
      while (next.origin === server.url) {
        const response = await fetch(next, { redirect: 'manual', headers: { cookie: cookies.join('; ') } });
        cookies.unshift(...response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
        next = new URL(response.headers.get('location') ?? 'about:blank', next);
      }
      return next;
    },
    stop: server.stop,
  };
}
