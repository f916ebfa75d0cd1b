import type { SearchFilters } from '@mercado-textil/domain';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useOnline } from '../../hooks/useOnline';
import { useTexts } from '../../i18n';
import { requireAccount } from '../../navigation/signInFlow';
import { isSameSearch, saveSearch, savedSearchesQuery } from '../../services/browse/savedSearches';
import { useUser } from '../../stores/session';
import { Chip, toast } from '..';

export function SaveSearchChip({ filters }: { filters: SearchFilters }) {
    const { common, browse } = useTexts();
    const navigation = useNavigation();
    const online = useOnline();
    const { data } = useInfiniteQuery({ ...savedSearchesQuery, enabled: useUser()?.status === 'active' });
    const showList = () => navigation.navigate('SavedSearches');
    const save = () =>
        online ? requireAccount(() => void saveSearch(filters, showList)) : toast.info(common.noConnection);

    return data?.pages.some(({ items }) => items.some((saved) => isSameSearch(saved.filters, filters))) ? (
        <Chip icon="bookmark" label={browse.saved.isSaved} onPress={showList} />
    ) : (
        <Chip icon="bookmark-outline" label={browse.saved.save} onPress={save} />
    );
}
