import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseAmount, parseDecimal, roundTo } from './numbers.ts';

test('a decimal comma and a decimal point read the same', () => {
  fc.assert(
    fc.property(fc.nat(999), fc.nat(99), (whole, part) => {
      expect(parseDecimal(` ${whole},${part} `)).toBe(Number(`${whole}.${part}`));
    }),
  );
  expect(parseDecimal('７２.５')).toBe(72.5);
});

test.each(['72abc', '', ' ', '1e3', '1e+999', '0x10', '1.2.3', '1,2,3', 'Infinity', '.'])(
  '%j is not a number',
  (typed) => {
    expect(parseDecimal(typed)).toBeUndefined();
  },
);

test('rounding follows the written digits', () => {
  expect([roundTo(1.005, 2), roundTo(99.5, 0), roundTo(-2.5, 0), roundTo(5.649, 1)]).toEqual([
    1.01, 100, -3, 5.6,
  ]);
});

test('an amount may group its thousands', () => {
  expect(['2,500', '1 250', '-12,000.5', '2,5', '0,125', '2.500', '2,50,0'].map(parseAmount)).toEqual([
    2500,
    1250,
    -12000.5,
    2.5,
    0.125,
    2.5,
    undefined,
  ]);
});
