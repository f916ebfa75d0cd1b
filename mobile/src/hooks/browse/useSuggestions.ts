import { findSubcategory } from '@mercado-textil/domain/catalog/catalog';
import { cleanLine, foldText } from '@mercado-textil/domain/text';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { suggestionsQuery } from '../../services/browse/queries';
import { useRecentSearches } from '../../stores/search';
import { useDebounced } from '../useDebounced';
import { useOnline } from '../useOnline';

const RECENT_WHILE_TYPING = 3;

/** What to offer for a half-typed search. With nothing typed, every recent search. */
export function useSuggestions(typed: string) {
    const text = cleanLine(typed);
    const asked = useDebounced(text);
    const online = useOnline();
    const history = useRecentSearches(({ texts }) => texts);
    // The last answer stays while the next one loads, so that the list does not blink.
    const { data } = useQuery({
        ...suggestionsQuery(asked),
        enabled: asked !== '',
        placeholderData: online && asked !== '' ? keepPreviousData : undefined,
    });
    if (!text) return { text, recent: history, queries: [], subcategories: [], businesses: [] };

    const folded = foldText(text);
    const recent = history
        .filter((old) => foldText(old) !== folded && ` ${foldText(old)}`.includes(` ${folded}`))
        .slice(0, RECENT_WHILE_TYPING);
    const listed = [text, ...recent].map(foldText);
    return {
        text,
        recent,
        queries: data?.queries.filter((query) => !listed.includes(foldText(query))) ?? [],
        businesses: data?.businesses ?? [],
        subcategories: data?.subcategories.flatMap(({ category, slug }) => findSubcategory(category, slug) ?? []) ?? [],
    };
}
