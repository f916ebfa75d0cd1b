import type { Listing } from '@mercado-textil/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useListingActions } from '../../hooks/myListings/useListingActions';
import { useMyListings } from '../../hooks/myListings/useMyListings';
import { useTexts } from '../../i18n';
import { navigationRef } from '../../services/navigation/navigationRef';
import { requireAccount } from '../../services/navigation/signInFlow';
import { STATUS_TABS, useMyListingsView } from '../../stores/myListingsView';
import { EmptyState, SearchField, Segmented } from '../kit';
import { PagedList } from '../listing/PagedList';
import { RecordSaleSheet } from '../sales/RecordSaleSheet';
import { AttemptNotices } from './AttemptNotices';
import { DraftRows } from './DraftRows';
import { ListingMenu } from './ListingMenu';
import { MarkSoldDialog } from './MarkSoldDialog';
import { MatchesPreview } from './MatchesPreview';
import { OwnListingCard, type RowSheet } from './OwnListingCard';
import { TermsSheet } from './TermsSheet';

// With fewer, they all show in a short scroll.
const SEARCH_FROM = 5;

const post = () => requireAccount(() => navigationRef.navigate('Post'));

export function OwnListings({ ownerId }: { ownerId: string }) {
    const words = useTexts().myListings;
    const { tab, search, publishedId } = useMyListingsView();
    const { listings, searching, countOf, total, serverDrafts } = useMyListings();

    // The listing stays while its sheet slides away.
    const [chosen, setChosen] = useState<{ listing: Listing; sheet: RowSheet | null }>();
    const openSheet = useCallback((sheet: RowSheet, listing: Listing) => setChosen({ listing, sheet }), []);
    const closeSheet = () => setChosen((open) => open && { ...open, sheet: null });
    const actions = useListingActions(useCallback((listing: Listing) => openSheet('markSold', listing), [openSheet]));

    const list = useRef<FlashListRef<Listing>>(null);
    useEffect(() => {
        if (publishedId) list.current?.scrollToOffset({ offset: 0, animated: false });
    }, [publishedId]);

    const renderItem = useCallback(
        (listing: Listing) => (
            <View style={styles.stack}>
                <OwnListingCard listing={listing} actions={actions} onOpenSheet={openSheet} />
                {listing.id === publishedId && listing.status === 'active' && (
                    <MatchesPreview listing={listing} onSeeAll={actions.showMatches} />
                )}
            </View>
        ),
        [actions, openSheet, publishedId],
    );

    const emptiness = searching ? 'search' : total === 0 && tab === 'active' ? 'first' : tab;
    return (
        <>
            <PagedList
                ref={list}
                query={listings}
                renderItem={renderItem}
                header={
                    <View style={[styles.stack, styles.header]}>
                        <AttemptNotices />
                        <DraftRows ownerId={ownerId} onServer={serverDrafts > 0} actions={actions} />
                        {((total ?? 0) >= SEARCH_FROM || search !== '') && (
                            <SearchField
                                label={words.search}
                                value={search}
                                onChangeText={(text) => useMyListingsView.setState({ search: text })}
                            />
                        )}
                        <Segmented
                            tabs
                            label={words.title}
                            options={STATUS_TABS.map((value) => ({
                                value,
                                label: words.tabs[value],
                                count: countOf(value) ?? '…',
                            }))}
                            value={tab}
                            onChange={(value) => useMyListingsView.setState({ tab: value })}
                        />
                    </View>
                }
                empty={
                    <EmptyState
                        icon={searching ? 'search-outline' : 'pricetags-outline'}
                        {...words.empty[emptiness]}
                        action={
                            tab === 'active' && !searching
                                ? { label: words.empty.post, icon: 'add', onPress: post }
                                : undefined
                        }
                    />
                }
            />
            <RecordSaleSheet
                listing={chosen?.sheet === 'sale' || chosen?.sheet === 'saleOfAll' ? chosen.listing : null}
                startsWithAll={chosen?.sheet === 'saleOfAll'}
                onClose={closeSheet}
            />
            {chosen?.sheet === 'markSold' && (
                <MarkSoldDialog
                    listing={chosen.listing}
                    onRecordSale={() => openSheet('saleOfAll', chosen.listing)}
                    onMarkSold={() => {
                        closeSheet();
                        void actions.confirmSold(chosen.listing);
                    }}
                    onClose={closeSheet}
                />
            )}
            {chosen && (
                <>
                    <TermsSheet listing={chosen.listing} visible={chosen.sheet === 'terms'} onClose={closeSheet} />
                    <ListingMenu
                        listing={chosen.listing}
                        visible={chosen.sheet === 'menu'}
                        actions={actions}
                        onClose={closeSheet}
                    />
                </>
            )}
        </>
    );
}

const styles = StyleSheet.create({ stack: { gap: space.smd }, header: { padding: space.md } });
