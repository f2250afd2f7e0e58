import { isTakenBack, type Claim } from '@detention/core';
import type { ReactElement } from 'react';
import { useOpenSend } from '@/components/Invoice/useSending';
import { useAppNavigation } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Row';
import { useAccount } from '@/stores/hooks';
import { useClaimDecisions } from './useClaimDecisions';
import type { ClaimStanding } from './useClaimStanding';

interface Props {
  claim: Claim;
  refusal: ClaimStanding['refusal'];
  hasStop: boolean;
}

export function ClaimActions({ claim, refusal, hasStop }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { claims, unsent } = useAccount();
  const openSend = useOpenSend(claim.stopId);
  const { markPaid, deny, reopen } = useClaimDecisions(claim);
  const { status, stopId } = claim;

  if (refusal) {
    const resend = (): Promise<void> => unsent.retry(({ type, record }) => type === 'claim' && record.id === claim.id);
    return (
      <Columns>
        <Button kind="danger" label="Discard" onPress={() => claims.discardRefused(claim.id)} style={TALL} />
        <Button label="Retry" onPress={refusal.wasEmail ? () => openSend(claim.amountCents) : resend} />
      </Columns>
    );
  }
  const preview = (): void => navigation.navigate('InvoicePreview', { stopId }, { pop: true });
  const mayReopen = (status === 'paid' || status === 'denied') && hasStop && !isTakenBack(claim);
  return (
    <Columns>
      {status === 'open' && <Button kind="secondary" label="Mark denied" onPress={deny} style={TALL} />}
      {mayReopen && <Button kind="secondary" label="Reopen" onPress={reopen} />}
      {status === 'withdrawn' && hasStop && <Button kind="secondary" label="Invoice again" onPress={preview} />}
      <Button
        kind={status === 'open' ? 'primary' : 'secondary'}
        label={status === 'paid' ? 'Add payment' : 'Mark paid'}
        onPress={markPaid}
      />
    </Columns>
  );
}

/** Matches the taller primary button beside it. */
const TALL = { flexGrow: 1 };
