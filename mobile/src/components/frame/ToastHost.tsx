import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../constants/theme';
import { haptics } from '../../services/haptics';
import { toast } from '../../services/toast';
import { useMessageArea } from '../../stores/messageArea';
import { shieldFromTaps } from '../../stores/tapShield';
import { useToast } from '../../stores/toast';
import { Messages } from '../kit/Messages';

const BRIEF_MS = 3500;
const LONG_MS = 7000;

/** Announces and times each toast. Where no screen has room for messages, as under a sheet, it floats them. */
export function ToastHost() {
    const shown = useToast((state) => state.shown);
    const floats = useMessageArea(({ slots, overlays }) => slots === 0 || overlays > 0);
    const underHeader = useSafeAreaInsets().top + size.touch + space.sm;

    useEffect(() => {
        if (!shown) return;
        AccessibilityInfo.announceForAccessibility(shown.message);
        if (shown.tone !== 'info') haptics[shown.tone]();
        if (shown.action) shieldFromTaps('bottom');
        const timer = setTimeout(toast.hide, shown.action || shown.tone === 'error' ? LONG_MS : BRIEF_MS);
        return () => clearTimeout(timer);
    }, [shown]);

    if (!floats) return null;
    return (
        <View style={[styles.stage, { top: underHeader }]}>
            <Messages />
        </View>
    );
}

const styles = StyleSheet.create({ stage: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' } });
