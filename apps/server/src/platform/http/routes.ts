import { errorReplySchema, type Access, type Route } from '@campus/contract';
import { sync } from '@campus/contract/sync';
import type { FastifyInstance, FastifySchema } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context.ts';
import { RawReply, type Endpoint, type Guards } from './endpoint.ts';
import { requireStorableText } from './storable-text.ts';

declare module 'fastify' {
  interface FastifyRequest {
    caller: unknown;
  }
  interface FastifyInstance {
    /** Every route of the API, for tests that walk them. */
    declaredRoutes: Route[];
  }
}

const appSignIn: Record<string, string[]>[] = [{ appToken: [] }, { appCookie: [] }];
const consoleSignIn = [{ consoleCookie: [] }];
const SECURITY: Record<Access, Record<string, string[]>[]> = {
  public: [],
  account: appSignIn,
  member: appSignIn,
  staff: consoleSignIn,
  operator: consoleSignIn,
  admin: consoleSignIn,
  clerk: [{ storeCookie: [] }],
  monitor: [{ metricsToken: [] }],
};

function schemaOf(route: Route, feature: string): FastifySchema {
  const file = { content: { [route.produces ?? '*/*']: { schema: z.string() } } };
  return {
    summary: route.summary,
    description: `Access: ${route.access}.${route.consumes ? ` The body is the file itself, as ${route.consumes}.` : ''}`,
    tags: [feature],
    security: SECURITY[route.access],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: { 200: route.response ?? file, default: errorReplySchema },
  };
}

function addRoute(app: FastifyInstance, guards: Partial<Guards>, feature: string, endpoint: Endpoint): void {
  const { route } = endpoint;
  const guard = guards[route.access];
  if (!guard) throw new Error(`No feature guards "${route.access}", which ${route.path} needs.`);
  // Synced rows are stored as escaped JSON, and one odd character must not block a device's queue.
  const checksBody = route.body !== undefined && route !== sync;
  app.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.bodyLimit,
    schema: schemaOf(route, feature),
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      request.caller = await guard(request);
    },
    async handler(request, reply) {
      const { params, query, body, caller } = request;
      requireStorableText([route.params && params, route.query && query, checksBody && body]);
      const answer = await endpoint.handle({ params, query, body, caller, request, reply } as never);
      if (!(answer instanceof RawReply)) return answer;
      return reply
        .type(route.produces ?? 'application/json')
        .headers(answer.headers)
        .send(answer.body);
    },
  });
}

export async function addRoutes(app: FastifyInstance, context: Context): Promise<void> {
  const guards: Partial<Guards> = { public: () => Promise.resolve(undefined) };
  for (const feature of context.features) Object.assign(guards, feature.guards?.(context));
  app.decorateRequest('caller');
  app.decorate('declaredRoutes', []);
  for (const feature of context.features) {
    for (const endpoint of feature.endpoints?.(context) ?? []) {
      const { consumes } = endpoint.route;
      app.declaredRoutes.push(endpoint.route);
      if (!consumes) {
        addRoute(app, guards, feature.name, endpoint);
        continue;
      }
      await app.register((uploads, _options, done) => {
        uploads.removeAllContentTypeParsers();
        uploads.addContentTypeParser(consumes, (_request, stream, parsed) => parsed(null, stream));
        addRoute(uploads, guards, feature.name, endpoint);
        done();
      });
    }
  }
}
