import type { Listing, ListingCard } from '@mercado-textil/domain';
import { formatNumber } from '@mercado-textil/domain/amounts';
import { isEditable } from '@mercado-textil/domain/listing/status';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useTexts } from '../../i18n';
import { goToTab } from '../../services/navigation/navigationRef';
import { Button, Card, Text } from '../kit';
import { RiskWarning } from '../trust/RiskWarning';

/** What the owner has in place of the contact bar. */
export function OwnerButton({ listing: { id, status } }: { listing: ListingCard }) {
    const { common, listing: words } = useTexts();
    const navigation = useNavigation();
    if (status === 'hidden') {
        return <Button variant="secondary" label={common.tabs.MyListings} onPress={() => goToTab('MyListings')} />;
    }
    return isEditable(status) ? (
        <Button icon="create-outline" label={words.edit} onPress={() => navigation.navigate('Post', { editId: id })} />
    ) : (
        <Button
            icon="copy-outline"
            label={words.postSimilar}
            onPress={() => navigation.navigate('Post', { copyId: id })}
        />
    );
}

export function InterestFigures({ listing }: { listing: Listing }) {
    const texts = useTexts();
    const { interest } = texts.listing;
    const navigation = useNavigation();
    const figures = [
        [interest.views, listing.viewCount],
        [interest.contacts, listing.contactCount],
        [interest.favorites, listing.favoriteCount],
    ] as const;
    return (
        <>
            <RiskWarning isOwn signals={listing.warnings} />
            <Card style={styles.figures}>
                {figures.map(([label, count]) => (
                    <View key={label} accessible style={styles.figure}>
                        <Text variant="title">{formatNumber(count)}</Text>
                        <Text variant="small" color="muted">
                            {label}
                        </Text>
                    </View>
                ))}
                {listing.contactCount > 0 && (
                    <Button
                        compact
                        variant="secondary"
                        icon="people-outline"
                        label={texts.leads.see}
                        onPress={() => navigation.navigate('Leads', { listingId: listing.id })}
                        style={styles.leads}
                    />
                )}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    figures: { flexDirection: 'row', flexWrap: 'wrap' },
    leads: { width: '100%', marginTop: space.smd },
    figure: { flexGrow: 1, alignItems: 'center', gap: space.xxs },
});
