import { api } from '@mercado-textil/domain/api';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from '../../hooks/useForm';
import { useTexts } from '../../i18n';
import { failedWith } from '../../services/ApiError';
import { call } from '../../services/client';
import { PhoneField } from '../account/PhoneField';
import { Button, ErrorBox } from '../kit';

export function PhoneSignIn() {
    const { auth } = useTexts();
    const navigation = useNavigation();
    const form = useForm(api.requestSmsCode.body, { phone: '' });
    // A refusal to send another code means that one has just gone out.
    const [alreadySent, setAlreadySent] = useState<{ phone: string }>();

    const send = () =>
        form.submit(async (body) => {
            setAlreadySent(undefined);
            try {
                await call('requestSmsCode', { body });
            } catch (error) {
                if (failedWith(error, 'too_many_requests')) setAlreadySent(body);
                throw error;
            }
            navigation.navigate('CodeEntry', body);
        });

    return (
        <>
            <PhoneField label={auth.phone} hint={auth.phoneHint} {...form.field('phone')} onSubmitEditing={send} />
            <ErrorBox message={form.problem}>
                {alreadySent && (
                    <Button
                        compact
                        variant="secondary"
                        label={auth.haveCode}
                        onPress={() => navigation.navigate('CodeEntry', alreadySent)}
                    />
                )}
            </ErrorBox>
            <Button label={auth.sendCode} loading={form.busy} onPress={send} />
        </>
    );
}
