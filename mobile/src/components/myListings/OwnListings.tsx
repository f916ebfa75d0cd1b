import type { Listing } from '@mercado-textil/domain';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useBulkChange } from '../../hooks/myListings/useBulkChange';
import { useListingActions } from '../../hooks/myListings/useListingActions';
import { useMyListings } from '../../hooks/myListings/useMyListings';
import { useSelection } from '../../hooks/myListings/useSelection';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useLayout } from '../../hooks/useLayout';
import { useTexts } from '../../i18n';
import { navigationRef } from '../../services/navigation/navigationRef';
import { requireAccount } from '../../services/navigation/signInFlow';
import { stopSelecting, useMyListingsView } from '../../stores/myListingsView';
import { Button, Dialog, EmptyState, Screen } from '../kit';
import { PagedList } from '../listing/PagedList';
import type { ListHandle } from '../listing/PlainList';
import { RecordSaleSheet } from '../sales/RecordSaleSheet';
import { ShareSheet } from '../sharing/ShareSheet';
import { ShareToGroups } from '../sharing/ShareToGroups';
import { AttemptNotices } from './AttemptNotices';
import { DraftRows } from './DraftRows';
import { ListControls } from './ListControls';
import { ListingMenu } from './ListingMenu';
import { MarkSoldDialog } from './MarkSoldDialog';
import { MatchesPreview } from './MatchesPreview';
import { OwnListingCard } from './OwnListingCard';
import { TableRow } from './OwnListingsTable';
import type { RowSheet } from './rowActions';
import { SelectionBar } from './SelectionBar';
import { SkippedListings } from './SkippedListings';
import { TermsSheet } from './TermsSheet';

const post = () => requireAccount(() => navigationRef.navigate('Post'));

export function OwnListings({ ownerId, headerActions }: { ownerId: string; headerActions: ReactNode }) {
    const words = useTexts().myListings;
    const { tab, publishedId, selection } = useMyListingsView();
    const { wide } = useLayout();
    const mine = useMyListings();
    const { listings, total, serverDrafts } = mine;
    const searching = mine.searched !== '';

    // The listing stays while its sheet slides away.
    const [chosen, setChosen] = useState<{ listing: Listing; sheet: RowSheet | null }>();
    const openSheet = useCallback((sheet: RowSheet, listing: Listing) => setChosen({ listing, sheet }), []);
    const closeSheet = () => setChosen((open) => open && { ...open, sheet: null });
    const actions = useListingActions(useCallback((listing: Listing) => openSheet('markSold', listing), [openSheet]));

    const list = useRef<ListHandle>(null);
    const showTop = useCallback(() => list.current?.scrollToOffset({ offset: 0, animated: false }), []);
    useEffect(() => {
        if (publishedId) showTop();
    }, [publishedId, showTop]);

    const selected = useSelection(mine);
    // The notice of a lost reply is at the top.
    const bulk = useBulkChange(ownerId, showTop);
    const selecting = selection !== null && (!wide || selected.count !== 0);
    useAndroidBack(selecting, stopSelecting);

    const renderItem = useCallback(
        (listing: Listing) => (
            <View>
                {wide ? (
                    <TableRow key={listing.id} listing={listing} actions={actions} onOpenSheet={openSheet} />
                ) : (
                    <OwnListingCard listing={listing} actions={actions} onOpenSheet={openSheet} />
                )}
                {listing.id === publishedId && listing.status === 'active' && (
                    <View style={[styles.matches, wide && styles.matchesInTable]}>
                        <ShareToGroups listing={listing} />
                        <MatchesPreview listing={listing} onSeeAll={actions.showMatches} />
                    </View>
                )}
            </View>
        ),
        [actions, openSheet, publishedId, wide],
    );

    const emptiness = searching ? 'search' : total === 0 && tab === 'active' ? 'first' : tab;
    return (
        <Screen
            wide
            title={words.title}
            actions={headerActions}
            scroll={false}
            footer={selecting && <SelectionBar selected={selected} bulk={bulk} />}
        >
            <PagedList
                ref={list}
                query={listings}
                renderItem={renderItem}
                gapless={wide}
                header={
                    <View style={[styles.stack, styles.header]}>
                        <AttemptNotices />
                        <DraftRows ownerId={ownerId} onServer={serverDrafts > 0} actions={actions} />
                        <ListControls {...mine} />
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
                    <ShareSheet listing={chosen.listing} visible={chosen.sheet === 'share'} onClose={closeSheet} />
                    <ListingMenu
                        listing={chosen.listing}
                        visible={chosen.sheet === 'menu'}
                        actions={actions}
                        onOpenSheet={openSheet}
                        onClose={closeSheet}
                    />
                </>
            )}
            {bulk.partial && (
                <Dialog visible title={words.bulk.updated(bulk.partial.updated)} onClose={bulk.dismissPartial}>
                    <SkippedListings result={bulk.partial} />
                    <Button label={words.attempts.dismiss} onPress={bulk.dismissPartial} />
                </Dialog>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    stack: { gap: space.smd },
    header: { padding: space.md, paddingBottom: 0 },
    matches: { gap: space.smd, paddingTop: space.smd },
    matchesInTable: { paddingBottom: space.smd },
});
