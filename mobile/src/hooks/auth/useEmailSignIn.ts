import { api } from '@mercado-textil/domain/api';
import { useState } from 'react';
import { failedWith } from '../../services/ApiError';
import { call } from '../../services/client';
import { finishSignIn } from '../../services/navigation/signInFlow';
import { signIn, tokenDelivery } from '../../services/session';
import { notingSentCode } from '../../services/signInCodes';
import { useForm } from '../useForm';

type Credentials = { email: string; password: string };

const login = (body: Credentials & { create: boolean; code?: string }) =>
    call('login', { body: { ...body, ...tokenDelivery } });

export function useEmailSignIn() {
    const form = useForm(api.login.body, { email: '', password: '' });
    // The server does not tell a new address from a wrong password, so this is a hint and not an error.
    const [unmatched, setUnmatched] = useState(false);
    const [unconfirmed, setUnconfirmed] = useState<Credentials>();

    /** Signs in, or leaves the credentials waiting for their mailed code. */
    async function enter(credentials: Credentials, create: boolean) {
        setUnmatched(false);
        try {
            const attempt = login({ ...credentials, create });
            await signIn(await (create ? notingSentCode('email', attempt) : attempt));
            finishSignIn();
        } catch (error) {
            if (failedWith(error, 'code_required')) setUnconfirmed(credentials);
            else if (failedWith(error, 'wrong_credentials')) setUnmatched(true);
            else throw error;
        }
    }

    return {
        form,
        unmatched,
        submit: () => form.submit((credentials) => enter(credentials, false)),
        create: () => form.submit((credentials) => enter(credentials, true)),
        resumeConfirmation: () => form.submit(setUnconfirmed),
        confirmation: unconfirmed && {
            destination: unconfirmed.email,
            redeem: (code: string) => login({ ...unconfirmed, create: true, code }),
            resend: () => enter(unconfirmed, true),
            onBack: () => setUnconfirmed(undefined),
        },
    };
}
