import { describe, expect, it } from 'vitest';
import { readPlaces } from '../../src/directory/import/read-places';

const read = (text: string) => readPlaces(Buffer.from(text));
const placesIn = (text: string) => read(text).places.map(({ place }) => place);
const geoJson = (...properties: object[]) =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: properties.map((each) => ({
      properties: each,
      geometry: { type: 'Point', coordinates: [-88.0817, 41.525] },
    })),
  });

const CAFE = {
  name: 'Café Foods, Inc.',
  address: '1 Dock Rd',
  city: 'Joliet',
  state: 'IL',
  type: 'dock',
  lat: 41.525,
  lng: -88.0817,
  pinApproximate: false,
  hidden: false,
};
const HEADER = 'name,address,city,state,type,lat,lng';
const ROW = '"Café Foods, Inc.",1 Dock Rd,Joliet,IL,dock,41.525,-88.0817';

describe('reading a list of facilities', () => {
  it.each(
    Object.entries({
      plain: `${HEADER}\n${ROW}`,
      'byte-order mark and CRLF': `\uFEFF${HEADER}\r\n${ROW}\r\n`,
      'semicolons and decimal commas': `sep=;\n${HEADER.replaceAll(',', ';')}\nCafé Foods, Inc.;1 Dock Rd;Joliet;IL;dock;41,525;-88,0817`,
      'exponents and a NUL': `${HEADER}\n"Café Foods, Inc.\0",1 Dock Rd,Joliet,IL,dock,4.1525E+01,-8.80817E+01`,
      tabs: `${HEADER.replaceAll(',', '\t')}\nCafé Foods, Inc.\t1 Dock Rd\tJoliet\tIL\tdock\t41.525\t-88.0817`,
      'title and empty rows': `Our docks; by city, state\n\n${HEADER}\n,,,,,,\n${ROW}\n\n`,
      'other case and spaces':
        ' Name ,ADDRESS,City,State,Type,Latitude,LONG\n"Café Foods, Inc.",1  Dock Rd , Joliet,illinois,Dock,41.525,-88.0817',
      FSIS: 'establishment_id,establishment_name,street,city,state,zip,latitude,longitude\n7,"Café Foods, Inc.",1 Dock Rd ,Joliet,IL,431,41.525,-88.0817',
      GeoJSON: geoJson({ name: CAFE.name, address: CAFE.address, city: 'Joliet', state: 'IL', lat: null }),
    }),
  )('gives the same place from %s', (_, text) => {
    expect(read(text)).toEqual({ places: [{ row: expect.any(Number), place: CAFE }], skipped: [] });
  });

  it('names NTAD terminals by their railroad or port, in the old and the new editions', () => {
    const where = { CITY: 'Joliet', STATE: 'IL', PORT: 'Port Example' };
    const lists = [
      geoJson({ ...where, TERMINAL: 'Joliet, IL', RAIL_COMPA: 'NS, ST', TERM_ADDRE: ' ' }),
      geoJson({ ...where, TERMINAL: 'Terminal', RAIL_CO: 'UP', OPERATED_B: ' ', TERM_ADDRE: '1 Pier' }),
      'TERMINAL,TERM_ADDRESS,CITY,STATE,PORT,RAIL_CO,LAT,LON\nEast Yard,,Joliet,IL,,UP,41.5,-88',
      'PORT,TERMINAL,OPERATED_BY,TERM_ADDRESS,CITY,STATE,RAIL_CO,LAT,LON\nPort Example,Pier 4,,2 Pier,Joliet,IL,UP,41.5,-88',
    ];
    expect(lists.flatMap(placesIn).map(({ name, type, address }) => [name, type, address])).toEqual([
      ['NS/ST Joliet, IL', 'ramp', ''],
      ['Port Example Terminal', 'port', '1 Pier'],
      ['UP East Yard', 'ramp', ''],
      ['Port Example Pier 4', 'port', '2 Pier'],
    ]);
  });

  it('reads a point whose numbers are text, and says when it has none', () => {
    const list = geoJson({ name: CAFE.name, address: CAFE.address, city: 'Joliet', state: 'IL' });
    expect(placesIn(list.replace('-88.0817,41.525', '"-88.0817","41.525"'))).toEqual([CAFE]);
    expect(read(list.replace('-88.0817', 'null')).skipped).toMatchObject([
      { reason: expect.stringContaining('lng ""') },
    ]);
  });

  it('skips a bad row with its number and the reason, and keeps the others', () => {
    const { places, skipped } = read(
      [
        'Title',
        HEADER,
        ',,Joliet,IL,,,',
        'A,,Toronto,ON,,,',
        'B,,Joliet,IL,barn,,',
        'C,,Joliet,IL,,41.5,88.1',
        'D,,Joliet,IL,,41.5,',
        'E, Inc.,,Joliet,IL,,41.5,-88.1',
        'Guam Cold,,Hagåtña,GU,,13.47,144.75',
        'No Pin,,Joliet,IL,,,',
      ].join('\n'),
    );
    expect(places.map(({ row, place }) => [row, place.lng])).toEqual([
      [9, 144.75],
      [10, null],
    ]);
    expect(skipped.map(({ row, reason }) => `${row} ${reason}`)).toEqual([
      '3 name "": Enter the facility name.',
      '4 state "ON": Enter a US state, like IL.',
      '5 type "barn": Use dock, ramp or port.',
      expect.stringMatching(/^6 .*needs a minus sign/),
      expect.stringMatching(/^7 lat "41.5", lng ""/),
      expect.stringMatching(/^8 More cells than the header/),
    ]);
  });

  it.each([
    ['', /No column for name, city, state/],
    ['name,city\nA,B', /No column for state/],
    ['name,city,state,lat\nA,B,IL,41', /No column for lng/],
    ['name,facility,city,state\nA,B,C,IL', /Two columns could be the name/],
    ['name,city,state\nA,B,IL\n"C,D,IL\nE,F,IL', /Row 3 has an unmatched quotation mark/],
    ['{"features": [', /not valid JSON/],
    ['{"type": "Point"}', /not a GeoJSON FeatureCollection/],
  ])('refuses %j and names the cause', (text, cause) => {
    expect(() => read(text)).toThrow(cause);
  });

  it('refuses another encoding, which would garble names', () => {
    expect(() => readPlaces(Buffer.from(`${HEADER}\n${ROW}`, 'latin1'))).toThrow(/save it as "CSV UTF-8"/);
  });
});
