import type { Favorite } from '@mercado-textil/domain';
import { formatMoney } from '@mercado-textil/domain/amounts';
import { formatListingPrice, soldBy } from '@mercado-textil/domain/listing/pricing';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import { useLanguage, useTexts } from '../../i18n';
import { Button, Icon, type IconName, Pill, Pressable, Text } from '../kit';
import { RiskWarning } from '../trust/RiskWarning';
import { ContactedMark, ListingCard, openListing } from './ListingCard';
import { WhatsappButton } from './WhatsappButton';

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

function SmallAction({ icon, label, ...button }: { icon: IconName; label: string } & ComponentProps<typeof Pressable>) {
    return (
        <Pressable {...button} style={styles.action}>
            <Icon name={icon} size="sm" color="brand" />
            <Text variant="label" color="brand">
                {label}
            </Text>
        </Pressable>
    );
}

interface FavoriteCardProps {
    favorite: Favorite;
    isCompared: boolean;
    onCompare: (favorite: Favorite) => void;
    onEditNote: (favorite: Favorite) => void;
}

export function FavoriteCard({ favorite, isCompared, onCompare, onEditNote }: FavoriteCardProps) {
    const { favorites } = useTexts();
    const { note, title } = favorite;
    const active = favorite.status === 'active';
    const editNote = () => onEditNote(favorite);

    const footer = (
        <>
            {note ? (
                <Pressable aria-label={favorites.editNote(note)} onPress={editNote} style={styles.note}>
                    <Icon name="create-outline" size="sm" color="goldText" />
                    <Text variant="small" numberOfLines={3} style={styles.words}>
                        {note}
                    </Text>
                </Pressable>
            ) : null}
            {favorite.warnings?.length ? (
                <View style={styles.warning}>
                    <RiskWarning signals={favorite.warnings} />
                </View>
            ) : null}
            <View style={styles.actions}>
                {active && (
                    <SmallAction
                        role="checkbox"
                        aria-checked={isCompared}
                        aria-label={favorites.compare.tick(title)}
                        icon={isCompared ? 'checkbox' : 'square-outline'}
                        label={favorites.compare.title}
                        onPress={() => onCompare(favorite)}
                    />
                )}
                {!note && (
                    <SmallAction
                        aria-label={favorites.addNote}
                        icon="create-outline"
                        label={favorites.noteShort}
                        onPress={editNote}
                    />
                )}
                {active ? (
                    <WhatsappButton key={favorite.id} listing={favorite} style={styles.main} />
                ) : (
                    <Button
                        compact
                        variant="secondary"
                        label={favorites.similar}
                        onPress={() => openListing(favorite)}
                        style={styles.main}
                    />
                )}
            </View>
        </>
    );
    return (
        <ListingCard
            listing={favorite}
            tags={
                <View style={styles.tags}>
                    {active && favorite.kind === 'offer' && <PriceChange favorite={favorite} />}
                    <ContactedMark listingId={favorite.id} />
                </View>
            }
            footer={footer}
        />
    );
}

const styles = StyleSheet.create({
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
    note: {
        minHeight: size.touch,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.smd,
        paddingTop: space.sm,
    },
    words: { flex: 1 },
    warning: { padding: space.sm, paddingBottom: 0 },
    // With large text or a narrow screen, the main button goes on a line of its own.
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, padding: space.sm },
    action: {
        minHeight: size.touch,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: space.xs,
    },
    main: { marginLeft: 'auto' },
});
