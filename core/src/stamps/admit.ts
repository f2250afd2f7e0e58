import { MAX_STAMP_EDITS, RECORD_TYPES, type Problem, type Stamp, type StampEdit } from '../models';
import { mergeWrite, revise } from '../sync/versions';
import { toInstant } from '../time/units';
import { fitTypedTime, orderProblem } from './order';
import { chosenAt, STAMP_LABELS, standingStamps } from './standing';

export const MAX_STAMPS_PER_STOP = 50;

/** `stamp` is the write as it now stands; `changed` is every stamp to store, and is empty for a replay. */
export type Admission = { stamp: Stamp; changed: Stamp[] } | { problem: Problem };

export interface AdmissionTime {
  nowMs: number;
  /** How far ahead of `nowMs` a typed time may lie, for the difference between two clocks. */
  toleranceMs?: number;
}

/** The one rule for writing a stamp to a stop that has `stamps`, on the phone and on the server. */
export function admitStamp(stamps: readonly Stamp[], write: Stamp, time: AdmissionTime): Admission {
  const stored = stamps.find((stamp) => stamp.id === write.id);
  const others = stamps.filter((stamp) => stamp !== stored);
  return stored ? admitChange(stored, others, write, time) : admitNew(others, write, time);
}

/** The write that moves a stamp to a typed time. */
export function editedStamp(stamp: Stamp, at: string, stamps: readonly Stamp[], nowMs: number): Stamp {
  const fitted = fitTypedTime(stamp.kind, at, stamps);
  if (fitted === stamp.at) return stamp;
  return {
    ...revise(stamp, { at: fitted }, nowMs),
    originalAt: stamp.originalAt ?? stamp.at,
    edits: joinEdits(stamp.edits, [{ at: fitted, editedAt: toInstant(nowMs) }]),
  };
}

function admitNew(others: readonly Stamp[], write: Stamp, time: AdmissionTime): Admission {
  if (others.length >= MAX_STAMPS_PER_STOP) {
    return { problem: { code: 'too_many_stamps', message: `A stop keeps at most ${MAX_STAMPS_PER_STOP} stamps.` } };
  }
  const isTyped = write.enteredLater || write.originalAt !== null;
  const inFuture = isTyped && futureProblem(write, time);
  if (inFuture) return { problem: inFuture };

  const at = isTyped ? fitTypedTime(write.kind, write.at, others) : write.at;
  const rival = standingStamps(others)[write.kind];
  // A restored server may hear of a stamp only after the driver has chosen it.
  const hasRival = rival !== undefined && chosenAt(write) <= chosenAt(rival);
  const problem = orderProblem(write.kind, at, others);
  // A phone checks the order before it writes, so its stamp can only clash with another phone's.
  if (problem && !hasRival && !write.removedAt && write.deviceId === null) return { problem };
  const stamp = { ...write, at, setAside: write.setAside || write.removedAt !== null || hasRival || problem !== null };
  return { stamp, changed: [stamp, ...unseatedBy(stamp, others)] };
}

function admitChange(stored: Stamp, others: readonly Stamp[], write: Stamp, time: AdmissionTime): Admission {
  if (stored.kind !== write.kind) {
    return { problem: { code: 'stamp_kind', field: 'kind', message: "A stamp's kind can't be changed." } };
  }
  // Only a removal or the choice of another sets a stamp aside, so no stale copy leaves a kind with none.
  const wouldUnseat = write.setAside && !write.removedAt && !stored.setAside;
  const wanted = { ...write, setAside: wouldUnseat ? undefined : write.setAside };
  const merged = mergeWrite(stored, wanted, RECORD_TYPES.stamp.editable);
  const isMoved = merged.at !== stored.at;
  const isChosen = stored.setAside && !merged.setAside;
  const at = isMoved ? fitTypedTime(merged.kind, merged.at, others) : merged.at;

  const unlisted = isMoved && !write.edits.some((edit) => edit.at === merged.at);
  // An edit that lost to another phone's newer one still joins the history.
  const edits = joinEdits(stored.edits, write.edits, unlisted ? [{ at, editedAt: toInstant(time.nowMs) }] : []);
  if (merged === stored && JSON.stringify(edits) === JSON.stringify(stored.edits)) {
    return { stamp: stored, changed: [] };
  }
  const originalAt = stored.originalAt ?? (edits.length > 0 ? stored.at : null);
  const stamp = { ...merged, at, edits, originalAt, removedAt: merged.setAside ? merged.removedAt : null };

  const problem =
    (isMoved ? futureProblem(stamp, time) : null) ??
    ((isMoved || isChosen) && !stamp.setAside ? orderProblem(stamp.kind, at, others) : null);
  if (problem) return { problem };
  return { stamp, changed: [stamp, ...(isChosen ? unseatedBy(stamp, others) : [])] };
}

/** They give way as of the choice and not of its arrival, so that a later choice with no signal still wins. */
function unseatedBy(stamp: Stamp, others: readonly Stamp[]): Stamp[] {
  const rivals = stamp.setAside ? [] : others.filter((other) => other.kind === stamp.kind && !other.setAside);
  return rivals.map((rival) => revise(rival, { setAside: true }, chosenAt(stamp)));
}

function joinEdits(...lists: StampEdit[][]): StampEdit[] {
  const byKey = new Map(lists.flat().map(({ at, editedAt }) => [editedAt + at, { at, editedAt }]));
  return [...byKey.entries()]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, edit]) => edit)
    .slice(-MAX_STAMP_EDITS);
}

function futureProblem(stamp: Stamp, { nowMs, toleranceMs = 0 }: AdmissionTime): Problem | null {
  if (Date.parse(stamp.at) <= nowMs + toleranceMs) return null;
  return { code: 'stamp_in_future', field: 'at', message: `${STAMP_LABELS[stamp.kind]} can't be in the future.` };
}
