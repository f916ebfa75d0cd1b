import type { Listing } from '@mercado-textil/domain';
import { STALE_AFTER_DAYS } from '@mercado-textil/domain/interest/reminders';
import { differenceInDays } from 'date-fns/differenceInDays';
import type { ListingActions } from '../../hooks/myListings/useListingActions';
import { useOnline } from '../../hooks/useOnline';
import { useLanguage, useTexts } from '../../i18n';
import { formatAgo } from '../../i18n/dates';
import { Chip, ChipRow, TipBox } from '../kit';

export const isStale = ({ status, confirmedAt }: Listing) =>
    status === 'active' && differenceInDays(Date.now(), confirmedAt) >= STALE_AFTER_DAYS;

/** "¿Sigue disponible?" Nothing changes until the owner answers. */
export function StillAvailable({ listing, actions }: { listing: Listing; actions: ListingActions }) {
    const { stillAvailable: words, actions: names } = useTexts().myListings;
    const language = useLanguage();
    const disabled = !useOnline();
    const message = `${words.question[listing.kind]} ${words.since(formatAgo(listing.confirmedAt, language))}`;
    return (
        <TipBox tone="warning" icon="time-outline" message={message}>
            <ChipRow>
                <Chip label={words.yes} disabled={disabled} onPress={() => actions.confirmAvailable(listing)} />
                <Chip label={words.sold[listing.kind]} disabled={disabled} onPress={() => actions.markSold(listing)} />
                <Chip label={names.pause} disabled={disabled} onPress={() => actions.pause(listing)} />
            </ChipRow>
        </TipBox>
    );
}
