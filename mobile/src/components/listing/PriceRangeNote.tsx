import type { PriceRange, Pricing } from '@mercado-textil/domain';
import { formatMoney } from '@mercado-textil/domain/amounts';
import { priceSuffix } from '@mercado-textil/domain/listing/pricing';
import { View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { useLanguage, useTexts } from '../../i18n';
import { Icon, Text } from '../kit';

/** What other sellers ask for the same goods, and where this price lies among them. */
export function PriceRangeNote({ range, pricing }: { range: PriceRange; pricing: Pricing }) {
    const styles = useStyles();
    const words = useTexts().matching.range;
    const language = useLanguage();
    const { low, high, listings, sellers } = range;
    const { price } = pricing;
    const amounts = low === high ? formatMoney(low) : words.between(formatMoney(low), formatMoney(high));
    const position = price ? words.position[price < low ? 'below' : price > high ? 'above' : 'within'] : '';

    return (
        <View accessible style={styles.note}>
            <Icon name="stats-chart-outline" size="sm" color="goldText" />
            <View style={styles.words}>
                <Text variant="label">{words.othersAsk(`${amounts} ${priceSuffix(pricing, language)}`)}</Text>
                <Text variant="caption" color="secondary">
                    {`${position} ${words.basis(listings, sellers)}`.trim()}
                </Text>
            </View>
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    note: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.smd,
        padding: space.smd,
        borderRadius: radius.lg,
        backgroundColor: colors.goldTint,
    },
    words: { flex: 1, gap: space.xxs },
}));
