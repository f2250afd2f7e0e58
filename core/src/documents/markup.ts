import escapeHtml from 'escape-html';

/** Finished HTML. A plain string is always text, so what a user typed can never become a tag. */
export interface Markup {
  readonly html: string;
}

export type Content = Markup | string | null | undefined | false | readonly Content[];
export type Attributes = Record<string, string | number | undefined>;

// Control characters, every kind of space, and the marks that reverse the direction of the text after them.
const UNPRINTABLE = /[\s\0-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]+/g;
const VOID_TAGS = new Set(['br', 'col', 'img', 'meta']);

/** Text as one printable line, fit for a page or a mail header. */
export function oneLine(text: string): string {
  return text.normalize('NFC').replace(UNPRINTABLE, ' ');
}

export function toHtml(content: Content): string {
  if (!content) return '';
  if (typeof content === 'string') return escapeHtml(oneLine(content));
  return 'html' in content ? content.html : content.map(toHtml).join('');
}

export function element(tag: string, attributes: Attributes, ...children: Content[]): Markup {
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ` ${name}="${escapeHtml(String(value))}"`);
  const opening = `<${tag}${written.join('')}>`;
  return { html: VOID_TAGS.has(tag) ? opening : `${opening}${toHtml(children)}</${tag}>` };
}
