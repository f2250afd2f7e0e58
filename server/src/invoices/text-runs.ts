import bidiFactory from 'bidi-js';
import { fallbackFor, type FontSlice } from './fonts';

interface Run {
  text: string;
  slice: FontSlice | null;
  /** Odd for right to left. `line-order.ts` reads it once the lines are broken. */
  bidiLevel: number;
}

const bidi = bidiFactory();
const graphemes = new Intl.Segmenter();

function sliceFor(letter: string): FontSlice | null {
  return [...letter].map((character) => fallbackFor(character.codePointAt(0) ?? 0)).find(Boolean) ?? null;
}

/**
 * The text in the order typed, in pieces of one font and direction. The font engine sets a piece in its script's own
 * direction, so a letter that runs against that, like a bracket among Hebrew words, is a piece by itself.
 */
function runsOf(text: string): Run[] {
  const { levels } = bidi.getEmbeddingLevels(text, 'ltr');
  const mirrored = bidi.getMirroredCharactersMap(text, levels);
  const runs: Run[] = [];
  for (const { index, segment } of graphemes.segment(text)) {
    const letter = mirrored.get(index) ?? segment;
    const [slice, bidiLevel, last] = [sliceFor(letter), levels[index] ?? 0, runs.at(-1)];
    const runsWithFont = (bidiLevel % 2 === 1) === !!slice?.isRightToLeft;
    if (runsWithFont && last?.slice === slice && last.bidiLevel === bidiLevel) last.text += letter;
    else runs.push({ text: letter, slice, bidiLevel });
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
    node.text = runsOf(node.text).map(({ text, slice, bidiLevel }) => {
      if (slice) used.add(slice);
      return { text, font: slice?.name, bold, color, fontSize, bidiLevel };
    });
  }
  return used;
}
