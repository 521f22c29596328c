import type { Readable } from 'node:stream';
import type { Access, Route, RouteReply, RouteRequest } from '@campus/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** Who is calling, by access rule. The feature that guards a rule adds its caller to this interface. */
export interface Callers {
  public: undefined;
}

type CallerOf<Rule extends Access> = Rule extends keyof Callers ? Callers[Rule] : never;

/** A guard runs before the body is read, and throws an `ApiError` to refuse. */
export type Guards = { [Rule in Access]: (request: FastifyRequest) => Promise<CallerOf<Rule>> };

/** A reply that is sent as it is: a file, a page, or JSON that is already text. */
export class RawReply {
  readonly body: string | Uint8Array | Readable;
  readonly headers: Record<string, string>;

  constructor(body: RawReply['body'], headers: Record<string, string> = {}) {
    this.body = body;
    this.headers = headers;
  }
}

/** For a route that `consumes` bytes, `request.body` is the stream. */
export type Call<R extends Route> = RouteRequest<R> & {
  caller: CallerOf<R['access']>;
  request: FastifyRequest;
  reply: FastifyReply;
};

export interface Endpoint {
  route: Route;
  handle(call: never): unknown;
}

type Answer<R extends Route> = RouteReply<R> | RawReply;

export const endpoint = <R extends Route>(
  route: R,
  handle: (call: Call<R>) => Answer<R> | Promise<Answer<R>>,
): Endpoint => ({ route, handle });
