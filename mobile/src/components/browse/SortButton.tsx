import type { Sort } from '@mercado-textil/domain';
import { SORTS } from '@mercado-textil/domain/api/searchLimits';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { Results } from '../../hooks/browse/useResults';
import { useTexts } from '../../i18n';
import { currentOrigin } from '../../stores/origin';
import { changeSearch } from '../../stores/search';
import { OptionList, Sheet } from '../kit';
import { IconTile } from './IconTile';

export function SortButton({ results: { filters, firstPage } }: { results: Results }) {
    const { browse } = useTexts();
    const navigation = useNavigation();
    const needsPlace = useRef(false);
    const [open, setOpen] = useState(false);
    const defaultSort = firstPage?.understood?.near ? 'nearest' : 'newest';
    const sort = filters.sort ?? defaultSort;
    const options = SORTS.map((value) => ({
        value,
        label: browse.sorts[value],
        hint: value === 'newest' ? browse.featuredFirst : undefined,
    }));
    function pick(picked: Sort) {
        setOpen(false);
        const chosen = picked === defaultSort ? undefined : picked;
        needsPlace.current = chosen === 'nearest' && !currentOrigin();
        if (!needsPlace.current) changeSearch({ sort: chosen });
    }

    function askForPlace() {
        if (needsPlace.current) navigation.navigate('Distance', { nearestFirst: true });
        needsPlace.current = false;
    }

    return (
        <>
            <IconTile
                bare
                icon="swap-vertical"
                label={browse.sort}
                aria-label={`${browse.sort}: ${browse.sorts[sort]}`}
                onPress={() => setOpen(true)}
            />
            <Sheet visible={open} title={browse.sort} onClose={() => setOpen(false)} onClosed={askForPlace} flush>
                <OptionList label={browse.sort} options={options} chosen={[sort]} onPick={pick} />
            </Sheet>
        </>
    );
}
