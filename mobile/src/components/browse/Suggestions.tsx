import type { Subcategory } from '@mercado-textil/domain';
import { CATEGORY_NAMES } from '@mercado-textil/domain/catalog/catalog';
import { TONES } from '../../constants/theme';
import type { useSuggestions } from '../../hooks/browse/useSuggestions';
import { useLanguage, useTexts } from '../../i18n';
import { Icon, type IconName, Row, RowGroup } from '../kit';
import { CATEGORY_LOOKS } from '../listing/categoryLook';
import { BusinessRow } from './BusinessMatches';

interface SuggestionsProps extends ReturnType<typeof useSuggestions> {
    onSearch: (text: string) => void;
    onSubcategory: (subcategory: Subcategory) => void;
}

// An open keyboard leaves room for about five rows, and the subcategories should be among them.
const WORDS_BEFORE_SUBCATEGORIES = 3;

export function Suggestions({
    text,
    recent,
    queries,
    subcategories,
    businesses,
    onSearch,
    onSubcategory,
}: SuggestionsProps) {
    const { browse } = useTexts();
    const language = useLanguage();
    const wordsRow = (words: string, icon: IconName, label = words) => (
        <Row
            key={words}
            label={label}
            leading={<Icon name={icon} color="muted" />}
            trailing={null}
            onPress={() => onSearch(words)}
        />
    );
    const words = [
        wordsRow(text, 'search-outline', browse.search.exactly(text)),
        ...recent.map((old) => wordsRow(old, 'time-outline')),
        ...queries.map((query) => wordsRow(query, 'search-outline')),
    ];

    return (
        <RowGroup>
            {words.slice(0, WORDS_BEFORE_SUBCATEGORIES)}
            {subcategories.map((entry) => {
                const { icon, tone } = CATEGORY_LOOKS[entry.category];
                return (
                    <Row
                        key={`${entry.category}/${entry.slug}`}
                        label={entry.name[language]}
                        hint={CATEGORY_NAMES[entry.category].full[language]}
                        leading={<Icon name={icon} color={TONES[tone].ink} />}
                        onPress={() => onSubcategory(entry)}
                    />
                );
            })}
            {businesses.map((business) => (
                <BusinessRow key={business.id} {...business} />
            ))}
            {words.slice(WORDS_BEFORE_SUBCATEGORIES)}
        </RowGroup>
    );
}
