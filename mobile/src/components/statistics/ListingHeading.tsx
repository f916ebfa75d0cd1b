import type { ListingStatistics } from '@mercado-textil/domain';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useStockText } from '../../hooks/useStockText';
import { Text } from '../kit';
import { StatusPill } from '../listing/StatusPill';

export function ListingHeading({ listing }: Pick<ListingStatistics, 'listing'>) {
    const stock = useStockText(listing);
    return (
        <View style={styles.heading}>
            <Text variant="heading">{listing.title}</Text>
            <View style={styles.facts}>
                <StatusPill listing={listing} />
                {stock && (
                    <Text variant="small" color="secondary">
                        {stock}
                    </Text>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { gap: space.xs },
    facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
