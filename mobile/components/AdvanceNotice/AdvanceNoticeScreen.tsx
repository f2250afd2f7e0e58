import {
  advanceNoticeLetter,
  floorTo,
  invoiceRecipients,
  MINUTE_MS,
  recipientsSchema,
  type Letter,
  type StopDetail,
} from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ToldBrokerCard } from '@/components/Paperwork/ToldBrokerCard';
import { ConfirmEmailBanner } from '@/components/Auth/ConfirmEmailBanner';
import { useAppNavigation, type ScreenProps } from '@/components/routes';
import { RecipientField } from '@/components/shared/RecipientField';
import { stopSubtitle } from '@/components/shared/stop-words';
import { WithStop } from '@/components/shared/WithStop';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useClockValue } from '@/components/ui/useClockValue';
import { useSubmit } from '@/components/ui/useSubmit';
import { useAccount, useUser } from '@/stores/hooks';
import { SentNotices } from './SentNotices';
import { useNoticeStatus } from './useNoticeStatus';

const TITLE = 'Advance notice';
const formSchema = z.object({ to: recipientsSchema });

export function AdvanceNoticeScreen({ route }: ScreenProps<'AdvanceNotice'>): ReactElement {
  return (
    <WithStop stopId={route.params.stopId} title={TITLE}>
      {(detail) => <Notice detail={detail} />}
    </WithStop>
  );
}

function Notice({ detail }: { detail: StopDetail }): ReactElement {
  const navigation = useAppNavigation();
  const minuteMs = useClockValue((nowMs) => floorTo(nowMs, MINUTE_MS));
  const letter = advanceNoticeLetter(detail, useUser(), minuteMs);
  if ('subject' in letter) return <NoticeForm detail={detail} letter={letter} />;
  const action =
    letter.code === 'terms_unconfirmed'
      ? { label: 'Add the details', onPress: () => navigation.push('PlanStop', { stopId: detail.stop.id }) }
      : { label: 'Go to Log Stop', onPress: () => navigation.popTo('Tabs', { screen: 'LogStop' }) };
  return (
    <Screen title={TITLE} subtitle={stopSubtitle(detail)}>
      <EmptyState icon="mail-outline" tone="amber" title="Not ready to send" message={letter.message} action={action} />
    </Screen>
  );
}

function NoticeForm({ detail, letter }: { detail: StopDetail; letter: Letter }): ReactElement {
  const navigation = useAppNavigation();
  const { claims } = useAccount();
  const status = useNoticeStatus(detail);
  const { broker } = detail;
  const usual = broker ? (broker.noticeEmail ?? invoiceRecipients(broker)) : '';
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { to: (status?.tone === 'red' && usual) || (status?.to ?? usual) },
  });
  const submit = useSubmit(form, async ({ to }) => {
    await claims.sendAdvanceNotice(detail.stop.id, to);
    form.reset({ to });
  });
  const isOnItsWay = !!status && status.tone !== 'red';
  return (
    <Screen
      title={TITLE}
      subtitle={stopSubtitle(detail)}
      footer={
        isOnItsWay ? (
          <Button label="Done" onPress={() => navigation.goBack()} />
        ) : (
          <Button icon="paper-plane-outline" label={status ? 'Retry' : 'Send notice'} onPress={submit} />
        )
      }
    >
      {status && <Banner icon="mail-outline" tone={status.tone} title={status.label} message={status.message} />}
      <Card>
        <RecipientField control={form.control} />
        {isOnItsWay && <Button kind="secondary" label="Send another notice" onPress={submit} />}
      </Card>
      <ConfirmEmailBanner />
      <ToldBrokerCard detail={detail} />
      <SentNotices detail={detail} />
      <Card title="What it says">
        <Text>{letter.paragraphs[0]}</Text>
        <Text variant="small" color="secondary">
          {letter.facts.map((fact) => fact.join(': ')).join('\n')}
        </Text>
      </Card>
    </Screen>
  );
}
