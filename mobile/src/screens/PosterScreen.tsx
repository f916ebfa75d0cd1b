import { useQuery } from '@tanstack/react-query';
import { PosterListings } from '../components/browse/PosterListings';
import { EmptyState, QueryView, Screen } from '../components/kit';
import { TrustMenu } from '../components/trust/TrustMenu';
import { useTexts } from '../i18n';
import { failedWith } from '../services/ApiError';
import { posterQuery } from '../services/browse/queries';
import { goToTab } from '../services/navigation/navigationRef';
import type { ScreenProps } from '../services/navigation/types';

export default function PosterScreen({ route }: ScreenProps<'Poster'>) {
    const { browse, listing } = useTexts();
    const words = browse.poster;
    const query = useQuery(posterQuery(route.params.id));
    const poster = query.data;

    // Blocked, suspended or deleted: what is cached of them must not show either.
    if (failedWith(query.error, 'not_found')) {
        return (
            <Screen title={words.title}>
                <EmptyState
                    icon="storefront-outline"
                    title={words.gone}
                    action={{ label: listing.gone.browse, onPress: () => goToTab('Home') }}
                />
            </Screen>
        );
    }

    return (
        <Screen
            title={words.title}
            wide
            scroll={!poster}
            actions={poster && <TrustMenu posterId={poster.id} posterName={poster.businessName} />}
        >
            <QueryView query={query}>
                {(loaded) => <PosterListings poster={loaded} search={route.params.search} />}
            </QueryView>
        </Screen>
    );
}
