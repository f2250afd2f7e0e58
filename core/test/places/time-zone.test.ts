import { find } from 'geo-tz/all';
import { expect, test } from 'vitest';
import zipcodes from 'zipcodes';
import { isNearState, timeZoneAt, timeZoneIn, US_STATES, utcOffsetMs, ZONE_NAMES, zonesOfState } from '../../src';

test.each([
  ['Williston', 'ND', 48.1468, -103.6199, 'America/Chicago'],
  ['Dickinson', 'ND', 46.8792, -102.7896, 'America/Denver'],
  ['Houlton', 'ME', 46.1262, -67.8403, 'America/New_York'],
  ['Pago Pago', 'AS', -14.27, -170.7, 'Pacific/Pago_Pago'],
  ['El Paso', 'TX', 31.76, -106.48, 'America/Denver'],
  ['Laredo', 'TX', 27.5, -99.5, 'America/Chicago'],
  ['Nogales', 'AZ', 31.34, -110.94, 'America/Phoenix'],
  ['Gary', 'IN', 41.6, -87.34, 'America/Chicago'],
  ['Adak', 'AK', 51.87, -176.63, 'America/Adak'],
  ['Dutch Harbor', 'AK', 53.89, -166.54, 'America/Anchorage'],
])('%s, %s has its zone, with or without its state', (_city, state, lat, lng, zone) => {
  expect([timeZoneIn(state, { lat, lng }), timeZoneAt({ lat, lng })]).toEqual([zone, zone]);
});

test('a place far from its state is told from one just over the line', () => {
  const [denver, gary] = [
    { lat: 39.74, lng: -104.99 },
    { lat: 41.6, lng: -87.34 },
  ];
  expect([isNearState(denver, 'IL'), isNearState(gary, 'IL'), timeZoneAt({ lat: 53.5, lng: -113.5 })]).toEqual([
    false,
    true,
    null,
  ]);
});

test('at most 20 ZIP centres get another clock than the exact map gives, none in a state with one zone', () => {
  const clocks = new Map<string, string>();
  const clockOf = (zone: string) => {
    if (!clocks.has(zone)) clocks.set(zone, [0, 6].map((month) => utcOffsetMs(Date.UTC(2027, month, 15), zone)).join());
    return clocks.get(zone);
  };
  const listed = Object.values(zipcodes.codes)
    .filter(({ country, state }) => country === 'US' && state in US_STATES)
    .map(({ zip, state, latitude: lat, longitude: lng }) => ({ zip, state, lat, lng }));
  const centres = listed.filter((centre) => isNearState(centre, centre.state));
  const wrongBy = (zoneOf) =>
    centres.filter(
      (centre) =>
        !find(centre.lat, centre.lng)
          .map(clockOf)
          .includes(clockOf(zoneOf(centre))),
    );
  const wrong = wrongBy((centre) => timeZoneIn(centre.state, centre));
  const wrongWithoutState = wrongBy(timeZoneAt);
  console.info(
    `Of ${centres.length} ZIP centres, ${wrong.length} are wrong, and ${wrongWithoutState.length} with no state given`,
  );

  // The list puts one New York ZIP in Asia, and Wake Island in Hawaii.
  expect(listed.length - centres.length).toBe(2);
  expect(Math.max(wrong.length, wrongWithoutState.length)).toBeLessThanOrEqual(20);
  expect(wrong.filter(({ state }) => zonesOfState(state).length === 1)).toEqual([]);
  expect(
    Object.keys(US_STATES)
      .flatMap(zonesOfState)
      .filter((zone) => !ZONE_NAMES[zone]),
  ).toEqual([]);
}, 60_000);
