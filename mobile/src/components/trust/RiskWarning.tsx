import { type RiskSignal, warningText } from '@mercado-textil/domain/trust/warnings';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { FIXED_TEXT_SCALE_MAX, TONES, radius, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { useLanguage, useTexts } from '../../i18n';
import { Icon, Text } from '../kit';

interface RiskWarningProps {
    /** Absent while the listing loads. */
    signals?: RiskSignal[];
    /** The owner is told what others read, so that an honest one can reword the text. */
    isOwn?: boolean;
    /** Without its icon, for a table's column. */
    narrow?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** Goes right above a contact button. It may be in a fixed footer, so its text grows only as a header's does. */
export function RiskWarning({ signals = [], isOwn, narrow, style }: RiskWarningProps) {
    const styles = useStyles();
    const { othersRead } = useTexts().trust;
    const language = useLanguage();
    const warning = warningText(signals)?.[language];
    if (!warning) return null;
    return (
        <View role="note" style={[styles.box, style]}>
            {!narrow && <Icon name="warning" size="sm" color={TONES.warning.ink} />}
            <Text
                variant={narrow ? 'caption' : 'small'}
                maxFontSizeMultiplier={FIXED_TEXT_SCALE_MAX}
                style={styles.words}
            >
                {isOwn ? othersRead(warning) : warning}
            </Text>
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.smd,
        paddingVertical: space.sm,
        borderRadius: radius.md,
        backgroundColor: colors[TONES.warning.tint],
    },
    words: { flex: 1 },
}));
