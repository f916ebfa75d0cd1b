import type { ListingCard } from '@mercado-textil/domain';
import { formatQuantity } from '@mercado-textil/domain/amounts';
import { soldBy } from '@mercado-textil/domain/listing/pricing';
import { formatAskedPrice } from '@mercado-textil/domain/listing/tradeTerms';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '../../constants/theme';
import { useLargeText } from '../../hooks/useTextScale';
import { useLanguage, useTexts } from '../../i18n';
import { Text } from '../kit';
import { ListingThumbnail } from '../listing/ListingThumbnail';

/** A reminder of which listing a screen is about. */
export function ListingLine({ listing }: { listing: ListingCard }) {
    const { common } = useTexts();
    const language = useLanguage();
    const largeText = useLargeText();
    const { kind, quantityLeft, thumbnail, category } = listing;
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
                {kind === 'request' && quantityLeft ? (
                    <Text variant="small" color="secondary">
                        {common.quantityWanted(formatQuantity(quantityLeft, soldBy(listing), language))}
                    </Text>
                ) : null}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.smd, flexGrow: 1, flexShrink: 1 },
    photo: { width: size.control, height: size.control, borderRadius: radius.md },
    words: { flex: 1 },
});
