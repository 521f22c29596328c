import { ApiError, errorReplySchema, unreachable } from './errors.ts';
import type { Route, RouteInput, RouteReply } from './route.ts';

/** Pages of other origins cannot send this header, which is what protects cookie sign-ins from forged requests. */
export const CLIENT_HEADER = 'x-campus-client';

interface TransportRequest {
  method: Route['method'];
  /** Path and query, without the origin. */
  url: string;
  headers: Record<string, string>;
  body?: string;
}

/** Adds the origin, credentials and a time-out. A `fetch` response fits the result. */
export type Transport = (request: TransportRequest) => Promise<{ status: number; text(): Promise<string> }>;

export type Api = <R extends Route>(
  route: R,
  ...input: keyof RouteInput<R> extends never ? [] : [RouteInput<R>]
) => Promise<RouteReply<R>>;

type Values = Record<string, string | number | boolean | undefined>;

export function routeUrl(
  route: Route,
  { params = {}, query = {} }: { params?: Values; query?: Values } = {},
): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

/** Gives the route's reply, or throws the server's refusal. Anything else did not come from our server. */
export function readReply<R extends Route>(route: R, status: number, text: string): RouteReply<R> {
  const succeeded = status >= 200 && status < 300;
  if (succeeded && !route.response) return text as RouteReply<R>;
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw unreachable();
  }
  if (succeeded) {
    const reply = route.response?.safeParse(json);
    if (reply?.success) return reply.data as RouteReply<R>;
    throw unreachable();
  }
  const refusal = errorReplySchema.safeParse(json).data;
  throw refusal ? new ApiError(status, refusal.code, refusal.message, refusal.details) : unreachable();
}

export function createApi(transport: Transport): Api {
  return async (route, ...[input]) => {
    const { body, ...address } = (input ?? {}) as { params?: Values; query?: Values; body?: unknown };
    const request: TransportRequest = {
      method: route.method,
      url: routeUrl(route, address),
      headers: { [CLIENT_HEADER]: '1', ...(body !== undefined && { 'content-type': 'application/json' }) },
      ...(body !== undefined && { body: JSON.stringify(body) }),
    };
    let answer: [status: number, text: string];
    try {
      const response = await transport(request);
      answer = [response.status, await response.text()];
    } catch {
      throw unreachable();
    }
    return readReply(route, ...answer);
  };
}
