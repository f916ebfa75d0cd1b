import { View } from 'react-native';
import { border, radius, space } from '../../constants/theme';
import { useLargeText } from '../../hooks/useTextScale';
import { makeStyles } from '../../hooks/useTheme';
import { Icon, IconDisc, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface Choice<Value> {
    value: Value;
    label: string;
    hint?: string;
    icon?: IconName;
}

export interface ChoiceProps<Value> {
    /** Names the group for screen readers. */
    label: string;
    options: readonly Choice<Value>[];
    value: Value | null | undefined;
    onChange: (value: Value) => void;
}

/** One choice among a few, as large tiles, two to a line, or one with large text. */
export function ChoiceTiles<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
    const styles = useStyles();
    const large = useLargeText();
    return (
        <View role="radiogroup" aria-label={label} style={styles.grid}>
            {options.map((option) => {
                const chosen = option.value === value;
                return (
                    <Pressable
                        key={option.value}
                        role="radio"
                        aria-checked={chosen}
                        onPress={() => onChange(option.value)}
                        style={[styles.tile, large && styles.alone, chosen && styles.chosen]}
                    >
                        {option.icon && <IconDisc name={option.icon} />}
                        <Text variant="bodyStrong" color={chosen ? 'brand' : 'text'} center style={styles.words}>
                            {option.label}
                        </Text>
                        {option.hint ? (
                            <Text variant="caption" color="secondary" center style={styles.words}>
                                {option.hint}
                            </Text>
                        ) : null}
                        {chosen && (
                            <View style={styles.tick}>
                                <Icon name="checkmark-circle" size="sm" color="brand" />
                            </View>
                        )}
                    </Pressable>
                );
            })}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    tile: {
        flexBasis: '40%',
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        padding: space.smd,
        borderRadius: radius.lg,
        borderWidth: border.strong,
        borderColor: colors.hairline,
        backgroundColor: colors.surface,
    },
    alone: { flexBasis: '100%' },
    chosen: { borderColor: colors.brand, backgroundColor: colors.brandTint },
    words: { alignSelf: 'stretch' },
    tick: { position: 'absolute', top: space.xs, right: space.xs },
}));
