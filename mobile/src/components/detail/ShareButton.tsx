import type { ListingCard } from '@mercado-textil/domain';
import { useState } from 'react';
import { useTexts } from '../../i18n';
import { IconButton } from '../kit';
import { ShareSheet } from '../sharing/ShareSheet';

/** `photo` is the one on view. */
export function ShareButton({ listing, photo }: { listing: ListingCard; photo?: string }) {
    const words = useTexts().listing.share;
    const [visible, setVisible] = useState(false);
    return (
        <>
            <IconButton icon="share-social-outline" label={words.title} onPress={() => setVisible(true)} />
            <ShareSheet listing={listing} photo={photo} visible={visible} onClose={() => setVisible(false)} />
        </>
    );
}
