import { element, type Content } from '../documents/markup';
import {
  inlineText,
  keptTogether,
  newPage,
  PAPER,
  paperDocument,
  paragraph,
  picture,
  printedLink,
  ruledTable,
  sectionTitle,
  sideBySide,
  type TextStyle,
} from '../documents/paper';
import { googleMapsUrl } from '../places/geo';
import { formatMoney, formatPlural } from '../text/format';
import { invoiceMarks, invoiceReference, type Invoice, type InvoiceProof } from './invoice';
import { siteDiagram } from './site-diagram';
import { SITE_FRAME } from './site-layout';
import { invoiceWording, type InvoiceWording } from './wording';

export interface InvoiceImages {
  /** Data URIs of the photos, by attachment id. A photo that is missing keeps its link and gets no page. */
  photos?: Record<string, string | null>;
  /** A map snapshot as a data URI, shown in place of the diagram. */
  map?: string | null;
}

const NOTE: TextStyle = { size: 8, color: 'muted' };
const STRONG: TextStyle = { size: 10, bold: true };
/** More would push the invoice past one page, so they get a page of their own. */
const MOST_LINKS_ON_FIRST_PAGE = 3;
const PHOTO_HEIGHT = 600;

function masthead(invoice: Invoice, { title, dateLine, amountLabel }: InvoiceWording): Content {
  return sideBySide(
    [
      70,
      [
        paragraph(title, { size: 20, bold: true, color: 'green' }),
        paragraph(invoiceReference(invoice), STRONG),
        paragraph(dateLine),
      ],
    ],
    [
      30,
      [
        paragraph(amountLabel, { color: 'muted', align: 'right', above: 4 }),
        paragraph(formatMoney(invoice.amountCents), { size: 24, bold: true, align: 'right' }),
      ],
    ],
  );
}

function parties(wording: InvoiceWording): Content {
  const [from, to, where] = wording.parties.map(({ title, name, lines }) => [
    sectionTitle(title),
    paragraph(name, STRONG),
    lines.map((line) => paragraph(line)),
  ]);
  // Up here, where the carrier's longer column leaves room, they are always on the first page.
  const [first, second] = wording.blocks.map(({ title, lines }) => [
    sectionTitle(title),
    lines.map((line) => paragraph(line)),
  ]);
  return sideBySide([34, from], [2, null], [30, [to, first]], [2, null], [32, [where, second]]);
}

function loadDetails({ load, loadNotes }: InvoiceWording): Content {
  return [
    sectionTitle('Load'),
    ruledTable(
      load.map(({ label }, index) => ({ title: label, percent: index === 0 ? 26 : 37 })),
      [load.map(({ value }) => value)],
    ),
    loadNotes.map((note, index) => paragraph(note, { above: index === 0 ? 4 : 0 })),
  ];
}

function stampTable({ stamps }: Invoice): Content {
  const rows = stamps.map(({ label, time, flags, timeNotes, position, positionNotes }, index) => [
    paragraph(`${index + 1}. ${label}`, { bold: true }),
    [
      paragraph([
        time ?? inlineText('not recorded', { color: 'muted' }),
        flags.length > 0 && inlineText(` (${flags.join(', ')})`, { bold: true, color: 'amber' }),
      ]),
      timeNotes.map((note) => paragraph(note, NOTE)),
    ],
    positionNotes.map((note, line) => paragraph(note, position && line === 0 ? {} : NOTE)),
  ]);
  const columns = [
    { title: 'Stamp', percent: 26 },
    { title: 'Time at the facility', percent: 37 },
    { title: 'GPS position', percent: 37 },
  ];
  return [sectionTitle('Time stamps'), ruledTable(columns, rows)];
}

function stopMap({ pin, stamps }: Invoice, { pinNote }: InvoiceWording, snapshot: InvoiceImages['map']): Content {
  const marks = invoiceMarks({ stamps });
  const center = pin ?? marks[0]?.position;
  const drawing = snapshot
    ? picture(snapshot, 'Map of the stop', SITE_FRAME.width, SITE_FRAME.height)
    : paragraph(siteDiagram(pin, marks), { above: 3 });
  return [
    sectionTitle('Map of the stop'),
    drawing,
    paragraph(pinNote, { ...NOTE, above: 3 }),
    center && paragraph(printedLink(googleMapsUrl(center)), NOTE),
  ];
}

function charges({ math, amountCents }: Invoice, { totalLabel, clockNote }: InvoiceWording): Content {
  return [
    sectionTitle('Detention'),
    ruledTable(
      [{ percent: 54 }, { percent: 46, align: 'right' }],
      math.map(({ label, value }) => [label, value]),
      [totalLabel, formatMoney(amountCents)].map((text) => inlineText(text, { size: 12 })),
    ),
    paragraph(clockNote, { ...NOTE, above: 4 }),
  ];
}

function proofLinks(proofs: InvoiceProof[]): Content {
  return ruledTable(
    [{ percent: 20 }, { percent: 80 }],
    proofs.map(({ label, url }) => [label, paragraph(printedLink(url), { size: 8 })]),
  );
}

/** Every page is made to name the load itself, since not every renderer repeats a header. */
export function invoiceHtml(invoice: Invoice, { photos = {}, map }: InvoiceImages = {}): string {
  const { proofs } = invoice;
  const wording = invoiceWording(invoice);
  const reference = invoiceReference(invoice);
  const laterPage = (title: string, ...content: Content[]): Content =>
    newPage(paragraph(title, { size: 14, bold: true, color: 'green' }), paragraph(reference, STRONG), content);
  const linksFit = proofs.length <= MOST_LINKS_ON_FIRST_PAGE;

  return paperDocument(
    reference,
    element(
      'main',
      {},
      masthead(invoice, wording),
      parties(wording),
      loadDetails(wording),
      stampTable(invoice),
      sideBySide([48.2, stopMap(invoice, wording, map)], [3.8, null], [48, charges(invoice, wording)]),
      paragraph(wording.closing, { above: 10 }),
      proofs.length > 0 &&
        keptTogether(
          sectionTitle('Proof'),
          linksFit ? proofLinks(proofs) : paragraph(`The next page links to ${formatPlural(proofs.length, 'file')}.`),
        ),
      !linksFit && laterPage('Proof', proofLinks(proofs)),
      proofs.map(({ attachmentId, label, url }) => {
        const photo = photos[attachmentId];
        const link = paragraph(printedLink(url), NOTE);
        return photo ? laterPage(label, link, picture(photo, label, PAPER.textWidth, PHOTO_HEIGHT)) : null;
      }),
    ),
  );
}
