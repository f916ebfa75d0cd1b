import type { Category } from '@mercado-textil/domain';
import { CATEGORY_NAMES } from '@mercado-textil/domain/catalog/catalog';
import { CATEGORIES } from '@mercado-textil/domain/listing/terms';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useLargeText } from '../../hooks/useTextScale';
import { useLanguage } from '../../i18n';
import { Strip } from '../kit';
import { CATEGORY_LOOKS } from '../listing/categoryLook';
import { IconTile } from './IconTile';

interface CategoryStripProps {
    value: Category | undefined;
    /** Tapping the chosen category gives undefined. */
    onChange: (category: Category | undefined) => void;
    /** An extra `IconTile` after the categories. */
    children?: ReactNode;
}

export function CategoryStrip({ value, onChange, children }: CategoryStripProps) {
    const largeText = useLargeText();
    const language = useLanguage();
    return (
        <Strip style={[styles.line, largeText && styles.spaced]}>
            {CATEGORIES.map((category) => (
                <IconTile
                    key={category}
                    label={CATEGORY_NAMES[category].short[language]}
                    icon={CATEGORY_LOOKS[category].icon}
                    tone={CATEGORY_LOOKS[category].tone}
                    selected={category === value}
                    onPress={() => onChange(category === value ? undefined : category)}
                />
            ))}
            {children}
        </Strip>
    );
}

const styles = StyleSheet.create({
    line: { flexGrow: 1, gap: space.xs },
    spaced: { gap: space.md },
});
