import type { User } from '@mercado-textil/domain';
import { publicBusinessPath } from '@mercado-textil/domain/brand';
import { useServerInfo } from '../../hooks/useServerInfo';
import { useTexts } from '../../i18n';
import { copyText } from '../../services/clipboard';
import { canShareText, shareText } from '../../services/sharing';
import { IconButton } from '../kit';

/** Shares a link to the member's public page, or copies it where the device cannot share. */
export function SharePageButton({ user: { id, businessName } }: { user: User }) {
    const words = useTexts().myListings.page;
    const publicUrl = useServerInfo().data?.publicUrl;
    if (!publicUrl || !businessName) return null;

    const link = publicUrl + publicBusinessPath(id);
    const copy = () => copyText(link, words.copied);
    const share = () => (canShareText() ? shareText(`${words.message(businessName)} ${link}`).catch(copy) : copy());
    return <IconButton icon="share-social-outline" label={words.share} onPress={share} />;
}
