import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { nameKey, toStateCode, US_STATES, type Position } from '@detention/core';
import Papa from 'papaparse';
import zipcodes from 'zipcodes';
import { placeKey, placeSchema, type Place } from '../place';
import { NOT_PORTS } from './not-ports';

interface SeaPort {
  name: string;
  province?: string;
  coordinates?: [lng: number, lat: number];
}

const mean = (values: number[]): number => Number((values.reduce((a, b) => a + b) / values.length).toFixed(3));

function centreOf(city: string, state: string, zip?: string): Position {
  const areas = zipcodes
    .lookupByState(state)
    .filter((area) => (zip ? area.zip === zip : nameKey(area.city) === nameKey(city)));
  if (areas.length === 0) throw new Error(`The gazetteer lacks ${city}, ${state} ${zip ?? ''}`);
  return { lat: mean(areas.map(({ latitude }) => latitude)), lng: mean(areas.map(({ longitude }) => longitude)) };
}

function listedPlaces(): object[] {
  const csv = readFileSync(new URL('places.csv', import.meta.url), 'utf8');
  const rows = Papa.parse<{ city: string; state: string; zip: string }>(csv, { header: true, skipEmptyLines: true });
  return rows.data.map((row) => ({ ...row, ...centreOf(row.city, row.state, row.zip) }));
}

function seaPorts(): object[] {
  const ports: Record<string, SeaPort> = createRequire(import.meta.url)('sea-ports').JSON;
  return Object.entries(ports).flatMap(([code, { name, province = '', coordinates }]) => {
    const country = code.slice(0, 2);
    // A territory has its own country code, but so do countries that share their letters with a state.
    const state = country === 'US' ? toStateCode(province) : /^(AS|GU|MP|PR|VI)$/.exec(country)?.[0];
    if (!state || !(state in US_STATES) || name.endsWith(' Apt')) return [];
    const city = name.replace(/[/,].*/, '');
    const pin = coordinates ? { lng: mean([coordinates[0]]), lat: mean([coordinates[1]]) } : centreOf(city, state);
    // Hidden and not left out, because a stop may name it: also one that a phone restores to a new server.
    const hidden = NOT_PORTS[state]?.includes(city);
    return { name: city.startsWith('Port ') ? city : `Port of ${city}`, city, state, type: 'port', hidden, ...pin };
  });
}

/** The starter list and the US ports of `sea-ports`, pinned. The server reads only the saved result. */
export function pinStarterPlaces(): Place[] {
  const places = [...listedPlaces(), ...seaPorts()].map((place) =>
    placeSchema.parse({ ...place, pinApproximate: true }),
  );
  return [...new Map(places.map((place) => [placeKey(place), place])).values()];
}
