import { ApiError } from '@campus/contract';
import { getMetrics, getStatus } from '@campus/contract/operations';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context, Feature } from '../../platform/context.ts';
import { endpoint, RawReply } from '../../platform/http/endpoint.ts';
import { hashToken } from '../../platform/secrets.ts';

declare module '../../platform/http/endpoint.ts' {
  interface Callers {
    monitor: undefined;
  }
}

/** Labels hold a route's pattern, never an address, id or value. */
const registry = new Registry();
const registers = [registry];
const requests = new Histogram({
  registers,
  name: 'campus_request_seconds',
  help: 'Time to answer',
  labelNames: ['route', 'status'],
  buckets: [0.005, 0.025, 0.1, 0.25, 1, 5],
});
const mailWaiting = new Gauge({ registers, name: 'campus_mail_waiting', help: 'Mail in the queue' });
const jobRanAt = new Gauge({
  registers,
  name: 'campus_job_last_run_seconds',
  help: 'When a job last ended',
  labelNames: ['job'],
});
const jobSucceeded = new Gauge({
  registers,
  name: 'campus_job_succeeded',
  help: "1 if a job's last run succeeded",
  labelNames: ['job'],
});

async function readStatus({ db }: Context) {
  const runs = await db.read.selectFrom('job_runs').selectAll().orderBy('name').execute();
  const mail = await db.read
    .selectFrom('mail_queue')
    .select(({ fn }) => fn.countAll<number>().as('mailWaiting'))
    .executeTakeFirstOrThrow();
  return {
    ...mail,
    jobs: runs.map(({ name, ran_at, succeeded }) => ({ name, ranAt: ran_at, succeeded: succeeded === 1 })),
  };
}

export const monitoring = {
  observe({ config }, app) {
    if (!config.METRICS_TOKEN) return;
    if (!registry.getSingleMetric('process_start_time_seconds'))
      collectDefaultMetrics({ register: registry });
    app.addHook('onResponse', (request, reply, done) => {
      requests.observe(
        { route: request.routeOptions.url ?? 'page', status: reply.statusCode },
        reply.elapsedTime / 1000,
      );
      done();
    });
  },
  guards: ({ config: { METRICS_TOKEN } }) => ({
    monitor: ({ headers }) =>
      METRICS_TOKEN && hashToken(headers.authorization ?? '') === hashToken(`Bearer ${METRICS_TOKEN}`)
        ? Promise.resolve(undefined)
        : Promise.reject(new ApiError(401, 'signed_out', 'Send METRICS_TOKEN as a bearer token.')),
  }),
  endpoints: (context) => [
    endpoint(getStatus, () => readStatus(context)),
    endpoint(getMetrics, async () => {
      const status = await readStatus(context);
      mailWaiting.set(status.mailWaiting);
      for (const { name: job, ranAt, succeeded } of status.jobs) {
        jobRanAt.set({ job }, ranAt / 1000);
        jobSucceeded.set({ job }, Number(succeeded));
      }
      return new RawReply(await registry.metrics());
    }),
  ],
} satisfies Partial<Feature>;
