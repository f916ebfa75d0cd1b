import { useTexts } from '../../i18n';
import { goToTab } from '../../services/navigation/navigationRef';
import { Button, EmptyState, Screen } from '../kit';
import { SimilarListings } from './SimilarListings';

export function GoneListing({ id }: { id: string }) {
    const { gone } = useTexts().listing;
    return (
        <Screen footer={<Button label={gone.browse} onPress={() => goToTab('Home')} />}>
            <EmptyState icon="pricetag-outline" tone="neutral" title={gone.title} message={gone.message} />
            <SimilarListings listingId={id} />
        </Screen>
    );
}
