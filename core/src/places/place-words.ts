import type { Broker, Facility, FacilityType } from '../models';
import { foldText, searchWords } from '../text/words';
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
  ['whse', 'warehouse'],
  ['intl', 'international'],
  ['mfg', 'manufacturing'],
  ['rd', 'road'],
  ['ave', 'avenue'],
  ['blvd', 'boulevard'],
  ['hwy', 'highway'],
  ['pkwy', 'parkway'],
  ['1', 'i'],
  ['2', 'ii'],
  ['3', 'iii'],
  ['4', 'iv'],
];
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
  const town = searchWords(`${city} ${state} ${US_STATES[state]?.name ?? ''}`);
  // "Wal Mart" is also typed as one word.
  return `${own} ${first}${second} ${synonyms.join(' ')}${town} ${TYPE_WORDS[type]}`.split(' ').filter(Boolean);
}

/** "lbct" for Long Beach Container Terminal (Pier E). Null where they would be too few to mean anything. */
export function initialsOf(name: string): string | null {
  const words = foldText(name.replace(/\(.*/, '')).split(' ');
  return words.length < 3 ? null : words.map((word) => word[0]).join('');
}

export function brokerWords({ name, email, mcNumber }: Broker): string[] {
  return `${searchWords(`${name} ${email} ${mcNumber ?? ''}`)} ${initialsOf(name) ?? ''}`.split(' ').filter(Boolean);
}
