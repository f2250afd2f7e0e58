import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import type { TFontDictionary, TFontFamilyTypes } from 'pdfmake/interfaces';
import subsetFont from 'subset-font';

const load = createRequire(import.meta.url);

/** Latin with its accents, Vietnamese, Greek and Cyrillic. */
export const ROBOTO = {
  normal: load.resolve('pdfmake/fonts/Roboto/Roboto-Regular.ttf'),
  bold: load.resolve('pdfmake/fonts/Roboto/Roboto-Medium.ttf'),
};
const roboto = create(readFileSync(ROBOTO.normal)) as Font;

const SCRIPTS = [
  ...['gurmukhi', 'devanagari', 'gujarati', 'bengali', 'tamil', 'telugu', 'arabic', 'hebrew'],
  ...['thai', 'lao', 'khmer', 'ethiopic', 'armenian', 'georgian'],
  ...['kannada', 'malayalam', 'oriya', 'sinhala', 'myanmar'],
];
/** Tried in this order. They come in slices of a few hundred characters, so a name loads only its own. */
const WIDE_FAMILIES = ['noto-sans', 'noto-sans-sc', 'noto-sans-tc', 'noto-sans-jp', 'noto-sans-kr', 'noto-emoji'];

export interface FontSlice {
  name: string;
  file: string;
  isRightToLeft: boolean;
  /** What it may have. The font itself has the last word. */
  ranges: number[][];
  font?: Font;
  faces?: TFontFamilyTypes;
}

function slicesOf(family: string, only?: string): FontSlice[] {
  const ranges = load(`@fontsource-variable/${family}/unicode.json`) as Record<string, string>;
  return (only ? [only] : Object.keys(ranges)).map((slice) => {
    const name = `${family}-${slice.replace(/[[\]]/g, '')}`;
    return {
      name,
      file: `@fontsource-variable/${family}/files/${name}-wght-normal.woff2`,
      isRightToLeft: only === 'arabic' || only === 'hebrew',
      ranges: [...(ranges[slice] ?? '').matchAll(/U\+(\w+)(?:-(\w+))?/gi)].map(([, from = '', to = from]) => [
        parseInt(from, 16),
        parseInt(to, 16),
      ]),
    };
  });
}

const bytesOf = ({ file }: FontSlice): Buffer => readFileSync(load.resolve(file));
const fontOf = (slice: FontSlice): Font => (slice.font ??= create(bytesOf(slice)) as Font);

let slices: FontSlice[] | undefined;

/** Null where Roboto has the character, and where no font does. */
export function fallbackFor(codePoint: number): FontSlice | null {
  if (roboto.hasGlyphForCodePoint(codePoint)) return null;
  slices ??= [
    ...SCRIPTS.flatMap((script) => slicesOf(`noto-sans-${script}`, script)),
    ...WIDE_FAMILIES.flatMap((family) => slicesOf(family)),
  ];
  const has = (slice: FontSlice): boolean =>
    slice.ranges.some(([from = 0, to = 0]) => from <= codePoint && codePoint <= to) &&
    fontOf(slice).hasGlyphForCodePoint(codePoint);
  return slices.find(has) ?? null;
}

/** At fixed weights, since pdfmake can embed no variable font. */
export async function loadFallbacks(needed: Iterable<FontSlice>): Promise<TFontDictionary> {
  const fonts: TFontDictionary = {};
  for (const slice of needed) {
    const characters = String.fromCodePoint(...fontOf(slice).characterSet);
    const atWeight = (wght: number): Promise<Buffer> =>
      subsetFont(bytesOf(slice), characters, { targetFormat: 'sfnt', variationAxes: { wght } });
    fonts[slice.name] = slice.faces ??= { normal: await atWeight(400), bold: await atWeight(500) };
  }
  return fonts;
}
