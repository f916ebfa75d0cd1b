import { useTexts } from '../../i18n';
import { goToTab, navigationRef } from '../../services/navigation/navigationRef';
import { useUser } from '../../stores/session';
import { Button, EmptyState, Screen } from '../kit';
import { SimilarListings } from './SimilarListings';

export function GoneListing({ id }: { id: string }) {
    const { listing, trust } = useTexts();
    const { gone } = listing;
    const isMember = useUser()?.status === 'active';
    return (
        <Screen footer={<Button label={gone.browse} onPress={() => goToTab('Home')} />}>
            <EmptyState icon="pricetag-outline" tone="neutral" title={gone.title} message={gone.message} />
            {isMember && (
                <Button
                    variant="ghost"
                    icon="flag-outline"
                    label={trust.counterparts.title}
                    onPress={() => navigationRef.navigate('Counterparts')}
                />
            )}
            <SimilarListings listingId={id} />
        </Screen>
    );
}
