import { AuthCard } from '../../components/auth/AuthCard';
import { AuthFrame } from '../../components/auth/AuthFrame';
import { CodeStep } from '../../components/auth/CodeStep';
import { CredentialFields } from '../../components/auth/CredentialFields';
import { LegalLinks } from '../../components/auth/LegalLinks';
import { Button, ErrorBox, Text } from '../../components/kit';
import { useEmailSignIn } from '../../hooks/auth/useEmailSignIn';
import { useTexts } from '../../i18n';
import type { ScreenProps } from '../../services/navigation/types';

export default function EmailSignInScreen({ navigation }: ScreenProps<'EmailSignIn'>) {
    const words = useTexts().auth.email;
    const { form, offersAccount, submit, create, confirmation } = useEmailSignIn();
    if (confirmation) return <CodeStep channel="email" {...confirmation} />;

    return (
        <AuthFrame>
            <AuthCard title={words.title} intro={offersAccount ? undefined : words.intro}>
                <CredentialFields field={form.field} onSubmit={submit} />
                <ErrorBox message={form.problem} />
                {offersAccount && (
                    <>
                        <Text>{words.offer}</Text>
                        <Button label={words.create} loading={form.busy} onPress={create} />
                    </>
                )}
                <Button
                    variant={offersAccount ? 'secondary' : 'primary'}
                    label={words.signIn}
                    loading={form.busy}
                    onPress={submit}
                />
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
