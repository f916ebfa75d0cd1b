import type { Favorite } from '@mercado-textil/domain';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { currentTexts } from '../../i18n';
import { notesQuery } from '../../services/favorites';
import { marksQuery } from '../../services/marks';
import { navigationRef } from '../../services/navigation/navigationRef';
import { queryClient } from '../../services/queryClient';
import { toast } from '../../services/toast';

export const MOST_COMPARED = 3;

export type Compared = ReturnType<typeof useCompared>;

/** The favorites that are ticked for comparing. They stay ticked while the list is searched or filtered. */
export function useCompared() {
    const [ticked, setChosen] = useState<Favorite[]>([]);
    // One whose heart is removed has no row left on which to untick it.
    const saved = useQuery({ ...marksQuery, enabled: false }).data?.favorites;
    const chosen = useMemo(() => ticked.filter(({ id }) => saved?.includes(id) ?? true), [ticked, saved]);

    const toggle = useCallback(
        (favorite: Favorite) => {
            const others = chosen.filter(({ id }) => id !== favorite.id);
            if (others.length < chosen.length) setChosen(others);
            else if (chosen.length < MOST_COMPARED) setChosen([...chosen, favorite]);
            else toast.info(currentTexts().favorites.compare.atMost(MOST_COMPARED));
        },
        [chosen],
    );

    function open() {
        const ids = chosen.map(({ id }) => id);
        queryClient.setQueryData(
            notesQuery(ids).queryKey,
            Object.fromEntries(chosen.map(({ id, note }) => [id, note])),
        );
        navigationRef.navigate('Compare', { ids: ids.join() });
    }

    return { chosen, toggle, open, clear: () => setChosen([]) };
}
