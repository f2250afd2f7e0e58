import { balanceCents, formatMoney, invoiceHolders, joinAddresses, mistakenTotal, type Claim } from '@detention/core';
import { useAppNavigation } from '@/components/routes';
import { confirm } from '@/components/ui/Dialog';
import { useAccount } from '@/stores/hooks';

export type ClaimDecisions = Record<'markPaid' | 'deny' | 'reopen' | 'withdraw', () => Promise<void>>;

function reopeningMessage(claim: Claim): string {
  const mistaken = mistakenTotal(claim);
  const isCovered = !mistaken && balanceCents(claim) === 0;
  return [
    mistaken && `The payment of ${formatMoney(mistaken.cents)} comes off your reports.`,
    !mistaken && claim.paidCents && 'Its payments stay. Tap one to mend or remove it.',
    !claim.selfSent && !isCovered && 'Any notices that are left will go out, and one that is overdue goes at once.',
  ]
    .filter(Boolean)
    .join(' ');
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
      if (await confirm({ title: 'Reopen this claim?', message: reopeningMessage(claim), label: 'Yes, reopen it' }))
        await claims.change(claim.id, { status: 'open' });
    },
    async withdraw() {
      const message = withdrawalMessage(claim);
      if (await confirm({ title: 'Withdraw this claim?', message, label: 'Yes, withdraw it', kind: 'danger' }))
        await claims.change(claim.id, { status: 'withdrawn' });
    },
  };
}
