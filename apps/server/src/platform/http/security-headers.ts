import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

export function securityHeaders(isHttps: boolean): onRequestHookHandler {
  // Set up once: Fastify's plugin for it parses the policy again on every request.
  const forPages = helmet({
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      directives: {
        'script-src': ["'self'", "'wasm-unsafe-eval'"],
        'style-src': ["'self'", "'unsafe-inline'"],
        'worker-src': ["'self'", 'blob:'],
        'font-src': ["'self'"],
        'img-src': ["'self'", 'data:', 'blob:'],
        'upgrade-insecure-requests': isHttps ? [] : null,
      },
    },
  });
  // The API serves no page, so it can forbid more with fewer headers.
  const forData = {
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'cross-origin-resource-policy': 'same-origin',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    ...(isHttps && { 'strict-transport-security': 'max-age=31536000; includeSubDomains' }),
  };
  return (request, reply, done) => {
    if (!request.url.startsWith('/api/')) return forPages(request.raw, reply.raw, () => done());
    reply.headers(forData);
    done();
  };
}
