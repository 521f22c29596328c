import {
  ApiError,
  CLIENT_HEADER,
  createApi,
  errorCode,
  readReply,
  routeUrl,
  UNREACHABLE,
  unreachable,
  type Api,
  type Route,
} from '@campus/contract';
import { sync } from '@campus/contract/sync';
import { MINUTE, SECOND } from '@campus/domain/time';
import { airplane, online } from './connectivity';
import { serverOrigin } from './server-address';

/** Longer than the server waits for a checkup provider or an AI, so that its own answer arrives first. */
const CALL_TIME_LIMIT = 40 * SECOND;
const SYNC_TIME_LIMIT = 2 * MINUTE;

type Address = Parameters<typeof routeUrl>[1];

export interface Server {
  api: Api;
  /** Where and how to call a route with a native file transfer or XMLHttpRequest. Throws in airplane mode. */
  request: (route: Route, address?: Address) => { url: string; headers: Record<string, string> };
  /** Calls a route that consumes or produces a file, with no time limit. Throws an `ApiError` on a refusal. */
  transfer: (route: Route, input?: Address & Pick<RequestInit, 'body' | 'signal'>) => Promise<Response>;
}

export interface Credentials {
  /** Absent in a browser, which sends its cookie. */
  token?: string | undefined;
  onRefusal?: (refusal: ApiError) => void;
}

export function connect({ token, onRefusal }: Credentials = {}): Server {
  const target = (path: string, headers: Record<string, string>): ReturnType<Server['request']> => {
    if (airplane.get() || serverOrigin === undefined) throw unreachable();
    return {
      url: serverOrigin + path,
      headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
    };
  };

  async function observed<Result>(route: Route, call: Promise<Result>): Promise<Result> {
    try {
      const result = await call;
      online.set(!airplane.get());
      return result;
    } catch (error) {
      const answered = errorCode(error) !== UNREACHABLE;
      online.set(answered && !airplane.get());
      if (answered && route.access !== 'public' && error instanceof ApiError) onRefusal?.(error);
      throw error;
    }
  }

  const api = createApi(async ({ url: path, headers: given, ...init }) => {
    const { url, headers } = target(path, given);
    const call = new AbortController();
    const timer = setTimeout(() => call.abort(), path === sync.path ? SYNC_TIME_LIMIT : CALL_TIME_LIMIT);
    const unwatch = airplane.subscribe(() => call.abort());
    try {
      const response = await fetch(url, { ...init, headers, signal: call.signal });
      const text = await response.text();
      return { status: response.status, text: () => Promise.resolve(text) };
    } finally {
      clearTimeout(timer);
      unwatch();
    }
  });

  const request: Server['request'] = (route, address) =>
    target(routeUrl(route, address), {
      [CLIENT_HEADER]: '1',
      ...(route.consumes && { 'content-type': route.consumes }),
    });

  const transfer: Server['transfer'] = async (route, { body, signal, ...address } = {}) => {
    const { url, headers } = request(route, address);
    const response = await fetch(url, { method: route.method, headers, body, signal }).catch(
      (error: unknown) => {
        throw signal?.aborted ? error : unreachable();
      },
    );
    if (!response.ok) readReply(route, response.status, await response.text());
    return response;
  };

  return {
    api: (route, ...input) => observed(route, api(route, ...input)),
    request,
    transfer: (route, input) => observed(route, transfer(route, input)),
  };
}

/** For calls that need no sign-in. */
export const publicServer = connect();
