import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FIRST_VERSIONS, mergeWrite, RECORD_TYPES, revise } from '../src';
import { aStop } from './builders';

const first = aStop({ versions: FIRST_VERSIONS });
const merge = (writes) =>
  writes.reduce((stored, write) => mergeWrite(stored, write, RECORD_TYPES.stop.editable), first);

test('two phones that change different fields both keep their change', () => {
  const merged = merge([revise(first, { loadNo: 'A' }, 20), revise(first, { freeMin: 60 }, 10)]);
  expect(merged).toMatchObject({ loadNo: 'A', freeMin: 60 });
});

test('a phone whose clock is behind still overrides what it has seen', () => {
  const seen = revise(first, { loadNo: 'A' }, 5_000);
  expect(merge([seen, revise(seen, { loadNo: 'B' }, 10)]).loadNo).toBe('B');
});

test('the editable fields follow from the schemas', () => {
  expect(RECORD_TYPES.rating.editable).toEqual(['targetId', 'stars', 'comment']);
  expect(RECORD_TYPES.pin.editable).toEqual([]);
  expect(RECORD_TYPES.stamp.editable).toContain('at');
  for (const field of ['id', 'stopId', 'lat', 'originalAt']) expect(RECORD_TYPES.stamp.editable).not.toContain(field);
});

test('writes give one result in any order, however often repeated', () => {
  const changes = fc.array(fc.record({ loadNo: fc.string(), freeMin: fc.nat(600) }, { requiredKeys: [] }), {
    minLength: 1,
  });
  const schedules = changes
    .map((list) => list.map((change, index) => revise(first, change, index + 1)))
    .chain((writes) =>
      fc.tuple(fc.constant(writes), fc.shuffledSubarray([...writes, ...writes], { minLength: writes.length * 2 })),
    );
  fc.assert(fc.property(schedules, ([writes, shuffled]) => void expect(merge(shuffled)).toEqual(merge(writes))));
});
