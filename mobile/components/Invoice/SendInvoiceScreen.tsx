import type { StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { SwitchRow } from '@/components/Alerts/SwitchRow';
import { ConfirmEmailBanner } from '@/components/Auth/ConfirmEmailBanner';
import type { ScreenProps } from '@/components/routes';
import { RecipientField } from '@/components/shared/RecipientField';
import { stopSubtitle } from '@/components/shared/stop-words';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Checklist } from './Checklist';
import { useSendInvoice } from './useSendInvoice';
import { WithInvoice } from './WithInvoice';

export function SendInvoiceScreen({ route }: ScreenProps<'SendInvoice'>): ReactElement {
  return (
    <WithInvoice stopId={route.params.stopId} title="Send to broker">
      {(detail) => <SendForm detail={detail} />}
    </WithInvoice>
  );
}

function SendForm({ detail }: { detail: StopDetail }): ReactElement {
  const { state, handlers } = useSendInvoice(detail);
  const { isCorrection, isRecord, failure, isReachable } = state;
  return (
    <Screen
      title={isRecord ? 'Send to my carrier' : 'Send to broker'}
      subtitle={stopSubtitle(detail)}
      footer={<Button icon="paper-plane-outline" label={state.buttonLabel} onPress={handlers.send} />}
    >
      <Card>
        <RecipientField control={state.control} label={isRecord ? 'Carrier email' : undefined} />
        {state.usual && <Button kind="quiet" label={`Use ${state.usual}`} onPress={handlers.fillUsual} />}
        {state.mending && <SwitchRow icon="save-outline" {...state.mending} isLocked={false} />}
        <Row
          icon="repeat-outline"
          title={isCorrection ? `It replaces your earlier ${isRecord ? 'record' : 'invoice'}` : 'We follow up for you'}
          subtitle={`${isCorrection ? 'Notices start again, on' : 'On'} days 3, 7 and 14, until you mark it paid or denied.`}
        />
      </Card>
      <ConfirmEmailBanner />
      {failure && <Banner tone="red" title="The last try failed" message={failure} />}
      {!isReachable && (
        <Banner
          icon="cloud-offline-outline"
          title="No signal"
          message="It will be queued, and go when you reconnect."
        />
      )}
      {state.sendsInvoice && <Checklist detail={detail} />}
    </Screen>
  );
}
