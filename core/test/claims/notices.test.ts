import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  afterBounce,
  afterMail,
  areNoticesPaused,
  dueNotice,
  HOUR_MS,
  isSameMail,
  toInstant,
  type Claim,
} from '../../src';
import { afterNoticeSent, day, DAY_0, send, sent } from './a-claim';

describe('the notice schedule', () => {
  it('falls on days 3, 7 and 14 after notice 1 really left, and then ends', () => {
    let claim = afterNoticeSent(send(null, {}, day(-2)), DAY_0);
    const dates = [];
    while (claim.nextNoticeAt) {
      dates.push(claim.nextNoticeAt);
      claim = afterNoticeSent(claim, Date.parse(claim.nextNoticeAt));
    }
    expect(dates).toEqual([3, 7, 14].map((days) => toInstant(day(days))));
    expect(claim.noticesSent).toBe(4);
  });

  it('never sends early, closer than 48 hours or more than four times, whenever the server is up', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 500 }), { maxLength: 40 }), (gapsInHours) => {
        let [claim, nowMs] = [sent, DAY_0];
        for (const hours of gapsInHours) {
          nowMs += hours * HOUR_MS;
          if (dueNotice(claim, nowMs)?.dueMs === nowMs) claim = afterNoticeSent(claim, nowMs);
        }
        const times = claim.history.map(({ sentAt }) => Date.parse(sentAt));
        expect(times.length).toBeLessThanOrEqual(4);
        times.slice(1).forEach((time, index) => {
          expect(time).toBeGreaterThanOrEqual(day([3, 7, 14][index]));
          expect(time - times[index]).toBeGreaterThanOrEqual(48 * HOUR_MS);
        });
      }),
    );
  });

  it('goes on from the latest follow-up when two have bounced, and never repeats one that left', () => {
    const bounce = (claim: Claim, index: number) =>
      afterBounce(claim, claim.mails[index], { address: 'ap@broker.example', reason: 'Mailbox full' }, day(12));
    let claim = send(bounce(bounce(afterNoticeSent(afterNoticeSent(sent, day(3)), day(7)), 1), 2), {}, day(12));
    const left = [];
    while (claim.nextNoticeAt && left.length < 10) {
      left.push([dueNotice(claim, day(12))!.notice, claim.nextNoticeAt]);
      claim = afterNoticeSent(claim, Date.parse(claim.nextNoticeAt));
    }
    expect(left).toEqual([
      [3, toInstant(day(12))],
      [4, toInstant(day(14))],
    ]);
  });

  it('owes no mail that has already had its answer, however late the bounces come', () => {
    const step = fc.oneof(fc.constantFrom('leaves', 'leaves', 'refused', 'retry'), fc.integer({ min: 1, max: 4 }));
    fc.assert(
      fc.property(fc.array(step, { minLength: 12, maxLength: 20 }), (steps) => {
        let claim = sent;
        steps.forEach((each, index) => {
          const nowMs = day(14 + 2 * index);
          const due = dueNotice(claim, nowMs);
          if (due) expect(claim.mails.find((mail) => isSameMail(mail, due))?.status ?? 'queued').toBe('queued');
          if (each === 'retry') claim = send(claim, {}, nowMs);
          if (each === 'leaves' && due) claim = afterNoticeSent(claim, nowMs);
          if (each === 'refused' && due) claim = afterMail(claim, due, { failure: 'Refused' }, nowMs);
          if (claim.mails[each])
            claim = afterBounce(claim, claim.mails[each], { address: 'ap@broker.example', reason: 'Gone' }, nowMs);
        });
      }),
      { numRuns: 500 },
    );
  });

  it('pauses follow-ups without Pro, but not a first notice that was already accepted', () => {
    expect([areNoticesPaused(sent, true), areNoticesPaused(sent, false)]).toEqual([false, true]);
    expect(areNoticesPaused(send(null), false)).toBe(false);
  });
});
