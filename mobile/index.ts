// First, because the geofence task has to exist even when the system starts the app with no screen.
import '@/device/alerts/background';
import { registerRootComponent } from 'expo';
import { App } from '@/app/App';

registerRootComponent(App);
