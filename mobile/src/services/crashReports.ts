import { scrub } from './scrub';

let sentry: typeof import('@sentry/react-native') | undefined;

/** Without a DSN the SDK is never loaded, and nothing leaves the phone. */
export async function startCrashReports(dsn: string | undefined): Promise<void> {
    if (!dsn) return;
    sentry = await import('@sentry/react-native');
    sentry.init({
        dsn,
        sendDefaultPii: false,
        // The metadata is the SDK's own working state, which it never sends.
        beforeSend: ({ user: _user, sdkProcessingMetadata, ...event }) => ({ ...scrub(event), sdkProcessingMetadata }),
        beforeBreadcrumb: (crumb) => (crumb.category === 'console' ? null : scrub(crumb)),
    });
}

export const reportCrash = (error: unknown): void => void sentry?.captureException(error);
