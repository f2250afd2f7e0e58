import { createRequire } from 'node:module';

/** A word, or part of one, as pdfmake has measured and placed it. */
interface Piece {
  text: string;
  x: number;
  width: number;
  bidiLevel?: number;
}

interface LayoutBuilder {
  buildNextLine(node: unknown): { inlines: Piece[] } | null;
}

/** Rule L2 of the Unicode bidirectional algorithm: each stretch above `level` is ordered, and odd levels run backward. */
function fromLeft(pieces: Piece[], level = 0): Piece[] {
  const isDeeper = ({ bidiLevel = 0 }: Piece): boolean => bidiLevel > level;
  const stretches: Piece[][] = [];
  for (const piece of pieces) {
    const last = stretches.at(-1);
    if (isDeeper(piece) && last?.every(isDeeper)) last.push(piece);
    else stretches.push([piece]);
  }
  if (level % 2 === 1) stretches.reverse();
  return stretches.flatMap((stretch) => (stretch.every(isDeeper) ? fromLeft(stretch, level + 1) : stretch));
}

function reorder(pieces: Piece[]): Piece[] {
  // The space at which the line broke stays at its end.
  const end = pieces.findLastIndex(({ text }) => text.trim()) + 1;
  const ordered = [...fromLeft(pieces.slice(0, end)), ...pieces.slice(end)];
  let x = pieces[0]?.x ?? 0;
  for (const piece of ordered) {
    piece.x = x;
    x += piece.width;
  }
  return ordered;
}

/**
 * pdfmake knows no direction. Words can be turned around only after it has broken the lines, or the end of a
 * right-to-left text would be on its first line. It has no hook for that, so this wraps its line builder.
 */
export function orderLinesByDirection(): void {
  const builder: LayoutBuilder = createRequire(import.meta.url)('pdfmake/js/LayoutBuilder.js').default.prototype;
  const { buildNextLine } = builder;
  builder.buildNextLine = function (node) {
    const line = buildNextLine.call(this, node);
    if (line?.inlines.some(({ bidiLevel }) => bidiLevel)) line.inlines = reorder(line.inlines);
    return line;
  };
}
