import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { prepareLazyCode } from './src/services/appCode';
import { startCrashReports } from './src/services/crashReports';

prepareLazyCode();
void startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerRootComponent(App);
