import type { Sort } from '@mercado-textil/domain';
import { SORTS } from '@mercado-textil/domain/api/searchLimits';
import { useState } from 'react';
import { useTexts } from '../../i18n';
import { changeSearch } from '../../stores/search';
import { OptionList, Sheet } from '../kit';
import { IconTile } from './IconTile';

export function SortButton({ sort = 'newest' }: { sort?: Sort }) {
    const { browse } = useTexts();
    const [open, setOpen] = useState(false);
    const options = SORTS.filter((value) => value !== 'nearest').map((value) => ({
        value,
        label: browse.sorts[value],
        hint: value === 'newest' ? browse.featuredFirst : undefined,
    }));
    function pick(picked: Sort) {
        setOpen(false);
        changeSearch({ sort: picked });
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
            <Sheet visible={open} title={browse.sort} onClose={() => setOpen(false)} flush>
                <OptionList label={browse.sort} options={options} chosen={[sort]} onPick={pick} />
            </Sheet>
        </>
    );
}
