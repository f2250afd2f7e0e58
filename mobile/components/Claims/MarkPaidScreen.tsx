import { type Claim } from '@detention/core';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/components/routes';
import { joinWords } from '@/components/shared/stop-words';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { FormText } from '@/components/ui/TextField';
import { useIsReachable } from '@/stores/hooks';
import { DayField } from './DayField';
import { usePaymentForm } from './usePaymentForm';
import { WithClaim } from './WithClaim';

export function MarkPaidScreen({ route: { params } }: ScreenProps<'MarkPaid'>): ReactElement {
  return (
    <WithClaim claimId={params.claimId} title="Mark paid">
      {(claim) => <Form claim={claim} paymentId={params.paymentId} />}
    </WithClaim>
  );
}

function Form({ claim, paymentId }: { claim: Claim; paymentId?: string }): ReactElement {
  const isReachable = useIsReachable();
  const mended = claim.payments.find(({ id, removed }) => id === paymentId && !removed);
  const { state, handlers } = usePaymentForm(claim, mended);
  return (
    <Screen
      title={mended ? 'Edit payment' : 'Mark paid'}
      subtitle={joinWords(claim.brokerName, `Load ${claim.loadNo}`)}
      footer={<Button label="Save payment" onPress={handlers.save} />}
    >
      <Card>
        <FormText
          control={state.control}
          name="cents"
          label="Amount received"
          hint={state.amountHint}
          inputMode="decimal"
          selectTextOnFocus
        />
        <DayField
          control={state.control}
          name="receivedAt"
          label="Date received"
          hint="The tax report counts it on this date."
        />
      </Card>
      {mended && <Button kind="danger" label="Remove this payment" onPress={handlers.remove} />}
      {!isReachable && claim.nextNoticeAt && (
        <Banner
          icon="cloud-offline-outline"
          title="No signal"
          message="A notice may still go out before this phone reconnects."
        />
      )}
    </Screen>
  );
}
