import { createFacilitySearch, facilitySchema, indexPlaces } from '@detention/core';
import { expect, it } from 'vitest';
import starter from '../../src/directory/starter/pinned.json';

const search = createFacilitySearch(indexPlaces(starter.map((place) => facilitySchema.parse(place))));
const firstFor = (q: string) => search({ q }, 1).facilities.map(({ name, city }) => `${name}, ${city}`)[0];

it.each([
  ['Global 4', 'Union Pacific Global IV, Joliet'],
  ['UP Global', 'Union Pacific Global II, Northlake'],
  ['UP global 4 joliet', 'Union Pacific Global IV, Joliet'],
  ['NS 47th', 'Norfolk Southern 47th Street Yard, Chicago'],
  ['ns 47th st', 'Norfolk Southern 47th Street Yard, Chicago'],
  ['walmart dc', 'Walmart Distribution Center'],
  ['wal mart', 'Walmart Distribution Center'],
  ['Wal-Mart DC #6018 Searcy, AR', 'Walmart Distribution Center, Searcy'],
  ['wallmart searcy', 'Walmart Distribution Center, Searcy'],
  ['corwith yard', 'BNSF Corwith Intermodal Facility, Chicago'],
  ['corwtih depot', 'BNSF Corwith Intermodal Facility, Chicago'],
  ['LBCT', 'Long Beach Container Terminal (Pier E), Long Beach'],
  ['global four', 'Union Pacific Global IV, Joliet'],
  ['global4', 'Union Pacific Global IV, Joliet'],
  ['UP G4', 'Union Pacific Global IV, Joliet'],
  ['ns47th', 'Norfolk Southern 47th Street Yard, Chicago'],
  ['bnsf lpc', 'BNSF Logistics Park Chicago, Elwood'],
  ['UP DIT', 'Union Pacific Dallas Intermodal Terminal'],
  ['trapac la', 'TraPac Los Angeles'],
  ['port of philly', 'Port of Philadelphia'],
  ['walmart distribution ctr searcy', 'Walmart Distribution Center, Searcy'],
  ['port of jacksonville', 'Port of Jacksonville, Jacksonville'],
])('finds "%s" among the starter places', (q, place) => {
  expect(firstFor(q)).toContain(place);
});

it('has no port in Denver, Las Vegas or Oregon’s Jacksonville', () => {
  const ports = search({ type: 'port' }, 1_000).facilities.map(({ city, state }) => `${city} ${state}`);
  expect(ports).toContain('Jacksonville FL');
  expect(ports.filter((town) => /Denver|Las Vegas|Damascus|Jacksonville OR/.test(town))).toEqual([]);
});
