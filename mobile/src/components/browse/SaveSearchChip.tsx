import type { SearchFilters } from '@mercado-textil/domain';
import { useNavigation } from '@react-navigation/native';
import { useSavedSearches } from '../../hooks/browse/useSavedSearches';
import { useOnline } from '../../hooks/useOnline';
import { useTexts } from '../../i18n';
import { isSameSearch, saveSearch } from '../../services/browse/savedSearches';
import { requireAccount } from '../../services/navigation/signInFlow';
import { Chip, toast } from '../kit';

export function SaveSearchChip({ filters }: { filters: SearchFilters }) {
    const { common, browse } = useTexts();
    const navigation = useNavigation();
    const online = useOnline();
    const isSaved = useSavedSearches().some((saved) => isSameSearch(saved.filters, filters));
    const showList = () => navigation.navigate('SavedSearches');
    const save = () =>
        online ? requireAccount(() => void saveSearch(filters, showList)) : toast.info(common.noConnection);

    return isSaved ? (
        <Chip icon="bookmark" label={browse.saved.isSaved} onPress={showList} />
    ) : (
        <Chip icon="bookmark-outline" label={browse.saved.save} onPress={save} />
    );
}
