import { View } from 'react-native';
import { border, radius, shadow, size, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import type { Choice, ChoiceProps } from './ChoiceTiles';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface SegmentedProps<Value> extends ChoiceProps<Value> {
    options: readonly (Pick<Choice<Value>, 'value' | 'label'> & { count?: number | string })[];
    /** It switches what the screen shows, rather than answering a question. */
    tabs?: boolean;
}

export function Segmented<Value extends string | number>({
    label,
    options,
    value,
    onChange,
    tabs,
}: SegmentedProps<Value>) {
    const styles = useStyles();
    // Three names with their counts beside them do not fit a narrow phone.
    const stacked = options.length > 2;
    return (
        <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
            {options.map((option) => {
                const chosen = option.value === value;
                const counted = stacked ? `${option.label}\n${option.count}` : `${option.label} (${option.count})`;
                return (
                    <Pressable
                        key={option.value}
                        {...(tabs
                            ? { role: 'tab', 'aria-selected': chosen }
                            : { role: 'radio', 'aria-checked': chosen })}
                        onPress={() => onChange(option.value)}
                        style={styles.target}
                    >
                        <View style={[styles.segment, chosen && styles.chosen]}>
                            <Text variant="label" color={chosen ? 'brand' : 'secondary'} center>
                                {option.count === undefined ? option.label : counted}
                            </Text>
                        </View>
                    </Pressable>
                );
            })}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.lg, backgroundColor: colors.skeleton },
    target: { flexGrow: 1, minWidth: size.touch, minHeight: size.touch, padding: space.xs },
    segment: {
        flexGrow: 1,
        justifyContent: 'center',
        padding: space.xs,
        borderRadius: radius.md,
        borderWidth: border.hairline,
        borderColor: colors.clear,
    },
    chosen: { backgroundColor: colors.surface, borderColor: colors.brand, boxShadow: shadow.card },
}));
