import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from './src/App';
import { prepareLazyCode } from './src/services/appCode';
import { startCrashReports } from './src/services/crashReports';

function start() {
    prepareLazyCode();
    void startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
    registerRootComponent(App);
}

// Once the script has returned. Libraries throw and catch errors as they load, and to trace one back to the script's
// top level, Chromium can parse all of it again.
if (Platform.OS === 'web') queueMicrotask(start);
else start();
