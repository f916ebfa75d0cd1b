import type { ListingStatistics } from '@mercado-textil/domain';
import { formatQuantity } from '@mercado-textil/domain/amounts';
import { soldBy } from '@mercado-textil/domain/listing/pricing';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useLanguage, useTexts } from '../../i18n';
import { Text } from '../kit';
import { StatusPill } from '../listing/StatusPill';

export function ListingHeading({ listing }: Pick<ListingStatistics, 'listing'>) {
    const { common } = useTexts();
    const language = useLanguage();
    const { kind, status, quantityLeft } = listing;
    const describeQuantity = kind === 'offer' ? common.stockLeft : common.quantityWanted;
    return (
        <View style={styles.heading}>
            <Text variant="heading">{listing.title}</Text>
            <View style={styles.facts}>
                <StatusPill listing={listing} />
                {quantityLeft && status !== 'sold' ? (
                    <Text variant="small" color="secondary">
                        {describeQuantity(formatQuantity(quantityLeft, soldBy(listing), language))}
                    </Text>
                ) : null}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { gap: space.xs },
    facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
