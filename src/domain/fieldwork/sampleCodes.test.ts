import fc from 'fast-check';

import { allocateNumbers } from './sampleCodes';

function buildBlock(firstSequence: number, unusedCount = 50) {
  const endSequence = firstSequence + 49;
  const nextSequence = endSequence - unusedCount + 1;
  return { firstSequence, nextSequence, lastSequence: endSequence, endSequence, overflowCount: 0 };
}

const listTexts = (...args: Parameters<typeof allocateNumbers>) =>
  allocateNumbers(...args).numbers.map((number) => number.text);

test('numbers continue in the next block', () => {
  expect(listTexts([buildBlock(1, 1), buildBlock(101)], 2, false)).toEqual(['0050', '0101']);
});

test('the sequence grows to five digits after 9999', () => {
  expect(listTexts([buildBlock(9951, 2)], 2, false)).toEqual(['9999', '10000']);
});

test('a counter extends the last number once every block is used', () => {
  expect(listTexts([buildBlock(1, 0), buildBlock(101, 1)], 3, false)).toEqual([
    '0150',
    '0150-1',
    '0150-2',
  ]);
});

test('no mix of allocations from both ends repeats a number', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.integer({ min: 1, max: 40 }), fc.boolean())), (requests) => {
      let blocks = [buildBlock(1), buildBlock(151)];
      const texts = requests.flatMap(([count, isFromEnd]) => {
        const allocation = allocateNumbers(blocks, count, isFromEnd);
        blocks = allocation.blocks;
        return allocation.numbers.map((number) => number.text);
      });
      expect(new Set(texts).size).toBe(requests.reduce((sum, [count]) => sum + count, 0));
    }),
  );
});
