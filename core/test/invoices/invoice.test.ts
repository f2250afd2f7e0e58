import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildInvoice, invoiceFileName, invoiceHtml, metersBetween, type Attachment, type StopDetail } from '../../src';
import { layOutSite, SITE_FRAME } from '../../src/invoices/site-layout';
import { aDetail, aUser, chicago, JOLIET } from '../builders';

const NOW = Date.parse(chicago('14:00'));
const build = (detail: StopDetail, user = aUser(), nowMs = NOW) =>
  buildInvoice(detail, user, { serverUrl: 'https://pay.example', nowMs });
const textOf = (detail: StopDetail) =>
  invoiceHtml(build(detail))
    .replace(/<style>.*<\/style>|<[^>]+>/gs, ' ')
    .replace(/\s+/g, ' ');

const aFile = (kind: Attachment['kind'], linkToken: string) =>
  ({ id: randomUUID(), kind, linkToken, createdAt: chicago('12:00') }) as Attachment;

describe('the invoice', () => {
  it('has what a clerk pays from', () => {
    const text = textOf(aDetail());
    for (const part of [
      'Invoice date Jan 5, 2027',
      'Example Hauling LLC',
      'MC 123456',
      'Example Freight',
      '48213 RC-7731 Jan 5, 2027, 8:00 AM CST',
      'Departed Jan 5, 2027, 1:00:00 PM CST 41.52500, -88.08170 0 ft from the pin · GPS ±26 ft',
      'Billable at $75.00 / h 180 min Total due $225.00',
      'https://www.google.com/maps?q=41.52500,-88.08170',
    ]) {
      expect(text).toContain(part);
    }
  });

  it('owns up to every weak stamp', () => {
    const detail = aDetail({ arrived: '08:00', completed: '12:45', departed: '13:00' });
    Object.assign(detail.stamps[0], { lat: 41.552, confirmedFar: true, clockOffsetMs: 360_000 });
    Object.assign(detail.stamps[1], { lat: null, lng: null, accuracyM: null, enteredLater: true });
    Object.assign(detail.stamps[2], { originalAt: chicago('12:58') });
    const text = textOf(detail);
    for (const part of [
      'Phone clock was 6 min fast',
      '1.9 mi from the pin',
      'Dock In not recorded',
      '12:45:00 PM CST (entered later)',
      '(edited) First logged 12:58:00 PM CST',
      'Pin set by the driver',
    ]) {
      expect(text).toContain(part);
    }
  });

  it('measures nothing from an approximate pin, and draws nothing without positions', () => {
    const detail = aDetail();
    detail.facility!.pinApproximate = true;
    expect(textOf(detail)).not.toContain('from the pin');
    detail.stamps.forEach((stamp) => Object.assign(stamp, { lat: null, lng: null }));
    expect(textOf(detail)).toContain('The facility has no exact pin. No stamp has a position.');
    expect(invoiceHtml(build(detail))).not.toContain('<svg');
  });

  it('gives the time at which the first delivered advance notice left', () => {
    const notice = (sentAt: string | null, undelivered = false) => ({
      to: 'ap@broker.example',
      cc: [],
      refused: [],
      status: sentAt ? 'sent' : 'queued',
      sentAt,
      undelivered,
    });
    const advanceNotices = [
      notice(null),
      notice(chicago('09:50')),
      notice(chicago('09:31')),
      notice(chicago('09:00'), true),
    ];
    expect(textOf({ ...aDetail(), advanceNotices } as StopDetail)).toContain('sent Jan 5, 2027, 9:31 AM CST to ap@');
  });

  it('prints proof links in full, and the load number on each photo page', () => {
    const detail = { ...aDetail(), attachments: [aFile('eld', 'eld-token'), aFile('bol', 'bol-token')] };
    expect(textOf(detail)).toContain(
      'BOL photo https://pay.example/proof/bol-token ELD log https://pay.example/proof/eld-token',
    );
    const html = invoiceHtml(build(detail), { photos: { [detail.attachments[1].id]: 'data:image/jpeg;base64,AAAA' } });
    const pages = html.split('class="new-page"');
    expect(pages.map((page) => page.includes('Load 48213'))).toEqual([true, true]);
  });

  it('shows a map snapshot in place of the diagram', () => {
    const html = invoiceHtml(build(aDetail()), { map: 'data:image/png;base64,AAAA' });
    expect([html.includes('data:image/png'), html.includes('<svg')]).toEqual([true, false]);
  });

  it('keeps any typed text as text', () => {
    const tagsIn = (text: string) => {
      const detail = aDetail(undefined, { loadNo: `1${text}`, rateConNo: text });
      detail.broker!.name = detail.facility!.name = `A${text}`;
      const invoice = build(detail, aUser({ company: `A${text}`, remitTo: `A${text.replaceAll('\n', '')}` }));
      expect(invoiceFileName(invoice)).toMatch(/^[\w-]+\.pdf$/);
      return invoiceHtml(invoice).match(/<\/?\w+/g);
    };
    const hostile = fc.string({ unit: fc.constantFrom('<', '>', 'b', '/', '"', '&', '\n', '</td>', '<img src=x>') });
    const plain = tagsIn('');
    fc.assert(
      fc.property(hostile, (text) => {
        expect(tagsIn(text)).toEqual(plain);
      }),
      { numRuns: 50 },
    );
  });
});

describe('the site diagram', () => {
  const spread = fc.constantFrom(0, 0.0001, 0.002, 0.05, 20);
  const offsets = fc.array(fc.tuple(fc.integer({ min: -100, max: 100 }), fc.integer({ min: -100, max: 100 })), {
    minLength: 1,
    maxLength: 5,
  });
  const gap = (a: { x: number; y: number }, b: typeof a) => Math.hypot(a.x - b.x, a.y - b.y);

  it('is to scale, inside its frame, and never lets two numbers overlap', () => {
    fc.assert(
      fc.property(spread, offsets, (degrees, points) => {
        const marks = points.map(([north, east], index) => ({
          label: String(index),
          position: { lat: JOLIET.lat + (north * degrees) / 100, lng: JOLIET.lng + (east * degrees) / 100 },
        }));
        const layout = layOutSite(JOLIET, marks)!;
        layout.marks.forEach(({ spot, badge }, index) => {
          expect(gap(spot, layout.pin!) * layout.metersPerUnit).toBeCloseTo(
            metersBetween(JOLIET, marks[index].position),
            0,
          );
          expect(Math.min(badge.x, badge.y, SITE_FRAME.width - badge.x, SITE_FRAME.height - badge.y)).toBeGreaterThan(
            6,
          );
          for (const other of layout.marks.slice(0, index)) expect(gap(badge, other.badge)).toBeGreaterThan(13);
        });
        expect(layout.scaleBar.length).toBeGreaterThan(20);
      }),
    );
  });

  it('puts north up and east to the right', () => {
    const position = { lat: JOLIET.lat + 0.001, lng: JOLIET.lng + 0.001 };
    const { pin, marks } = layOutSite(JOLIET, [{ label: '1', position }])!;
    expect([marks[0].spot.x > pin!.x, marks[0].spot.y < pin!.y]).toEqual([true, true]);
  });
});
