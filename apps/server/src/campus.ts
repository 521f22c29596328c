import type { AddressInfo } from 'node:net';
import type { Clock } from '@campus/domain/time';
import type { FastifyInstance } from 'fastify';
import { claimDatabase } from './claim-database.ts';
import * as allFeatures from './features/index.ts';
import * as migrations from './migrations/index.ts';
import { CommandError } from './platform/command.ts';
import type { Config } from './platform/config.ts';
import type { Context, Feature } from './platform/context.ts';
import { migrate, openDatabase } from './platform/database/index.ts';
import { createHttpServer } from './platform/http/server.ts';
import { scheduleJobs } from './platform/jobs.ts';
import { createLog } from './platform/log.ts';
import { MailQueue } from './platform/mail/queue.ts';

const systemClock: Clock = { now: () => Date.now() };

export type CampusParts = Pick<Context, 'config'> &
  Partial<Pick<Context, 'mailer' | 'clock' | 'wallClock' | 'log'>>;

/** Opens and migrates the database and starts the features. The caller closes `context.db`. */
export async function openCampus(parts: CampusParts): Promise<Context> {
  const { config } = parts;
  const db = await openDatabase({ dataDir: config.DATA_DIR, databaseUrl: config.DATABASE_URL });
  try {
    await migrate(db, { ...migrations });
    const features = Object.values<Feature>(allFeatures).filter(
      (feature) => config.demo || !feature.demoOnly,
    );
    await claimDatabase(db, config, features);
    const log = parts.log ?? createLog(config.LOG_LEVEL);
    const basics = { clock: systemClock, wallClock: systemClock, ...parts, log, db, features };
    const context: Context = { ...basics, mailer: parts.mailer ?? new MailQueue(basics) };
    for (const feature of features) await feature.start?.(context);
    return context;
  } catch (error) {
    await db.close();
    throw error;
  }
}

/** For a command that works on the campus's data and then ends. */
export async function withCampus<Result>(
  config: Config,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  const context = await openCampus({ config });
  return work(context).finally(() => context.db.close());
}

/** Serves requests and runs jobs until SIGINT or SIGTERM, then finishes what is under way. Gives the port. */
export async function runCampus(context: Context): Promise<number> {
  const app: FastifyInstance = await createHttpServer(context);
  const { PORT, HOST } = context.config;
  await app.listen({ port: PORT, host: HOST }).catch(async (error: NodeJS.ErrnoException) => {
    await context.db.close();
    throw error.syscall === 'listen'
      ? new CommandError(`PORT ${PORT} cannot be used (${error.code}). Set another.`)
      : error;
  });
  const stopJobs = scheduleJobs(context);
  let stopping: Promise<void> | undefined;
  const stop = async (): Promise<void> => {
    await Promise.all([app.close(), stopJobs()]);
    await context.mailer.stop?.();
    await context.db.close();
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= stop()));
  return (app.server.address() as AddressInfo).port;
}
