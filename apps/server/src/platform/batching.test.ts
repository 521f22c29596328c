import { expect, test } from 'vitest';
import { batched } from './batching.ts';

test('concurrent calls share a run, and one that spoils it fails alone', async () => {
  const runs = [];
  const invert = batched(
    async (numbers: number[]) => {
      runs.push(numbers);
      if (numbers.includes(0)) throw new RangeError('zero');
      return numbers.map((number) => 1 / number);
    },
    { maxWeight: 3, atOnce: 2, retriesAlone: () => true },
  );
  const answers = await Promise.all(
    [1, 0, 4, 5].map((number) => invert(number).catch(({ message }) => message)),
  );
  expect(answers).toEqual([1, 'zero', 0.25, 0.2]);
  expect(runs[0]).toEqual([1, 0, 4]);
});
