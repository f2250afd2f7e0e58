import { element, oneLine, PAPER_COLORS, type Letter } from '@detention/core';
import type { Message } from './types';

const { ink, muted, rule } = PAPER_COLORS;
const CELL = `padding:6px 16px 6px 0;border-bottom:1px solid ${rule};vertical-align:top`;

/** The same letter as a text part and an HTML part, signed by the carrier. */
export function letterMessage(
  to: string | string[],
  letter: Letter,
  carrier: NonNullable<Message['onBehalfOf']>,
): Message {
  const { subject, paragraphs, facts } = letter;
  const [opening = '', ...rest] = paragraphs;
  const footer = `Sent for the carrier by Detention Pay. Replies go to ${carrier.address}.`;
  const factLines = facts.map(([label, value]) => oneLine(`${label}: ${value}`)).join('\n');
  const factRows = facts.map(([label, value]) =>
    element('tr', {}, element('td', { style: `${CELL};color:${muted}` }, label), element('td', { style: CELL }, value)),
  );
  const body = element(
    'body',
    { style: `font:15px/1.5 Helvetica,Arial,sans-serif;color:${ink};max-width:600px` },
    element('p', {}, opening),
    element('table', { style: 'border-collapse:collapse;font-size:15px' }, factRows),
    rest.map((text) => element('p', {}, text)),
    element('p', {}, 'Thank you,', element('br', {}), carrier.name),
    element('p', { style: `font-size:12px;color:${muted}` }, footer),
  );
  return {
    to: [to].flat(),
    subject,
    text: [oneLine(opening), factLines, ...rest.map(oneLine), `Thank you,\n${oneLine(carrier.name)}`, footer].join(
      '\n\n',
    ),
    html: `<!DOCTYPE html>${element('html', { lang: 'en' }, body).html}`,
    onBehalfOf: carrier,
  };
}
