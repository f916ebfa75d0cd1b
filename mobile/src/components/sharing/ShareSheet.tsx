import type { ListingCard } from '@mercado-textil/domain';
import { useSharing } from '../../hooks/detail/useSharing';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import { canShareText, sharePhoto } from '../../services/sharing';
import { ActionSheet, toast } from '../kit';

interface ShareSheetProps {
    listing: ListingCard;
    photo?: string;
    visible: boolean;
    onClose: () => void;
}

export function ShareSheet({ listing, photo, visible, onClose }: ShareSheetProps) {
    const texts = useTexts();
    const words = texts.listing.share;
    const offlineReason = useOfflineReason();
    const sharing = useSharing(listing);
    return (
        <ActionSheet
            visible={visible}
            title={words.title}
            onClose={onClose}
            actions={[
                { label: texts.leads.share.groups, icon: 'logo-whatsapp', onPress: sharing.toWhatsapp },
                canShareText() && { label: words.link, icon: 'share-social-outline', onPress: sharing.toOtherApp },
                { label: texts.leads.share.copy, icon: 'copy-outline', onPress: sharing.copyMessage },
                { label: words.copy, icon: 'link-outline', onPress: sharing.copyLink },
                photo !== undefined && {
                    label: words.photo,
                    icon: 'image-outline',
                    disabledReason: offlineReason,
                    onPress: () => sharePhoto(photo).catch(() => toast.error(words.failed)),
                },
            ]}
        />
    );
}
