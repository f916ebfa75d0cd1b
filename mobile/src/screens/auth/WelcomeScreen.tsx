import { AuthCard } from '../../components/auth/AuthCard';
import { AuthFrame } from '../../components/auth/AuthFrame';
import { BrandIntro } from '../../components/auth/BrandIntro';
import { LegalLinks } from '../../components/auth/LegalLinks';
import { PhoneSignIn } from '../../components/auth/PhoneSignIn';
import { Button, Text, TipBox } from '../../components/kit';
import { useSignInReason } from '../../hooks/auth/useSignInReason';
import { useServerInfo } from '../../hooks/useServerInfo';
import { useTexts } from '../../i18n';
import { cancelSignIn } from '../../services/navigation/signInFlow';
import type { ScreenProps } from '../../services/navigation/types';

export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
    const { auth, leads } = useTexts();
    const reason = useSignInReason();
    // Both ways show until the server says otherwise, so that a slow connection holds nobody up.
    const { sms = true, email = true } = useServerInfo().data?.signIn ?? {};

    return (
        <AuthFrame action={<Button variant="onBrand" label={auth.skip} onPress={cancelSignIn} />}>
            {!reason && <BrandIntro />}
            <AuthCard title={auth.welcome}>
                {reason && (
                    <Text variant="small" color="secondary">
                        {leads.signIn.why}
                    </Text>
                )}
                {sms && <PhoneSignIn autoFocus={Boolean(reason)} />}
                {email && (
                    <Button
                        variant={sms ? 'secondary' : 'primary'}
                        icon="mail-outline"
                        label={auth.useEmail}
                        onPress={() => navigation.navigate('EmailSignIn')}
                    />
                )}
                {!sms && !email && <TipBox icon="information-circle-outline" message={auth.closed} />}
            </AuthCard>
            <LegalLinks />
        </AuthFrame>
    );
}
