import { StyleSheet, View } from 'react-native';
import { FIXED_TEXT_SCALE_MAX, TONES, type Tone, radius, space } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// A single word cannot wrap, so it shrinks to fit a pill as narrow as a thumbnail.
const ONE_WORD = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: FIXED_TEXT_SCALE_MAX };

export function Pill({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
    const { colors } = useTheme();
    const { ink, tint } = TONES[tone];
    return (
        <View style={[styles.pill, { backgroundColor: colors[tint] }]}>
            {icon && <Icon name={icon} size="xs" color={ink} />}
            <Text variant="captionStrong" color={ink} style={styles.label} {...(!label.includes(' ') && ONE_WORD)}>
                {label}
            </Text>
        </View>
    );
}

/** The mark of a verified business: a shield, or with `labelled` a pill that spells it out. */
export function VerifiedBadge({ labelled }: { labelled?: boolean }) {
    const { verified } = useTexts().common;
    if (labelled) return <Pill label={verified} tone="info" icon="shield-checkmark" />;
    return (
        <View accessible role="img" aria-label={verified}>
            <Icon name="shield-checkmark" size="sm" color="info" />
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: space.sm,
        paddingVertical: space.xxs,
        borderRadius: radius.md,
    },
    label: { flexShrink: 1 },
});
