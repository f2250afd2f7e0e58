import type { ClaimMail } from '../models';
import { MAX_RECIPIENTS } from '../models/fields';
import { acceptedBy } from './standing';

/** A claim, or a stop's advance notices. Oldest first. */
export interface Mailed {
  mails: Pick<ClaimMail, 'to' | 'status' | 'refused'>[];
}

/** Whether the latest mail that had an answer for this address failed to reach it. */
export function wasTurnedAway({ mails }: Mailed, address: string): boolean {
  const last = mails.findLast(({ to, status }) => to.includes(address) && (status === 'sent' || status === 'failed'));
  return !!last && (last.status === 'failed' || !acceptedBy(last).includes(address));
}

export interface MendedAddresses {
  dropped: string[];
  /** The broker's whole list, with the typed addresses in place of the dropped ones. */
  mended: string[];
}

/** Null unless the driver has typed over a saved address that was turned away. */
export function mendAddresses(mailed: Mailed, saved: string[], typed: string[]): MendedAddresses | null {
  const dropped = saved.filter((address) => !typed.includes(address) && wasTurnedAway(mailed, address));
  if (dropped.length === 0) return null;
  const kept = saved.filter((address) => !dropped.includes(address));
  return { dropped, mended: [...new Set([...kept, ...typed])].slice(0, MAX_RECIPIENTS) };
}
