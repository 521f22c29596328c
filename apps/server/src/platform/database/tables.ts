import type { Kysely } from 'kysely';

/**
 * Each feature adds its own tables to this interface, in its `tables.ts`. So that both engines read alike,
 * instants are `bigint` milliseconds, dates and JSON are `text`, and a flag is an integer or a nullable instant.
 */
export interface Tables {
  /** One row. */
  campus_state: {
    id: number;
    kind: 'demo' | 'real';
    epoch: string;
    key_check: string;
    published_version: number;
  };
  mail_queue: { id: string; sealed: string; attempts: number; next_at: number; expires_at: number };
  job_runs: { name: string; ran_at: number; succeeded: number };
  rate_limits: { key: string; hits: number; resets_at: number };
}

/** A reader or a transaction. */
export type Sql = Kysely<Tables>;
