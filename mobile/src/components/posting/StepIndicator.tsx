import { View } from 'react-native';
import { border, radius, size, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { Icon, Pressable, Text } from '../kit';

// Limited, since the four steps' names share one line.
const TEXT_SCALE_MAX = 1.5;

/** Numbered discs, each a way to its step. */
export function StepIndicator({ step, onSelect }: { step: number; onSelect: (step: number) => void }) {
    const styles = useStyles();
    const { steps, stepName } = useTexts().posting;
    return (
        <View role="tablist" style={styles.steps}>
            {steps.map((name, index) => (
                <Pressable
                    key={name}
                    role="tab"
                    aria-selected={index === step}
                    aria-label={stepName(index + 1, name)}
                    onPress={() => onSelect(index)}
                    style={styles.step}
                >
                    <View style={styles.track}>
                        <View style={[styles.line, index > 0 && (index <= step ? styles.passed : styles.ahead)]} />
                        <View style={[styles.disc, index <= step && styles.reached, index === step && styles.current]}>
                            {index < step ? (
                                <Icon name="checkmark" size="sm" color="onBrand" />
                            ) : (
                                <Text
                                    variant="label"
                                    color={index === step ? 'onBrand' : 'muted'}
                                    maxFontSizeMultiplier={TEXT_SCALE_MAX}
                                >
                                    {index + 1}
                                </Text>
                            )}
                        </View>
                        <View
                            style={[
                                styles.line,
                                index < steps.length - 1 && (index < step ? styles.passed : styles.ahead),
                            ]}
                        />
                    </View>
                    <Text
                        variant="captionStrong"
                        color={index === step ? 'brand' : 'muted'}
                        center
                        maxFontSizeMultiplier={TEXT_SCALE_MAX}
                    >
                        {name}
                    </Text>
                </Pressable>
            ))}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    steps: { flexDirection: 'row' },
    step: { flex: 1, minHeight: size.touch, gap: space.xxs },
    track: { flexDirection: 'row', alignItems: 'center' },
    line: { flex: 1, height: border.strong },
    passed: { backgroundColor: colors.brandFill },
    ahead: { backgroundColor: colors.hairline },
    disc: {
        minWidth: space.xl,
        minHeight: space.xl,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        borderWidth: border.strong,
        borderColor: colors.hairline,
        backgroundColor: colors.surface,
    },
    reached: { borderColor: colors.brandFill, backgroundColor: colors.brandFill },
    current: { borderColor: colors.gold },
}));
