import { publicBusinessPath } from '@mercado-textil/domain/brand';
import { useTexts } from '../../i18n';
import { copyText } from '../../services/clipboard';
import { canShareText, shareText } from '../../services/sharing';
import { useUser } from '../../stores/session';
import { useServerInfo } from '../useServerInfo';

/** A button that shares a link to the member's public page, or copies it where the device cannot share. */
export function useSharePage() {
    const words = useTexts().myListings.page;
    const user = useUser();
    const publicUrl = useServerInfo().data?.publicUrl;
    if (!publicUrl || !user?.businessName) return undefined;

    const link = publicUrl + publicBusinessPath(user.id);
    const message = `${words.message(user.businessName)} ${link}`;
    const copy = () => copyText(link, words.copied);
    const onPress = () => (canShareText() ? shareText(message).catch(copy) : copy());
    return { icon: 'share-social-outline', label: words.share, onPress } as const;
}
