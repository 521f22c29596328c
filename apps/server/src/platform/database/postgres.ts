import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Engine } from './engine.ts';
import { createRegisterTables, type Register } from './register.ts';
import type { Sql, Tables } from './tables.ts';
import { transact, type Pipeline } from './transaction.ts';

const DEADLOCK = '40P01';
const DISK_FULL = '53100';
const ATTEMPTS = 5;
/** A constraint, a division by zero, or a deadlock. */
const CONFLICT_CODE = /^(23|22012|40P01)/;
/** Connection errors, exhausted resources and shutdowns, and the socket's own. */
const OUTAGE_CODE = /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT)/;
/** node-postgres gives these no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

const codeOf = (error: unknown): string => String((error as { code?: string }).code);

const statementNames = new Map<string, string>();

/** A statement over `given` has the same text for any rows, so naming it spares the server from parsing it each time. */
function nameOf(text: string): string | undefined {
  if (!text.includes(' unnest(')) return undefined;
  if (!statementNames.has(text)) statementNames.set(text, `set_${statementNames.size}`);
  return statementNames.get(text);
}

/** JSON's array is PostgreSQL's but for its brackets and its escapes of control characters, and far quicker to write. */
function asArray(values: unknown[]): unknown {
  const json = JSON.stringify(values);
  return /\\[^"\\]/.test(json) ? values : `{${json.slice(1, -1)}}`;
}

function tune(client: pg.PoolClient): void {
  const query = client.query.bind(client) as (config: pg.QueryConfig) => Promise<unknown>;
  const { stream } = (client as unknown as pg.Client).connection;
  function tuned(text: string, values: unknown[]): Promise<unknown> {
    // Statements that are sent together share one packet.
    stream.cork();
    process.nextTick(() => stream.uncork());
    return query({ text, values, name: nameOf(text) });
  }
  Object.assign(client, { query: tuned });
}

export function openPostgres(connectionString: string): Engine {
  const types = new pg.TypeOverrides();
  // Instants, counts and sums all fit a double exactly.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 10,
    pipeline: true,
    connectionTimeoutMillis: 20_000,
  });
  // A broken connection fails its own query, and the pool replaces it. Unheard, the event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => tune(client.on('error', () => undefined)));
  const dialect = new PostgresDialect({ pool });
  const db = new Kysely<Tables>({ dialect });

  async function attemptOnce<Result>(work: (tx: Sql) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    const pipeline: Pipeline = async ({ sql: text, parameters }) => {
      const { rows, rowCount } = await client.query(text, [...parameters]);
      return { rows: rows as never[], numAffectedRows: BigInt(rowCount ?? 0) };
    };
    return transact({ dialect, begin: 'begin', pipeline }, work).finally(() => client.release());
  }

  return {
    name: 'postgres',
    register: (db as unknown as Register).withSchema('register'),
    createRegister: () =>
      (db as unknown as Register).transaction().execute(async (tx) => {
        // "If not exists" alone can still collide when two servers start together.
        await sql`select pg_advisory_xact_lock(hashtext('register'))`.execute(tx);
        await sql`create schema if not exists register`.execute(tx);
        await createRegisterTables(tx, 'register.');
      }),
    // Vacuuming does this in its own time.
    scrub: () => Promise.resolve(),
    read: db,
    writer: db,
    async write(work) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await attemptOnce(work);
        } catch (error) {
          if (codeOf(error) !== DEADLOCK || attempt === ATTEMPTS) throw error;
        }
      }
    },
    commit(first, ...rest) {
      // A write in a `with` clause that nothing reads runs after the main statement.
      const others = rest.map((statement, index) => sql`${sql.raw(`write_${index}`)} as (${statement})`);
      return (others.length > 0 ? sql`with ${sql.join(others)} ${first}` : first).execute(db);
    },
    forUpdate: (query) => query.forNoKeyUpdate(),
    lockingRows: sql`for no key update`,
    given(columns, rows) {
      const names = Object.keys(columns) as (keyof typeof columns & string)[];
      const arrays = names.map(
        (name) => sql`${asArray(rows.map((row) => row[name]))}::${sql.raw(columns[name])}[]`,
      );
      const header = sql.raw(names.map((name) => `"${name}"`).join(', '));
      return sql<(typeof rows)[number]>`(select * from unnest(${sql.join(arrays)}) as t(${header}))`.as(
        'given',
      );
    },
    undecoded: (text) => text,
    async forbid(tx, table, operation) {
      await sql`create or replace function refuse_change() returns trigger language plpgsql
        as $$ begin raise exception '% is append-only', tg_table_name; end $$`.execute(tx);
      await sql
        .raw(
          `create trigger ${table}_no_${operation} before ${operation} on ${table} for each row execute function refuse_change()`,
        )
        .execute(tx);
    },
    isConflict: (error) => CONFLICT_CODE.test(codeOf(error)),
    outage(error) {
      if (codeOf(error) === DISK_FULL) return 'storage_full';
      const isAway = OUTAGE_CODE.test(codeOf(error)) || OUTAGE_MESSAGE.test((error as Error).message);
      return isAway ? 'database_unavailable' : undefined;
    },
    close: () => db.destroy(),
  };
}
