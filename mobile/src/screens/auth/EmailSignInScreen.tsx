import { View } from 'react-native';
import { AuthCard } from '../../components/auth/AuthCard';
import { AuthFrame } from '../../components/auth/AuthFrame';
import { CodeStep } from '../../components/auth/CodeStep';
import { CredentialFields } from '../../components/auth/CredentialFields';
import { HaveCodeButton } from '../../components/auth/HaveCodeButton';
import { LegalLinks } from '../../components/auth/LegalLinks';
import { Button, ErrorBox, TipBox } from '../../components/kit';
import { useEmailSignIn } from '../../hooks/auth/useEmailSignIn';
import { useTexts } from '../../i18n';
import type { ScreenProps } from '../../services/navigation/types';

export default function EmailSignInScreen({ navigation }: ScreenProps<'EmailSignIn'>) {
    const words = useTexts().auth.email;
    const { form, unmatched, submit, create, resumeConfirmation, confirmation } = useEmailSignIn();
    if (confirmation) return <CodeStep channel="email" {...confirmation} />;

    return (
        <AuthFrame>
            <AuthCard title={words.title} intro={words.intro}>
                <CredentialFields field={form.field} onSubmit={submit} />
                <ErrorBox message={form.problem} />
                {unmatched && (
                    <View role="alert">
                        <TipBox tone="info" icon="information-circle-outline" message={words.unmatched} />
                    </View>
                )}
                <HaveCodeButton channel="email" onPress={resumeConfirmation} />
                <Button label={words.signIn} loading={form.busy} onPress={submit} />
                <Button variant="secondary" label={words.create} disabled={form.busy} onPress={create} />
                <Button
                    compact
                    variant="ghost"
                    label={words.forgot}
                    onPress={() => navigation.navigate('PasswordReset', { email: form.values.email })}
                />
            </AuthCard>
            <LegalLinks />
        </AuthFrame>
    );
}
