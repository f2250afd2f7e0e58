import { alertSubject, formatElapsed, SECOND_MS } from '@detention/core';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useClockValue } from '@/components/ui/useClockValue';
import { useAccount } from '@/stores/hooks';
import { makeStyles, SIZES } from '@/styles/theme';

const ON_SITE_SHOWN_MS = 8 * SECOND_MS;

/** The newest notification, in a browser. It stays until it is answered, so it sits below the app and covers nothing. */
export function InAppAlert(): ReactElement | null {
  const styles = useStyles();
  const { alerts } = useAccount();
  const alert = useStore(alerts.store, ({ inApp }) => inApp.at(-1));
  const isOnSite = alertSubject(alert?.id ?? '')?.kind === 'onSite';

  // Log Stop has the running timer, so this one need not keep its room.
  useEffect(() => {
    if (!alert || !isOnSite) return;
    const timer = setTimeout(() => alerts.dismiss(alert.id), ON_SITE_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [alert, alerts, isOnSite]);

  if (!alert) return null;
  const open = (): void => {
    alerts.open(alert.id);
    alerts.dismiss(alert.id);
  };
  return (
    <View role="alert" style={styles.strip} testID="notification">
      <Touchable onPress={open} style={styles.words}>
        <Row icon={isOnSite ? undefined : 'notifications'} title={alert.title} subtitle={alert.body}>
          {isOnSite && <Elapsed sinceMs={alert.atMs} />}
        </Row>
      </Touchable>
      <Touchable aria-label="Dismiss notification" onPress={() => alerts.dismiss(alert.id)} style={styles.dismiss}>
        <Icon name="close" size={24} color="secondary" />
      </Touchable>
    </View>
  );
}

function Elapsed({ sinceMs }: { sinceMs: number }): ReactElement {
  const elapsed = useClockValue((nowMs) => formatElapsed(nowMs - sinceMs));
  // Inside an alert, a screen reader would read out every second.
  return (
    <Text variant="figure" aria-hidden>
      {elapsed}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: { flexDirection: 'row', backgroundColor: colors.card, borderTopWidth: 3, borderColor: colors.green },
  words: { flex: 1, justifyContent: 'center', paddingVertical: 10, paddingLeft: SIZES.gutter },
  dismiss: { width: SIZES.target, alignItems: 'center', justifyContent: 'center' },
}));
