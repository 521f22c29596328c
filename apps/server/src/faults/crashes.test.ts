import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { seededRandom } from '../platform/random.ts';
import { addCrowd } from '../testing/crowd.ts';
import { campusForTest, ON_POSTGRES, SOAK } from '../testing/index.ts';
import { startPostgres } from '../testing/postgres-server.ts';
import { realCampus } from '../testing/real-campus.ts';
import { startServe } from '../testing/server-process.ts';
import { startHastyServer, Writers } from './testing/writers.ts';

const LOST = 'an acknowledged record is lost';
const random = seededRandom(9);

/** Strikes at a random moment once writes are flowing. Gives the failures that the writers then saw. */
async function underWrites(writers: Writers, url: string, strike: () => unknown): Promise<Set<string>> {
  const before = writers.acknowledged.length;
  const writing = writers.write(url);
  await expect
    .poll(() => writers.acknowledged.length, { interval: 10, timeout: 30_000 })
    .toBeGreaterThan(before);
  await setTimeout(random.int(200));
  await strike();
  return writing;
}

async function killServer(rounds: number, start = startServe): Promise<string[]> {
  const campus = await realCampus();
  const writers = new Writers(await campus.with((context) => addCrowd(context, 8)));
  for (let round = 0; round < rounds; round++) {
    const server = await campus.serve({}, start);
    expect(await underWrites(writers, server.url, () => server.stop('SIGKILL'))).toEqual(
      new Set(['unreachable']),
    );
  }
  if (SOAK) console.log(`${rounds} kills, ${writers.acknowledged.length} records acknowledged`);
  return campus.with((context) => writers.problems(context));
}

test('kill -9 under writes loses no acknowledged record', async () =>
  expect(await killServer(SOAK ? 100 : 2)).toEqual([]));

test('the kill test fails on a server that answers before its commit', async () =>
  expect(await killServer(3, startHastyServer)).toContain(LOST));

// A killed process leaves its writes in the system's cache, so only this setting guards against a power cut.
test('a commit waits for the disk', async () => {
  const { writer } = (await campusForTest()).context.db;
  const { rows } = await (ON_POSTGRES ? sql`show synchronous_commit` : sql`pragma synchronous`).execute(
    writer,
  );
  expect(rows).toEqual([ON_POSTGRES ? { synchronous_commit: 'on' } : { synchronous: 2 }]);
});

/** One server process lives through all of it. */
async function restartDatabase(modes: ('fast' | 'immediate')[], settings = {}): Promise<string[]> {
  const postgres = await startPostgres();
  onTestFinished(() => postgres.remove());
  const campus = await realCampus(postgres.url);
  const writers = new Writers(await campus.with((context) => addCrowd(context, 8)));
  const { url } = await campus.serve({ LOG_LEVEL: 'silent', ...settings });
  const health = async () => (await fetch(`${url}/healthz`)).status;
  for (const mode of modes) {
    expect(await underWrites(writers, url, () => postgres.stop(mode))).toEqual(
      new Set(['database_unavailable']),
    );
    expect(await health()).toBe(503);
    postgres.start();
    expect([await health(), await writers.write(url, 1)]).toEqual([200, new Set(['ok'])]);
  }
  return campus.with((context) => writers.problems(context));
}

test.skipIf(!ON_POSTGRES)(
  'a database that stops or crashes under writes gives a clear error, and loses nothing',
  async () => {
    const modes = Array.from({ length: SOAK ? 20 : 2 }, (_, round) => (round % 2 ? 'fast' : 'immediate'));
    expect(await restartDatabase(modes)).toEqual([]);
  },
);

test.skipIf(!ON_POSTGRES)('the restart test fails if commits do not wait for the log', async () =>
  expect(
    await restartDatabase(['immediate', 'immediate'], { PGOPTIONS: '-c synchronous_commit=off' }),
  ).toContain(LOST),
);
