import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './tests/support/chromium';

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
        launchOptions: chromiumLaunchOptions,
    },
});
