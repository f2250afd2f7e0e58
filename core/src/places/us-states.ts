export const EASTERN = 'America/New_York';
export const CENTRAL = 'America/Chicago';
export const MOUNTAIN = 'America/Denver';
export const ARIZONA = 'America/Phoenix';
export const PACIFIC = 'America/Los_Angeles';
export const ALEUTIAN = 'America/Adak';

/** Each state and territory, with the zone that most of it keeps and, if it is split, the zone of the rest. */
export const US_STATES: Record<string, { name: string; timeZone: string; otherZone?: string }> = {
  AL: { name: 'Alabama', timeZone: CENTRAL, otherZone: EASTERN },
  AK: { name: 'Alaska', timeZone: 'America/Anchorage', otherZone: ALEUTIAN },
  AZ: { name: 'Arizona', timeZone: ARIZONA, otherZone: MOUNTAIN },
  AR: { name: 'Arkansas', timeZone: CENTRAL },
  CA: { name: 'California', timeZone: PACIFIC },
  CO: { name: 'Colorado', timeZone: MOUNTAIN },
  CT: { name: 'Connecticut', timeZone: EASTERN },
  DE: { name: 'Delaware', timeZone: EASTERN },
  DC: { name: 'District of Columbia', timeZone: EASTERN },
  FL: { name: 'Florida', timeZone: EASTERN, otherZone: CENTRAL },
  GA: { name: 'Georgia', timeZone: EASTERN },
  HI: { name: 'Hawaii', timeZone: 'Pacific/Honolulu' },
  ID: { name: 'Idaho', timeZone: MOUNTAIN, otherZone: PACIFIC },
  IL: { name: 'Illinois', timeZone: CENTRAL },
  IN: { name: 'Indiana', timeZone: EASTERN, otherZone: CENTRAL },
  IA: { name: 'Iowa', timeZone: CENTRAL },
  KS: { name: 'Kansas', timeZone: CENTRAL, otherZone: MOUNTAIN },
  KY: { name: 'Kentucky', timeZone: EASTERN, otherZone: CENTRAL },
  LA: { name: 'Louisiana', timeZone: CENTRAL },
  ME: { name: 'Maine', timeZone: EASTERN },
  MD: { name: 'Maryland', timeZone: EASTERN },
  MA: { name: 'Massachusetts', timeZone: EASTERN },
  MI: { name: 'Michigan', timeZone: EASTERN, otherZone: CENTRAL },
  MN: { name: 'Minnesota', timeZone: CENTRAL },
  MS: { name: 'Mississippi', timeZone: CENTRAL },
  MO: { name: 'Missouri', timeZone: CENTRAL },
  MT: { name: 'Montana', timeZone: MOUNTAIN },
  NE: { name: 'Nebraska', timeZone: CENTRAL, otherZone: MOUNTAIN },
  NV: { name: 'Nevada', timeZone: PACIFIC, otherZone: MOUNTAIN },
  NH: { name: 'New Hampshire', timeZone: EASTERN },
  NJ: { name: 'New Jersey', timeZone: EASTERN },
  NM: { name: 'New Mexico', timeZone: MOUNTAIN },
  NY: { name: 'New York', timeZone: EASTERN },
  NC: { name: 'North Carolina', timeZone: EASTERN },
  ND: { name: 'North Dakota', timeZone: CENTRAL, otherZone: MOUNTAIN },
  OH: { name: 'Ohio', timeZone: EASTERN },
  OK: { name: 'Oklahoma', timeZone: CENTRAL },
  OR: { name: 'Oregon', timeZone: PACIFIC, otherZone: MOUNTAIN },
  PA: { name: 'Pennsylvania', timeZone: EASTERN },
  RI: { name: 'Rhode Island', timeZone: EASTERN },
  SC: { name: 'South Carolina', timeZone: EASTERN },
  SD: { name: 'South Dakota', timeZone: CENTRAL, otherZone: MOUNTAIN },
  TN: { name: 'Tennessee', timeZone: CENTRAL, otherZone: EASTERN },
  TX: { name: 'Texas', timeZone: CENTRAL, otherZone: MOUNTAIN },
  UT: { name: 'Utah', timeZone: MOUNTAIN },
  VT: { name: 'Vermont', timeZone: EASTERN },
  VA: { name: 'Virginia', timeZone: EASTERN },
  WA: { name: 'Washington', timeZone: PACIFIC },
  WV: { name: 'West Virginia', timeZone: EASTERN },
  WI: { name: 'Wisconsin', timeZone: CENTRAL },
  WY: { name: 'Wyoming', timeZone: MOUNTAIN },
  AS: { name: 'American Samoa', timeZone: 'Pacific/Pago_Pago' },
  GU: { name: 'Guam', timeZone: 'Pacific/Guam' },
  MP: { name: 'Northern Mariana Islands', timeZone: 'Pacific/Guam' },
  PR: { name: 'Puerto Rico', timeZone: 'America/Puerto_Rico' },
  VI: { name: 'Virgin Islands', timeZone: 'America/Puerto_Rico' },
};

const CODES_BY_NAME = new Map(Object.entries(US_STATES).map(([code, { name }]) => [name.toUpperCase(), code]));

/** "illinois" and " il " both give "IL". Anything else comes back in capitals, for the schema to refuse. */
export function toStateCode(text: string): string {
  const typed = text.trim().toUpperCase();
  return CODES_BY_NAME.get(typed) ?? typed;
}
