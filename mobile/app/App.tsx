import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { AppState, useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from '@/components/Startup/CrashScreen';
import { DialogHost } from '@/components/ui/Dialog';
import { ICON_FONT } from '@/components/ui/Icon';
import { ToastHost } from '@/components/ui/ToastHost';
import { device } from '@/device';
import { openSession, type SessionStore } from '@/stores/account/session';
import { SessionContext } from '@/stores/hooks';
import { DarkContext, makeStyles, SIZES } from '@/styles/theme';
import { FONT_FILES } from '@/styles/typography';
import { RootNavigator } from './RootNavigator';

void SplashScreen.preventAutoHideAsync();

let starting: Promise<SessionStore> | null = null;

/** The session outlives a crashed screen. Only a start that failed is tried again. */
function start(): Promise<SessionStore> {
  const fonts = loadAsync({ ...FONT_FILES, ...ICON_FONT }).catch(device.reportError);
  starting ??= openSession(device).catch((error: unknown) => {
    starting = null;
    throw error;
  });
  return Promise.all([starting, fonts]).then(([session]) => session);
}

// SQLite's thread and the fonts get going before the first render. `Started` shows a failure.
if (AppState.currentState === 'active') start().catch(() => undefined);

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
