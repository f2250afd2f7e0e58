import Papa from 'papaparse';
import { z } from 'zod';
import { OperatorError } from '../../operator-error';
import { columnFor, missingColumns, type Cells, type Column } from './columns';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 20;

export interface SourceRow {
  /** The row that a spreadsheet shows, or the feature's place in a GeoJSON file, from 1. */
  row: number;
  cells: Cells;
  problem?: string;
}

const tidy = (value: unknown): string =>
  typeof value === 'object'
    ? ''
    : `${value ?? ''}`
        .normalize()
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();

function toCells(columns: readonly (Column | undefined)[], values: readonly unknown[]): Cells {
  return Object.fromEntries(columns.flatMap((column, index) => (column ? [[column, tidy(values[index])]] : [])));
}

function checkColumns(columns: readonly (Column | undefined)[]): void {
  const missing = missingColumns(columns);
  if (missing.length > 0) {
    throw new OperatorError(`No column for ${missing.join(', ')}. A list needs name, city and state.`);
  }
  const repeated = columns.find((column, index) => column && columns.indexOf(column) !== index);
  if (repeated) throw new OperatorError(`Two columns could be the ${repeated}. Rename or remove one.`);
}

/** The separator and row that give the most known columns, so a title above the header does no harm. */
function findHeader(text: string): { delimiter: string; index: number; columns: (Column | undefined)[] } {
  const candidates = SEPARATORS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: HEADER_WITHIN_ROWS }).data.map((headings, index) => ({
      delimiter,
      index,
      columns: headings.map(columnFor),
    })),
  );
  const known = ({ columns }: (typeof candidates)[number]): number => columns.filter(Boolean).length;
  return candidates.sort((a, b) => known(b) - known(a))[0] ?? { delimiter: ',', index: 0, columns: [] };
}

function readCsv(text: string): SourceRow[] {
  const { delimiter, index: headerIndex, columns } = findHeader(text);
  checkColumns(columns);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  // After a stray quote, nobody can tell where the following rows begin.
  if (errors[0]) throw new OperatorError(`Row ${(errors[0].row ?? 0) + 1} has an unmatched quotation mark.`);
  return data.flatMap((values, index) => {
    if (index <= headerIndex || values.every((value) => value.trim() === '')) return [];
    const overflows = values.slice(columns.length).some((value) => value.trim() !== '');
    const problem = overflows
      ? `More cells than the header has. Put quotes around text with "${delimiter}".`
      : undefined;
    return { row: index + 1, cells: toCells(columns, values), problem };
  });
}

const featureCollectionSchema = z.object({
  features: z.array(
    z.object({
      properties: z.record(z.string(), z.unknown()).nullish(),
      geometry: z
        .object({ type: z.literal('Point'), coordinates: z.array(z.unknown()) })
        .nullable()
        .catch(null),
    }),
  ),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new OperatorError(`The file is not valid JSON: ${(error as Error).message}`);
  }
}

function readGeoJson(text: string): SourceRow[] {
  const collection = featureCollectionSchema.safeParse(parseJson(text));
  if (!collection.success) throw new OperatorError('The file is JSON, but not a GeoJSON FeatureCollection.');
  const rows = collection.data.features.map(({ properties, geometry }, index) => {
    const cells = toCells(Object.keys(properties ?? {}).map(columnFor), Object.values(properties ?? {}));
    // Columns come first, because some exports project the geometry into metres.
    const point = geometry && !cells.lat && !cells.lng ? toCells(['lng', 'lat'], geometry.coordinates) : {};
    return { row: index + 1, cells: { ...cells, ...point } };
  });
  checkColumns([...new Set(rows.flatMap(({ cells }) => Object.keys(cells) as Column[]))]);
  return rows;
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new OperatorError('The file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".');
  }
}

export function readRows(bytes: Uint8Array): SourceRow[] {
  const text = decode(bytes);
  return /^\s*[{[]/.test(text) ? readGeoJson(text) : readCsv(text.replace(/\r\n?/g, '\n'));
}
