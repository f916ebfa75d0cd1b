import { StyleSheet } from 'react-native';
import { FIXED_TEXT_SCALE_MAX, size, space } from '../../constants/theme';
import { useIsContacted } from '../../hooks/interest/useMarks';
import { useTexts } from '../../i18n';
import { withdrawReplyConsent } from '../../services/events';
import { setPreferences, usePreferences } from '../../stores/preferences';
import { Pressable, Text } from '../kit';
import { CheckMark } from '../kit/Checkbox';

/** Goes beside a contact button. The device remembers the answer, and a no also covers a contact already made here. */
export function ReplyConsent({ listingId, label }: { listingId?: string; label?: string }) {
    const words = useTexts().leads.consent;
    const allowed = usePreferences(({ allowReply }) => allowReply);
    const contacted = useIsContacted(listingId ?? '');

    function toggle() {
        setPreferences({ allowReply: !allowed });
        if (allowed && contacted && listingId) void withdrawReplyConsent(listingId);
    }

    return (
        <Pressable role="checkbox" aria-checked={allowed} onPress={toggle} style={styles.line}>
            <CheckMark checked={allowed} />
            <Text variant="small" color="secondary" maxFontSizeMultiplier={FIXED_TEXT_SCALE_MAX} style={styles.words}>
                {label ?? words.label}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.touch },
    words: { flexShrink: 1 },
});
