import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { requestFonts } from './src/hooks/useFontsReady';
import { watchReducedMotion } from './src/hooks/useReducedMotion';
import { prepareLazyCode } from './src/services/appCode';
import { startCrashReports } from './src/services/crashReports';
import { startUp } from './src/services/startup';

requestFonts();
// Registering loads Expo, whose chunk loader `prepareLazyCode` wraps. The first render comes after this file has run.
registerRootComponent(App);
prepareLazyCode();
void startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
watchReducedMotion();
// Before the first render, which can then draw the first screen.
void startUp();
