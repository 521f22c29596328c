import { validatorCompiler } from 'fastify-type-provider-zod';
import { expect, onTestFinished, test, vi } from 'vitest';
import { seededRandom, type Random } from '../platform/random.ts';
import { startTestCampus, type TestCampus } from '../testing/campus.ts';
import { publishCoupon, publishMission, SOAK } from '../testing/index.ts';

vi.mock('fastify-type-provider-zod', { spy: true });

const PER_OPERATION = SOAK ? 400 : 15;
const ODD = [
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  '',
  ' ',
  '\0',
  '\ud800',
  "'; drop table members; --",
  '__proto__',
  'x'.repeat(300_000),
  [],
  {},
  [[]],
  { toString: 1 },
];
const DEEP = `${'['.repeat(50_000)}${']'.repeat(50_000)}`;

/** A value for a JSON schema. With a chance of `oddness`, each part is something else. */
function generate(schema, random: Random, oddness: number, known: string[]): unknown {
  const again = (inner) => generate(inner, random, oddness, known);
  if (random.chance(oddness)) return random.pick(ODD);
  if ('const' in schema || schema.enum) return random.pick(schema.enum ?? [schema.const]);
  if (schema.anyOf ?? schema.oneOf) return again(random.pick(schema.anyOf ?? schema.oneOf));
  const { minimum = 0, maximum = 100, minLength = 0, minItems = 0 } = schema;
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).flatMap(([name, inner]) =>
          schema.required?.includes(name) || random.chance(0.5) ? [[name, again(inner)]] : [],
        ),
      );
    case 'array':
      return Array.from({ length: minItems + random.int(2) }, () => again(schema.items ?? {}));
    case 'integer':
    case 'number':
      return random.pick(
        [minimum, maximum, 1, 1, 50].filter((value) => value >= minimum && value <= maximum),
      );
    case 'boolean':
      return random.chance(0.5);
    default: {
      const fitting = known.filter(
        (text) => text.length >= minLength && new RegExp(schema.pattern ?? '').test(text),
      );
      return fitting.length > 0 ? random.pick(fitting) : 'x';
    }
  }
}

/** Sends requests made from the OpenAPI document, and gives each one's status and reason. */
async function exercise(campus: TestCampus, perOperation: number): Promise<string[]> {
  const [admin, member] = [await campus.staff('admin'), await campus.member()];
  await publishCoupon(admin.api);
  await publishMission(admin.api);
  const known = [
    'walk',
    'cup',
    'cafe',
    'measurements',
    'UTC',
    'stranger@example.edu',
    '2027-01-04',
    '2027-01',
    '한글 "text" long enough',
    member.id,
  ];
  const clerk = await campus.staff('clerk', 'cafe');
  const { paths } = (await campus.app.inject('/api/openapi.json')).json();
  const random = seededRandom(4);
  const answers = [];
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { parameters = [], requestBody, description }] of Object.entries(operations)) {
      const isFile = description.includes('file itself');
      const token = path === '/api/sync' ? member.token : (await campus.member()).token;
      const headers = {
        ...admin.headers,
        cookie: path.includes('sign-out') ? '' : `${admin.headers.cookie}; ${clerk.headers.cookie}`,
        authorization: `Bearer ${token}`,
      };
      for (
        let attempt = 0;
        attempt <
        (isFile ? Math.ceil(perOperation / 15) : parameters.length > 0 || requestBody ? perOperation : 1);
        attempt++
      ) {
        const make = (schema) => generate(schema, random, attempt % 2 ? 0.15 : 0, known);
        const text = (schema) =>
          ((value) =>
            encodeURIComponent(
              (typeof value === 'string' ? value : JSON.stringify(value)).slice(0, 500).toWellFormed(),
            ))(make(schema));
        const query = parameters
          .filter((one) => one.in === 'query' && (one.required || random.chance(0.5)))
          .map(({ name, schema }) => `${name}=${text(schema)}`);
        const url = `${path.replace(/\{(\w+)\}/g, (_, name) => text(parameters.find((one) => one.name === name).schema))}?${query.join('&')}`;
        const json =
          requestBody &&
          (attempt === 3
            ? DEEP
            : attempt === 5
              ? '{"cut'
              : JSON.stringify(make(requestBody.content['application/json'].schema)));
        const payload = isFile ? Buffer.from(String(random.int(1e9)).repeat(20)) : json;
        const response = await campus.app.inject({
          method,
          url,
          payload,
          headers: {
            ...headers,
            ...(payload && { 'content-type': isFile ? 'application/octet-stream' : 'application/json' }),
          },
        });
        answers.push(
          `${method} ${path} #${attempt}: ${response.statusCode} ${response.statusCode >= 400 && response.body.startsWith('{') ? response.json().code : ''}`,
        );
      }
    }
  }
  return answers;
}

async function answersOf(postgres: string | undefined, perOperation = PER_OPERATION): Promise<string[]> {
  const campus = await startTestCampus({ postgres });

  return exercise(campus, perOperation).finally(() => campus.close());
}

test(
  'generated requests, valid and not, never give a 500, and are answered alike on both databases',
  { timeout: SOAK ? 0 : 180_000 },
  async () => {
    const onSqlite = await answersOf('');
    expect(onSqlite.filter((answer) => /: 5/.test(answer))).toEqual([]);
    expect(onSqlite.filter((answer) => /: 200/.test(answer)).length).toBeGreaterThan(100);
    if (process.env.TEST_DATABASE_URL)
      expect(await answersOf(process.env.TEST_DATABASE_URL)).toEqual(onSqlite);
  },
);

test('the generated requests find a 500 without validation', async () => {
  const validator = vi.mocked(validatorCompiler).mockImplementation(() => (value) => ({ value }));
  onTestFinished(() => void validator.mockRestore());
  expect((await answersOf('', 6)).filter((answer) => /: 5/.test(answer))).not.toEqual([]);
});
