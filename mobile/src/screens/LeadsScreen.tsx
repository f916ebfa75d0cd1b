import { StackActions } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { ListingLine } from '../components/contact/ListingLine';
import { UnopenedDialog } from '../components/detail/UnopenedDialog';
import { Button, EmptyState, Screen } from '../components/kit';
import { LeadCard } from '../components/leads/LeadCard';
import { PagedList } from '../components/listing/PagedList';
import { space } from '../constants/theme';
import { useReply } from '../hooks/leads/useReply';
import { useTexts } from '../i18n';
import { leadsQuery } from '../services/leads';
import { listingQuery } from '../services/listings';
import { goToTab } from '../services/navigation/navigationRef';
import type { ScreenProps } from '../services/navigation/types';

export default function LeadsScreen({ route, navigation }: ScreenProps<'Leads'>) {
    const { common, leads: words } = useTexts();
    const { listingId, userId } = route.params ?? {};
    const query = useInfiniteQuery(leadsQuery({ listingId, userId }));
    const listing = useQuery({ ...listingQuery(listingId ?? ''), enabled: Boolean(listingId) }).data;
    const reply = useReply();
    const hasQuotes = query.data?.pages.some(({ items }) => items.some(({ quote }) => quote));
    const seeAll = () => navigation.dispatch(StackActions.push('Leads'));

    const compare = listingId && hasQuotes && (
        <Button
            icon="git-compare-outline"
            label={words.compare.open}
            onPress={() => navigation.navigate('Quotes', { id: listingId })}
        />
    );
    return (
        <Screen title={words.title} scroll={false} footer={compare}>
            <PagedList
                query={query}
                header={
                    listing && (
                        <View style={styles.header}>
                            <ListingLine listing={listing} />
                        </View>
                    )
                }
                renderItem={(lead) => <LeadCard lead={lead} reply={reply} namesListing={!listingId} />}
                footer={userId && <Button variant="ghost" label={words.seeAll} onPress={seeAll} />}
                empty={
                    <EmptyState
                        icon="people-outline"
                        title={userId ? words.goneTitle : words.emptyTitle}
                        message={userId ? words.goneMessage : words.emptyMessage}
                        action={
                            userId
                                ? { label: words.seeAll, onPress: seeAll }
                                : { label: common.tabs.MyListings, onPress: () => goToTab('MyListings') }
                        }
                    />
                }
            />
            {reply.unopened && <UnopenedDialog contact={reply.unopened} onClose={reply.dismiss} />}
        </Screen>
    );
}

const styles = StyleSheet.create({ header: { padding: space.md } });
