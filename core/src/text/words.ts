const MAX_TYPED_WORDS = 12;
const NOT_ASCII = /[^ -~]/;
const ABBREVIATIONS: Record<string, string> = { saint: 'st', fort: 'ft', mount: 'mt' };
const SPELLED_OUT: Record<string, string> = { st: 'saint', ft: 'fort', mt: 'mount' };

/** Lower-case words with no accents or punctuation: "O’Fallon Café, Inc." gives "ofallon cafe inc". */
export function foldText(text: string): string {
  const plain = NOT_ASCII.test(text) ? text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '') : text;
  return plain
    .toLowerCase()
    .replace(/['‘’.]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** The same for every way of writing one name: "St. Louis" and "SAINT LOUIS", "Wal-Mart" and "Walmart". */
export function nameKey(text: string): string {
  const words = foldText(text.replace(/&/g, ' and '));
  return words.replace(/\b(saint|fort|mount)\b/g, (word) => ABBREVIATIONS[word] ?? word).replace(/ /g, '') || text;
}

export function typedWords(query: string): string[] {
  return foldText(query).split(' ').filter(Boolean).slice(0, MAX_TYPED_WORDS);
}

export function queryWords(query: string): string[] {
  return foldText(query.replace(/-/g, '')).split(' ').filter(Boolean);
}

/** Every word that finds this text, each after a space, so that " wal" matches only at a word's start. */
export function searchWords(text: string): string {
  const joined = text.match(/\S+-\S+/g)?.map((word) => word.replace(/-/g, '')) ?? [];
  const words = foldText(`${text} ${joined.join(' ')}`);
  return ` ${words.replace(/\b(saint|st|fort|ft|mount|mt)\b/g, (word) => `${word} ${ABBREVIATIONS[word] ?? SPELLED_OUT[word]}`)}`;
}

/** For a short list of one's own, where "mart" may find Walmart. Two letters are inside too many words. */
export function hasTypedWord(words: readonly string[], typed: string): boolean {
  return words.some((word) => (typed.length > 2 ? word.includes(typed) : word.startsWith(typed)));
}

export function hasTypedWords(words: readonly string[], query: string): boolean {
  return typedWords(query).every((typed) => hasTypedWord(words, typed));
}
