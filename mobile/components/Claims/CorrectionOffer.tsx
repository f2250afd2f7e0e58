import {
  finalDetention,
  formatMoney,
  hasInvoiceChanged,
  invoiceBlockers,
  neverLeft,
  standingInvoice,
  type Claim,
  type Hold,
  type StopDetail,
} from '@detention/core';
import type { ReactElement } from 'react';
import { useOpenSend } from '@/components/Invoice/useSending';
import { useAppNavigation } from '@/components/routes';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useUser } from '@/stores/hooks';
import { useClaimDecisions } from './useClaimDecisions';

interface Props {
  claim: Claim;
  detail: StopDetail;
  hold: Hold | null;
}

function describeChange(hold: Hold | null, payCents: number, hasSwitchedLease: boolean): string {
  if (hasSwitchedLease) return `You have switched "I'm leased on" in Profile since you sent it.`;
  if (hold === 'amount') return `The stop now comes to ${formatMoney(payCents)}.`;
  if (hold === 'payee') return 'Your company, address or Remit-to has changed.';
  return hold === 'broker' ? 'The stop has another broker.' : 'It now prints something other than what was sent.';
}

/** Shown while the invoice would print anything other than what the broker has. */
export function CorrectionOffer({ claim, detail, hold }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const user = useUser();
  const openSend = useOpenSend(claim.stopId);
  const { withdraw } = useClaimDecisions(claim);
  const [blocker] = invoiceBlockers(detail);
  // Retry sends the invoice as it now stands, and nobody has an earlier one to correct.
  const isRetried = neverLeft(claim) && !hold;
  const isCorrectable = claim.status === 'open' ? !isRetried : claim.status === 'denied' && !blocker;
  if (!isCorrectable || !hasInvoiceChanged(detail, user)) return null;

  const payCents = finalDetention(detail)?.payCents ?? 0;
  const paper = user.leasedOn ? 'record' : 'invoice';
  const waits = hold && (claim.nextNoticeAt || claim.delivery === 'queued');
  const preview = (): void => navigation.navigate('InvoicePreview', { stopId: claim.stopId }, { pop: true });
  return (
    <>
      <Banner
        title={waits ? 'Notices wait for a correction' : `The ${paper} has changed`}
        message={blocker?.message ?? describeChange(hold, payCents, standingInvoice(claim).isRecord !== user.leasedOn)}
        action={{ label: blocker ? 'Review' : 'Preview', onPress: preview }}
      />
      {blocker ? (
        <Button kind="secondary" label="Withdraw the claim" onPress={withdraw} />
      ) : (
        <Button kind="secondary" label={`Send corrected ${paper}`} onPress={() => openSend(payCents)} />
      )}
    </>
  );
}
