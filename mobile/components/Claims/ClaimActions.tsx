import type { Claim } from '@detention/core';
import type { ReactElement } from 'react';
import { useOpenSend } from '@/components/Invoice/useSending';
import { useAppNavigation } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Dialog';
import { Columns } from '@/components/ui/Row';
import { useAccount } from '@/stores/hooks';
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
  const markPaid = (): void => navigation.navigate('MarkPaid', { claimId: claim.id });

  async function deny(): Promise<void> {
    const message = 'No more notices go out. You can reopen it later.';
    if (!(await confirm({ title: 'Mark this claim denied?', message, label: 'Yes, it was denied', kind: 'danger' })))
      return;
    await claims.setStatus(claim.id, { status: 'denied' });
  }

  async function reopen(): Promise<void> {
    const message = [
      claim.status === 'paid' && 'The payment comes off your reports.',
      !claim.selfSent && 'Any notices that are left will go out, and one that is overdue goes at once.',
    ];
    const question = {
      title: 'Reopen this claim?',
      message: message.filter(Boolean).join(' '),
      label: 'Yes, reopen it',
    };
    if (await confirm(question)) await claims.setStatus(claim.id, { status: 'open' });
  }

  if (refusal) {
    const resend = (): Promise<void> => unsent.retry(({ type, record }) => type === 'claim' && record.id === claim.id);
    return (
      <Columns>
        <Button kind="danger" label="Discard" onPress={() => claims.discardRefused(claim.id)} style={TALL} />
        <Button label="Retry" onPress={refusal.wasEmail ? () => openSend(claim.amountCents) : resend} />
      </Columns>
    );
  }
  return (
    <Columns>
      {claim.status === 'open' && <Button kind="secondary" label="Mark denied" onPress={deny} style={TALL} />}
      {claim.status !== 'open' && hasStop && <Button kind="secondary" label="Reopen" onPress={reopen} />}
      <Button
        kind={claim.status === 'open' ? 'primary' : 'secondary'}
        label={claim.status === 'paid' ? 'Edit payment' : 'Mark paid'}
        onPress={markPaid}
      />
    </Columns>
  );
}

/** Matches the taller primary button beside it. */
const TALL = { flexGrow: 1 };
