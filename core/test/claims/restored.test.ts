import { describe, expect, it } from 'vitest';
import {
  afterBounce,
  afterMail,
  applyClaimChange,
  applyClaimSend,
  dueMails,
  isAdvanceNoticeAhead,
  isClaimAhead,
  lastHeardWithdrawal,
  newAdvanceNotice,
  restoredAdvanceNotice,
  restoredClaim,
  toInstant,
  type AdvanceNotice,
  type Claim,
} from '../../src';
import { aDetail, aUser, chicago } from '../builders';

const NOW = Date.parse(chicago('14:00'));
const to = 'ap@broker.example';
const bounce = { address: to, reason: 'Gone' };
const detail = aDetail();
const stopId = detail.stop.id;

const claimOf = (outcome: object) => (outcome as { claim: Claim }).claim;
const delivered = (claim: Claim) => afterMail(claim, dueMails(claim, NOW)[0], { undelivered: false }, NOW);
const queued = claimOf(applyClaimSend(stopId, { stopId, to }, { detail, user: aUser(), nowMs: NOW }));
const sent = delivered(queued);

describe('two phones that last heard of a lost mail at different times', () => {
  const bounced = afterBounce(sent, sent.mails[0], bounce, NOW);

  it.each([
    ['left', queued, sent, { delivery: 'sent', billedAt: toInstant(NOW) }],
    ['bounced', sent, bounced, { delivery: 'failed', failure: 'Gone', billedAt: null }],
  ])('give back an invoice that %s, whichever comes first', (_, earlier, later, expected) => {
    const inOrder = restoredClaim(restoredClaim(null, earlier, NOW), later, NOW);
    expect(inOrder).toMatchObject(expected);
    expect(restoredClaim(restoredClaim(null, later, NOW), earlier, NOW)).toEqual(inOrder);
    expect([isClaimAhead(earlier, inOrder), isClaimAhead(later, inOrder)]).toEqual([false, false]);
  });

  it('give back an advance notice that bounced, whichever comes first', () => {
    const waiting = newAdvanceNotice({ id: stopId, stopId, to }, NOW);
    const left: AdvanceNotice = { ...waiting, status: 'sent', sentAt: toInstant(NOW) };
    const cameBack: AdvanceNotice = { ...waiting, status: 'failed', failure: 'Gone', refused: [bounce] };
    const stages = [waiting, left, cameBack];
    for (const [i, copy] of stages.entries())
      for (const [j, stored] of stages.entries())
        expect([i, j, isAdvanceNoticeAhead(copy, restoredAdvanceNotice(stored))]).toEqual([i, j, i > j]);
  });
});

it('knows after a restore that the broker last heard of a withdrawal', () => {
  const withdrawn = delivered(claimOf(applyClaimChange(sent, { status: 'withdrawn' }, NOW)));
  expect(lastHeardWithdrawal(restoredClaim(sent, withdrawn, NOW), [to])).toBe(true);
});

it("gives back one phone's approval and another's later denial, whichever comes first", () => {
  const payBy = toInstant(NOW + 1_000);
  const approved = claimOf(applyClaimChange(sent, { payBy }, NOW + 1));
  const denied = claimOf(applyClaimChange(sent, { status: 'denied' }, NOW + 2));
  const both = restoredClaim(restoredClaim(sent, approved, NOW), denied, NOW);
  expect(both).toMatchObject({ payBy, status: 'denied' });
  expect(restoredClaim(restoredClaim(sent, denied, NOW), approved, NOW)).toEqual(both);
});
