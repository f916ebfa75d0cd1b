import type { Listing } from '@mercado-textil/domain';
import type { StyleProp, ViewStyle } from 'react-native';
import { useContact } from '../../hooks/detail/useContact';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import { UnopenedDialog } from '../detail/UnopenedDialog';
import { Button } from '../kit';

interface WhatsappButtonProps {
    listing: Pick<Listing, 'id' | 'title' | 'canCall'>;
    /** Leaves out the icon. */
    narrow?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** Contacts a listing's poster from a list or a table, which must show `ReplyConsent` and the listing's warnings. */
export function WhatsappButton({ listing, narrow, style }: WhatsappButtonProps) {
    const { favorites, listing: words } = useTexts();
    const { busy, unopened, dismiss, start } = useContact(listing.id);
    const call = listing.canCall ? () => start('contact_call') : undefined;
    return (
        <>
            <Button
                compact
                variant="whatsapp"
                icon={narrow ? undefined : 'logo-whatsapp'}
                label={words.contact.whatsapp}
                aria-label={favorites.whatsappAbout(listing.title)}
                loading={busy === 'contact_whatsapp'}
                disabledReason={useOfflineReason()}
                onPress={() => start('contact_whatsapp')}
                style={style}
            />
            {unopened && <UnopenedDialog contact={unopened} onCall={call} onClose={dismiss} />}
        </>
    );
}
