import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { startCrashReports } from './src/services/crashReports';

void startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerRootComponent(App);
