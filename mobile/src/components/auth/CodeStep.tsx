import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import { type CodeCalls, useCodeSignIn } from '../../hooks/auth/useCodeSignIn';
import { useServerInfo } from '../../hooks/useServerInfo';
import { useTheme } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { Button, ErrorBox, Text, TipBox } from '../kit';
import { AuthFrame } from './AuthFrame';
import { CodeBoxes } from './CodeBoxes';

interface CodeStepProps extends CodeCalls {
    channel: 'sms' | 'email';
    /** The number or address, as it should be read. */
    destination: string;
    /** The line above the destination, when the usual one would promise too much. */
    lead?: string;
    onBack: () => void;
}

/** The last step of signing in by SMS, confirming an address and changing a password. */
export function CodeStep({ channel, destination, lead, onBack, ...calls }: CodeStepProps) {
    const { colors } = useTheme();
    const { auth, common } = useTexts();
    const words = auth.code;
    const printed = useServerInfo().data?.printsCodes[channel];
    const entry = useCodeSignIn(calls);

    return (
        <AuthFrame onBack={onBack}>
            <View style={styles.heading}>
                <Text role="heading" variant="title" color="onBrand" center>
                    {words.title}
                </Text>
                <Text color="onBrandMuted" center>
                    {printed ? words.printedFor : (lead ?? words.sentTo[channel])}
                </Text>
                <Text variant="heading" color="onBrand" center>
                    {destination}
                </Text>
            </View>
            <CodeBoxes value={entry.code} onChange={entry.type} invalid={Boolean(entry.problem) && !entry.retry} />
            {entry.checking && <ActivityIndicator aria-label={words.checking} color={colors.onBrand} />}
            <ErrorBox message={entry.problem}>
                {entry.retry && <Button compact variant="secondary" label={common.retry} onPress={entry.retry} />}
            </ErrorBox>
            {printed && <TipBox icon="terminal-outline" message={words.printed} />}
            <View>
                {entry.secondsToResend > 0 ? (
                    <View style={styles.wait}>
                        <Text color="onBrandMuted" center>
                            {words.resendIn(entry.secondsToResend)}
                        </Text>
                    </View>
                ) : (
                    <Button
                        variant="secondary"
                        icon="refresh"
                        label={words.resend}
                        loading={entry.resending}
                        onPress={entry.resend}
                    />
                )}
                <Button variant="onBrand" label={words.change[channel]} onPress={onBack} />
            </View>
        </AuthFrame>
    );
}

const styles = StyleSheet.create({
    heading: { gap: space.xs, paddingVertical: space.sm },
    wait: { minHeight: size.control, justifyContent: 'center' },
});
