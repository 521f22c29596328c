import { hash } from 'node:crypto';
import { CODE_ALPHABET } from '@campus/domain/codes';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { expect, onTestFinished, test, vi } from 'vitest';
import { requireStorableText } from '../platform/http/storable-text.ts';
import { newCode, newId, newToken } from '../platform/secrets.ts';
import { startTestCampus } from '../testing/campus.ts';
import { SOAK, UNPACED } from '../testing/index.ts';
import { exercise, type Exchange } from './testing/generated-requests.ts';

vi.mock('fastify-type-provider-zod', { spy: true });
vi.mock('../platform/http/storable-text.ts', { spy: true });
vi.mock('../platform/secrets.ts', { spy: true });

const { TEST_DATABASE_URL: POSTGRES, SEED } = process.env;
// The run on PostgreSQL covers SQLite too, so only it is long.
const IS_LONG = SOAK && POSTGRES;
const SEEDS = SEED ? [Number(SEED)] : IS_LONG ? [1, 2] : [1];
const PER_OPERATION = IS_LONG ? 1000 : 20;
const LIMIT = { timeout: SOAK ? 0 : 180_000 };

/** Ids and codes repeat from run to run, so that two databases' replies can be compared whole. */
async function exchangesOn(postgres: string, options): Promise<Exchange[]> {
  let drawn = 0;
  const draw = () => hash('sha256', String(drawn++), 'buffer');
  vi.mocked(newId).mockImplementation(() => draw().toString('base64url', 0, 12));
  vi.mocked(newToken).mockImplementation(() => draw().toString('base64url'));
  vi.mocked(newCode).mockImplementation((length) =>
    Array.from(draw().subarray(0, length), (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join(''),
  );
  const campus = await startTestCampus({ postgres, env: UNPACED });
  return exercise(campus, options).finally(() => campus.close());
}

const failures = (exchanges: Exchange[]) => exchanges.filter(({ status }) => status >= 500);

test.each(SEEDS)(
  'generated requests never give a 500, and are answered alike on both databases: seed %i',
  LIMIT,
  async (seed) => {
    const onSqlite = await exchangesOn('', { seed, perOperation: PER_OPERATION });
    const routes = Map.groupBy(onSqlite, ({ route }) => route);
    const neverSucceeded = [...routes].flatMap(([route, all]) =>
      all.some(({ status }) => status < 400) ? [] : route,
    );
    if (IS_LONG)
      console.log(
        `${onSqlite.length} requests to ${routes.size} operations. None succeeded on:`,
        neverSucceeded,
      );
    expect.soft(failures(onSqlite)).toEqual([]);
    expect(neverSucceeded.length).toBeLessThan(routes.size / 4);
    if (!POSTGRES) return;
    const onPostgres = await exchangesOn(POSTGRES, { seed, perOperation: PER_OPERATION });
    for (const [index, exchange] of onSqlite.entries()) expect(onPostgres[index]).toEqual(exchange);
  },
);

test.skipIf(POSTGRES)('the generated requests find a 500 without validation', LIMIT, async () => {
  const validator = vi.mocked(validatorCompiler).mockImplementation(() => (value) => ({ value }));
  onTestFinished(() => void validator.mockRestore());
  expect(failures(await exchangesOn('', { perOperation: 3 }))).not.toEqual([]);
});

test.skipIf(!POSTGRES)(
  'the generated requests find a 500 on PostgreSQL without the check for NUL',
  LIMIT,
  async () => {
    const check = vi.mocked(requireStorableText).mockImplementation(() => undefined);
    onTestFinished(() => void check.mockRestore());
    expect(
      failures(await exchangesOn(POSTGRES, { perOperation: 3, oddValues: ['a\0b'], oddBodies: [] })),
    ).not.toEqual([]);
  },
);
