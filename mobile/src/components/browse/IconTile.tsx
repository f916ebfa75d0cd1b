import { type ColorName, border, radius, size, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { Icon, type IconName, Pressable, Text } from '../kit';

interface IconTileProps {
    label: string;
    icon: IconName;
    ink?: ColorName;
    onPress: () => void;
    /** Makes it a checkbox. */
    selected?: boolean;
    /** With no frame, and only as wide as its label. */
    bare?: boolean;
    'aria-label'?: string;
}

/** The icon sits above the name, so that several fit across a small phone. */
export function IconTile({ label, icon, ink = 'brand', selected, bare, ...props }: IconTileProps) {
    const styles = useStyles();
    return (
        <Pressable
            {...props}
            role={selected === undefined ? 'button' : 'checkbox'}
            aria-checked={selected}
            style={[styles.tile, !bare && styles.framed, selected && styles.selected]}
        >
            <Icon name={icon} color={selected ? 'onBrand' : ink} />
            <Text variant="captionStrong" color={selected ? 'onBrand' : 'text'}>
                {label}
            </Text>
        </Pressable>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    tile: { minWidth: size.touch, minHeight: size.touch, alignItems: 'center', justifyContent: 'center' },
    framed: {
        flexGrow: 1,
        minHeight: size.control,
        padding: space.xs,
        borderRadius: radius.lg,
        borderWidth: border.hairline,
        borderColor: colors.hairline,
        backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.brandFill, backgroundColor: colors.brandFill },
}));
