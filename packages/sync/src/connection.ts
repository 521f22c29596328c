export type SqlValue = string | number | null | Uint8Array;

/** One open SQLite connection: expo-sqlite on devices, `node:sqlite` on the server and in tests. */
export interface SqliteConnection {
  /** Runs one statement. `changes` may be left out where nothing reads it. */
  query(sql: string, parameters: readonly SqlValue[]): Promise<{ rows: unknown[]; changes?: number }>;
  close(): Promise<void>;
}

/** Runs one statement, with its `?` bound to the values. */
export type Query = <Row = never>(sql: string, ...values: SqlValue[]) => Promise<Row[]>;

/** A connection that serves one caller at a time. Plain SQL, since a query builder would be a tenth of the web app's download. */
export class DeviceDatabase {
  private readonly connection: SqliteConnection;
  private last: Promise<unknown> = Promise.resolve();

  constructor(connection: SqliteConnection) {
    this.connection = connection;
  }

  readonly query: Query = (sql, ...values) => this.inTurn(() => this.direct(sql, ...values));

  transaction<Result>(work: (query: Query) => Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      await this.direct('begin immediate');
      try {
        const result = await work(this.direct);
        await this.direct('commit');
        return result;
      } catch (error) {
        // After a full disk SQLite has rolled back by itself, and that error is the one to report.
        await this.direct('rollback').catch(() => undefined);
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.inTurn(() => this.connection.close());
  }

  private readonly direct: Query = async (sql, ...values) =>
    (await this.connection.query(sql, values)).rows as never[];

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.last.then(work);
    this.last = result.catch(() => undefined);
    return result;
  }
}
