import type { ListingCard } from '@mercado-textil/domain';
import { splitColors } from '@mercado-textil/domain/listing/colors';
import { formatTier, soldBy } from '@mercado-textil/domain/listing/pricing';
import { TERM_LABELS, formatNeededBy } from '@mercado-textil/domain/listing/tradeTerms';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useLanguage, useTexts } from '../../i18n';
import { Text } from '../kit/Text';
import { Swatch } from './Swatch';

const SWATCHES_SHOWN = 5;

type Terms = Pick<ListingCard, 'price' | 'priceTiers' | 'unit' | 'pack' | 'sku' | 'neededBy' | 'attributes'>;

/** A card's lines for the trade terms that its listing states. Most state none. */
export function CardTerms({ listing }: { listing: Terms }) {
    const words = useTexts().tradeTerms;
    const language = useLanguage();
    const { priceTiers, neededBy, sku, attributes } = listing;
    const lowest = priceTiers[priceTiers.length - 1];
    const colors = attributes.color ? splitColors(String(attributes.color)) : [];
    const codes = [
        attributes.partNumber && words.part(String(attributes.partNumber)),
        sku && `${TERM_LABELS.sku[language]} ${sku}`,
    ].filter(Boolean);

    return (
        <>
            {lowest && (
                <Text variant="captionStrong" color="success">
                    {words.tiers.best(formatTier(lowest, soldBy(listing), language))}
                </Text>
            )}
            {neededBy && (
                <Text variant="captionStrong" color="warning">
                    {formatNeededBy(neededBy, language)}
                </Text>
            )}
            {colors.length > 1 && (
                <View style={styles.colors}>
                    {colors.slice(0, SWATCHES_SHOWN).map((name) => (
                        <Swatch key={name} name={name} diameter={space.smd} />
                    ))}
                    <Text variant="caption" color="secondary">
                        {words.colors.count(colors.length)}
                    </Text>
                </View>
            )}
            {codes.length > 0 && (
                <Text variant="caption" color="secondary">
                    {codes.join(' · ')}
                </Text>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    colors: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
});
