import type { ListingCard } from '@mercado-textil/domain';
import { formatAskedPrice } from '@mercado-textil/domain/listing/tradeTerms';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '../../constants/theme';
import { useStockText } from '../../hooks/useStockText';
import { useLargeText } from '../../hooks/useTextScale';
import { useLanguage } from '../../i18n';
import { Text } from '../kit';
import { ListingThumbnail } from '../listing/ListingThumbnail';

/** A reminder of which listing a screen is about. */
export function ListingLine({ listing }: { listing: ListingCard }) {
    const stock = useStockText(listing);
    const language = useLanguage();
    const largeText = useLargeText();
    const { kind, thumbnail, category } = listing;
    return (
        <View style={styles.line}>
            {!largeText && <ListingThumbnail thumbnail={thumbnail} category={category} style={styles.photo} />}
            <View style={styles.words}>
                <Text variant="label" numberOfLines={2}>
                    {listing.title}
                </Text>
                <Text variant="small" color="brand">
                    {formatAskedPrice(listing, language)}
                </Text>
                {kind === 'request' && stock && (
                    <Text variant="small" color="secondary">
                        {stock}
                    </Text>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.smd, flexGrow: 1, flexShrink: 1 },
    photo: { width: size.control, height: size.control, borderRadius: radius.md },
    words: { flex: 1 },
});
