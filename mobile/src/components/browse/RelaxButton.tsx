import { formatNumber } from '@mercado-textil/domain/amounts';
import { useActiveFilters } from '../../hooks/browse/useActiveFilters';
import type { Results } from '../../hooks/browse/useResults';
import { useTexts } from '../../i18n';
import { filterOfFields } from '../../services/browse/activeFilters';
import { changeSearch } from '../../stores/search';
import { Button } from '../kit';

/** Drops the filters that the server says keep a search from finding anything, if there are any. */
export function RelaxButton({ results, variant }: { results: Results; variant: 'secondary' | 'ghost' }) {
    const { browse } = useTexts();
    const active = useActiveFilters(results.filters);
    const relax = results.exactCounts?.relax;
    if (!relax) return null;
    const { label, removal } = filterOfFields(relax.keys, active);
    return (
        <Button
            compact
            variant={variant}
            label={browse.empty.relax(label, browse.count(formatNumber(relax.total)))}
            onPress={() => changeSearch(removal)}
        />
    );
}
