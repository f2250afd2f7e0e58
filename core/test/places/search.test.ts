import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createFacilitySearch,
  indexPlaces,
  metersBetween,
  packIndexes,
  unpackIndexes,
  type Facility,
  type FacilityOrder,
} from '../../src';
import { aFacility, JOLIET } from '../builders';

const matchOver = (facilities: Facility[], order?: FacilityOrder) =>
  createFacilitySearch(unpackIndexes(packIndexes(indexPlaces(facilities))), order);
const searchOver = (facilities: Facility[], order?: FacilityOrder) => (query: object, limit: number) =>
  matchOver(facilities, order)(query, limit).facilities;

const PLACES = [
  aFacility({
    name: 'Cargill Meat',
    address: '3201 Trail St',
    city: 'Dodge City',
    state: 'KS',
    lat: 37.75,
    lng: -100.02,
  }),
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
    ['dc s', ['O’Reilly DC', 'Wal-Mart DC']],
    ['w', ['Wal-Mart DC']],
    ['3201 trail street', ['Cargill Meat']],
    ['union pacific global 4', ['UP Global IV']],
    ['oreilly distribution center', ['O’Reilly DC']],
  ])('finds %s', (q, expected) => {
    expect(names(searchOver(PLACES)({ q }, 10))).toEqual(expected);
  });

  it.each([
    ['cargil meet', 'Cargill Meat'],
    ['cagrill', 'Cargill Meat'],
    ['carrgill', 'Cargill Meat'],
    ['crgill', 'Cargill Meat'],
    ['walmart dc gate 7', 'Wal-Mart DC'],
  ])('offers the closest place for %s, and says that it is only near', (q, name) => {
    expect(matchOver(PLACES)({ q }, 10)).toMatchObject({ facilities: [{ name }], isNear: true });
  });

  it('puts a place that has a typed letter as a word before one that it only starts', () => {
    const piers = ['Pier East', 'Pier West E'].map((name) => aFacility({ name, address: '' }));
    expect(names(searchOver(piers)({ q: 'pier e' }, 10))).toEqual(['Pier West E', 'Pier East']);
  });

  it('holds near matches to the filters', () => {
    expect(names(searchOver(PLACES)({ q: 'joliet stockton', type: 'dock' }, 10))).toEqual(['O’Reilly DC']);
  });

  it('knows only the newest version of a place, and none that is hidden', () => {
    const changed = [
      { ...PLACES[0], name: 'Excel Beef' },
      { ...PLACES[1], hidden: true },
    ];
    const search = createFacilitySearch([...indexPlaces(PLACES), ...indexPlaces(changed)]);
    expect(['cargill', 'walmart', 'dodge'].map((q) => search({ q }, 10).facilities)).toEqual([[], [], [changed[0]]]);
    expect(search({}, 10).facilities).toHaveLength(4);
  });

  it('finds the last of more places than one index holds', () => {
    const many = Array.from({ length: 5_002 }, (_, n) => ({ ...PLACES[0], id: `${n}`, name: `Plant ${n}` }));
    expect(searchOver(many)({ q: 'plant 5001' }, 10)).toEqual([many[5_001]]);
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

  const word = fc.stringMatching(/^[bjq]{3,5}$/);
  const place = fc
    .record({
      name: fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' ')),
      city: word,
      lat: fc.double({ min: 25, max: 49, noNaN: true }),
      lng: fc.double({ min: -124, max: -67, noNaN: true }),
    })
    .map(aFacility);

  it('gives every place in which each typed word starts a word, nearest first', () => {
    fc.assert(
      fc.property(fc.array(place), fc.array(word, { maxLength: 3 }), fc.nat(12), (places, typed, limit) => {
        const matches = places.filter(({ name, city }) =>
          typed.every((start) => [...name.split(' '), city].some((each) => each.startsWith(start))),
        );
        const distances = (list: Facility[]) => list.map((each) => metersBetween(JOLIET, each as typeof JOLIET));
        fc.pre(matches.length > 0);
        const search = searchOver(places, { near: JOLIET });
        const found = search({ q: typed.join(' ') }, 100);
        expect(found).toEqual(expect.arrayContaining(matches));
        expect(distances(found)).toEqual(distances(found).sort((a, b) => a - b));
        expect(search({ q: typed.join(' ') }, limit)).toEqual(found.slice(0, limit));
      }),
    );
  });

  it('answers each keystroke as it would with nothing typed before', () => {
    fc.assert(
      fc.property(fc.array(place), fc.stringMatching(/^[bjqz ]{1,14}$/), (places, typed) => {
        const search = matchOver(places);
        for (let length = 0; length <= typed.length; length++) {
          const query = { q: typed.slice(0, length) };
          expect(search(query, 5)).toEqual(matchOver(places)(query, 5));
        }
      }),
      { numRuns: 30 },
    );
  });

  it('finds any place by its own name, whatever is in it', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 20 }), (name) => {
        const facility = { ...aFacility(), name };
        expect(searchOver([...PLACES, facility])({ q: name }, 10)).toContainEqual(facility);
      }),
    );
  });
});
