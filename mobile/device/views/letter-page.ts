/** 8.5 inches in CSS pixels. */
export const LETTER_WIDTH = 816;

const ON_SCREEN =
  `<meta name="viewport" content="width=${LETTER_WIDTH}"><base target="_blank">` +
  '<style>html{background:white;color-scheme:light}</style>';

/** Shows a document made for print as its sheet of paper. */
export function asLetterPage(html: string): string {
  return html.replace('</head>', `${ON_SCREEN}</head>`);
}
