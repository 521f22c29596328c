import type { Random } from '../../platform/random.ts';

/** Stands for `DEEP_JSON` in a body, which `JSON.stringify` could not write. */
const DEEP = '<deep>';
const DEEP_JSON = `${'[{"a":'.repeat(15_000)}0${'}]'.repeat(15_000)}`;

export const ODD_VALUES = [
  ...[
    undefined,
    null,
    true,
    [],
    {},
    [[]],
    { toString: 1 },
    { '\0': '\0' },
    JSON.parse('{"__proto__":{"a":1}}'),
    DEEP,
  ],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53 - 1, 1 - 2 ** 53, 2 ** 63, 1e308],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'a\udc00b',
    '😀'.repeat(15),
    "'; drop table members; --",
    '%_\\"{,}',
    'NULL',
  ],
  ...[
    '__proto__',
    'constructor',
    '0000-01-01',
    '9999-12-31',
    '2027-02-30',
    'x'.repeat(160),
    'x'.repeat(100_000),
  ],
];

export const toJson = (value: unknown): string | undefined =>
  JSON.stringify(value)?.replace(`"${DEEP}"`, DEEP_JSON);

/** Half a surrogate pair goes as the three bytes that a careless encoder would write. */
export const toUrlPart = (value: unknown): string =>
  (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''))
    .slice(0, 500)
    .replace(/./gsu, (character) => (character.isWellFormed() ? encodeURIComponent(character) : '%ED%A0%80'));

/** Whole bodies that no schema describes. */
export const ODD_BODIES = [
  '',
  '{"cut',
  '\ufeff{}',
  '{"a":1e999}',
  DEEP_JSON,
  Buffer.from('{"a":"\xff\xfe"}', 'latin1'),
  `[${'0,'.repeat(100_000)}0]`,
  `"${'x'.repeat(9 * 2 ** 20)}"`,
];

const TEXTS = ['2027-01-04', '2027-01', '1,2', 'Apple', 'banana', 'Cherry', '한글 "text" long enough'];

/** A value that fits a JSON schema. `known` gives, by a field's name, values that lead further than any text. */
export function validValue(schema, random: Random, known: Record<string, unknown[]>, name = ''): unknown {
  const again = (inner, innerName = name) => validValue(inner, random, known, innerName);
  if ('const' in schema || schema.enum) return random.pick(schema.enum ?? [schema.const]);
  if (schema.anyOf ?? schema.oneOf) return again(random.pick(schema.anyOf ?? schema.oneOf));
  if (Object.hasOwn(known, name) && schema.type !== 'object' && schema.type !== 'array' && random.chance(0.9))
    return random.pick(known[name]);
  const { minimum = 0, maximum = 100, minLength = 0, maxLength = 100, minItems = 0, maxItems = 9 } = schema;
  switch (schema.type) {
    case 'object': {
      const { properties = {}, required = [], propertyNames, additionalProperties } = schema;
      if (propertyNames)
        return Object.fromEntries(
          (propertyNames.enum ?? [again(propertyNames)]).map((key) => [key, again(additionalProperties)]),
        );
      const names = Object.keys(properties).filter((key) => required.includes(key) || random.chance(0.5));
      return Object.fromEntries(names.map((key) => [key, again(properties[key], key)]));
    }
    case 'array':
      return Array.from({ length: Math.min(maxItems, minItems + random.int(3)) }, (_, index) =>
        again(schema.prefixItems?.[index] ?? schema.items ?? {}),
      );
    case 'integer':
    case 'number':
      return random.pick(
        [minimum, maximum, 1, 1, 50].filter((value) => value >= minimum && value <= maximum),
      );
    case 'boolean':
      return random.chance(0.5);
    case 'null':
      return null;
    default: {
      const pattern = new RegExp(schema.pattern ?? '');
      const fitting = TEXTS.filter(
        (text) => text.length >= minLength && text.length <= maxLength && pattern.test(text),
      );
      return random.pick(fitting) ?? 'x';
    }
  }
}

/** The path to the value itself and to each part of it. */
export const placesIn = (value: unknown): string[][] => [
  [],
  ...Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, inner]) =>
    placesIn(inner).map((place) => [key, ...place]),
  ),
];

export const replaced = (value, [key, ...rest]: string[], odd: unknown) =>
  key === undefined
    ? odd
    : Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
        [key]: replaced(value[key], rest, odd),
      });
