import { expect, it } from 'vitest';
import { advanceNoticeLetter, attachmentRoom, buildInvoice, invoiceHtml, timesText } from '../../src';
import { aDetail, aUser, chicago } from '../builders';

const nowMs = Date.parse(chicago('14:00'));
const linesOf = (detail, user) =>
  invoiceHtml(buildInvoice(detail, aUser(user), { serverUrl: 'https://pay.example', nowMs }))
    .replace(/<style>.*<\/style>/s, '')
    .replace(/(<[^>]+>)+/g, '|');
const FACTOR = 'Example Factoring\r\n\r\nPO Box 9\nDallas, TX 75201';

it('prints Remit-to line by line, and asks that nobody else be paid', () => {
  const text = linesOf(aDetail(), { remitTo: FACTOR });
  expect(text).toContain('|REMIT TO|Example Factoring|PO Box 9|Dallas, TX 75201|');
  expect(text).toContain('Please pay only as shown under Remit to,');
  expect(text).not.toContain('pay Example Hauling');
  expect(linesOf(aDetail())).toContain('Please pay Example Hauling LLC directly');
});

it("prints the carrier's details, the truck, the note and the call to the broker", () => {
  const stop = { truckNo: '12', trailerNo: '53-8', invoiceNote: 'PO 5521\nNet 30', toldBrokerAt: chicago('09:20') };
  const text = linesOf(aDetail(undefined, stop), { phone: '815-555-0100', address: '12 Depot St\nJoliet, IL' });
  for (const part of ['|12 Depot St|Joliet, IL|815-555-0100|', '|Truck 12 · Trailer 53-8|', '|NOTE|PO 5521|Net 30|']) {
    expect(text).toContain(part);
  }
  expect(text).toContain('by phone or app Jan 5, 2027, 9:20 AM CST');
});

it("demands nothing in a leased-on driver's record", () => {
  const text = linesOf(aDetail(), { leasedOn: true, remitTo: FACTOR });
  expect(text).toContain('|Detention record|');
  expect(text).not.toMatch(/please pay|\bdue\b|bill to|remit|factoring/i);
});

it('labels each paper, and counts all but ELD logs against one limit', () => {
  const attachments = ['receipt', 'rateCon', 'bol', 'eld'].map((kind) => ({ id: kind, kind, mime: 'application/pdf' }));
  expect(linesOf({ ...aDetail(), attachments })).toMatch(/\|BOL\|.*\|Rate confirmation\|.*\|Receipt\|.*\|ELD log\|/);
  expect([attachmentRoom('bol', attachments), attachmentRoom('eld', attachments)]).toEqual([17, 4]);
});

it("gives the broker's terms in the advance notice", () => {
  const opening = (terms) => advanceNoticeLetter(aDetail({ arrived: '08:00' }, terms), aUser(), nowMs).paragraphs[0];
  expect(opening({})).toContain('at $75.00 an hour, billed to the minute.');
  expect(opening({ stepMin: 15, capCents: 20_000 })).toContain('an hour, in 15-min steps rounded up, at most $200.00.');
  expect(opening({ agreedCents: 15_000, agreedReason: 'by phone' })).toContain('the $150.00 agreed (by phone).');
});

it('gives the times as text, with their flags', () => {
  const detail = aDetail({ arrived: '08:00', departed: '13:00' });
  detail.stamps[1].enteredLater = true;
  expect(timesText(detail)).toMatch(
    /^Load: 48213\n.*\nArrived: Jan 5, 2027, 8:00:00 AM CST\nDeparted: Jan 5, 2027, 1:00:00 PM CST \(entered later\)\n.*\nDetention: \$225.00$/s,
  );
});
