import {
  claimSendSchema,
  finalDetention,
  formatMoney,
  isClaimOutdated,
  noticeName,
  type StopDetail,
} from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { usePaywall } from '@/components/Paywall/usePaywall';
import { useAppNavigation, type ScreenProps } from '@/components/routes';
import { RecipientField } from '@/components/shared/RecipientField';
import { stopSubtitle } from '@/components/shared/stop-words';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useSubmit } from '@/components/ui/useSubmit';
import { useAccount, useIsReachable } from '@/stores/hooks';
import { Checklist } from './Checklist';
import { WithInvoice } from './WithInvoice';

const formSchema = claimSendSchema.pick({ to: true });

export function SendInvoiceScreen({ route }: ScreenProps<'SendInvoice'>): ReactElement {
  return (
    <WithInvoice stopId={route.params.stopId} title="Send to broker">
      {(detail) => <SendForm detail={detail} />}
    </WithInvoice>
  );
}

function SendForm({ detail }: { detail: StopDetail }): ReactElement {
  const navigation = useAppNavigation();
  const gate = usePaywall();
  const { claims } = useAccount();
  const isReachable = useIsReachable();
  const { stop, broker, claim } = detail;
  const amountCents = finalDetention(detail)?.payCents ?? 0;
  const isCorrection = isClaimOutdated(detail);
  const failure = claim?.delivery === 'failed' ? claim.failure : null;
  const retriedNotice = claim && failure && !isCorrection ? claim.noticesSent + 1 : 1;
  // An address that worked stands, unless the stop now has another broker.
  const lastTo = claim && !claim.selfSent && claim.brokerName === broker?.name ? claim.to : null;

  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { to: lastTo ?? broker?.email ?? '' } });
  const submit = useSubmit(form, async ({ to }) => {
    navigation.popTo('ClaimDetail', { claimId: await claims.send(stop.id, to) });
  });
  return (
    <Screen
      title="Send to broker"
      subtitle={stopSubtitle(detail)}
      footer={
        <Button
          icon="paper-plane-outline"
          label={retriedNotice > 1 ? `Send ${noticeName(retriedNotice)}` : `Send ${formatMoney(amountCents)} invoice`}
          onPress={() => gate('sendInvoice', submit, { amountCents })}
        />
      }
    >
      <Card>
        <RecipientField control={form.control} />
        <Row
          icon="repeat-outline"
          title={isCorrection ? 'It replaces your earlier invoice' : 'We follow up for you'}
          subtitle={`${isCorrection ? 'Notices start again, on' : 'On'} days 3, 7 and 14, until you mark it paid or denied.`}
        />
      </Card>
      {failure && <Banner tone="red" title="The last try failed" message={failure} />}
      {!isReachable && (
        <Banner
          icon="cloud-offline-outline"
          title="No signal"
          message="It will be queued, and go when you reconnect."
        />
      )}
      {retriedNotice === 1 && <Checklist detail={detail} />}
    </Screen>
  );
}
