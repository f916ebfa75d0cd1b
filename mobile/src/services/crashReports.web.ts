import type * as phone from './crashReports';

// Sentry would more than double what a browser downloads. React already writes a crash to the console.
export const startCrashReports: typeof phone.startCrashReports = async () => undefined;
export const reportCrash: typeof phone.reportCrash = () => undefined;
