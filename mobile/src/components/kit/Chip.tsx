import type { ReactNode } from 'react';
import { View } from 'react-native';
import { border, radius, size, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Strip } from './Strip';
import { Text } from './Text';

interface ChipProps {
    label: string;
    onPress: () => void;
    icon?: IconName;
    /** In place of the icon, as a swatch. */
    leading?: ReactNode;
    /** Makes it a checkbox. Without it the chip is a button. */
    selected?: boolean;
    /** An active filter: it shows a cross, and pressing it removes it. */
    removable?: boolean;
    /** It shows an arrow, and pressing it offers choices. */
    opensMenu?: boolean;
    /** How many things it leads to. */
    count?: string | number;
    disabled?: boolean;
}

export function Chip({ label, onPress, icon, leading, selected, removable, opensMenu, count, disabled }: ChipProps) {
    const styles = useStyles();
    const { common } = useTexts();
    const ink = selected ? 'onBrand' : removable ? 'brand' : disabled ? 'muted' : 'text';
    return (
        <Pressable
            role={selected === undefined ? 'button' : 'checkbox'}
            aria-checked={selected}
            aria-label={removable ? common.remove(label) : count ? `${label} (${count})` : label}
            onPress={onPress}
            disabled={disabled}
            style={styles.target}
        >
            <View style={[styles.chip, removable && styles.removable, selected && styles.selected]}>
                {leading ?? (icon && <Icon name={icon} size="sm" color={selected ? 'onBrand' : 'brand'} />)}
                <Text variant="label" color={ink} style={styles.label}>
                    {label}
                </Text>
                {count ? (
                    <Text variant="small" color="muted">
                        {count}
                    </Text>
                ) : null}
                {opensMenu && <Icon name="chevron-down" size="xs" color="muted" />}
                {removable && <Icon name="close" size="sm" color={ink} />}
            </View>
        </Pressable>
    );
}

/** Chips that wrap, or with `scroll` one line that runs from edge to edge. */
export function ChipRow({ scroll, children }: { scroll?: boolean; children: ReactNode }) {
    const styles = useStyles();
    if (!scroll) return <View style={styles.wrapping}>{children}</View>;
    return <Strip style={styles.line}>{children}</Strip>;
}

const useStyles = makeStyles(({ colors }) => ({
    target: {
        minHeight: size.touch,
        minWidth: size.touch,
        maxWidth: '100%',
        justifyContent: 'center',
        paddingVertical: space.xs,
    },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        paddingHorizontal: space.smd,
        paddingVertical: space.sm,
        borderRadius: radius.pill,
        borderWidth: border.hairline,
        borderColor: colors.hairline,
        backgroundColor: colors.surface,
    },
    selected: { backgroundColor: colors.brandFill, borderColor: colors.brandFill },
    removable: { backgroundColor: colors.brandTint, borderColor: colors.brandTint },
    label: { flexShrink: 1 },
    wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
    line: { gap: space.sm, paddingHorizontal: space.md },
}));
