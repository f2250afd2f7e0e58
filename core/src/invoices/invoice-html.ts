import { element, type Content } from '../documents/markup';
import {
  inlineText,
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
import { attachmentKindSchema } from '../models';
import { googleMapsUrl } from '../places/geo';
import { formatCoordinates, formatMoney, formatPlural } from '../text/format';
import { ATTACHMENT_LABELS } from './attachments';
import { invoiceReference, type Invoice, type InvoiceProof } from './invoice';
import { siteDiagram } from './site-diagram';
import { SITE_FRAME } from './site-layout';

export interface InvoiceImages {
  /** Data URIs of the BOL photos, by attachment id. A photo that is missing keeps its link and gets no page. */
  photos?: Record<string, string | null>;
  /** A map snapshot as a data URI, shown in place of the diagram. */
  map?: string | null;
}

const NOTE: TextStyle = { size: 8, color: 'muted' };
const STRONG: TextStyle = { size: 10, bold: true };
/** More would push the invoice past one page, so they get a page of their own. */
const MOST_LINKS_ON_FIRST_PAGE = 3;
const PHOTO_HEIGHT = 600;

/** "123456" is labelled; "DOT 123456" says what it is already. */
const authority = (number: string | null, label: string): Content =>
  paragraph(number && (/^\d/.test(number) ? `${label} ${number}` : number));

function masthead(invoice: Invoice): Content {
  const { date, replacesDate, amountCents } = invoice;
  return sideBySide(
    [
      70,
      [
        paragraph('Detention invoice', { size: 20, bold: true, color: 'green' }),
        paragraph(invoiceReference(invoice), STRONG),
        paragraph([`Invoice date ${date}`, replacesDate && ` · Replaces the invoice of ${replacesDate}`]),
      ],
    ],
    [
      30,
      [
        paragraph('Amount due', { color: 'muted', align: 'right', above: 4 }),
        paragraph(formatMoney(amountCents), { size: 24, bold: true, align: 'right' }),
      ],
    ],
  );
}

function parties({ carrier, broker, facility, stopType }: Invoice): Content {
  const from = [
    sectionTitle('Carrier'),
    paragraph(carrier.name, STRONG),
    paragraph(carrier.driver && `Driver: ${carrier.driver}`),
    authority(carrier.mcNumber, 'MC/DOT'),
    paragraph(carrier.email),
    paragraph(carrier.remitTo.length > 0 && [inlineText('Remit to: ', { bold: true }), carrier.remitTo.join(', ')]),
  ];
  const to = [
    sectionTitle('Bill to'),
    paragraph(broker.name, STRONG),
    authority(broker.mcNumber, 'MC'),
    paragraph(broker.email),
  ];
  const where = [
    sectionTitle(`${stopType} at`),
    paragraph(facility.name, STRONG),
    paragraph(facility.address),
    paragraph(facility.place),
  ];
  return sideBySide([34, from], [2, null], [30, to], [2, null], [32, where]);
}

function loadDetails({ loadNo, rateConNo, appointment, advanceNotice }: Invoice): Content {
  const fate = advanceNotice?.undelivered ? ', but not delivered' : '';
  return [
    sectionTitle('Load'),
    ruledTable(
      [
        { title: 'Load number', percent: 26 },
        { title: 'Rate confirmation', percent: 37 },
        { title: 'Appointment', percent: 37 },
      ],
      [[loadNo, rateConNo || 'Not given', appointment ?? 'None: first come, first served']],
    ),
    paragraph(advanceNotice && `Advance notice sent ${advanceNotice.sent} to ${advanceNotice.to}${fate}.`, {
      above: 4,
    }),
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

function stopMap({ pin, stamps }: Invoice, snapshot: InvoiceImages['map']): Content {
  const marks = stamps.flatMap(({ position }, index) => (position ? [{ label: String(index + 1), position }] : []));
  const center = pin ?? marks[0]?.position;
  const drawing = snapshot
    ? picture(snapshot, 'Map of the stop', SITE_FRAME.width, SITE_FRAME.height)
    : paragraph(siteDiagram(pin, marks), { above: 3 });
  const pinNote = pin
    ? `${pin.setByDriver ? 'Pin set by the driver' : 'Facility pin'}: ${formatCoordinates(pin)}.`
    : 'The facility has no exact pin.';
  return [
    sectionTitle('Map of the stop'),
    drawing,
    paragraph([pinNote, marks.length === 0 && ' No stamp has a position.'], { ...NOTE, above: 3 }),
    center && paragraph(printedLink(googleMapsUrl(center)), NOTE),
  ];
}

function charges({ math, amountCents }: Invoice): Content {
  return [
    sectionTitle('Detention'),
    ruledTable(
      [{ percent: 54 }, { percent: 46, align: 'right' }],
      math.map(({ label, value }) => [label, value]),
      ['Total due', formatMoney(amountCents)].map((text) => inlineText(text, { size: 12 })),
    ),
    paragraph('The clock starts at the later of arrival and the appointment, and runs in whole minutes.', {
      ...NOTE,
      above: 4,
    }),
  ];
}

function proofLinks(proofs: InvoiceProof[]): Content {
  return ruledTable(
    [{ percent: 20 }, { percent: 80 }],
    proofs.map(({ label, url }) => [label, paragraph(printedLink(url), { size: 8 })]),
  );
}

function proofCount(proofs: InvoiceProof[]): Content {
  const counts = attachmentKindSchema.options.flatMap((kind) => {
    const { length } = proofs.filter((proof) => proof.kind === kind);
    return length > 0 ? [formatPlural(length, ATTACHMENT_LABELS[kind])] : [];
  });
  return paragraph(`The next page links to ${counts.join(' and ')}.`);
}

/** Every page is made to name the load itself, since not every renderer repeats a header. */
export function invoiceHtml(invoice: Invoice, { photos = {}, map }: InvoiceImages = {}): string {
  const { number, loadNo, proofs, carrier } = invoice;
  const reference = invoiceReference(invoice);
  const laterPage = (title: string, ...content: Content[]): Content =>
    newPage(paragraph(title, { size: 14, bold: true, color: 'green' }), paragraph(reference, STRONG), content);
  const linksFit = proofs.length <= MOST_LINKS_ON_FIRST_PAGE;

  return paperDocument(
    reference,
    element(
      'main',
      {},
      masthead(invoice),
      parties(invoice),
      loadDetails(invoice),
      stampTable(invoice),
      sideBySide([48.2, stopMap(invoice, map)], [3.8, null], [48, charges(invoice)]),
      proofs.length > 0 && [sectionTitle('Proof'), linksFit ? proofLinks(proofs) : proofCount(proofs)],
      paragraph(`Please pay ${carrier.name} directly, and quote invoice ${number} and load ${loadNo}.`, { above: 10 }),
      !linksFit && laterPage('Proof', proofLinks(proofs)),
      proofs.map(({ attachmentId, label, url }) => {
        const photo = photos[attachmentId];
        const link = paragraph(printedLink(url), NOTE);
        return photo ? laterPage(label, link, picture(photo, label, PAPER.textWidth, PHOTO_HEIGHT)) : null;
      }),
    ),
  );
}
