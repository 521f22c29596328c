import { parentPort, workerData } from 'node:worker_threads';
import { connectSqlite, type SqliteFile } from './sqlite-connection.ts';
import type { Answer, Request } from './sqlite-thread.ts';

const connection = connectSqlite(workerData as SqliteFile);
/** As on PostgreSQL, a failure spoils the transaction, since the statements after it are already on their way. */
let state: 'outside' | 'open' | 'spoiled' = 'outside';
const SPOILED = { failure: { message: 'An earlier statement of this transaction failed.' } };

async function attempt(...statement: NonNullable<Request>): Promise<Answer> {
  try {
    return await connection.query(...statement);
  } catch (error) {
    // An Error loses its codes on the way to another thread.
    const { message, code, errcode } = error as NodeJS.ErrnoException & { errcode?: number };
    return { failure: { message, code, errcode } };
  }
}

/** After a full disk SQLite has rolled back by itself, so this may fail and that is no news. */
async function rollBack(): Promise<Answer> {
  state = 'outside';
  await attempt('rollback', []);
  return { rows: [] };
}

async function run(request: Request): Promise<Answer> {
  if (!request) return connection.close().then(() => ({ rows: [] }));
  const [text] = request;
  if (text === 'rollback') return rollBack();
  if (text.startsWith('begin')) state = 'open';
  const answer = state === 'spoiled' ? SPOILED : await attempt(...request);
  if ('failure' in answer && state === 'open') state = 'spoiled';
  if (text === 'commit' && state === 'spoiled') await rollBack();
  else if (text === 'commit') state = 'outside';
  return answer;
}

let last: Promise<unknown> = Promise.resolve();
parentPort?.on('message', (requests: Request[]) => {
  last = last.then(async () => {
    const answers: Answer[] = [];
    for (const request of requests) answers.push(await run(request));
    parentPort?.postMessage(answers);
  });
});
