import { readFileSync } from 'node:fs';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../context.ts';
import { errorHandler } from './errors.ts';
import { addPages } from './pages.ts';
import { addRoutes } from './routes.ts';
import { securityHeaders } from './security-headers.ts';

const DEFAULT_BODY_LIMIT = 256 * 1024;

const cookieScheme = (audience: string) =>
  ({ type: 'apiKey', in: 'cookie', name: `__Host-campus_${audience}` }) as const;

export async function createHttpServer(context: Context): Promise<FastifyInstance> {
  const { TLS_CERT, TLS_KEY, TRUSTED_PROXIES, PUBLIC_URL } = context.config;
  const handleError = errorHandler(context);
  const options: FastifyServerOptions = {
    bodyLimit: DEFAULT_BODY_LIMIT,
    trustProxy: TRUSTED_PROXIES ?? false,
    routerOptions: { maxParamLength: 200 },
    frameworkErrors: handleError,
    // Every body is rebuilt by its schema, which copies no such key.
    onProtoPoisoning: 'ignore',
    onConstructorPoisoning: 'ignore',
    ...(TLS_CERT && TLS_KEY && { https: { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) } }),
  };
  const app = Fastify(options);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);

  app.addHook('onRequest', securityHeaders(PUBLIC_URL.startsWith('https:')));
  await app.register(cookie);
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Campus Health API', version: '1' },
      components: {
        securitySchemes: {
          appToken: { type: 'http', scheme: 'bearer' },
          metricsToken: { type: 'http', scheme: 'bearer' },
          appCookie: cookieScheme('app'),
          consoleCookie: cookieScheme('console'),
          storeCookie: cookieScheme('store'),
        },
      },
    },
  });

  for (const feature of context.features) feature.observe?.(context, app);
  await addRoutes(app, context);
  app.get('/api/openapi.json', { schema: { hide: true } }, () => app.swagger());
  await addPages(app, context.config.demo);
  return app;
}
