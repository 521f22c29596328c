import { sql, type AliasedRawBuilder, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Register } from './register.ts';
import type { Sql, Tables } from './tables.ts';

export type ColumnTypes<Row> = { [Name in keyof Row]: 'text' | 'bigint' };

export type Statement = RawBuilder<unknown>;

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  readonly name: 'sqlite' | 'postgres';
  /** Sees only committed rows. Never use it inside `write`: pass the transaction along. */
  readonly read: Sql;
  /** For the migrator, which runs its own transactions. */
  readonly writer: Sql;
  /** A file or schema of its own. Never use it inside `write`. */
  readonly register: Register;
  createRegister(): Promise<void>;
  /** Clears deleted rows out of the files that the engine keeps beside its tables. */
  scrub(): Promise<void>;
  /** One durable transaction. `work` runs again after a deadlock, so it must have no other effect. */
  write<Result>(work: (tx: Sql) => Promise<Result>): Promise<Result>;
  /** One durable transaction in one round trip. The first takes the locks, and each writes a table of its own. */
  commit(first: Statement, ...rest: Statement[]): Promise<unknown>;
  /** Locks the selected rows until the transaction ends. Lock members first, through `changeMembers`. */
  forUpdate<DB, Table extends keyof DB, Row>(
    query: SelectQueryBuilder<DB, Table, Row>,
  ): SelectQueryBuilder<DB, Table, Row>;
  /** `forUpdate`, to end a query that is written as SQL. */
  readonly lockingRows: RawBuilder<unknown>;
  /** Any number of rows as a table named `given`, with SQL that does not depend on that number. */
  given<Row extends object>(columns: ColumnTypes<Row>, rows: readonly Row[]): AliasedRawBuilder<Row, 'given'>;
  /** Long text that is only passed on: as UTF-8 bytes, where the driver can skip making a string of it. */
  undecoded(text: RawBuilder<string>): RawBuilder<string | Uint8Array>;
  /** Makes the database itself refuse an operation on a table. For migrations. */
  forbid(db: Sql, table: string, operation: 'update' | 'delete'): Promise<void>;
  /** Whether a `commit` failed on the data that it met, and so wrote nothing. */
  isConflict(error: unknown): boolean;
  /** Whether the error says that the database is away or full for now, rather than that the code is wrong. */
  outage(error: unknown): 'storage_full' | 'database_unavailable' | undefined;
  close(): Promise<void>;
}

/** Ends in a `where`, without which SQLite cannot parse an `on conflict` after it. */
export const insertion = <Row extends object>(
  db: Engine,
  table: keyof Tables,
  columns: ColumnTypes<Row>,
  rows: readonly Row[],
): Statement =>
  sql`${sql.raw(`insert into ${table} (${Object.keys(columns).join(', ')})`)} select * from ${db.given(columns, rows)} where true`;
