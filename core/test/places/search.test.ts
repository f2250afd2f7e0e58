import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createFacilitySearch, directoryEntry, metersBetween, type Facility, type FacilityOrder } from '../../src';
import { aFacility, JOLIET } from '../builders';

const searchOver = (facilities: Facility[], order?: FacilityOrder) =>
  createFacilitySearch(facilities.map(directoryEntry), order);

const PLACES = [
  aFacility({ name: 'Cargill Meat', city: 'Dodge City', state: 'KS', lat: 37.75, lng: -100.02 }),
  aFacility({ name: 'Wal-Mart DC', city: 'St. Louis', state: 'MO', lat: 38.63, lng: -90.2 }),
  aFacility({ name: 'Port of Mayagüez', city: 'Mayagüez', state: 'PR', type: 'port', lat: 18.2, lng: -67.15 }),
  aFacility({ name: 'UP Global IV', city: 'Joliet', state: 'IL', type: 'ramp' }),
  aFacility({ name: 'O’Reilly DC', city: 'Stockton', state: 'CA', lat: null, lng: null }),
];
const names = (facilities: Facility[]) => facilities.map(({ name }) => name);

describe('facility search', () => {
  it.each([
    ['CARG', ['Cargill Meat']],
    ['walmart', ['Wal-Mart DC']],
    ['wal-mart', ['Wal-Mart DC']],
    ['wal mart saint louis', ['Wal-Mart DC']],
    ['mayaguez', ['Port of Mayagüez']],
    ['MAYAGÜEZ', ['Port of Mayagüez']],
    ['Joliet, IL', ['UP Global IV']],
    ['illinois ramp', ['UP Global IV']],
    ["o'reilly", ['O’Reilly DC']],
    ['ca', ['O’Reilly DC', 'Cargill Meat']],
    ['gill', []],
    ['joliet port', []],
  ])('finds %s', (q, expected) => {
    expect(names(searchOver(PLACES)({ q }, 10))).toEqual(expected);
  });

  it('filters by state and type', () => {
    expect(names(searchOver(PLACES)({ q: 'dc', state: 'MO' }, 10))).toEqual(['Wal-Mart DC']);
    expect(names(searchOver(PLACES)({ type: 'port' }, 10))).toEqual(['Port of Mayagüez']);
  });

  it('puts recent places first, then the nearest, then those with no pin', () => {
    const search = searchOver(PLACES, { firstIds: ['gone', PLACES[2].id], near: JOLIET });
    expect(names(search({}, 10))).toEqual([
      'Port of Mayagüez',
      'UP Global IV',
      'Wal-Mart DC',
      'Cargill Meat',
      'O’Reilly DC',
    ]);
  });

  const word = fc.stringMatching(/^[bjq]{1,4}$/);
  const place = fc
    .record({
      name: fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' ')),
      city: word,
      lat: fc.double({ min: 25, max: 49, noNaN: true }),
      lng: fc.double({ min: -124, max: -67, noNaN: true }),
    })
    .map(aFacility);

  it('gives the nearest of the places in which every typed word starts a word', () => {
    fc.assert(
      fc.property(fc.array(place), fc.array(word, { maxLength: 3 }), fc.nat(12), (places, typed, limit) => {
        const matches = places.filter(({ name, city }) =>
          typed.every((start) => [...name.split(' '), city].some((each) => each.startsWith(start))),
        );
        const distances = (list: Facility[]) => list.map((each) => metersBetween(JOLIET, each as typeof JOLIET));
        const found = searchOver(places, { near: JOLIET })({ q: typed.join(' ') }, limit);
        expect(matches).toEqual(expect.arrayContaining(found));
        expect(distances(found)).toEqual(
          distances(matches)
            .sort((a, b) => a - b)
            .slice(0, limit),
        );
      }),
    );
  });

  it('finds any place by its own name, whatever is in it', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 20 }), (name) => {
        const facility = { ...aFacility(), name };
        expect(searchOver([...PLACES, facility])({ q: name }, 10)).toContain(facility);
      }),
    );
  });
});
