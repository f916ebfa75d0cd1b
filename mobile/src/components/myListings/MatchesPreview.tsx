import type { Listing } from '@mercado-textil/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { matchesQuery } from '../../services/myListings';
import { ListingCard } from '../interest/ListingCard';
import { Button, QueryView, Text } from '../kit';
import { ListingCardSkeleton } from '../listing/ListingCardView';
import { ReachNote } from './ReachNote';

const SHOWN = 3;

/** Under a listing that was just published: the first of those that fit it. */
export function MatchesPreview({ listing, onSeeAll }: { listing: Listing; onSeeAll: (listing: Listing) => void }) {
    const styles = useStyles();
    const words = useTexts().myListings.matches;
    // One more than is shown tells whether there are others.
    const query = useInfiniteQuery(matchesQuery(listing.id, SHOWN + 1));
    const matches = query.data?.pages[0]?.items ?? [];

    return (
        <View style={styles.panel}>
            <Text role="heading" variant="bodyStrong" style={styles.words}>
                {words.title[listing.kind]}
            </Text>
            <ReachNote reach={query.data?.pages[0]?.reach} kind={listing.kind} style={styles.words} />
            <QueryView query={query} skeleton={<ListingCardSkeleton count={1} />}>
                {() =>
                    matches.length === 0 ? (
                        <Text variant="small" color="secondary" style={styles.words}>
                            {words.none[listing.kind]}
                        </Text>
                    ) : (
                        matches.slice(0, SHOWN).map((match) => <ListingCard key={match.id} listing={match} />)
                    )
                }
            </QueryView>
            {matches.length > SHOWN && (
                <Button compact variant="ghost" label={words.seeAll} onPress={() => onSeeAll(listing)} />
            )}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    panel: {
        gap: space.sm,
        paddingHorizontal: space.sm,
        paddingVertical: space.smd,
        borderRadius: radius.xl,
        backgroundColor: colors.goldTint,
    },
    words: { paddingHorizontal: space.sm },
}));
