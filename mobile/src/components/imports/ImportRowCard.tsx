import type { ImportRow, Language } from '@mercado-textil/domain';
import { PRICE_TO_AGREE, formatMoney, formatPrice, formatQuantity } from '@mercado-textil/domain/amounts';
import { findSubcategory } from '@mercado-textil/domain/catalog/catalog';
import { View } from 'react-native';
import { border, radius, size, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { useLanguage, useTexts } from '../../i18n';
import { Icon, Pill, Pressable, Text } from '../kit';
import { ListingThumbnail } from '../listing/ListingThumbnail';

function priceOf({ price, unit, pack, outcome }: ImportRow, language: Language): string | undefined {
    if (price === null) return outcome === 'skipped' || outcome === 'ignored' ? undefined : PRICE_TO_AGREE[language];
    return unit ? formatPrice(price, pack ?? unit, language) : formatMoney(price);
}

/** A row of the list as it will be published, with what changes or why it is skipped. */
export function ImportRowCard({ row, onPress }: { row: ImportRow; onPress?: () => void }) {
    const styles = useStyles();
    const words = useTexts().imports.row;
    const language = useLanguage();
    const { category, subcategory, quantity, unit, problem } = row;
    const price = priceOf(row, language);
    const facts = [
        category
            ? findSubcategory(category, subcategory ?? '')?.name[language]
            : row.line && words.line(row.sheet, row.line),
        quantity && unit && formatQuantity(quantity, row.pack ?? unit, language),
    ];

    const content = (
        <>
            {category && <ListingThumbnail category={category} thumbnail={row.thumbnail} style={styles.thumbnail} />}
            {problem && (
                <Icon
                    name={row.leftOut ? 'close-circle-outline' : 'alert-circle-outline'}
                    color={row.leftOut ? 'muted' : 'warning'}
                />
            )}
            <View style={styles.words}>
                <Text variant="bodyStrong">{row.title || words.untitled}</Text>
                <View style={styles.terms}>
                    {price && (
                        <Text variant="label" color="brand" style={styles.price}>
                            {price}
                        </Text>
                    )}
                    {row.sku ? <Pill label={row.sku} /> : null}
                </View>
                <Text variant="small" color="muted">
                    {facts.filter(Boolean).join(' · ')}
                </Text>
                {row.changes.map((change) => (
                    <Text key={change} variant="small" color="info">
                        {change}
                    </Text>
                ))}
                {problem && (
                    <Text variant="small" color={row.leftOut ? 'secondary' : 'warning'}>
                        {problem}
                    </Text>
                )}
            </View>
            {onPress && <Icon name="create-outline" size="sm" color="muted" />}
        </>
    );
    return onPress ? (
        <Pressable onPress={onPress} style={styles.card}>
            {content}
        </Pressable>
    ) : (
        <View style={styles.card}>{content}</View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.smd,
        padding: space.smd,
        borderRadius: radius.lg,
        borderWidth: border.hairline,
        borderColor: colors.hairline,
        backgroundColor: colors.surface,
    },
    thumbnail: { width: size.control, height: size.control, borderRadius: radius.md },
    words: { flex: 1 },
    terms: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
    price: { flexShrink: 1 },
}));
