import { api } from '@mercado-textil/domain/api';
import { useNavigation } from '@react-navigation/native';
import { useForm } from '../../hooks/useForm';
import { useTexts } from '../../i18n';
import { call } from '../../services/client';
import { notingSentCode } from '../../services/signInCodes';
import { PhoneField } from '../account/PhoneField';
import { Button, ErrorBox } from '../kit';
import { HaveCodeButton } from './HaveCodeButton';

export function PhoneSignIn() {
    const { auth } = useTexts();
    const navigation = useNavigation();
    const form = useForm(api.requestSmsCode.body, { phone: '' });
    const enterCode = (body: { phone: string }) => navigation.navigate('CodeEntry', body);
    const send = () =>
        form.submit(async (body) => {
            await notingSentCode('sms', call('requestSmsCode', { body }));
            enterCode(body);
        });

    return (
        <>
            <PhoneField label={auth.phone} hint={auth.phoneHint} {...form.field('phone')} onSubmitEditing={send} />
            <ErrorBox message={form.problem} />
            <HaveCodeButton channel="sms" onPress={() => form.submit(enterCode)} />
            <Button label={auth.sendCode} loading={form.busy} onPress={send} />
        </>
    );
}
