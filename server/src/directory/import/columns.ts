/** Our own column names first, then those of USDA FSIS's directory and BTS's NTAD lists, old and new. */
const ALIASES = {
  name: ['name', 'facility', 'facility_name', 'establishment_name'],
  address: ['address', 'street', 'street_address', 'term_address', 'term_addre'],
  city: ['city', 'town'],
  state: ['state'],
  type: ['type', 'facility_type'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
  approximate: ['approximate', 'pin_approximate'],
  terminal: ['terminal'],
  port: ['port'],
  railroad: ['rail_co', 'rail_compa', 'rail_company'],
  /** Only the Ro/Ro list has this, which tells its terminals from the rail list's. */
  portOperator: ['operated_by', 'operated_b'],
} as const;

export type Column = keyof typeof ALIASES;
/** A column that the file lacks is missing here; an empty cell is "". */
export type Cells = Partial<Record<Column, string>>;

const letters = (heading: string): string => heading.toLowerCase().replace(/[^a-z]/g, '');

const COLUMNS = new Map(
  Object.entries(ALIASES).flatMap(([column, aliases]) => aliases.map((alias) => [letters(alias), column as Column])),
);

export function columnFor(heading: string): Column | undefined {
  return COLUMNS.get(letters(heading));
}

export function missingColumns(columns: readonly (Column | undefined)[]): Column[] {
  const needed: Column[] = columns.includes('terminal') ? ['city', 'state'] : ['name', 'city', 'state'];
  if (columns.includes('lat') || columns.includes('lng')) needed.push('lat', 'lng');
  return needed.filter((column) => !columns.includes(column));
}
