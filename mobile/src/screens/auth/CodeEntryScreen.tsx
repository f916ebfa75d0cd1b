import { formatPhone } from '@mercado-textil/domain/input/phone';
import { CodeStep } from '../../components/auth/CodeStep';
import { call } from '../../services/client';
import type { ScreenProps } from '../../services/navigation/types';
import { tokenDelivery } from '../../services/session';

export default function CodeEntryScreen({ route, navigation }: ScreenProps<'CodeEntry'>) {
    const { phone } = route.params;
    return (
        <CodeStep
            channel="sms"
            destination={formatPhone(phone)}
            redeem={(code) => call('verifySmsCode', { body: { phone, code, ...tokenDelivery } })}
            resend={() => call('requestSmsCode', { body: { phone } })}
            onBack={navigation.goBack}
        />
    );
}
