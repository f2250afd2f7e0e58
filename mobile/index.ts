// First, because the geofence task has to exist even when the system starts the app with no screen.
import '@/device/alerts/background';
// Other modules wait until they are used, but crash reports and notification handlers can't, for the same reason.
import '@/device';
// It notes when the app started, which tells a late zone report from a fresh one.
import '@/device/alerts/late-start';
import '@/app/start';
import { registerRootComponent } from 'expo';
import { App } from '@/app/App';

registerRootComponent(App);
