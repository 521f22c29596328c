import { parentPort, workerData } from 'node:worker_threads';
import { connectSqlite, type SqliteFile } from './sqlite-connection.ts';
import type { Answer, Statement } from './sqlite-thread.ts';

const connection = connectSqlite(workerData as SqliteFile);
/** As on PostgreSQL, a failure spoils the transaction, since the statements after it are already on their way. */
let state: 'outside' | 'open' | 'spoiled' = 'outside';

async function run(statement: Statement): Promise<Answer> {
  if (!statement) return connection.close().then(() => ({ rows: [] }));
  const [text] = statement;
  if (text.startsWith('begin')) state = 'open';
  else if (text === 'rollback') state = 'outside';
  else if (state === 'spoiled')
    return { failure: { message: 'An earlier statement of this transaction failed.' } };
  try {
    const answer = await connection.query(...statement);
    if (text === 'commit') state = 'outside';
    return answer;
  } catch (error) {
    if (state === 'open') state = 'spoiled';
    // An Error loses its codes on the way to another thread.
    const { message, code, errcode } = error as NodeJS.ErrnoException & { errcode?: number };
    return { failure: { message, code, errcode } };
  }
}

let last: Promise<unknown> = Promise.resolve();
parentPort?.on('message', (statement: Statement) => {
  last = last.then(async () => parentPort?.postMessage(await run(statement)));
});
