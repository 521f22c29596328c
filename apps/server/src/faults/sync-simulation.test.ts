import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { findProblems } from '../features/operations/index.ts';
import { campusForTest, ON_POSTGRES, SOAK } from '../testing/index.ts';
import { PROTECTIONS, simulate } from './testing/simulation.ts';

const SEEDS = SOAK ? (ON_POSTGRES ? 1000 : 10_000) : 25;
const SEEDS_PER_CAMPUS = 250;

/** No process dies here, so waiting for the disk would only cost time. */
async function simulatedCampus() {
  const campus = await campusForTest();
  const { db } = campus.context;
  if (db.name === 'sqlite') await sql`pragma synchronous = off`.execute(db.writer);
  return campus;
}

const seeds = process.env.SEED
  ? [Number(process.env.SEED)]
  : Array.from({ length: SEEDS }, (_, seed) => seed);
const groups = [...Map.groupBy(seeds, (seed) => seed - (seed % SEEDS_PER_CAMPUS)).values()];

test.each(groups.map((group) => [group[0], group]))(
  'devices agree after faults, from seed %i',
  async (_, group) => {
    const campus = await simulatedCampus();
    for (const seed of group) {
      await simulate(campus, seed).catch((error) => {
        error.message = `SEED=${seed}: ${error.message}`;
        throw error;
      });
    }
    expect(await findProblems(campus.context)).toEqual([]);
  },
);

const BROKEN: Record<(typeof PROTECTIONS)[number], RegExp> = {
  receipts: /a repeat gets its first outcome/,
  'a new epoch': /a restore loses nothing|replicas agree/,
  'the account check': /no row crosses accounts|replicas agree/,
  'transactions on the device': /replicas agree|a restore loses nothing/,
};

test.each(PROTECTIONS)('the simulation fails without %s', async (protection) => {
  const campus = await simulatedCampus();
  await expect(async () => {
    for (let seed = 0; seed < 200; seed++) await simulate(campus, seed, protection);
  }).rejects.toThrow(BROKEN[protection]);
});
