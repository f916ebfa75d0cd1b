import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { prepareLazyCode } from './src/services/appCode';
import { startCrashReports } from './src/services/crashReports';
import { startUp } from './src/services/startup';

prepareLazyCode();
void startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
// Before the first render, which can then draw the first screen.
void startUp();
registerRootComponent(App);
