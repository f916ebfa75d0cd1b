import { api } from '@mercado-textil/domain/api';
import { useState } from 'react';
import { AuthCard } from '../../components/auth/AuthCard';
import { AuthFrame } from '../../components/auth/AuthFrame';
import { CodeStep } from '../../components/auth/CodeStep';
import { CredentialFields } from '../../components/auth/CredentialFields';
import { HaveCodeButton } from '../../components/auth/HaveCodeButton';
import { Button, ErrorBox, toast } from '../../components/kit';
import { useForm } from '../../hooks/useForm';
import { useTexts } from '../../i18n';
import { call } from '../../services/client';
import type { ScreenProps } from '../../services/navigation/types';
import { tokenDelivery } from '../../services/session';
import { notingSentCode } from '../../services/signInCodes';

const newCredentials = api.resetPassword.body.pick({ email: true, password: true });
const requestCode = (email: string) => notingSentCode('email', call('requestPasswordReset', { body: { email } }));

export default function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>) {
    const { auth } = useTexts();
    const form = useForm(newCredentials, { email: route.params?.email ?? '', password: '' });
    const [chosen, setChosen] = useState<typeof form.values>();
    const send = () => form.submit((valid) => requestCode(valid.email).then(() => setChosen(valid)));

    if (chosen) {
        const redeem = async (code: string) => {
            const tokens = await call('resetPassword', { body: { ...chosen, code, ...tokenDelivery } });
            toast.success(auth.reset.done);
            return tokens;
        };
        return (
            <CodeStep
                channel="email"
                lead={auth.code.ifAccountExists}
                destination={chosen.email}
                redeem={redeem}
                resend={() => requestCode(chosen.email)}
                onBack={() => setChosen(undefined)}
            />
        );
    }

    return (
        <AuthFrame>
            <AuthCard title={auth.reset.title} intro={auth.reset.intro}>
                <CredentialFields isNew field={form.field} onSubmit={send} />
                <ErrorBox message={form.problem} />
                <HaveCodeButton channel="email" onPress={() => form.submit(setChosen)} />
                <Button label={auth.sendCode} loading={form.busy} onPress={send} />
            </AuthCard>
        </AuthFrame>
    );
}
