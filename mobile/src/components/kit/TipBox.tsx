import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone, radius, space } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TipBoxProps {
    message: string;
    tone?: Tone;
    icon?: IconName;
    /** Under the message, as a button. */
    children?: ReactNode;
}

export function TipBox({ message, tone = 'gold', icon = 'bulb-outline', children }: TipBoxProps) {
    const { colors } = useTheme();
    const { ink, tint } = TONES[tone];
    return (
        <View style={[styles.box, { backgroundColor: colors[tint] }]}>
            <Icon name={icon} color={ink} />
            <View style={styles.content}>
                <Text variant="small">{message}</Text>
                {children}
            </View>
        </View>
    );
}

/** A failure that belongs to no field. Without a message it shows nothing. */
export function ErrorBox({ message, children }: { message?: string | null; children?: ReactNode }) {
    if (!message) return null;
    return (
        <View role="alert" aria-live="polite">
            <TipBox message={message} tone="danger" icon="alert-circle-outline">
                {children}
            </TipBox>
        </View>
    );
}

const styles = StyleSheet.create({
    box: { flexDirection: 'row', gap: space.sm, padding: space.smd, borderRadius: radius.lg },
    content: { flex: 1, gap: space.sm, justifyContent: 'center' },
});
