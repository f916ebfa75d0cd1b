import type { Favorite } from '@mercado-textil/domain';
import { formatMoney } from '@mercado-textil/domain/amounts';
import { formatListingPrice, soldBy } from '@mercado-textil/domain/listing/pricing';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import { useLanguage, useTexts } from '../../i18n';
import { Button, Icon, Pill, Pressable, Text } from '../kit';
import { ContactedMark, ListingCard, openListing } from './ListingCard';

function PriceChange({ favorite }: { favorite: Favorite }) {
    const { favorites } = useTexts();
    const language = useLanguage();
    const { price, savedPrice, savedUnit, savedPack, savedPlusVat } = favorite;
    const saved = { price: savedPrice, unit: savedUnit, pack: savedPack, plusVat: savedPlusVat };
    const comparable = soldBy(favorite) === soldBy(saved) && favorite.plusVat === savedPlusVat;
    if (price === savedPrice && (price === null || comparable)) return null;
    if (price === null || savedPrice === null || !comparable) {
        return <Pill label={favorites.priceWas(formatListingPrice(saved, language))} />;
    }
    const by = formatMoney(Math.round(Math.abs(price - savedPrice) * 100) / 100);
    return price < savedPrice ? (
        <Pill label={favorites.cheaper(by)} tone="success" icon="arrow-down" />
    ) : (
        <Pill label={favorites.dearer(by)} tone="warning" icon="arrow-up" />
    );
}

export function FavoriteCard({ favorite, onEditNote }: { favorite: Favorite; onEditNote: (of: Favorite) => void }) {
    const { favorites } = useTexts();
    const { note } = favorite;
    const active = favorite.status === 'active';
    return (
        <ListingCard
            listing={favorite}
            tags={
                <View style={styles.tags}>
                    {active && <PriceChange favorite={favorite} />}
                    <ContactedMark listingId={favorite.id} />
                </View>
            }
            footer={
                <View style={styles.footer}>
                    <Pressable
                        aria-label={note ? favorites.editNote(note) : favorites.addNote}
                        onPress={() => onEditNote(favorite)}
                        style={styles.note}
                    >
                        <Icon name="create-outline" size="sm" color={note ? 'goldText' : 'muted'} />
                        <Text variant="small" color={note ? 'text' : 'muted'} numberOfLines={3} style={styles.words}>
                            {note || favorites.addNote}
                        </Text>
                    </Pressable>
                    {!active && (
                        <Button
                            compact
                            variant="ghost"
                            label={favorites.similar}
                            onPress={() => openListing(favorite)}
                            style={styles.similar}
                        />
                    )}
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
    footer: { flexDirection: 'row', alignItems: 'center' },
    note: {
        flex: 1,
        minHeight: size.touch,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
    },
    words: { flex: 1 },
    similar: { maxWidth: '50%' },
});
