import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, size, space } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import { useTexts } from '../../i18n';
import { errorMessage } from '../../services/ApiError';
import { Button, type ButtonProps } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    message?: string;
    tone?: Tone;
    action?: ButtonProps;
    /** Under the button. */
    children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, action, children }: EmptyStateProps) {
    return (
        <View style={styles.state}>
            <IconDisc name={icon} size="xl" tone={tone} />
            <View style={styles.block}>
                <Text role="heading" variant="heading" center>
                    {title}
                </Text>
                {message ? (
                    <Text color="secondary" center>
                        {message}
                    </Text>
                ) : null}
            </View>
            {action || children ? (
                <View style={styles.block}>
                    {action && <Button {...action} />}
                    {children}
                </View>
            ) : null}
        </View>
    );
}

export function ErrorState({ error, onRetry }: { error?: unknown; onRetry: () => void }) {
    const { common } = useTexts();
    const online = useOnline();
    return (
        <EmptyState
            icon={online ? 'alert-circle-outline' : 'cloud-offline-outline'}
            tone="warning"
            title={common.errors.loadTitle}
            message={online ? errorMessage(error) : common.errors.offline}
            action={{ label: common.retry, icon: 'refresh', variant: 'secondary', onPress: () => onRetry() }}
        />
    );
}

const styles = StyleSheet.create({
    state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.lg },
    block: { width: '100%', maxWidth: size.dialog, gap: space.sm },
});
