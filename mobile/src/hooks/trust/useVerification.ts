import { useQuery } from '@tanstack/react-query';
import { call } from '../../services/client';
import type { UploadFile } from '../../services/filePart';
import { queryClient } from '../../services/queryClient';
import { reloadUser } from '../../services/session';
import { currentUser, setUser } from '../../stores/session';

const VERIFICATION = ['verification'];

/** The member's latest request. The account is read with it, so that its badge agrees with this screen. */
export function useVerification() {
    const query = useQuery({
        queryKey: VERIFICATION,
        queryFn: async ({ signal }) => (await Promise.all([call('myVerification', { signal }), reloadUser()]))[0],
        // A change of name withdraws the request, so an earlier answer may no longer hold.
        gcTime: 0,
    });

    async function send(rfc: string, file: UploadFile): Promise<void> {
        const request = await call('requestVerification', { body: { rfc }, file });
        await queryClient.cancelQueries({ queryKey: VERIFICATION });
        queryClient.setQueryData(VERIFICATION, { request });
        const user = currentUser();
        if (user) setUser({ ...user, verified: 'pending' });
    }

    return { query, send };
}
