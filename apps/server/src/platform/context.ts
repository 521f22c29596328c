import type { FastifyInstance } from 'fastify';
import type { Clock } from '@campus/domain/time';
import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { Database } from './database/index.ts';
import type { Endpoint, Guards } from './http/endpoint.ts';
import type { Job } from './jobs.ts';
import type { Mailer } from './mail/index.ts';

export interface Context {
  config: Config;
  db: Database;
  /** The campus's time, which the demo can move forward. */
  clock: Clock;
  /** The real time, for sign-ins, second factors and rate limits. */
  wallClock: Clock;
  log: Logger;
  mailer: Mailer;
  features: readonly Feature[];
}

/**
 * What a feature adds to the server. A feature that lets others take part in its work adds a hook to this
 * interface from its own folder, and calls it on `context.features`.
 */
export interface Feature {
  name: string;
  /** Left out of a real campus altogether. */
  demoOnly?: boolean;
  /** Runs after the migrations and before the first request. */
  start?(context: Context): Promise<void>;
  endpoints?(context: Context): Endpoint[];
  guards?(context: Context): Partial<Guards>;
  jobs?: Job[];
  /** Adds hooks that see every request. */
  observe?(context: Context, app: FastifyInstance): void;
}
