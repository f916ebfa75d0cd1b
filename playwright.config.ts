import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './tests/support/chromium';

const DISABLED_FEATURES = [
    // The address bar's popups, which nobody sees, cost a second of CPU for each browser context.
    ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'WebUIOmniboxFullPopup', 'PreloadTopChromeWebUI'],
    // This list replaces Playwright's own, so it repeats the entries that affect these tests.
    ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose', 'HttpsUpgrades', 'PaintHolding'],
    ...['AvoidCorsURLLoaderRestartOnRedirect', 'MediaRouter', 'OptimizationHints', 'Translate'],
];

export default defineConfig({
    testDir: 'tests/e2e',
    testMatch: '*.spec.ts',
    globalSetup: './tests/e2e/support/buildServer.ts',
    fullyParallel: true,
    workers: Math.min(Math.max(2, availableParallelism() - 1), 6),
    forbidOnly: true,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        viewport: { width: 360, height: 740 },
        isMobile: true,
        hasTouch: true,
        locale: 'es-MX',
        timezoneId: 'America/Mexico_City',
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
        launchOptions: {
            ...chromiumLaunchOptions,
            // Drawing in plain software is cheaper than on an emulated GPU.
            args: [...chromiumLaunchOptions.args, '--disable-gpu', `--disable-features=${DISABLED_FEATURES.join()}`],
        },
    },
});
