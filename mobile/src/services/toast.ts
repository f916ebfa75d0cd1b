import { type Toast, type ToastAction, useToast } from '../stores/toast';
import { errorMessage } from './ApiError';

const show = (shown: Toast | null) => useToast.setState({ shown });

/** One toast at a time: a new one replaces the last. */
export const toast = {
    success: (message: string, action?: ToastAction) => show({ tone: 'success', message, action }),
    info: (message: string, action?: ToastAction) => show({ tone: 'info', message, action }),
    /** Takes a message, or whatever a call threw. */
    error: (problem: unknown, action?: ToastAction) =>
        show({ tone: 'error', message: typeof problem === 'string' ? problem : errorMessage(problem), action }),
    hide: () => show(null),
};
