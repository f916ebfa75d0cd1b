import type { SavedSearch } from '@mercado-textil/domain';
import { useActiveFilters } from '../../hooks/browse/useActiveFilters';
import { useTexts } from '../../i18n';
import { deleteSavedSearch } from '../../services/browse/savedSearches';
import { goToTab } from '../../services/navigation/navigationRef';
import { setSearch } from '../../stores/search';
import { Icon } from '../kit';
import { RemovableRow } from './RemovableRow';

export function SavedSearchRow({ search }: { search: SavedSearch }) {
    const { browse } = useTexts();
    const { q, kind } = search.filters;
    const labels = useActiveFilters(search.filters).map(({ label }) => label);
    const [name = browse.kinds[kind], ...details] = q ? [q, ...labels] : labels;

    function run() {
        setSearch(search.filters);
        goToTab('Home');
    }

    return (
        <RemovableRow
            label={name}
            hint={[...details, browse.kinds[kind]].join(' · ')}
            leading={<Icon name="bookmark" color="brand" />}
            onPress={run}
            remove={{
                icon: 'trash-outline',
                label: browse.saved.delete(name),
                onPress: () => deleteSavedSearch(search),
            }}
        />
    );
}
