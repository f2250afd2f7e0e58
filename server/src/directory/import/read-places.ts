import { parseCoordinates, toStateCode, type FacilityType, type Position, type Problem } from '@detention/core';
import { placeSchema, type Place } from '../place';
import type { Cells } from './columns';
import { readRows } from './read-rows';

export interface ListedPlace {
  row: number;
  place: Place;
}

export interface SkippedRow {
  row: number;
  name: string;
  reason: string;
}

export interface PlaceList {
  places: ListedPlace[];
  skipped: SkippedRow[];
}

const NO_VALUE = /^(|-|n\/?a|null|none)$/i;
const YES_OR_NO: Record<string, boolean> = {
  '': false,
  no: false,
  false: false,
  0: false,
  yes: true,
  true: true,
  1: true,
};

/** NTAD calls a place "Terminal 1" or "Buffalo, NY", which needs its port or railroad in front. */
function nameAndType({ name, terminal, port, railroad, portOperator }: Cells): { name: string; type: FacilityType } {
  if (name !== undefined || !terminal) return { name: name ?? '', type: 'dock' };
  const isPort = portOperator !== undefined || railroad === undefined;
  const owner = (isPort ? port : railroad?.replace(/, /g, '/')) ?? '';
  return { name: terminal.includes(owner) ? terminal : `${owner} ${terminal}`, type: isPort ? 'port' : 'ramp' };
}

/** Spreadsheets write "41,525" and "4.1525E+01". */
function plainNumber(cell: string): string {
  const text = cell.replace(',', '.');
  return /^[+-]?[\d.]+e[+-]?\d+$/i.test(text) ? String(Number(text)) : text;
}

function pinOf({ lat = '', lng = '' }: Cells): Position | Problem | null {
  if (NO_VALUE.test(lat) && NO_VALUE.test(lng)) return null;
  return parseCoordinates(`${plainNumber(lat)} ; ${plainNumber(lng)}`);
}

/** The place, or the reason why the row gives none. */
function toPlace(cells: Cells): Place | string {
  const pin = pinOf(cells);
  if (pin && 'message' in pin) return `lat "${cells.lat}", lng "${cells.lng}": ${pin.message}`;
  const { name, type } = nameAndType(cells);
  const parsed = placeSchema.safeParse({
    name,
    address: cells.address,
    city: cells.city ?? '',
    state: toStateCode(cells.state ?? ''),
    type: cells.type?.toLowerCase() || type,
    ...pin,
    pinApproximate: YES_OR_NO[cells.approximate?.toLowerCase() ?? ''] ?? cells.approximate,
  });
  if (parsed.success) return parsed.data;
  const [field, message] = [parsed.error.issues[0]?.path[0], parsed.error.issues[0]?.message];
  if (field === 'pinApproximate') return `approximate "${cells.approximate}": Use yes or no.`;
  if (field === 'type') return `type "${cells.type}": Use dock, ramp or port.`;
  return `${String(field)} "${cells[field as keyof Cells]?.slice(0, 40) ?? ''}": ${message}`;
}

export function readPlaces(bytes: Uint8Array): PlaceList {
  const list: PlaceList = { places: [], skipped: [] };
  for (const { row, cells, problem } of readRows(bytes)) {
    const place = problem ?? toPlace(cells);
    if (typeof place !== 'string') list.places.push({ row, place });
    else list.skipped.push({ row, name: nameAndType(cells).name.slice(0, 60), reason: place });
  }
  return list;
}
