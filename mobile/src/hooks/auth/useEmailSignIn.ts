import { api } from '@mercado-textil/domain/api';
import { useState } from 'react';
import { failedWith } from '../../services/ApiError';
import { call } from '../../services/client';
import { finishSignIn } from '../../services/navigation/signInFlow';
import { signIn, tokenDelivery } from '../../services/session';
import { useForm } from '../useForm';

type Credentials = { email: string; password: string };

const login = (body: Credentials & { create: boolean; code?: string }) =>
    call('login', { body: { ...body, ...tokenDelivery } });

export function useEmailSignIn() {
    const form = useForm(api.login.body, { email: '', password: '' });
    // The server does not tell a new address from a wrong password, so either leads to the offer.
    const [offersAccount, setOffersAccount] = useState(false);
    const [unconfirmed, setUnconfirmed] = useState<Credentials>();

    /** Signs in, or leaves the credentials waiting for their mailed code. */
    async function enter(credentials: Credentials, create: boolean) {
        try {
            await signIn(await login({ ...credentials, create }));
            finishSignIn();
        } catch (error) {
            if (failedWith(error, 'code_required')) return setUnconfirmed(credentials);
            if (failedWith(error, 'wrong_credentials')) setOffersAccount(true);
            if (failedWith(error, 'email_taken')) setOffersAccount(false);
            throw error;
        }
    }

    return {
        form,
        offersAccount,
        submit: () => form.submit((credentials) => enter(credentials, false)),
        create: () => form.submit((credentials) => enter(credentials, true)),
        confirmation: unconfirmed && {
            destination: unconfirmed.email,
            redeem: (code: string) => login({ ...unconfirmed, create: true, code }),
            resend: () => enter(unconfirmed, true),
            onBack: () => setUnconfirmed(undefined),
        },
    };
}
