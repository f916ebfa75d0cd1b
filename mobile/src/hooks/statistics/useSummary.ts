import { FAILURES } from '@mercado-textil/domain/api';
import { formatWait } from '@mercado-textil/domain/sales/wording';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useLanguage, useTexts } from '../../i18n';
import { ApiError, errorMessage, failedWith } from '../../services/ApiError';
import { generateSummary, summaryStatusQuery } from '../../services/statistics';
import { useOfflineReason } from '../useOfflineReason';

const WHILE_WRITING_MS = 2000;
const WHILE_WAITING_MS = 60_000;

const outlivedCall = (error: Error) =>
    (error instanceof ApiError && error.kind === 'timeout') || failedWith(error, 'summary_in_progress');

/**
 * A model can take longer than a call waits, and than a weak signal lasts. The server finishes the summary anyway,
 * so the status, and not the call, says how it went.
 */
export function useSummary() {
    const { statistics } = useTexts();
    const language = useLanguage();
    const offline = useOfflineReason();
    const status = useQuery({
        ...summaryStatusQuery,
        refetchInterval: ({ state: { data } }) =>
            data?.writing ? WHILE_WRITING_MS : Boolean(data?.waitSeconds) && WHILE_WAITING_MS,
    });
    const { mutate, isPending, error } = useMutation({
        mutationFn: generateSummary,
        onSettled: () => status.refetch(),
    });

    const { writing = false, waitSeconds = 0, enoughData = true } = status.data ?? {};
    const busy = !offline && (isPending || writing);
    const failure = busy || waitSeconds > 0 ? null : error;
    return {
        status,
        busy,
        generate: () => mutate(),
        problem: failure && (outlivedCall(failure) ? FAILURES.summary_failed[language] : errorMessage(failure)),
        disabledReason:
            (waitSeconds > 0 && statistics.summary.availableIn(formatWait(waitSeconds))) ||
            (!enoughData && statistics.summary.notEnough) ||
            offline,
    };
}
