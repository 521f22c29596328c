import {
  describeSignInLink,
  requestSignInMail,
  signInWithCode,
  signInWithLink,
  signOut,
  type Device,
  type SignedIn,
} from '@campus/contract/accounts';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../platform/context.ts';
import { signInCookie } from '../../platform/http/cookies.ts';
import { endpoint, type Endpoint } from '../../platform/http/endpoint.ts';
import { registeredMember } from './account-ids.ts';
import { addressOfLink, redeemCode, redeemLink, sendChallenge } from './challenges.ts';
import { requireAllowedAddress } from './members.ts';
import { signIn } from './sessions.ts';

export function signInEndpoints(context: Context): Endpoint[] {
  async function signInByMail(reply: FastifyReply, email: string, device: Device): Promise<SignedIn> {
    const member = await registeredMember(context, email);
    return signIn(context, reply, { member, device, method: 'mail' });
  }

  return [
    endpoint(requestSignInMail, async ({ body, request }) => {
      const email = requireAllowedAddress(context, body.email);
      await sendChallenge(context, { email, audience: 'app', language: body.language, ip: request.ip });
      return {};
    }),
    endpoint(signInWithCode, async ({ body, reply }) => {
      const email = requireAllowedAddress(context, body.email);
      await redeemCode(context, 'app', email, body.code);
      return signInByMail(reply, email, body.device);
    }),
    endpoint(describeSignInLink, async ({ body }) => ({
      email: await addressOfLink(context, 'app', body.token),
    })),
    endpoint(signInWithLink, async ({ body, reply }) =>
      signInByMail(reply, await redeemLink(context, 'app', body.token), body.device),
    ),
    endpoint(signOut, async ({ caller, reply }) => {
      await context.db.write((tx) => tx.deleteFrom('sessions').where('id', '=', caller.sessionId).execute());
      signInCookie(context.config, 'app').clear(reply);
      return {};
    }),
  ];
}
