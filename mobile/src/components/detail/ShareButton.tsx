import type { ListingCard } from '@mercado-textil/domain';
import { publicListingPath } from '@mercado-textil/domain/brand';
import { listingText } from '@mercado-textil/domain/listing/tradeTerms';
import { useState } from 'react';
import { API_URL } from '../../constants/server';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useServerInfo } from '../../hooks/useServerInfo';
import { useLanguage, useTexts } from '../../i18n';
import { copyText } from '../../services/clipboard';
import { canShareText, sharePhoto, shareText } from '../../services/sharing';
import { ActionSheet, IconButton, toast } from '../kit';

/** `photo` is the one on view. */
export function ShareButton({ listing, photo }: { listing: ListingCard; photo?: string }) {
    const words = useTexts().listing.share;
    const language = useLanguage();
    const offlineReason = useOfflineReason();
    const [visible, setVisible] = useState(false);
    const link = (useServerInfo().data?.publicUrl ?? API_URL) + publicListingPath(listing.id);
    const message = `${listingText(listing, language)}\n${link}`;
    const copy = () => copyText(link, words.copied);

    return (
        <>
            <IconButton icon="share-social-outline" label={words.title} onPress={() => setVisible(true)} />
            <ActionSheet
                visible={visible}
                title={words.title}
                onClose={() => setVisible(false)}
                actions={[
                    canShareText() && {
                        label: words.link,
                        icon: 'share-social-outline',
                        onPress: () => shareText(message).catch(copy),
                    },
                    { label: words.copy, icon: 'link-outline', onPress: copy },
                    photo !== undefined && {
                        label: words.photo,
                        icon: 'image-outline',
                        disabledReason: offlineReason,
                        onPress: () => sharePhoto(photo).catch(() => toast.error(words.failed)),
                    },
                ]}
            />
        </>
    );
}
