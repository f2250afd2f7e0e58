import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns, Row } from '@/components/ui/Row';
import { useAccount, useUser } from '@/stores/hooks';
import { AlertWarnings } from './AlertWarnings';
import { useAlertToggles } from './useAlertToggles';

const DOCK_OFFER = {
  title: 'Want reminders?',
  subtitle: 'Know when free time ends, and see your total every hour.',
  label: 'Turn on',
};
const OPEN_STOP_OFFER = {
  title: 'Ever forget Departed?',
  subtitle: 'Get one free reminder when a stop is still open after 12 hours.',
  label: 'Remind me',
};

/** Offers what the plan allows, once. It never leads to the Paywall in the middle of a stop. */
export function RemindersOffer(): ReactElement {
  const { alerts } = useAccount();
  const { reminders: isWanted } = useUser();
  const { reminders, lacksNotifications, turnOn, allowNotifications } = useAlertToggles();
  const mayOffer = useStore(alerts.store, (state) => state.mayOffer);
  const hasOffer = mayOffer && (reminders.isLocked ? lacksNotifications : !isWanted);
  const offer = reminders.isLocked
    ? { ...OPEN_STOP_OFFER, accept: allowNotifications }
    : { ...DOCK_OFFER, accept: () => turnOn('reminders') };
  return (
    <>
      <AlertWarnings />
      {hasOffer && (
        <Card>
          <Row icon="notifications-outline" title={offer.title} subtitle={offer.subtitle} />
          <Columns>
            <Button kind="quiet" label="No thanks" onPress={alerts.endOffer} style={{ flexGrow: 1 }} />
            <Button kind="secondary" label={offer.label} onPress={offer.accept} />
          </Columns>
        </Card>
      )}
    </>
  );
}
