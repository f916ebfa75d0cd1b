import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { recordSentDrafts, settleAttempts } from '../../services/attempts';
import { type Attempt, useAttempts } from '../../stores/attempts';
import { useUser } from '../../stores/session';

const ASK_EVERY_MS = 5000;

/** The member's writes that got no reply. It keeps asking the server about those still unknown. */
export function useAttemptNotices(concerns: (attempt: Attempt) => boolean): Attempt[] {
    const userId = useUser()?.id;
    const own = useAttempts(({ attempts }) => attempts).filter(({ ownerId }) => ownerId === userId);
    const unknown = own.filter(({ outcome }) => outcome === 'unknown').map(({ key }) => key);
    useEffect(() => void recordSentDrafts(), []);
    useQuery({
        queryKey: ['attempts', unknown],
        queryFn: () => settleAttempts().then(() => null),
        enabled: unknown.length > 0,
        refetchInterval: ASK_EVERY_MS,
        retry: false,
    });
    return own.filter((attempt) => attempt.outcome !== 'sending' && concerns(attempt));
}
