import type { ReactElement } from 'react';
import { Card, Divider } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Toggle } from '@/stores/alerts/permissions';
import { useAccount } from '@/stores/hooks';
import { AlertWarnings } from './AlertWarnings';
import { SwitchRow } from './SwitchRow';
import { useAlertToggles } from './useAlertToggles';

export function AlertsCard(): ReactElement {
  const { alerts, device } = useAccount();
  const toggles = useAlertToggles();
  const { openExactAlarmSettings } = device.permissions;
  const switchFor = (toggle: Toggle): { isOn: boolean; isLocked: boolean; onPress(): unknown } => {
    const { isOn, isLocked } = toggles[toggle];
    return { isOn, isLocked, onPress: () => (isOn ? alerts.turnOff(toggle) : toggles.turnOn(toggle)) };
  };
  return (
    <Card title="Alerts">
      <SwitchRow
        icon="navigate-outline"
        title="Auto-detect arrival"
        subtitle="Asks you to log Arrived and Departed at the gate. It never logs by itself."
        {...switchFor('autoDetect')}
      />
      <Divider />
      <SwitchRow
        icon="notifications-outline"
        title="Dock reminders"
        subtitle="Your appointment, a running timer, the end of free time and an hourly total."
        {...switchFor('reminders')}
      />
      <AlertWarnings />
      {toggles.reminders.isOn && openExactAlarmSettings && (
        <Row
          icon="alarm-outline"
          title="Get reminders on time"
          subtitle='Android can be an hour late unless you allow "Alarms & reminders".'
          onPress={openExactAlarmSettings}
        />
      )}
      {toggles.lacksNotifications ? (
        <Row
          icon="time-outline"
          title="Allow notifications"
          subtitle="Get a reminder when a stop is still open after 12 hours, or waits to be invoiced. Always free."
          onPress={toggles.allowNotifications}
        />
      ) : (
        <Text variant="small" color="secondary">
          You always get a reminder when a stop is still open after 12 hours, or waits to be invoiced.
          {device.notifier.onInApp && ' In a browser, alerts work only while this page is open.'}
        </Text>
      )}
    </Card>
  );
}
