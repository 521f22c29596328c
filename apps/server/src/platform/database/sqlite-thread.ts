import { Worker } from 'node:worker_threads';
import type { SqliteConnection, SqlValue } from '@campus/sync';
import { workerFile } from '../paths.ts';
import type { SqliteFile } from './sqlite-connection.ts';

/** Null closes the connection. */
export type Request = [text: string, parameters: readonly SqlValue[]] | null;
type Rows = Awaited<ReturnType<SqliteConnection['query']>>;
export type Answer = Rows | { failure: object };

/** A connection whose statements, and above all its waits for the disk, leave this thread free. */
export function connectOnThread(file: SqliteFile): SqliteConnection {
  const worker = new Worker(workerFile('platform/database/sqlite'), {
    workerData: file,
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 8 },
  });
  const waiting: ((answer: Answer) => void)[] = [];
  const unsent: Request[] = [];
  let closed: Promise<unknown> | undefined;
  worker.on('message', (answers: Answer[]) => {
    for (const answer of answers) waiting.shift()?.(answer);
    if (waiting.length === 0) worker.unref();
  });
  // Only a statement under way keeps the process alive.
  worker.unref();

  async function ask(request: Request): Promise<Rows> {
    if (closed) throw new Error('The database is closed.');
    // Statements that are sent together share one message.
    if (unsent.push(request) === 1) process.nextTick(() => worker.postMessage(unsent.splice(0)));
    worker.ref();
    const answer = await new Promise<Answer>((resolve) => waiting.push(resolve));
    if ('failure' in answer) throw Object.assign(new Error(), answer.failure);
    return answer;
  }

  return {
    query: (text, parameters) => ask([text, parameters]),
    async close() {
      await (closed ??= ask(null).then(() => worker.terminate()));
    },
  };
}
