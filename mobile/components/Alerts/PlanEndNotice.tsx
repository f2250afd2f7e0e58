import { allowedUntilMs, formatTime, HOUR_MS, toggleNames } from '@detention/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation } from '@/components/routes';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns, Row } from '@/components/ui/Row';
import { useAccount, useEntitlement, useUser } from '@/stores/hooks';

const NOTICE_MS = 2 * HOUR_MS;

/** Tells a driver who counts on reminders or auto-detect that the plan is about to take them away, or has. */
export function PlanEndNotice(): ReactElement | null {
  const { alerts, device, serverClock } = useAccount();
  const navigation = useAppNavigation();
  const user = useUser();
  const isLocked = !useEntitlement().can.dockReminders;
  const knowsOfLock = useStore(alerts.store, (state) => state.knowsOfLock);
  const endsMs = allowedUntilMs('dockReminders', user);
  const endsSoon = useStore(serverClock.store, ({ trustedMs }) => endsMs - trustedMs <= NOTICE_MS);
  const names = toggleNames(user);
  if (!names || !endsSoon || (isLocked && knowsOfLock)) return null;

  if (!isLocked) {
    return (
      <Banner
        icon="notifications-off-outline"
        title={`Your Pro period ends at ${formatTime(endsMs, device.timeZone())}`}
        message={`${names} will stop then, unless it renews.`}
      />
    );
  }
  const cause = user.subscription ? 'Pro has ended.' : 'The free trial ended with your first invoice.';
  return (
    <Card>
      <Row
        icon="notifications-off-outline"
        tone="amber"
        title={`${names} stopped`}
        subtitle={`${cause} Watch the clock and tap each stamp yourself.`}
      />
      <Columns>
        <Button kind="quiet" label="Got it" onPress={alerts.acknowledgeLock} style={{ flexGrow: 1 }} />
        <Button kind="secondary" label="See Pro" onPress={() => navigation.navigate('Paywall')} />
      </Columns>
    </Card>
  );
}
