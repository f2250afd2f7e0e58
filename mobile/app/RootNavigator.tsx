import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AlertsHost } from '@/components/Alerts/AlertsHost';
import type { Routes } from '@/components/routes';
import { StampPrompts } from '@/components/Stamps/StampPrompts';
import { SyncPrompts } from '@/components/Sync/SyncPrompts';
import { AccountContext, useAccount, useSession, useUser } from '@/stores/hooks';
import { useColors, useIsDark } from '@/styles/theme';
import { LINKING } from './links';
import { loadForSignIn } from './load-ahead';
import { MainStack, SetupStack, SignedOutStack } from './stacks';

const AT_LOG_STOP: InitialState = { routes: [{ name: 'Tabs' }] };
const AT_PLAN_STOP: InitialState = { index: 1, routes: [{ name: 'Tabs' }, { name: 'PlanStop' }] };

/** The address that the app was opened at is followed only at launch, not after a sign-in or a crash. */
export function RootNavigator({ followsLink }: { followsLink: boolean }): ReactElement {
  const account = useStore(useSession().store, (state) => state.account);
  const [accountAtLaunch] = useState(account);
  if (!account) return <SignedOut />;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queries}>
        <SignedIn followsLink={followsLink && account === accountAtLaunch} />
        <SyncPrompts />
      </QueryClientProvider>
    </AccountContext>
  );
}

function SignedOut(): ReactElement {
  useEffect(() => void loadForSignIn(), []);
  return (
    <Navigation>
      <SignedOutStack />
    </Navigation>
  );
}

function SignedIn({ followsLink }: { followsLink: boolean }): ReactElement {
  const needsSetup = useUser().name === '';
  const [isNewDriver] = useState(needsSetup);
  const { stops } = useAccount();
  if (needsSetup) {
    return (
      <Navigation key="setup">
        <SetupStack />
      </Navigation>
    );
  }
  const hasFirstStopToPlan = isNewDriver && !stops.store.getState().currentId;
  const usualStart = followsLink ? undefined : AT_LOG_STOP;
  return (
    <Navigation linking={LINKING} initialState={hasFirstStopToPlan ? AT_PLAN_STOP : usualStart}>
      <MainStack />
      <StampPrompts />
      <AlertsHost />
    </Navigation>
  );
}

function Navigation(props: ComponentProps<typeof NavigationContainer<Routes>>): ReactElement {
  const { background, card, text, border, green } = useColors();
  const colors = { ...DefaultTheme.colors, background, card, text, border, primary: green };
  const theme = { ...DefaultTheme, dark: useIsDark(), colors };
  return <NavigationContainer theme={theme} documentTitle={{ enabled: false }} {...props} />;
}
