import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatCoordinates, googleMapsUrl, parseCoordinates } from '../../src';

describe('pasted coordinates', () => {
  it.each([
    '41.525, -88.0817',
    ' 41.525,-88.0817\n',
    '41.525\t-88.0817',
    '(41.5250000, -88.0817000)',
    '+41.525 −88.0817',
    '-88.0817, 41.525',
    '41,525; -88,0817',
    '41,525, -88,0817',
    'Lat: 41.525 Long: -88.0817',
    '41.52500° N, 88.08170° W',
    '41.525N 88.0817W',
    '88.0817 w 41.525 n',
    `41°31'30.0"N 88°04'54.12"W`,
    '41°31′30″N, 88°4′54.12″W',
    'N41 31.500 W088 04.902',
    'geo:41.525,-88.0817?z=17',
    'https://www.google.com/maps/@41.525,-88.0817,17z',
    'https://www.google.com/maps/place/Gate/@41.6,-88.2,12z/data=!3m1!8m2!3d41.525!4d-88.0817!16s',
    'https://www.google.com/maps/search/?api=1&query=41.525%2C-88.0817',
    'https://www.google.com/maps/search/41.525,+-88.0817?entry=tts',
    'Gate https://maps.apple.com/?ll=41.525,-88.0817&q=Dropped%20Pin',
  ])('reads %s', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 41.525, lng: -88.0817 });
  });

  it('reads Guam, east of Greenwich, and Samoa, south of the equator', () => {
    expect(parseCoordinates('13.46, 144.67')).toEqual({ lat: 13.46, lng: 144.67 });
    expect(parseCoordinates('14.27 S 170.69 W')).toEqual({ lat: -14.27, lng: -170.69 });
  });

  it.each([
    ['41.525, 88.0817', /needs a minus sign/],
    ['0, 0', /outside the US\.$/],
    ['https://maps.app.goo.gl/AbC123', /link holds no coordinates/],
    ['41.525', /like 41/],
    ['41 75 00 N 88 04 54 W', /like 41/],
    ['100 Main St 60431', /like 41/],
  ])('says what is wrong with %s', (text, message) => {
    expect(parseCoordinates(text)).toMatchObject({ message: expect.stringMatching(message) });
  });

  it('reads back whatever the app prints', () => {
    const degrees = (min: number, max: number) => fc.integer({ min: min * 1e5, max: max * 1e5 }).map((n) => n / 1e5);
    fc.assert(
      fc.property(fc.record({ lat: degrees(18, 71), lng: degrees(-179, -65) }), (position) => {
        expect(parseCoordinates(formatCoordinates(position))).toEqual(position);
        expect(parseCoordinates(googleMapsUrl(position))).toEqual(position);
      }),
    );
  });
});
