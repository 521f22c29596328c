import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { appBuildDir, consoleBuildDir } from '../paths.ts';
import { notFound } from './errors.ts';

/** Built files with a content hash in their name. */
const IMMUTABLE = /[\\/](_expo|assets)[\\/]/;

/** Serves the built member app, console and store page. Any other address of theirs gets their page. */
export async function addPages(app: FastifyInstance, isDemo: boolean): Promise<void> {
  const options = {
    preCompressed: true,
    cacheControl: false,
    allowedPath: (path) => isDemo || !path.endsWith('demo.html'),
    suppressWarning: true,
    setHeaders: (reply, path) =>
      void reply.header(
        'cache-control',
        IMMUTABLE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  } satisfies Partial<fastifyStatic.FastifyStaticOptions>;
  await app.register(fastifyStatic, { ...options, root: appBuildDir });
  await app.register(fastifyStatic, {
    ...options,
    root: consoleBuildDir,
    prefix: '/console/',
    decorateReply: false,
  });

  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const area = path.split('/')[1];
    const isPage = request.headers.accept?.includes('text/html') || extname(path) === '';
    if (request.method !== 'GET' || area === 'api' || (area === 'demo' && !isDemo) || !isPage)
      throw notFound('address');
    if (area === 'console') return reply.sendFile('index.html', consoleBuildDir);
    if (area === 'store' || area === 'demo') return reply.sendFile(`${area}.html`, consoleBuildDir);
    return reply.sendFile('index.html');
  });
}
