import { metersBetween, type Position } from '@detention/core';
import { describe, expect, it } from 'vitest';
import zipcodes from 'zipcodes';
import { placeId } from '../../src/directory/place';
import { NOT_PORTS } from '../../src/directory/starter/not-ports';
import { pinStarterPlaces } from '../../src/directory/starter/pin-places';

describe('the starter directory', () => {
  const places = pinStarterPlaces();

  // After editing places.csv, run this file with --update to save the pins again.
  it('is saved as its sources give it', async () => {
    const lines = places.map((place) => JSON.stringify({ id: placeId(place), ...place }));
    await expect(`[\n${lines.join(',\n')}\n]\n`).toMatchFileSnapshot('../../src/directory/starter/pinned.json');
  });

  it('has ramps, ports and docks in most states, with approximate pins and no street address', () => {
    const count = (type: string) => places.filter((place) => place.type === type).length;
    expect(Math.min(count('ramp'), count('port'), count('dock'))).toBeGreaterThan(75);
    expect(new Set(places.map(({ state }) => state)).size).toBeGreaterThan(40);
    expect(places.filter((place) => !place.pinApproximate || place.address !== '')).toEqual([]);
  });

  it('hides each town that has no port, and no other', () => {
    const hidden = places.filter((place) => place.hidden).map(({ city, state }) => `${city} ${state}`);
    const listed = Object.entries(NOT_PORTS).flatMap(([state, towns]) => towns.map((town) => `${town} ${state}`));
    expect(hidden.sort()).toEqual(listed.sort());
    expect(hidden).toEqual(expect.arrayContaining(['Denver CO', 'Las Vegas NV', 'Damascus AR', 'Jacksonville OR']));
  });

  it('pins every place near the town that it names', () => {
    const strays = places.filter((place) => {
      const areas = zipcodes.lookupByName(place.city, place.state);
      const isNear = ({ latitude, longitude }: (typeof areas)[number]) =>
        metersBetween(place as Position, { lat: latitude, lng: longitude }) < 40_000;
      return areas.length > 0 && !areas.some(isNear);
    });
    expect(strays).toEqual([]);
  });
});
