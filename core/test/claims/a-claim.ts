import {
  afterMail,
  applyClaimChange,
  applyClaimSend,
  DAY_MS,
  dueNotice,
  type Claim,
  type ClaimChange,
  type ClaimSend,
  type StopDetail,
} from '../../src';
import { aDetail, aUser, chicago } from '../builders';

export const DAY_0 = Date.parse(chicago('14:00'));
export const day = (days: number) => DAY_0 + days * DAY_MS;
export const detail = aDetail();
export const dearer = { ...detail, stop: { ...detail.stop, rateCents: 10_000 } };
export const user = aUser();
export const id = detail.stop.id;

export const trySend = (
  claim: Claim | null,
  fields: Partial<ClaimSend> = {},
  nowMs = DAY_0,
  stop: StopDetail = detail,
) =>
  applyClaimSend(id, { stopId: id, to: 'ap@broker.example', ...fields }, { detail: { ...stop, claim }, user, nowMs });

export const afterNoticeSent = (claim: Claim, nowMs: number) =>
  afterMail(claim, dueNotice(claim, nowMs)!, { undelivered: false }, nowMs);
export const afterNoticeFailed = (claim: Claim, failure: string) =>
  afterMail(claim, dueNotice(claim, DAY_0)!, { failure }, DAY_0);

export function applyClaimStatus(claim: Claim, change: ClaimChange, nowMs: number) {
  const outcome = applyClaimChange(claim, change, nowMs);
  return 'claim' in outcome ? outcome.claim : claim;
}

export function send(...args: Parameters<typeof trySend>) {
  const outcome = trySend(...args);
  if ('problem' in outcome) throw new Error(outcome.problem.code);
  return outcome.claim;
}

export const sent = afterNoticeSent(send(null), DAY_0);
