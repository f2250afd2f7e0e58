import { advanceNoticeLetter, floorTo, MINUTE_MS, type Letter, type StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { SwitchRow } from '@/components/Alerts/SwitchRow';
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
import { useUser } from '@/stores/hooks';
import { SentNotices } from './SentNotices';
import { useSendNotice } from './useSendNotice';

const TITLE = 'Advance notice';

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
  const { state, handlers } = useSendNotice(detail);
  const { status, isDone } = state;
  const sendLabel = status?.tone === 'red' ? 'Retry' : 'Send notice';
  return (
    <Screen
      title={TITLE}
      subtitle={stopSubtitle(detail)}
      footer={
        isDone ? (
          <Button label="Done" onPress={() => navigation.goBack()} />
        ) : (
          <Button icon="paper-plane-outline" label={sendLabel} onPress={handlers.send} />
        )
      }
    >
      {status && <Banner icon="mail-outline" tone={status.tone} title={status.label} message={status.message} />}
      <Card>
        <RecipientField control={state.control} />
        {state.mending && <SwitchRow icon="save-outline" {...state.mending} isLocked={false} />}
        {isDone && <Button kind="secondary" label="Send another notice" onPress={handlers.send} />}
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
