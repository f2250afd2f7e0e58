import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from '@/components/Startup/CrashScreen';
import { DialogHost } from '@/components/ui/Dialog';
import { ToastHost } from '@/components/ui/ToastHost';
import { device } from '@/device';
import type { SessionStore } from '@/stores/account/session';
import { SessionContext } from '@/stores/hooks';
import { DarkContext, makeStyles, SIZES } from '@/styles/theme';
import { RootNavigator } from './RootNavigator';
import { start } from './start';

void SplashScreen.preventAutoHideAsync();

export function App(): ReactElement {
  return (
    <DarkContext value={useColorScheme() === 'dark'}>
      <Page />
    </DarkContext>
  );
}

function Page(): ReactElement {
  const styles = useStyles();
  const [hasCrashed, setCrashed] = useState(false);
  return (
    <View style={styles.page}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <View style={styles.phone}>
          <StatusBar style="light" />
          <ErrorBoundary
            fallbackRender={(crash) => <CrashScreen {...crash} />}
            onError={device.reportError}
            onReset={() => setCrashed(true)}
          >
            <Started hasCrashed={hasCrashed} />
          </ErrorBoundary>
          <DialogHost />
          <ToastHost />
        </View>
      </SafeAreaProvider>
    </View>
  );
}

function Started({ hasCrashed }: { hasCrashed: boolean }): ReactElement | null {
  const [session, setSession] = useState<SessionStore | null>(null);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => void start().then(setSession, showBoundary).finally(SplashScreen.hide), [showBoundary]);
  return (
    session && (
      <SessionContext value={session}>
        <RootNavigator followsLink={!hasCrashed} />
      </SessionContext>
    )
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  phone: { flex: 1, width: '100%', maxWidth: SIZES.maxWidth, alignSelf: 'center' },
}));
