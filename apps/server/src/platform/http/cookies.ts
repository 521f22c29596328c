import { ApiError, CLIENT_HEADER } from '@campus/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Config } from '../config.ts';

export interface SignInCookie {
  /** Refuses a request that changes something unless it shows that it came from our own pages. */
  read(request: FastifyRequest): string | undefined;
  /** Without `maxAgeSeconds` the cookie ends with the browser. */
  write(reply: FastifyReply, token: string, maxAgeSeconds?: number): void;
  clear(reply: FastifyReply): void;
}

export function signInCookie(config: Config, audience: 'app' | 'console' | 'store'): SignInCookie {
  const secure = config.PUBLIC_URL.startsWith('https:');
  const name = `${secure ? '__Host-' : ''}campus_${audience}`;
  const options = { httpOnly: true, sameSite: 'strict', path: '/', secure } as const;
  return {
    read(request) {
      const token = request.cookies[name];
      if (token && request.method !== 'GET' && !request.headers[CLIENT_HEADER]) {
        throw new ApiError(
          403,
          'cross_site_request',
          `A request with a cookie must send the ${CLIENT_HEADER} header.`,
        );
      }
      return token;
    },
    write: (reply, token, maxAge) => void reply.setCookie(name, token, { ...options, maxAge }),
    clear: (reply) => void reply.clearCookie(name, options),
  };
}
