import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  afterBounce,
  applyClaimSend,
  dueNotice,
  finalDetention,
  isClaimOutdated,
  isClaimSend,
  presentInvoice,
  reachedAddresses,
  shortfallCents,
  toInstant,
  type Claim,
  type ClaimWrite,
  type StopDetail,
} from '../../src';
import { aDetail, chicago } from '../builders';
import {
  afterNoticeFailed,
  afterNoticeSent,
  applyClaimStatus,
  day,
  DAY_0,
  dearer,
  detail,
  id,
  send,
  sent,
  trySend,
  user,
} from './a-claim';

describe('sending', () => {
  it('takes the amount from the stamps, and refuses another', () => {
    expect(send(null)).toMatchObject({ amountCents: 22_500, billableMin: 180, noticesSent: 0, delivery: 'queued' });
    expect(trySend(null, { amountCents: 22_501 })).toMatchObject({ problem: { code: 'amount_changed' } });
  });

  it('refuses a stop with nothing billable, and a second claim', () => {
    const short = aDetail({ arrived: '08:00', departed: '10:00' });
    expect(trySend(null, {}, DAY_0, short)).toMatchObject({ problem: { code: 'nothing_billable' } });
    expect(trySend({ ...sent, id: 'another' })).toMatchObject({ problem: { code: 'claim_exists' } });
  });

  it('schedules nothing for a self-sent invoice until it is emailed, and keeps its billing date', () => {
    const own = send(null, { selfSentAt: toInstant(day(1)) });
    expect(own).toMatchObject({ selfSent: true, sentAt: toInstant(DAY_0), nextNoticeAt: null });
    expect(dueNotice(own, day(30))).toBeNull();
    expect(afterNoticeSent(send(own, {}, day(5)), day(5))).toMatchObject({
      selfSent: false,
      billedAt: toInstant(DAY_0),
      nextNoticeAt: toInstant(day(8)),
    });
  });

  it('restarts the notices for a corrected invoice only', () => {
    expect(trySend(sent, {}, day(1), dearer)).toEqual({ claim: sent, effect: 'none' });
    expect(afterNoticeSent(send(sent, { corrected: true }, day(1), dearer), day(1))).toMatchObject({
      amountCents: 30_000,
      noticesSent: 1,
      nextNoticeAt: toInstant(day(4)),
      history: [{ amountCents: 22_500 }, { amountCents: 30_000 }],
    });
  });

  it('retries a refused follow-up at the new address, with the invoice as it was sent', () => {
    const retried = send(afterNoticeFailed(sent, 'No such user'), { to: 'new@broker.example' }, day(4), dearer);
    expect(retried).toMatchObject({ to: 'new@broker.example', amountCents: 22_500, failure: null });
    expect(dueNotice(retried, day(4))).toMatchObject({ notice: 2, dueMs: day(4) });
  });
});

describe('the invoice that was sent', () => {
  it('keeps its date, and is named by the one that replaces it', () => {
    const present = (stop: StopDetail) => presentInvoice({ ...stop, claim: sent }, user, '', day(1));
    expect(present(detail)).toMatchObject({ date: 'Jan 5, 2027', replacesDate: null });
    expect(present(dearer)).toMatchObject({ date: 'Jan 6, 2027', replacesDate: 'Jan 5, 2027' });
  });

  it('is outdated by no field that a later release adds, and by a stop that lost its Departed', () => {
    const [invoice] = sent.invoices;
    const source = JSON.stringify(JSON.parse(invoice.source!), (key, value) =>
      key === 'stepMin' || key === 'phone' ? undefined : value,
    );
    const older = { ...sent, invoices: [{ ...invoice, source, fingerprint: 'unused' }], fingerprint: 'unused' };
    expect(isClaimOutdated({ ...detail, claim: older }, user)).toBe(false);
    expect(isClaimOutdated({ ...detail, stamps: detail.stamps.slice(0, 3), claim: sent }, user)).toBe(true);
  });

  it('is outdated by a changed appointment, also one that leaves the pay as it was', () => {
    const earlier = { ...detail, stop: { ...detail.stop, appointmentAt: chicago('07:30') }, claim: sent };
    expect(finalDetention(earlier)!.payCents).toBe(sent.amountCents);
    expect(isClaimOutdated(earlier, user)).toBe(true);
    const ofFirstRelease = { ...sent, invoices: sent.invoices.map((invoice) => ({ ...invoice, source: null })) };
    expect(isClaimOutdated({ ...detail, claim: ofFirstRelease }, user)).toBe(false);
    expect(isClaimOutdated({ ...earlier, claim: ofFirstRelease }, user)).toBe(true);
  });

  it('fails only once every recipient has bounced', () => {
    const both = afterNoticeSent(send(null, { to: 'a@b.example, c@b.example' }), DAY_0);
    const bounce = (claim: Claim, address: string) =>
      afterBounce(claim, both.mails[0], { address, reason: 'Gone' }, day(1));
    const one = bounce(both, 'a@b.example');
    expect([reachedAddresses(one), dueNotice(one, day(1))?.to]).toEqual([['c@b.example'], ['c@b.example']]);
    expect(bounce(one, 'a@b.example')).toBe(one);
    expect(bounce(one, 'c@b.example')).toMatchObject({
      delivery: 'failed',
      failure: 'Gone',
      noticesSent: 0,
      billedAt: null,
      nextNoticeAt: null,
    });
  });
});

describe('closing', () => {
  it('clears the next date, and an undo brings it back', () => {
    const paid = applyClaimStatus(sent, { status: 'paid', paidCents: 20_000 }, day(1));
    expect(paid).toMatchObject({ nextNoticeAt: null, closedAt: toInstant(day(1)) });
    expect(shortfallCents(paid)).toBe(2_500);
    expect(applyClaimStatus(paid, { status: 'open' }, day(2))).toMatchObject({
      paidCents: 20_000,
      closedAt: null,
      nextNoticeAt: sent.nextNoticeAt,
    });
  });

  it('takes back a total that marked the claim paid in full, when it is reopened', () => {
    const paid = applyClaimStatus(sent, { status: 'paid', paidCents: 22_500 }, day(1));
    expect(applyClaimStatus(paid, { status: 'open' }, day(2))).toMatchObject({
      paidCents: null,
      nextNoticeAt: sent.nextNoticeAt,
    });
  });

  it('removes only the payment that a reopening names', () => {
    const payment = { id: 'extra', cents: 5_000, receivedAt: toInstant(day(2)) };
    const paid = applyClaimStatus(sent, { status: 'paid', paidCents: 22_500 }, day(1));
    const overpaid = applyClaimStatus(paid, { payment }, day(2));
    expect(applyClaimStatus(overpaid, { status: 'open', removePayment: 'extra' }, day(3))).toMatchObject({
      status: 'open',
      paidCents: 22_500,
    });
  });

  it('refuses a corrected invoice on a paid claim', () => {
    const paid = applyClaimStatus(sent, { status: 'paid', paidCents: 100 }, day(1));
    const outcome = trySend(paid, { corrected: true, version: day(2) }, day(2), dearer);
    expect(outcome).toMatchObject({ problem: { code: 'claim_closed' } });
  });
});

describe('any run of writes and deliveries', () => {
  const to = fc.constantFrom('a@broker.example', 'b@broker.example');
  const write = fc.oneof(
    fc.record(
      { stopId: fc.constant(id), to, corrected: fc.boolean(), selfSentAt: fc.constant(toInstant(DAY_0)) },
      { requiredKeys: ['stopId', 'to'] },
    ),
    fc.record({
      status: fc.constantFrom('open', 'paid', 'denied', 'withdrawn'),
      paidCents: fc.constantFrom(100, 22_500),
    }),
  );
  const steps = fc.array(
    fc.record({ write, stop: fc.constantFrom(detail, dearer), mail: fc.constantFrom('sent', 'failed', 'waiting') }),
    { maxLength: 15 },
  );

  function apply(claim: Claim | null, change: ClaimWrite, stop: StopDetail, nowMs: number) {
    if (!isClaimSend(change)) return claim && applyClaimStatus(claim, change, nowMs);
    const outcome = applyClaimSend(id, change, { detail: { ...stop, claim }, user, nowMs });
    return 'claim' in outcome ? outcome.claim : claim;
  }

  it.each([true, false])('is not changed by replays, and owes no mail once closed (versions: %s)', (versioned) => {
    fc.assert(
      fc.property(steps, (run) => {
        let claim: Claim | null = null;
        run.forEach(({ write: unversioned, stop, mail }, index) => {
          const nowMs = day(index * 2);
          const change = versioned ? { ...unversioned, version: nowMs } : unversioned;
          claim = apply(claim, change, stop, nowMs);
          expect(apply(claim, change, stop, nowMs + 1)).toBe(claim);
          if (!claim) return;
          const due = dueNotice(claim, nowMs);
          if (claim.status !== 'open' || claim.selfSent) expect([due, claim.nextNoticeAt]).toEqual([null, null]);
          if (due?.dueMs === nowMs && mail === 'failed') claim = afterNoticeFailed(claim, 'Refused');
          if (due?.dueMs === nowMs && mail === 'sent') {
            claim = afterNoticeSent(claim, nowMs);
            expect(apply(claim, change, stop, nowMs + 2)).toBe(claim);
          }
          expect(claim.noticesSent).toBeLessThanOrEqual(4);
        });
      }),
    );
  });
});
