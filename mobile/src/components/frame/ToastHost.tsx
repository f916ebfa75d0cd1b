import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, size, space } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import { useTheme } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { haptics } from '../../services/haptics';
import { navigationRef } from '../../services/navigation/navigationRef';
import { toast } from '../../services/toast';
import { useToast } from '../../stores/toast';
import { Appear } from '../kit/Appear';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { IconButton } from '../kit/IconButton';
import { Text } from '../kit/Text';

const LOOKS = {
    success: { fill: 'successFill', icon: 'checkmark-circle' },
    error: { fill: 'dangerFill', icon: 'alert-circle' },
    info: { fill: 'night', icon: 'information-circle' },
} as const;

const BRIEF_MS = 3500;
const LONG_MS = 7000;

const followNavigation = (onChange: () => void) => navigationRef.addListener('state', onChange);
const isOnTabs = () => navigationRef.isReady() && navigationRef.getRootState()?.index === 0;

/** Over a tab's title, which nobody taps; elsewhere under the header, so that the back button stays within reach. */
function useToastTop(): number {
    const { top } = useSafeAreaInsets();
    const underHeader = !useSyncExternalStore(followNavigation, isOnTabs);
    const offlineStrip = useOnline() ? 0 : space.xl;
    return top + offlineStrip + (underHeader ? size.touch + space.md : space.xxs);
}

export function ToastHost() {
    const shown = useToast((state) => state.shown);
    const { colors } = useTheme();
    const { common } = useTexts();
    const top = useToastTop();

    useEffect(() => {
        if (!shown) return;
        AccessibilityInfo.announceForAccessibility(shown.message);
        if (shown.tone !== 'info') haptics[shown.tone]();
        const timer = setTimeout(toast.hide, shown.action || shown.tone === 'error' ? LONG_MS : BRIEF_MS);
        return () => clearTimeout(timer);
    }, [shown]);

    if (!shown) return null;
    const { message, action, tone } = shown;
    const act = () => {
        toast.hide();
        action?.onPress();
    };

    return (
        <View style={[styles.stage, { top }]}>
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
        </View>
    );
}

const styles = StyleSheet.create({
    stage: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'box-none' },
    toast: {
        width: '100%',
        maxWidth: size.dialog,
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
