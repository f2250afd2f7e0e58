import {
  afterBounce,
  afterHold,
  afterMail,
  dueMails,
  isSameMail,
  type Claim,
  type ClaimMailKey,
  type DueMail,
} from '@detention/core';
import type { Context } from '../context';
import type { ClaimRow } from '../db/tables/claims';
import type { Correspondent } from '../mail/types';
import { toRecord } from '../rows/models';
import type { AccountWrite } from '../rows/write-account';
import { saveClaim, wakeMs } from './save-claim';

export interface Topic {
  row: ClaimRow;
  key: ClaimMailKey;
}

interface ClaimMailer<Found extends Topic> {
  find(write: AccountWrite): Promise<Found | undefined>;
  /** Called only while the claim wants this very mail, now. A failure means that it must not leave as it is. */
  word(
    write: AccountWrite,
    claim: Claim,
    due: DueMail,
    found: Found,
  ): Promise<Awaited<ReturnType<Correspondent['compose']>> | { failure: string }>;
}

/** What all of a claim's mails share: the check before leaving, and the entry in the claim's record. */
export function claimMail<Found extends Topic>({ clock }: Context, { find, word }: ClaimMailer<Found>): Correspondent {
  // As it was worded. The claim may change while the mail is leaving.
  let leaving: DueMail | undefined;
  const dueOf = ({ row, key }: Topic): DueMail | undefined =>
    dueMails(toRecord('claim', row), clock()).find((due) => isSameMail(due, key));

  async function change(write: AccountWrite, changed: (claim: Claim, found: Topic) => Claim): Promise<void> {
    const found = await find(write);
    if (!found) return;
    const claim = toRecord('claim', found.row);
    const after = changed(claim, found);
    if (after !== claim) await saveClaim(write, after, found.row, clock());
  }

  return {
    async compose(write) {
      const found = await find(write);
      const due = found && dueOf(found);
      if (!found || !due) return null;
      if (due.dueMs > clock()) return { notBeforeMs: wakeMs(due.dueMs, clock()) };
      const worded = await word(write, toRecord('claim', found.row), due, found);
      leaving = due;
      if (!worded || !('failure' in worded)) return worded;
      await change(write, (claim) => afterMail(claim, due, worded, clock()));
      return null;
    },
    held: (write, reason) => change(write, (claim, { key }) => afterHold(claim, key, reason)),
    record: (write, outcome) =>
      change(write, (claim, found) => {
        const mail = leaving ?? dueOf(found);
        return mail ? afterMail(claim, mail, outcome, clock()) : claim;
      }),
    bounced: (write, bounce) => change(write, (claim, { key }) => afterBounce(claim, key, bounce, clock())),
  };
}
