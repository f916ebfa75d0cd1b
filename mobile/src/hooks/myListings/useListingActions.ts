import type { Listing, ListingChanges } from '@mercado-textil/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTexts } from '../../i18n';
import { call } from '../../services/client';
import { listingQuery, refreshListings } from '../../services/listings';
import { changeListing } from '../../services/posting/changeListing';
import { discardDraft } from '../../services/posting/drafts';
import { queryClient } from '../../services/queryClient';
import { confirm } from '../../stores/dialog';
import { slotOf } from '../../stores/drafts';
import { toast } from '../../services/toast';
import { shieldFromTaps } from '../../stores/tapShield';
import type { ToastAction } from '../../stores/toast';

export type ListingActions = ReturnType<typeof useListingActions>;

/** What an owner can do to a listing from its row. Each says how it went, and what cannot be undone asks first. */
export function useListingActions(askAboutSold: (listing: Listing) => void) {
    const { common, myListings: words } = useTexts();
    const navigation = useNavigation();

    return useMemo(() => {
        async function attempt(work: Promise<unknown>, done: string, undo?: ToastAction): Promise<boolean> {
            try {
                await work;
                toast.success(done, undo);
                return true;
            } catch (error) {
                toast.error(error);
                // A refusal usually means that the row is out of date.
                void refreshListings();
                return false;
            }
        }
        function change(listing: Listing, changes: ListingChanges, done: string, undo?: ToastAction) {
            // The row may leave the tab, and the next one would take the second tap of a double tap.
            shieldFromTaps('screen');
            return attempt(changeListing(listing, changes), done, undo);
        }
        const resume = (listing: Listing) => change(listing, { status: 'active' }, words.done.resumed);
        const dropEdit = ({ ownerId, id }: Listing) => discardDraft(slotOf(ownerId, id));

        /** The row has the whole listing, so the next screen shows it at once, even offline. */
        function cacheListing(listing: Listing): string {
            queryClient.setQueryData(listingQuery(listing.id).queryKey, listing);
            return listing.id;
        }

        return {
            open: (listing: Listing) => navigation.navigate('Listing', { id: cacheListing(listing) }),
            edit: (listing: Listing) => navigation.navigate('Post', { editId: cacheListing(listing) }),
            copy: (listing: Listing) => navigation.navigate('Post', { copyId: cacheListing(listing) }),
            showMatches: (listing: Listing) => navigation.navigate('Matches', { id: cacheListing(listing) }),
            showStatistics: ({ id }: Listing) => navigation.navigate('ListingStats', { id }),
            confirmAvailable: (listing: Listing) => change(listing, {}, words.done.confirmed),
            toggleFeatured: (listing: Listing) =>
                change(
                    listing,
                    { featured: !listing.featured },
                    words.done[listing.featured ? 'unfeatured' : 'featured'],
                ),
            resume,
            pause: (listing: Listing) =>
                change(listing, { status: 'paused' }, words.done.paused, {
                    label: common.undo,
                    onPress: () => resume(listing),
                }),
            markSold: askAboutSold,
            async confirmSold(listing: Listing) {
                if (await change(listing, { status: 'sold' }, words.done.sold)) await dropEdit(listing);
            },
            async remove(listing: Listing) {
                const { title, message, confirm: confirmLabel } = words.deleteQuestion;
                if (!(await confirm({ title, message: message(listing.title), confirmLabel, danger: true }))) return;
                const removal = call('deleteListing', { params: { id: listing.id } }).then(
                    () => void refreshListings(),
                );
                if (await attempt(removal, words.done.deleted)) await dropEdit(listing);
            },
        };
    }, [common, words, navigation, askAboutSold]);
}
