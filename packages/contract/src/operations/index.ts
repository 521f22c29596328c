import { instantSchema } from '@campus/domain/time';
import * as z from 'zod';
import { defineRoute } from '../route.ts';

export const getStatus = defineRoute({
  method: 'GET',
  path: '/api/console/status',
  summary: "Each job's last run, and the mail that waits",
  access: 'admin',
  response: z.object({
    mailWaiting: z.int(),
    jobs: z.array(z.object({ name: z.string(), ranAt: instantSchema, succeeded: z.boolean() })),
  }),
});

export const getMetrics = defineRoute({
  method: 'GET',
  path: '/metrics',
  summary: 'Prometheus metrics, for the bearer of METRICS_TOKEN',
  access: 'monitor',
  produces: 'text/plain; version=0.0.4',
});

const wellKnown = { method: 'GET', access: 'public', produces: 'application/json' } as const;
export const appleLinks = defineRoute({
  ...wellKnown,
  path: '/.well-known/apple-app-site-association',
  summary: 'Lets the iOS app open sign-in links',
});
export const androidLinks = defineRoute({
  ...wellKnown,
  path: '/.well-known/assetlinks.json',
  summary: 'Lets the Android app open sign-in links',
});
