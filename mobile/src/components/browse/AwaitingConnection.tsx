import { useTexts } from '../../i18n';
import { lastKeptSearch } from '../../services/browse/queries';
import { setSearch } from '../../stores/search';
import { EmptyState } from '../kit';

/** In place of results that are not on the device, with the way back to some that are. */
export function AwaitingConnection() {
    const { offline } = useTexts().browse;
    const kept = lastKeptSearch();
    return (
        <EmptyState
            icon="cloud-offline-outline"
            tone="warning"
            title={offline.title}
            message={offline.message}
            action={kept && { label: offline.showKept, variant: 'secondary', onPress: () => setSearch(kept) }}
        />
    );
}
