import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ListingActions } from '../../hooks/myListings/useListingActions';
import { useTexts } from '../../i18n';
import { myListingsQuery } from '../../services/myListings';
import { discardDraft, holdsWork } from '../../services/posting/drafts';
import { useDrafts } from '../../stores/drafts';
import type { Draft } from '../../stores/draftSchema';
import { RemovableRow } from '../browse/RemovableRow';
import { Button, RowGroup } from '../kit';
import { confirmDiscard } from '../posting/DraftStatus';

interface DraftRowProps {
    title: string;
    hint: string;
    onOpen: () => void;
    onDiscard: () => void;
}

function DraftRow({ title, hint, onOpen, onDiscard }: DraftRowProps) {
    const { discard } = useTexts().myListings.drafts;
    return (
        <RemovableRow
            icon="document-text-outline"
            label={title}
            hint={hint}
            onPress={onOpen}
            remove={{ icon: 'trash-outline', label: discard(title), onPress: onDiscard }}
        />
    );
}

interface DraftRowsProps {
    ownerId: string;
    /** The server holds drafts too, made through the API. */
    onServer: boolean;
    actions: ListingActions;
}

/** Unfinished work, above the tabs. */
export function DraftRows({ ownerId, onServer, actions }: DraftRowsProps) {
    const { myListings, posting } = useTexts();
    const words = myListings.drafts;
    const navigation = useNavigation();
    const local = useDrafts(({ drafts }) => drafts).filter((draft) => draft.ownerId === ownerId && holdsWork(draft));
    const stored = useInfiniteQuery({ ...myListingsQuery(['draft']), enabled: onServer });
    const remote = ((onServer && stored.data?.pages) || [])
        .flatMap(({ items }) => items)
        .filter(({ id }) => !local.some(({ editing }) => editing?.id === id));
    if (local.length + remote.length === 0) return null;

    const hintOf = ({ editing, sent }: Draft) => (sent ? words.unconfirmed : editing ? words.edit : words.unsent);
    async function discard({ slot }: Draft) {
        if (await confirmDiscard()) await discardDraft(slot);
    }

    return (
        <RowGroup>
            {local.map((draft) => (
                <DraftRow
                    key={draft.slot}
                    title={draft.form.title.trim() || posting.draft.untitled}
                    hint={hintOf(draft)}
                    onOpen={() => navigation.navigate('Post', draft.editing ? { editId: draft.editing.id } : undefined)}
                    onDiscard={() => discard(draft)}
                />
            ))}
            {remote.map((listing) => (
                <DraftRow
                    key={listing.id}
                    title={listing.title}
                    hint={words.unsent}
                    onOpen={() => actions.edit(listing)}
                    onDiscard={() => actions.remove(listing)}
                />
            ))}
            {onServer && stored.hasNextPage && (
                <Button
                    variant="ghost"
                    label={words.more}
                    loading={stored.isFetchingNextPage}
                    onPress={() => stored.fetchNextPage()}
                />
            )}
        </RowGroup>
    );
}
