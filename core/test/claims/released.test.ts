import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { claimSchema, DAY_MS, isClaimAhead, summarized, toInstant } from '../../src';
import { chicago } from '../builders';

const day = (days: number) => toInstant(Date.parse(chicago('14:00')) + days * DAY_MS);
const mail = (notice: number, days: number, amountCents = 22_500) => ({
  notice,
  to: 'ap@broker.example',
  sentAt: day(days),
  amountCents,
});

const SENT = {
  ...{ id: randomUUID(), stopId: randomUUID(), invoiceNo: 'DP-1', fingerprint: '[]', version: 1, createdAt: day(0) },
  ...{
    loadNo: '1',
    brokerName: 'B',
    facilityName: 'F',
    amountCents: 22_500,
    billableMin: 180,
    to: 'ap@broker.example',
  },
  ...{
    status: 'open',
    paidCents: null,
    closedAt: null,
    selfSent: false,
    delivery: 'sent',
    failure: null,
    undelivered: false,
  },
  ...{ sentAt: day(0), billedAt: day(0), noticesSent: 1, nextNoticeAt: day(3), history: [mail(1, 0)] },
};
const UNSENT = { sentAt: null, noticesSent: 0, nextNoticeAt: null };
const OWN = { selfSent: true, nextNoticeAt: null };
const CORRECTED = { sentAt: day(4), nextNoticeAt: day(7), history: [mail(1, 0, 100), mail(2, 3, 100), mail(1, 4)] };

it.each(
  Object.entries({
    sent: {},
    queued: { ...UNSENT, billedAt: null, history: [], delivery: 'queued' },
    refused: { ...UNSENT, billedAt: null, history: [], delivery: 'failed', failure: 'No' },
    filed: { undelivered: true },
    corrected: CORRECTED,
    'being corrected': { ...UNSENT, history: [mail(1, 0, 100)], delivery: 'queued' },
    'with a refused follow-up': { delivery: 'failed', failure: 'No', nextNoticeAt: null },
    'with a retried follow-up': { delivery: 'queued', to: 'new@broker.example' },
    'part paid': { status: 'paid', paidCents: 15_025, closedAt: day(2), nextNoticeAt: null },
    'self-sent': { ...OWN, history: [] },
    'self-sent, then emailed': { billedAt: day(-1) },
    'emailed, then self-sent': { ...OWN, sentAt: day(1) },
  }),
)('a claim of the first release gets facts that add up to its summary: %s', (_, fields) => {
  const released = { ...SENT, ...fields };
  const claim = claimSchema.parse(released);
  expect(claim).toMatchObject(released);
  expect(summarized(claim, Date.parse(day(1)))).toEqual(claim);
});

it("does not take a phone's older copy of such a claim for news", () => {
  const corrected = { ...SENT, ...CORRECTED, version: 2 };
  expect(isClaimAhead(claimSchema.parse(SENT), claimSchema.parse(corrected))).toBe(false);
});
