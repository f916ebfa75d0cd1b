import type { SearchFilters } from '@mercado-textil/domain';
import { useNavigation } from '@react-navigation/native';
import { useSavedSearches } from '../../hooks/browse/useSavedSearches';
import { useOnline } from '../../hooks/useOnline';
import { useTexts } from '../../i18n';
import { isSameSearch, saveSearch } from '../../services/browse/savedSearches';
import { requireAccount } from '../../services/navigation/signInFlow';
import { toast } from '../kit';
import { IconTile } from './IconTile';

export function SaveSearchButton({ filters }: { filters: SearchFilters }) {
    const { common, browse } = useTexts();
    const navigation = useNavigation();
    const online = useOnline();
    const isSaved = useSavedSearches().some((saved) => isSameSearch(saved.filters, filters));
    const showList = () => navigation.navigate('SavedSearches');
    const save = () =>
        online ? requireAccount(() => void saveSearch(filters, showList)) : toast.info(common.noConnection);

    return isSaved ? (
        <IconTile
            bare
            icon="bookmark"
            label={browse.saved.isSavedShort}
            aria-label={browse.saved.isSaved}
            onPress={showList}
        />
    ) : (
        <IconTile bare icon="bookmark-outline" label={common.save} aria-label={browse.saved.save} onPress={save} />
    );
}
