import { PAGE_SIZE } from '@mercado-textil/domain/api/fields';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { ListingCard } from '../components/interest/ListingCard';
import { EmptyState, Screen, Text } from '../components/kit';
import { PagedList } from '../components/listing/PagedList';
import { ReachNote } from '../components/myListings/ReachNote';
import { space } from '../constants/theme';
import { useTexts } from '../i18n';
import { listingQuery } from '../services/listings';
import { matchesQuery } from '../services/myListings';
import type { ScreenProps } from '../services/navigation/types';

export default function MatchesScreen({ route }: ScreenProps<'Matches'>) {
    const words = useTexts().myListings.matches;
    const { data: listing } = useQuery(listingQuery(route.params.id));
    const matches = useInfiniteQuery(matchesQuery(route.params.id, PAGE_SIZE.max));
    return (
        <Screen title={listing ? words.title[listing.kind] : words.screenTitle} scroll={false}>
            <PagedList
                query={matches}
                header={
                    listing && (
                        <View style={styles.about}>
                            <Text variant="small" color="secondary">
                                {words.about(listing.title)}
                            </Text>
                            <ReachNote reach={matches.data?.pages[0]?.reach} kind={listing.kind} />
                        </View>
                    )
                }
                renderItem={(match) => <ListingCard listing={match} />}
                empty={
                    <EmptyState
                        icon="people-outline"
                        title={words.noneTitle}
                        message={listing && words.none[listing.kind]}
                    />
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({ about: { gap: space.xs, padding: space.md } });
