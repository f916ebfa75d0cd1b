import { scrub } from './scrub';

let sentry: typeof import('@sentry/react-native') | undefined;

// A native crash is sent without passing `beforeSend`, so iOS must not note addresses or tapped buttons by itself.
const IOS_OPTIONS = { enableNetworkBreadcrumbs: false, enableAutoBreadcrumbTracking: false };

/** Without a DSN the SDK is never loaded, and nothing leaves the phone. */
export async function startCrashReports(dsn: string | undefined): Promise<void> {
    if (!dsn) return;
    sentry = await import('@sentry/react-native');
    sentry.init({
        ...IOS_OPTIONS,
        dsn,
        sendDefaultPii: false,
        // The metadata is the SDK's own working state, which it never sends.
        beforeSend: ({ user: _user, sdkProcessingMetadata, ...event }) => ({ ...scrub(event), sdkProcessingMetadata }),
        beforeBreadcrumb: (crumb) => (crumb.category === 'console' ? null : scrub(crumb)),
    });
}

export const reportCrash = (error: unknown): void => void sentry?.captureException(error);
