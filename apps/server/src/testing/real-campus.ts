import { onTestFinished } from 'vitest';
import type { Context } from '../platform/context.ts';
import { testSettings } from './campus.ts';
import { openData } from './crowd.ts';
import { scratchStorage } from './database.ts';
import { runCommand, startServe, type ServerProcess } from './server-process.ts';
import { startSmtp } from './smtp.ts';

/** A campus that real processes serve and administer, removed when the test ends. */
export async function realCampus(postgres = process.env.TEST_DATABASE_URL, settings = {}) {
  const [storage, smtp] = [await scratchStorage(postgres), await startSmtp()];
  const env = {
    ...testSettings,
    ...storage.env,
    SMTP_URL: smtp.url,
    METRICS_TOKEN: 'a token for the metrics of this test',
    ...settings,
  };
  const servers: ServerProcess[] = [];
  onTestFinished(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await Promise.all([smtp.stop(), storage.remove()]);
  });
  return {
    env,
    smtp,
    serve: (more = {}, start = startServe) =>
      start({ ...env, ...more }).then((server) => (servers.push(server), server)),
    command: (...args: string[]) => runCommand(env, ...args),
    async with<Result>(work: (context: Context) => Promise<Result>): Promise<Result> {
      const context = await openData(env);
      return work(context).finally(() => context.db.close());
    },
  };
}
