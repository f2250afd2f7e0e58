import { carrierName, WITHDRAWAL, withdrawnInvoice } from '@detention/core';
import type { Context } from '../context';
import type { MailTopic } from '../db/tables/mail';
import { letterMessage } from '../mail/letter';
import type { Correspondent } from '../mail/types';
import { withdrawalLetter } from './claim-letter';
import { claimMail } from './claim-mail';
import { threadOf } from './claim-notice-mail';
import { findClaim, findSentInvoice } from './save-claim';

export function withdrawalMail(
  context: Context,
  topic: Extract<MailTopic, { kind: 'claimWithdrawal' }>,
): Correspondent {
  const { claimId, serial, attempt } = topic;
  return claimMail(context, {
    async find(write) {
      const row = await findClaim(write, claimId);
      return row && { row, key: { serial, notice: WITHDRAWAL, attempt } };
    },
    async word({ tx, user }, claim, { to }) {
      const theirs = withdrawnInvoice(claim, serial);
      const sent = await findSentInvoice(tx, user.id, claim.stopId, theirs.serial);
      const carrier = { name: carrierName(user), address: user.replyEmail };
      return {
        ...letterMessage(to, withdrawalLetter(claim.invoiceNo, theirs, carrier.name), carrier),
        copyTo: user.email,
        follows: sent && threadOf(claim, sent.serial, sent.id),
        // The addresses of a restored mail are only a phone's word, and so count against the limits.
        continuesThread: !claim.mails.some(({ restored }) => restored),
      };
    },
  });
}
