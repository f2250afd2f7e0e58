import {
  balanceCents,
  formatMoney,
  invoiceHolders,
  joinAddresses,
  mistakenTotal,
  paymentsOf,
  type Claim,
  type ClaimChange,
} from '@detention/core';
import { useAppNavigation } from '@/components/routes';
import { ask, confirm } from '@/components/ui/Dialog';
import type { Question } from '@/components/ui/QuestionCard';
import { useAccount } from '@/stores/hooks';

export type ClaimDecisions = Record<'markPaid' | 'deny' | 'reopen' | 'withdraw', () => Promise<void>>;

/** A claim that is paid in full has nothing to chase, unless its last payment was a mistake. */
function reopeningQuestion(claim: Claim): Question<Pick<ClaimChange, 'removePayment'>> {
  const title = 'Reopen this claim?';
  const notices = !claim.selfSent && 'Any notices that are left will go out, and one that is overdue goes at once.';
  const sentences = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' ');
  const last = balanceCents(claim) === 0 ? (mistakenTotal(claim) ?? paymentsOf(claim).at(-1)) : undefined;
  if (!last) {
    const message = sentences(claim.paidCents !== null && 'Its payments stay.', notices);
    return { title, message, choices: [{ value: {}, label: 'Yes, reopen it' }] };
  }
  const keep = { value: {}, label: 'Keep the payment', kind: 'secondary' } as const;
  return {
    title,
    message: sentences(`If the ${formatMoney(last.cents)} never came, it comes off your reports.`, notices),
    choices: [
      { value: { removePayment: last.id }, label: 'Remove the payment' },
      ...(mistakenTotal(claim) ? [] : [keep]),
    ],
  };
}

function withdrawalMessage(claim: Claim): string {
  const holders = invoiceHolders(claim);
  const told =
    holders.length > 0
      ? `We tell ${joinAddresses(holders)} not to pay it.`
      : 'We email nobody, so tell the broker if they have it.';
  return `${told} Notices stop, and it no longer counts as billed.${claim.paidCents ? ' Its payments stay in your reports.' : ''}`;
}

/** The ways to close and reopen a claim, each with its question. */
export function useClaimDecisions(claim: Claim): ClaimDecisions {
  const navigation = useAppNavigation();
  const { claims } = useAccount();
  return {
    async markPaid() {
      if (claim.status !== 'paid' && balanceCents(claim) === 0) await claims.change(claim.id, { status: 'paid' });
      else navigation.navigate('MarkPaid', { claimId: claim.id });
    },
    async deny() {
      const message = 'No more notices go out. You can reopen it later.';
      if (await confirm({ title: 'Mark this claim denied?', message, label: 'Yes, it was denied', kind: 'danger' }))
        await claims.change(claim.id, { status: 'denied' });
    },
    async reopen() {
      const answer = await ask(reopeningQuestion(claim));
      if (answer) await claims.change(claim.id, { ...answer, status: 'open' });
    },
    async withdraw() {
      const message = withdrawalMessage(claim);
      if (await confirm({ title: 'Withdraw this claim?', message, label: 'Yes, withdraw it', kind: 'danger' }))
        await claims.change(claim.id, { status: 'withdrawn' });
    },
  };
}
