import { useEffect, useState } from 'react';
import { SuspensionNotice } from '../components/account/SuspensionNotice';
import { EmptyState, Screen } from '../components/kit';
import { DraftLoader } from '../components/posting/DraftLoader';
import { useLanguage, useTexts } from '../i18n';
import { listingFromSearch } from '../services/browse/listingFromSearch';
import type { PostParams } from '../services/navigation/params/posting';
import { requireAccount } from '../services/navigation/signInFlow';
import type { ScreenProps } from '../services/navigation/types';
import { keepUploading } from '../services/posting/uploads';
import { useUser } from '../stores/session';

export default function PostScreen({ route, navigation }: ScreenProps<'Post'>) {
    const { browse, common, posting } = useTexts();
    const language = useLanguage();
    const user = useUser();
    const [params] = useState((): PostParams => {
        const { search, ...given } = route.params ?? {};
        return search ? { prefill: listingFromSearch(search, language, browse.empty) } : given;
    });
    useEffect(keepUploading, []);

    if (user?.status === 'suspended') {
        return (
            <Screen back="close" title={posting.titles.new}>
                <SuspensionNotice />
            </Screen>
        );
    }
    if (!user?.businessName) {
        return (
            <Screen back="close" title={posting.titles.new}>
                <EmptyState
                    icon="storefront-outline"
                    title={posting.blocked.profileTitle}
                    message={posting.blocked.profileMessage}
                    action={{ label: common.continue, onPress: () => requireAccount() }}
                />
            </Screen>
        );
    }
    // Once the copy is a draft, reloading the page must resume it and not copy again.
    const dropSource = () => params.copyId && navigation.setParams({ copyId: undefined });
    return <DraftLoader user={user} params={params} onOpened={dropSource} />;
}
