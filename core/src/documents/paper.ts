import { element, toHtml, type Attributes, type Content, type Markup } from './markup';

/*
 * The parts of a printed page. A browser engine and pdfmake both draw them, and pdfmake reads only
 * inline styles and `data-pdfmake`, so the style sheet holds just what makes a browser match it.
 */

export const PAPER_COLORS = {
  green: '#2A6E3F',
  tint: '#E8F5E9',
  ink: '#111827',
  muted: '#4B5563',
  rule: '#D1D5DB',
  amber: '#9A3412',
  white: '#FFFFFF',
} as const;

/** US Letter, in points. */
export const PAPER = { margin: 36, textWidth: 540, fontSize: 9, lineHeight: 1.3, cellX: 6, cellY: 2.5 } as const;

const STYLE_SHEET = `
@page { size: letter; margin: ${PAPER.margin}pt }
body { margin: 0; font: ${PAPER.fontSize}pt/${PAPER.lineHeight} Roboto, -apple-system, Helvetica, Arial, sans-serif;
  color: ${PAPER_COLORS.ink}; background: ${PAPER_COLORS.white}; overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100% }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
td, th { padding: 0; vertical-align: top }
tr, .whole { break-inside: avoid }
.ruled > * > tr > * { padding: ${PAPER.cellY}pt ${PAPER.cellX}pt; border-bottom: 0.5pt solid ${PAPER_COLORS.rule} }
.new-page { break-before: page }
svg, img { display: block; max-width: 100% }
svg { width: 100%; height: auto }
@media screen {
  body { max-width: ${PAPER.textWidth}pt; margin: auto; padding: ${PAPER.margin}pt }
  .new-page { margin-top: ${PAPER.margin}pt; padding-top: ${PAPER.margin}pt; border-top: 1pt dashed ${PAPER_COLORS.rule} }
}`;

export interface TextStyle {
  size?: number;
  bold?: boolean;
  color?: keyof typeof PAPER_COLORS;
  align?: 'left' | 'center' | 'right';
  /** Points of space above. */
  above?: number;
}

function css({ size, bold, color, align, above }: TextStyle, ...more: (string | false | undefined)[]): string {
  const declarations = [
    size && `font-size:${size}pt`,
    bold && 'font-weight:bold',
    color && `color:${PAPER_COLORS[color]}`,
    align && `text-align:${align}`,
    above && `margin-top:${above}pt`,
    ...more,
  ];
  return declarations.filter(Boolean).join(';');
}

/** A block of text. Nothing at all when there is no content. */
export function paragraph(content: Content, style: TextStyle = {}): Content {
  return toHtml(content) !== '' && element('div', { style: css(style) || undefined }, content);
}

export function inlineText(content: Content, style: TextStyle): Markup {
  return element('span', { style: css(style) }, content);
}

export function sectionTitle(title: string): Content {
  return paragraph(title.toUpperCase(), { size: 7.5, bold: true, color: 'green', above: 10 });
}

/** Printed in full, because a phone's PDF may lose the link behind the text. */
export function printedLink(url: string): Markup {
  return element('a', { href: url, style: css({ color: 'green' }) }, url);
}

/** A data URI, shrunk to fit a box of so many points. */
export function picture(dataUri: string, description: string, width: number, height: number): Markup {
  return element(
    'div',
    { style: 'margin-top:6pt' },
    element('img', {
      src: dataUri,
      alt: description,
      style: `max-height:${height}pt`,
      'data-pdfmake': JSON.stringify({ fit: [width, height] }),
    }),
  );
}

function tableOf(layout: 'beside' | 'ruled', percents: number[], headerRows: number, ...parts: Content[]): Markup {
  const widths = percents.map((percent) => `${percent}%`);
  const attributes: Attributes = {
    class: layout,
    role: layout === 'beside' ? 'presentation' : undefined,
    style: layout === 'ruled' ? 'margin-top:3pt' : undefined,
    'data-pdfmake': JSON.stringify({ layout, widths, headerRows, dontBreakRows: layout === 'ruled' }),
  };
  const columns = widths.map((width) => element('col', { style: `width:${width}` }));
  return element('table', attributes, element('colgroup', {}, columns), parts);
}

/** Blocks side by side, each with its percentage of the width. */
export function sideBySide(...blocks: [percent: number, content: Content][]): Markup {
  const cells = blocks.map(([, content]) => element('td', {}, content));
  const percents = blocks.map(([percent]) => percent);
  return tableOf('beside', percents, 0, element('tbody', {}, element('tr', {}, cells)));
}

export interface TableColumn {
  /** With no title on any column, the table has no header row. */
  title?: string;
  percent: number;
  align?: 'right';
}

/** Ruled rows under a tinted header, with an optional bold last row. */
export function ruledTable(columns: TableColumn[], rows: Content[][], totalRow?: Content[]): Markup {
  const row = (tag: 'td' | 'th', cells: Content[], stressed: boolean): Markup => {
    const style = (index: number): string =>
      css(
        { bold: stressed, align: columns[index]?.align ?? 'left' },
        stressed && `background-color:${PAPER_COLORS.tint}`,
      );
    return element('tr', {}, ...cells.map((cell, index) => element(tag, { style: style(index) }, cell)));
  };
  const titles = columns.map(({ title }) => title);
  const hasHeader = titles.some(Boolean);
  return tableOf(
    'ruled',
    columns.map(({ percent }) => percent),
    hasHeader ? 1 : 0,
    hasHeader && element('thead', {}, row('th', titles, true)),
    element('tbody', {}, ...rows.map((cells) => row('td', cells, false)), totalRow && row('td', totalRow, true)),
  );
}

/** Moves to the next page whole, so that no title is left behind. */
export function keptTogether(...content: Content[]): Markup {
  return element('div', { class: 'whole', 'data-pdfmake': JSON.stringify({ unbreakable: true }) }, content);
}

export function newPage(...content: Content[]): Markup {
  return element('div', { class: 'new-page', 'data-pdfmake': JSON.stringify({ pageBreak: 'before' }) }, content);
}

/** A whole document. It loads nothing and runs nothing. */
export function paperDocument(title: string, ...body: Content[]): string {
  const head = [
    element('meta', { charset: 'utf-8' }),
    element('title', {}, title),
    element('style', {}, { html: STYLE_SHEET }),
  ];
  const page = element('html', { lang: 'en' }, element('head', {}, head), element('body', {}, body));
  return `<!DOCTYPE html>${page.html}`;
}
