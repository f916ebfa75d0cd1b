import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, shadow, size, space } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { toast } from '../../services/toast';
import { countOne, useMessageArea } from '../../stores/messageArea';
import { useToast } from '../../stores/toast';
import { Appear } from './Appear';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TapShield } from './TapShield';
import { Text } from './Text';

const LOOKS = {
    success: { fill: 'successFill', icon: 'checkmark-circle' },
    error: { fill: 'dangerFill', icon: 'alert-circle' },
    info: { fill: 'night', icon: 'information-circle' },
} as const;

function Toast() {
    const shown = useToast((state) => state.shown);
    const { colors } = useTheme();
    const { common } = useTexts();
    if (!shown) return null;
    const { message, action, tone } = shown;
    const act = () => {
        toast.hide();
        action?.onPress();
    };

    return (
        <Appear from="above" role="alert" style={[styles.toast, { backgroundColor: colors[LOOKS[tone].fill] }]}>
            <Icon name={LOOKS[tone].icon} color="onBrand" />
            <Text variant="label" color="onBrand" style={styles.message}>
                {message}
            </Text>
            {action ? (
                <Button
                    compact
                    variant="onBrand"
                    label={action.label}
                    onPress={act}
                    style={[styles.action, { backgroundColor: colors.shade }]}
                />
            ) : (
                <IconButton icon="close" color="onBrand" label={common.close} onPress={toast.hide} />
            )}
        </Appear>
    );
}

/** The current alert and toast, if there are any. */
export function Messages() {
    const alert = useMessageArea((area) => area.alert);
    const hasToast = useToast(({ shown }) => shown !== null);
    if (!alert && !hasToast) return null;
    return (
        <View style={styles.stack}>
            {alert}
            <Toast />
            <TapShield zone="bottom" />
        </View>
    );
}

/** Room for messages under a screen's content. The content gets shorter, so no control is covered and none moves. */
export function MessageSlot() {
    const focused = useIsFocused();
    const covered = useMessageArea(({ overlays }) => overlays > 0);
    useLayoutEffect(() => (focused ? countOne('slots') : undefined), [focused]);
    return focused && !covered ? <Messages /> : null;
}

const styles = StyleSheet.create({
    stack: { width: '100%', maxWidth: size.dialog, alignSelf: 'center', gap: space.xs, padding: space.sm },
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        padding: space.xs,
        paddingLeft: space.smd,
        borderRadius: radius.lg,
        boxShadow: shadow.raised,
    },
    message: { flex: 1, paddingVertical: space.sm },
    action: { maxWidth: '45%' },
});
