import type { ListingCard } from '@mercado-textil/domain';
import { publicListingPath } from '@mercado-textil/domain/brand';
import { listingShareText } from '@mercado-textil/domain/interest/shareText';
import { whatsappShareLink } from '@mercado-textil/domain/interest/whatsappLink';
import { API_URL } from '../../constants/server';
import { useLanguage, useTexts } from '../../i18n';
import { copyText } from '../../services/clipboard';
import { openWhatsapp } from '../../services/contactLinks';
import { canShareText, shareText } from '../../services/sharing';
import { useServerInfo } from '../useServerInfo';

/** A listing's ready text, and the ways to send it. Each falls back to the next when the device lacks it. */
export function useSharing(listing: ListingCard) {
    const texts = useTexts();
    const link = (useServerInfo().data?.publicUrl ?? API_URL) + publicListingPath(listing.id);
    const message = listingShareText(listing, link, useLanguage());

    const copyMessage = () => copyText(message, texts.leads.share.copied);
    const toOtherApp = () => (canShareText() ? shareText(message).catch(copyMessage) : copyMessage());
    async function toWhatsapp() {
        if (!(await openWhatsapp(whatsappShareLink(message)))) await toOtherApp();
    }
    return { message, toWhatsapp, toOtherApp, copyMessage, copyLink: () => copyText(link, texts.listing.share.copied) };
}
