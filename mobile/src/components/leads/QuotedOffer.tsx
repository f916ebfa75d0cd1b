import type { ListingCard } from '@mercado-textil/domain';
import { StyleSheet } from 'react-native';
import { size, space } from '../../constants/theme';
import { openListing } from '../interest/ListingCard';
import { Icon, Pressable, Text } from '../kit';

/** A link to the offer that a supplier answered with. */
export function QuotedOffer({ offer }: { offer: ListingCard }) {
    return (
        <Pressable onPress={() => openListing(offer)} style={styles.link}>
            <Icon name="pricetag-outline" size="sm" color="brand" />
            <Text variant="label" color="brand" style={styles.title}>
                {offer.title}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    link: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.touch },
    title: { flex: 1 },
});
