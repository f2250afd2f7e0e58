import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation } from '@/components/routes';
import { useAccount } from '@/stores/hooks';
import { InAppAlert } from './InAppAlert';

/** Takes the driver where a tapped notification leads. */
export function AlertsHost(): ReactElement {
  const { alerts } = useAccount();
  const navigation = useAppNavigation();
  const container = use(NavigationContainerRefContext);
  const target = useStore(alerts.store, (state) => state.target);

  useEffect(() => {
    if (!target || !container) return;
    const go = (): void => {
      alerts.clearTarget();
      if (target.screen === 'LogStop') navigation.navigate('Tabs', { screen: 'LogStop' }, { pop: true });
      else navigation.navigate(target.screen, { stopId: target.stopId });
    };
    // At a cold start the tap is known before the navigator is.
    return container.isReady() ? go() : container.addListener('ready', go);
  }, [alerts, container, navigation, target]);

  return <InAppAlert />;
}
