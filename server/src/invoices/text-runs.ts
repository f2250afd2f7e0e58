import bidiFactory from 'bidi-js';
import { fallbackFor, type FontSlice } from './fonts';

interface Run {
  text: string;
  slice: FontSlice | null;
}

const bidi = bidiFactory();
const graphemes = new Intl.Segmenter();

function sliceFor(letter: string): FontSlice | null {
  return [...letter].map((character) => fallbackFor(character.codePointAt(0) ?? 0)).find(Boolean) ?? null;
}

/**
 * The text as it stands from left to right, in pieces of one font. pdfmake knows no direction, and the font engine
 * turns only single words around, so the words are reordered here and each keeps its letters as they were typed.
 */
function runsOf(text: string): Run[] {
  const embedding = bidi.getEmbeddingLevels(text, 'ltr');
  const mirrored = bidi.getMirroredCharactersMap(text, embedding.levels);
  const letters = new Map([...graphemes.segment(text)].map(({ index, segment }) => [index, segment]));
  const runs: Run[] = [];
  for (const index of bidi.getReorderedIndices(text, embedding)) {
    const letter = mirrored.get(index) ?? letters.get(index);
    if (!letter) continue;
    const [slice, last] = [sliceFor(letter), runs.at(-1)];
    if (last?.slice !== slice) runs.push({ text: letter, slice });
    else last.text = slice?.isRightToLeft ? letter + last.text : last.text + letter;
  }
  return runs;
}

/** Gives each piece of text in pdfmake's content a font that has its letters. Returns the fonts to load. */
export function assignFonts(content: unknown, used = new Set<FontSlice>()): Set<FontSlice> {
  if (typeof content !== 'object' || content === null) return used;
  const node = content as Record<string, unknown>;
  if (typeof node.text !== 'string') {
    for (const child of Object.values(node)) assignFonts(child, used);
  } else if (sliceFor(node.text)) {
    // Nested text inherits no style.
    const { bold, color, fontSize } = node;
    node.text = runsOf(node.text).map(({ text, slice }) => {
      if (slice) used.add(slice);
      return { text, font: slice?.name, bold, color, fontSize };
    });
  }
  return used;
}
