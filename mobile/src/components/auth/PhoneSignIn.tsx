import type { Language } from '@mercado-textil/domain';
import { parsePhone } from '@mercado-textil/domain/input/phone';
import { INPUT_PROBLEMS } from '@mercado-textil/domain/input/problems';
import { useNavigation } from '@react-navigation/native';
import { type Checked, useCheckedForm } from '../../hooks/useForm';
import { useTexts } from '../../i18n';
import { call } from '../../services/client';
import { notingSentCode } from '../../services/signInCodes';
import { PhoneField } from '../account/PhoneField';
import { Button, ErrorBox } from '../kit';
import { HaveCodeButton } from './HaveCodeButton';

function checkPhone({ phone }: { phone: string }, language: Language): Checked<{ phone: string }> {
    const parsed = parsePhone(phone);
    return 'value' in parsed
        ? { value: { phone: parsed.value } }
        : { fields: { phone: INPUT_PROBLEMS[parsed.error][language] } };
}

export function PhoneSignIn({ autoFocus }: { autoFocus: boolean }) {
    const { auth } = useTexts();
    const navigation = useNavigation();
    const form = useCheckedForm(checkPhone, { phone: '' });
    const enterCode = (body: { phone: string }) => navigation.navigate('CodeEntry', body);
    const send = () =>
        form.submit(async (body) => {
            await notingSentCode('sms', call('requestSmsCode', { body }));
            enterCode(body);
        });

    return (
        <>
            <PhoneField
                autoFocus={autoFocus}
                label={auth.phone}
                hint={auth.phoneHint}
                {...form.field('phone')}
                onSubmitEditing={send}
            />
            <ErrorBox message={form.problem} />
            <HaveCodeButton channel="sms" onPress={() => form.submit(enterCode)} />
            <Button label={auth.sendCode} loading={form.busy} onPress={send} />
        </>
    );
}
