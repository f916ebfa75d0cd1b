import type { ListingCard } from '@mercado-textil/domain';
import { formatMoney, formatQuantity } from '@mercado-textil/domain/amounts';
import { formatTierStart, soldBy } from '@mercado-textil/domain/listing/pricing';
import { capitalized } from '@mercado-textil/domain/text';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useLanguage, useTexts } from '../../i18n';
import { Pill, RowGroup, Text } from '../kit';
import { Section } from './Section';

export function VolumePrices({ listing }: { listing: ListingCard }) {
    const words = useTexts().tradeTerms.tiers;
    const language = useLanguage();
    const { price: base, priceTiers } = listing;
    const [first] = priceTiers;
    if (!first || !base) return null;
    const unit = soldBy(listing);
    const rows = [
        { range: words.upTo(formatQuantity(first.from, unit, language)), price: base },
        ...priceTiers.map((tier) => ({ range: capitalized(formatTierStart(tier, unit, language)), price: tier.price })),
    ];

    return (
        <Section title={words.title}>
            <RowGroup>
                {rows.map(({ range, price }) => {
                    const saving = Math.floor(((base - price) * 100) / base);
                    return (
                        <View accessible key={price} style={styles.row}>
                            <Text color="secondary" style={styles.range}>
                                {range}
                            </Text>
                            <View style={styles.price}>
                                {saving > 0 && <Pill label={words.saving(saving)} tone="success" />}
                                <Text variant="bodyStrong">{formatMoney(price)}</Text>
                            </View>
                        </View>
                    );
                })}
            </RowGroup>
        </Section>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.smd,
    },
    range: { flexGrow: 1, flexShrink: 1 },
    price: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', columnGap: space.sm },
});
