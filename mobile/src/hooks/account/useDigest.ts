import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { failedWith } from '../../services/ApiError';
import { call } from '../../services/client';
import { queryClient } from '../../services/queryClient';
import { toast } from '../../services/toast';

/** Under the account's key, so that it is read again with it: a message's link may have turned it off. */
const DIGEST = ['me', 'digest'];

async function saveDigest(body: { enabled: boolean; code?: string }) {
    const digest = await call('setDigest', { body });
    await queryClient.cancelQueries({ queryKey: DIGEST });
    queryClient.setQueryData(DIGEST, digest);
}

/** A code that was mailed less than a minute ago is still good, so being told to wait is no failure. */
async function mailCode() {
    await call('requestDigestCode', {}).catch((error: unknown) => {
        if (!failedWith(error, 'too_many_requests')) throw error;
    });
}

export function useDigest() {
    const { data: digest } = useQuery({ queryKey: DIGEST, queryFn: ({ signal }) => call('myDigest', { signal }) });
    const [asksForCode, setAsksForCode] = useState(false);
    const change = useMutation({
        // One at a time, so that the last reply is the latest state.
        scope: { id: 'digest' },
        mutationFn: (enabled: boolean) =>
            enabled && digest?.needsCode ? mailCode().then(() => setAsksForCode(true)) : saveDigest({ enabled }),
        onError: (error) => toast.error(error),
    });

    return {
        channel: digest?.channel,
        isOn: change.isPending ? change.variables : Boolean(digest?.enabled),
        setEnabled: change.mutate,
        asksForCode,
        confirm: (code?: string) => saveDigest({ enabled: true, code }).then(() => setAsksForCode(false)),
        cancel: () => setAsksForCode(false),
    };
}
