import { useState } from 'react';
import { EmptyState, Screen } from '../components';
import { DraftLoader } from '../components/posting/DraftLoader';
import { useTexts } from '../i18n';
import { requireAccount } from '../navigation/signInFlow';
import type { ScreenProps } from '../navigation/types';
// This screen is preloaded, and with it the photos that a closed app left unsent go on their way.
import '../services/posting/uploads';
import { useUser } from '../stores/session';

export default function PostScreen({ route, navigation }: ScreenProps<'Post'>) {
    const { common, posting } = useTexts();
    const user = useUser();
    const [params] = useState(route.params ?? {});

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
