import { api, formatPhone } from '@mercado-textil/domain';
import { CodeStep } from '../../components/auth/CodeStep';
import type { ScreenProps } from '../../navigation/types';
import { call } from '../../services/client';
import { tokenDelivery } from '../../services/session';

export default function CodeEntryScreen({ route, navigation }: ScreenProps<'CodeEntry'>) {
    const { phone } = route.params;
    return (
        <CodeStep
            channel="sms"
            destination={formatPhone(phone)}
            redeem={(code) => call(api.verifySmsCode, { body: { phone, code, ...tokenDelivery } })}
            resend={() => call(api.requestSmsCode, { body: { phone } })}
            onBack={navigation.goBack}
        />
    );
}
