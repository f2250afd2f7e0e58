import { expect, it } from 'vitest';
import { withArrival } from '../../src';

const after = (...ids: string[]) =>
  ids
    .map((id) => ({ id, atMs: 0, title: '', body: '' }))
    .reduce(withArrival, [])
    .map(({ id }) => id);

it('keeps the newest reminder of each stop', () => {
  expect(after('freeTimeOver:a', 'appointment:b', 'hourlyTotal:a:1')).toEqual(['appointment:b', 'hourlyTotal:a:1']);
});

it('keeps an unanswered prompt in view, whatever comes after it', () => {
  expect(after('logDeparted:a', 'hourlyTotal:a:1', 'hourlyTotal:a:2', 'appointment:b')).toEqual([
    'hourlyTotal:a:2',
    'appointment:b',
    'logDeparted:a',
  ]);
});
