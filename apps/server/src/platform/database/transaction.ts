import {
  CompiledQuery,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  type Compilable,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
  type RawBuilder,
} from 'kysely';
import type { Sql, Tables } from './tables.ts';

/** Takes a statement before the last has been answered, and runs them in order. After a failure, a commit rolls back. */
export type Pipeline = DatabaseConnection['executeQuery'];

interface Link {
  dialect: Dialect;
  begin: string;
  pipeline: Pipeline;
  /** Called once the last statement has been sent. */
  onEnding?: () => void;
}

type Sender = <Row>(statement: CompiledQuery<Row>) => Promise<QueryResult<Row>>;
const senders = new WeakMap<Sql, Sender>();

/** Puts a statement next in the transaction at once. It need not be awaited: if it fails, so does the transaction. */
export function send<Row>(tx: Sql, statement: RawBuilder<Row> | Compilable<Row>): Promise<QueryResult<Row>> {
  const sender = senders.get(tx);
  if (!sender) throw new Error('Only a transaction can send a statement ahead.');
  return sender(statement.compile(tx));
}

export const asConnection = (executeQuery: Pipeline): DatabaseConnection => ({
  executeQuery,
  streamQuery() {
    throw new Error('Page through rows with a limit instead of streaming them.');
  },
});

/** Kysely's own transactions wait for each statement in turn, and those waits were a third of a save. */
export async function transact<Result>(
  { dialect, begin, pipeline, onEnding }: Link,
  work: (tx: Sql) => Promise<Result>,
): Promise<Result> {
  const failures: unknown[] = [];
  const sent: Promise<unknown>[] = [];
  let hasEnded = false;
  function sender<Row>(statement: CompiledQuery): Promise<QueryResult<Row>> {
    // The connection may be in another transaction by now.
    if (hasEnded) throw new Error('This transaction has ended.');
    const answer = pipeline<Row>(statement);
    sent.push(
      answer.then(
        () => undefined,
        (error: unknown) => failures.push(error),
      ),
    );
    return answer;
  }
  const connection = asConnection(sender);
  const tx = new Kysely<Tables>({
    dialect: {
      createDriver: () =>
        Object.assign(new DummyDriver(), { acquireConnection: () => Promise.resolve(connection) }),
      // This adapter lets statements overlap.
      createAdapter: () => new PostgresAdapter(),
      createQueryCompiler: () => dialect.createQueryCompiler(),
      createIntrospector: (db) => dialect.createIntrospector(db),
    },
  });
  senders.set(tx, sender);

  void sender(CompiledQuery.raw(begin));
  const [outcome] = await Promise.allSettled([Promise.try(work, tx)]);
  void sender(CompiledQuery.raw(outcome.status === 'fulfilled' ? 'commit' : 'rollback'));
  hasEnded = true;
  onEnding?.();
  await Promise.all(sent);
  // The first failure of a statement is the cause of any other.
  if (failures.length > 0) throw failures[0];
  if (outcome.status === 'rejected') throw outcome.reason;
  return outcome.value;
}
