import { expect, test } from 'vitest';
import { canonicalAddress, isAllowedAddress } from './address.ts';

test('case, spaces and a tag name the same account', () => {
  expect(canonicalAddress('  Min.Kim+health@Example.EDU ')).toBe('min.kim@example.edu');
});

test.each([
  'a',
  'a@',
  '@example.edu',
  '+x@example.edu',
  'a@b@example.edu',
  'a@example.edu,b@example.com',
  'a\n@example.edu',
])('%j is no address', (typed) => {
  expect(canonicalAddress(typed)).toBeUndefined();
});

test('only the exact domain is allowed', () => {
  const allowed = [
    'a@example.edu',
    'a@sub.example.edu',
    'a@notexample.edu',
    'a@example.edu.example.com',
  ].filter((address) => isAllowedAddress(address, ['example.edu']));
  expect(allowed).toEqual(['a@example.edu']);
});
