import { Cron } from 'croner';
import type { Context } from './context.ts';

/** A sweep that does whatever is due. It must be safe to repeat, to run late and to run on two servers at once. */
export interface Job {
  name: string;
  /** A cron pattern, in the campus's time zone. */
  schedule: string;
  /** For one that holds up writes, which a restart by day must not set off. */
  waitsForSchedule?: boolean;
  run(context: Context): Promise<void>;
}

const jobsOf = (context: Context): Job[] => context.features.flatMap((feature) => feature.jobs ?? []);

export async function runAllJobs(context: Context): Promise<void> {
  for (const job of jobsOf(context)) await job.run(context);
}

async function runAndNote(context: Context, job: Job): Promise<void> {
  const { db, log, wallClock } = context;
  const failed = (err: unknown): number => (log.error({ err, job: job.name }, 'job failed'), 0);
  const run = { succeeded: await job.run(context).then(() => 1, failed), ran_at: wallClock.now() };
  await db
    .write((tx) =>
      tx
        .insertInto('job_runs')
        .values({ name: job.name, ...run })
        .onConflict((conflict) => conflict.column('name').doUpdateSet(run))
        .execute(),
    )
    .catch(failed);
}

/** Runs the jobs now, to catch up after downtime, and then on their schedules. Gives the way to stop. */
export function scheduleJobs(context: Context): () => Promise<void> {
  const running = new Set<Promise<void>>();
  const options = { protect: true, timezone: context.config.CAMPUS_TIME_ZONE };
  const crons = jobsOf(context).map((job) => {
    const cron = new Cron(job.schedule, options, async () => {
      const run = runAndNote(context, job);
      running.add(run);
      await run;
      running.delete(run);
    });
    if (!job.waitsForSchedule) void cron.trigger();
    return cron;
  });
  return async () => {
    for (const cron of crons) cron.stop();
    await Promise.all(running);
  };
}
