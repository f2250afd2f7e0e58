import type { DetentionLine } from '../detention/lines';
import { formatCoordinates } from '../text/format';
import type { Invoice } from './invoice';

export interface InvoiceParty {
  title: string;
  name: string;
  lines: string[];
}

/** The invoice's sentences and labels, which the page and the phone-sized view only lay out. */
export interface InvoiceWording {
  title: string;
  dateLine: string;
  amountLabel: string;
  totalLabel: string;
  parties: InvoiceParty[];
  load: DetentionLine[];
  loadNotes: string[];
  pinNote: string;
  clockNote: string;
  /** The note and Remit-to, each only when there is one. */
  blocks: { title: string; lines: string[] }[];
  closing: string;
}

const given = (lines: (string | false | null | undefined)[]): string[] =>
  lines.filter((line): line is string => !!line);

/** "123456" is labelled; "DOT 123456" says what it is already. */
export function labelledAuthority(number: string | null, label = 'MC/DOT'): string | null {
  return number && (/^#?\s*\d/.test(number) ? `${label} ${number}` : number);
}

function parties({ carrier, broker, facility, stopType, isRecord }: Invoice): InvoiceParty[] {
  const { name, driver, mcNumber, address = [], phone, email } = carrier;
  return [
    {
      title: 'Carrier',
      name,
      lines: given([driver && `Driver: ${driver}`, labelledAuthority(mcNumber), ...address, phone, email]),
    },
    {
      title: isRecord ? 'Broker' : 'Bill to',
      name: broker.name,
      lines: given([labelledAuthority(broker.mcNumber, 'MC'), broker.email]),
    },
    { title: `${stopType} at`, name: facility.name, lines: given([facility.address, facility.place]) },
  ];
}

function loadNotes({ truckNo, trailerNo, advanceNotice, toldBroker }: Invoice): string[] {
  const fate = advanceNotice?.undelivered ? ', but not delivered' : '';
  return given([
    given([truckNo && `Truck ${truckNo}`, trailerNo && `Trailer ${trailerNo}`]).join(' · '),
    advanceNotice && `Advance notice sent ${advanceNotice.sent} to ${advanceNotice.to}${fate}.`,
    toldBroker && `The driver reports telling the broker by phone or app ${toldBroker}.`,
  ]);
}

/** With a Remit-to the carrier goes unnamed here, since the money may be a factoring company's. */
function closing({ number, loadNo, carrier, isRecord }: Invoice): string {
  if (isRecord) return "This record is for the driver's own carrier. It is not an invoice, and asks for no payment.";
  const payee = carrier.remitTo.length > 0 ? 'only as shown under Remit to' : `${carrier.name} directly`;
  return `Please pay ${payee}, and quote invoice ${number} and load ${loadNo}.`;
}

export function invoiceWording(invoice: Invoice): InvoiceWording {
  const { isRecord, date, replacesDate, loadNo, rateConNo, appointment, pin, stamps, note = [], carrier } = invoice;
  const noun = isRecord ? 'record' : 'invoice';
  const pinNote = pin
    ? `${pin.setByDriver ? 'Pin set by the driver' : 'Facility pin'}: ${formatCoordinates(pin)}.`
    : 'The facility has no exact pin.';
  return {
    title: `Detention ${noun}`,
    dateLine: `${isRecord ? 'Record' : 'Invoice'} date ${date}${replacesDate ? ` · Replaces the ${noun} of ${replacesDate}` : ''}`,
    amountLabel: isRecord ? 'Detention earned' : 'Amount due',
    totalLabel: isRecord ? 'Total' : 'Total due',
    parties: parties(invoice),
    load: [
      { label: 'Load number', value: loadNo },
      { label: 'Rate confirmation', value: rateConNo || 'Not given' },
      { label: 'Appointment', value: appointment ?? 'None: first come, first served' },
    ],
    loadNotes: loadNotes(invoice),
    pinNote: stamps.some(({ position }) => position) ? pinNote : `${pinNote} No stamp has a position.`,
    clockNote: 'The clock starts at the later of arrival and the appointment, and runs in whole minutes.',
    blocks: [
      { title: 'Remit to', lines: carrier.remitTo },
      { title: 'Note', lines: note },
    ].filter(({ lines }) => lines.length > 0),
    closing: closing(invoice),
  };
}
