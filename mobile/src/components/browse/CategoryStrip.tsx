import { CATEGORIES, CATEGORY_NAMES, type Category } from '@mercado-textil/domain';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { type ColorName, TONES, border, radius, size, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { useLanguage } from '../../i18n';
import { CATEGORY_LOOKS, Icon, type IconName, Pressable, Text } from '..';

interface CategoryChipProps {
    label: string;
    icon: IconName;
    ink: ColorName;
    onPress: () => void;
    /** Makes it a checkbox. */
    selected?: boolean;
    'aria-label'?: string;
}

/** The icon sits above the name, so that every category fits across a small phone. */
export function CategoryChip({ label, icon, ink, selected, ...props }: CategoryChipProps) {
    const styles = useStyles();
    return (
        <Pressable
            {...props}
            role={selected === undefined ? 'button' : 'checkbox'}
            aria-checked={selected}
            style={[styles.chip, selected && styles.selected]}
        >
            <Icon name={icon} color={selected ? 'onBrand' : ink} />
            <Text variant="captionStrong" color={selected ? 'onBrand' : 'text'}>
                {label}
            </Text>
        </Pressable>
    );
}

interface CategoryStripProps {
    value: Category | undefined;
    /** Tapping the chosen category gives undefined. */
    onChange: (category: Category | undefined) => void;
    /** One more `CategoryChip`. */
    children?: ReactNode;
}

export function CategoryStrip({ value, onChange, children }: CategoryStripProps) {
    const styles = useStyles();
    const language = useLanguage();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.line}
        >
            {CATEGORIES.map((category) => (
                <CategoryChip
                    key={category}
                    label={CATEGORY_NAMES[category].short[language]}
                    icon={CATEGORY_LOOKS[category].icon}
                    ink={TONES[CATEGORY_LOOKS[category].tone].ink}
                    selected={category === value}
                    onPress={() => onChange(category === value ? undefined : category)}
                />
            ))}
            {children}
        </ScrollView>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    scroller: { flexGrow: 0, flexShrink: 0 },
    line: { flexGrow: 1, gap: space.xs },
    chip: {
        flexGrow: 1,
        minWidth: size.touch,
        minHeight: size.control,
        alignItems: 'center',
        justifyContent: 'center',
        padding: space.xs,
        borderRadius: radius.lg,
        borderWidth: border.hairline,
        borderColor: colors.hairline,
        backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.brandFill, backgroundColor: colors.brandFill },
}));
