const EASTERN = 'America/New_York';
const CENTRAL = 'America/Chicago';
const MOUNTAIN = 'America/Denver';
const PACIFIC = 'America/Los_Angeles';

/** Each state and territory, with the zone that most of it keeps. */
export const US_STATES: Record<string, { name: string; timeZone: string }> = {
  AL: { name: 'Alabama', timeZone: CENTRAL },
  AK: { name: 'Alaska', timeZone: 'America/Anchorage' },
  AZ: { name: 'Arizona', timeZone: 'America/Phoenix' },
  AR: { name: 'Arkansas', timeZone: CENTRAL },
  CA: { name: 'California', timeZone: PACIFIC },
  CO: { name: 'Colorado', timeZone: MOUNTAIN },
  CT: { name: 'Connecticut', timeZone: EASTERN },
  DE: { name: 'Delaware', timeZone: EASTERN },
  DC: { name: 'District of Columbia', timeZone: EASTERN },
  FL: { name: 'Florida', timeZone: EASTERN },
  GA: { name: 'Georgia', timeZone: EASTERN },
  HI: { name: 'Hawaii', timeZone: 'Pacific/Honolulu' },
  ID: { name: 'Idaho', timeZone: MOUNTAIN },
  IL: { name: 'Illinois', timeZone: CENTRAL },
  IN: { name: 'Indiana', timeZone: EASTERN },
  IA: { name: 'Iowa', timeZone: CENTRAL },
  KS: { name: 'Kansas', timeZone: CENTRAL },
  KY: { name: 'Kentucky', timeZone: EASTERN },
  LA: { name: 'Louisiana', timeZone: CENTRAL },
  ME: { name: 'Maine', timeZone: EASTERN },
  MD: { name: 'Maryland', timeZone: EASTERN },
  MA: { name: 'Massachusetts', timeZone: EASTERN },
  MI: { name: 'Michigan', timeZone: EASTERN },
  MN: { name: 'Minnesota', timeZone: CENTRAL },
  MS: { name: 'Mississippi', timeZone: CENTRAL },
  MO: { name: 'Missouri', timeZone: CENTRAL },
  MT: { name: 'Montana', timeZone: MOUNTAIN },
  NE: { name: 'Nebraska', timeZone: CENTRAL },
  NV: { name: 'Nevada', timeZone: PACIFIC },
  NH: { name: 'New Hampshire', timeZone: EASTERN },
  NJ: { name: 'New Jersey', timeZone: EASTERN },
  NM: { name: 'New Mexico', timeZone: MOUNTAIN },
  NY: { name: 'New York', timeZone: EASTERN },
  NC: { name: 'North Carolina', timeZone: EASTERN },
  ND: { name: 'North Dakota', timeZone: CENTRAL },
  OH: { name: 'Ohio', timeZone: EASTERN },
  OK: { name: 'Oklahoma', timeZone: CENTRAL },
  OR: { name: 'Oregon', timeZone: PACIFIC },
  PA: { name: 'Pennsylvania', timeZone: EASTERN },
  RI: { name: 'Rhode Island', timeZone: EASTERN },
  SC: { name: 'South Carolina', timeZone: EASTERN },
  SD: { name: 'South Dakota', timeZone: CENTRAL },
  TN: { name: 'Tennessee', timeZone: CENTRAL },
  TX: { name: 'Texas', timeZone: CENTRAL },
  UT: { name: 'Utah', timeZone: MOUNTAIN },
  VT: { name: 'Vermont', timeZone: EASTERN },
  VA: { name: 'Virginia', timeZone: EASTERN },
  WA: { name: 'Washington', timeZone: PACIFIC },
  WV: { name: 'West Virginia', timeZone: EASTERN },
  WI: { name: 'Wisconsin', timeZone: CENTRAL },
  WY: { name: 'Wyoming', timeZone: MOUNTAIN },
  AS: { name: 'American Samoa', timeZone: 'Pacific/Pago_Pago' },
  GU: { name: 'Guam', timeZone: 'Pacific/Guam' },
  MP: { name: 'Northern Mariana Islands', timeZone: 'Pacific/Saipan' },
  PR: { name: 'Puerto Rico', timeZone: 'America/Puerto_Rico' },
  VI: { name: 'Virgin Islands', timeZone: 'America/St_Thomas' },
};

const CODES_BY_NAME = new Map(Object.entries(US_STATES).map(([code, { name }]) => [name.toUpperCase(), code]));

/** "illinois" and " il " both give "IL". Anything else comes back in capitals, for the schema to refuse. */
export function toStateCode(text: string): string {
  const typed = text.trim().toUpperCase();
  return CODES_BY_NAME.get(typed) ?? typed;
}
