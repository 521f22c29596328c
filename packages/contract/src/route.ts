import * as z from 'zod';

/**
 * Who may call a route. `account` is anyone signed in to the app, also before onboarding and while deletion
 * is pending; `member` has consented and is active. `staff` is anyone signed in to the console, also before
 * the second factor; an admin may do all that an operator may.
 */
export type Access = 'public' | 'account' | 'member' | 'staff' | 'operator' | 'admin' | 'clerk' | 'monitor';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Parameters are written `:name`. */
  path: `/${string}`;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is a stream of bytes of this media type, not JSON. */
  consumes?: string;
  /** The largest JSON body, in bytes. 256 KB if absent. */
  bodyLimit?: number;
  response?: z.ZodType;
  /** The reply is a file or page of this media type, not JSON. */
  produces?: string;
}

export const defineRoute = <const R extends Route>(route: R): R => route;

export const idSchema = z.string().regex(/^[\w:.-]{1,160}$/);
export const idParams = z.object({ id: idSchema });
export const emptyReply = z.object({});

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };
/** What a handler receives, after validation. */
export type RouteRequest<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };
export type RouteReply<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : unknown;
