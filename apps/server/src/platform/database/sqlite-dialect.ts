import type { SqliteConnection, SqlValue } from '@campus/sync';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import { asConnection, type Pipeline } from './transaction.ts';

/** SQLite does roll back schema changes, so a crash cannot leave half a migration. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export const sqlitePipeline =
  (sqlite: SqliteConnection): Pipeline =>
  async <Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> => {
    const { rows, changes } = await sqlite.query(sql, parameters as SqlValue[]);
    return { rows: rows as Row[], ...(changes !== undefined && { numAffectedRows: BigInt(changes) }) };
  };

/** Kysely hands a SQLite connection to one caller at a time, which is what serialises transactions. */
export function sqliteDialect(sqlite: SqliteConnection): Dialect {
  const connection = asConnection(sqlitePipeline(sqlite));
  const run = async (statement: string): Promise<void> => {
    await connection.executeQuery(CompiledQuery.raw(statement));
  };
  const driver: Driver = {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: () => run('begin immediate'),
    commitTransaction: () => run('commit'),
    // After a full disk SQLite has rolled back by itself, and this error would hide that one.
    rollbackTransaction: () => run('rollback').catch(() => undefined),
    destroy: () => sqlite.close(),
  };
  return {
    createDriver: () => driver,
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
