import { statSync } from 'node:fs';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { scratchStorage } from '../../testing/database.ts';
import { openDatabase, send, sqliteFile } from './index.ts';

async function open() {
  const { env, remove } = await scratchStorage();
  const db = await openDatabase({ dataDir: env.DATA_DIR, databaseUrl: env.DATABASE_URL });
  onTestFinished(() => db.close().then(remove));
  await sql`create table notes (id bigint primary key, note text)`.execute(db.writer);
  const ids = async () =>
    (await sql`select id from notes order by id`.execute(db.read)).rows.map(({ id }) => id);
  return { db, ids, file: sqliteFile(env.DATA_DIR) };
}

test('a statement that was sent ahead and fails takes its whole transaction back, and is the error given', async () => {
  const { db, ids } = await open();
  for (const isAwaited of [false, true]) {
    const failing = db.write(async (tx) => {
      for (const id of [1, 1, 2]) void send(tx, sql`insert into notes (id) values (${id})`);
      if (isAwaited) await sql`insert into notes (id) values (3)`.execute(tx);
    });
    await expect(failing).rejects.toThrow(/unique/i);
    expect(await ids()).toEqual([]);
  }
  await db.write(async (tx) => void send(tx, sql`insert into notes (id) values (4)`));
  expect(await ids()).toEqual([4]);
});

test('a transaction whose work ignores a failed statement is not reported as committed', async () => {
  const { db, ids } = await open();
  const failing = db.write(async (tx) => {
    for (const id of [1, 1])
      await sql`insert into notes (id) values (${id})`.execute(tx).catch(() => undefined);
  });
  await expect(failing).rejects.toThrow(/unique/i);
  expect(await ids()).toEqual([]);
});

test('a statement that comes after its transaction has ended does not run', async () => {
  const { db, ids } = await open();
  const ended = await db.write(async (tx) => tx);
  await expect(sql`insert into notes (id) values (1)`.execute(ended)).rejects.toThrow('has ended');
  expect(await ids()).toEqual([]);
});

test('given rows arrive as they were', async () => {
  const { db } = await open();
  const piece = fc.constantFrom(
    '"',
    '\\',
    'n',
    '\n',
    '\t',
    '\u0001',
    ',',
    '{',
    '}',
    ' ',
    'null',
    'NULL',
    '한',
    '😀',
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fc.option(fc.string({ unit: piece }))), async (notes) => {
      const given = notes.map((note, id) => ({ id, note }));
      const { rows } =
        await sql`select * from ${db.given({ id: 'bigint', note: 'text' }, given)} order by id`.execute(
          db.read,
        );
      expect(rows.map((row) => ({ ...row }))).toEqual(given);
    }),
  );
});

test.skipIf(process.env.TEST_DATABASE_URL)(
  'the log is copied into the file in the background, and then starts over',
  async () => {
    const { db, file } = await open();
    const fill = (id) =>
      db.write((tx) => sql`insert into notes values (${id}, hex(zeroblob(10000000)))`.execute(tx));
    await fill(1);
    await expect.poll(() => statSync(file).size, { timeout: 20_000 }).toBeGreaterThan(20e6);
    await expect
      .poll(
        async () =>
          (await sql`pragma wal_checkpoint(noop)`.execute(db.writer)).rows.map(
            ({ log, checkpointed }) => log - checkpointed,
          ),
        { timeout: 20_000 },
      )
      .toEqual([0]);
    await fill(2);
    expect(statSync(`${file}-wal`).size).toBeLessThan(30e6);
  },
);
