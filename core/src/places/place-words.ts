import type { Broker, Facility, FacilityType } from '../models';
import { foldText, nameKey, searchWords } from '../text/words';
import { US_STATES } from './us-states';

/** What drivers and rate confirmations write for one another. Either one finds the other. */
const SAME_MEANING = [
  ['up', 'uprr', 'union pacific'],
  ['ns', 'norfolk southern'],
  ['cn', 'canadian national'],
  ['bnsf', 'burlington northern'],
  ['cpkc', 'canadian pacific', 'kcs'],
  ['dc', 'distribution center'],
  ['rdc', 'regional distribution center'],
  ['fc', 'fulfillment center'],
  ['ctr', 'center', 'centre'],
  ['whse', 'warehouse'],
  ['intl', 'international'],
  ['mfg', 'manufacturing'],
  ['rd', 'road'],
  ['ave', 'avenue'],
  ['blvd', 'boulevard'],
  ['hwy', 'highway'],
  ['pkwy', 'parkway'],
  ['1', 'i', 'one'],
  ['2', 'ii', 'two'],
  ['3', 'iii', 'three'],
  ['4', 'iv', 'four'],
];
const CITY_NICKNAMES = new Map([
  ['jacksonville fl', 'jax'],
  ['kansas city ks', 'kc'],
  ['kansas city mo', 'kc'],
  ['los angeles ca', 'la'],
  ['new orleans la', 'nola'],
  ['new york ny', 'nyc'],
  ['oklahoma city ok', 'okc'],
  ['philadelphia pa', 'philly'],
  ['salt lake city ut', 'slc'],
]);
const PHRASES = SAME_MEANING.flat();
// A lookahead, so that "regional distribution center" is found as a distribution center too.
const KNOWN_PHRASE = new RegExp(`\\b(?=(${PHRASES.join('|')})\\b)`, 'g');
const MEANINGS = new Map(SAME_MEANING.flatMap((group) => group.map((phrase) => [phrase, group.join(' ')] as const)));

const TYPE_WORDS: Record<FacilityType, string> = {
  dock: 'dock',
  ramp: 'ramp rail yard intermodal terminal',
  port: 'port terminal',
};

/** Every word that finds a place. */
export function placeWords({ name, address, city, state, type }: Facility): string[] {
  const own = searchWords(`${name} ${address.replace(/\bst\b/i, 'st street')}`);
  const synonyms = [...own.matchAll(KNOWN_PHRASE)].map(([, phrase = '']) => MEANINGS.get(phrase));
  const [first = '', second = ''] = foldText(name).split(' ');
  const nickname = CITY_NICKNAMES.get(`${city} ${state}`.toLowerCase()) ?? '';
  const town = searchWords(`${city} ${nickname} ${state} ${US_STATES[state]?.name ?? ''}`);
  // "Wal Mart" is also typed as one word.
  return `${own} ${first}${second} ${synonyms.join(' ')}${town} ${TYPE_WORDS[type]}`.split(' ').filter(Boolean);
}

/** "lbct" for Long Beach Container Terminal (Pier E). None where they would be too few to mean anything. */
function initialsOf(name: string, skipped = 0): string[] {
  const words = foldText(name.replace(/\(.*/, '')).split(' ').slice(skipped);
  return words.length < 3 ? [] : [words.map(([initial]) => initial).join('')];
}

/** A ramp's name starts with a word or two for its railroad, which its initials leave out: "BNSF LPC", "UP DIT". */
export function placeInitials({ name, type }: Facility): string[] {
  return (type === 'ramp' ? [0, 1, 2] : [0]).flatMap((skipped) => initialsOf(name, skipped));
}

export function brokerWords({ name, email, mcNumber }: Broker): string[] {
  // "chrobinson" and "MC700300" are typed as one word too.
  const text = [name, nameKey(name), email, mcNumber, nameKey(mcNumber ?? ''), ...initialsOf(name)].join(' ');
  return searchWords(text).split(' ').filter(Boolean);
}
