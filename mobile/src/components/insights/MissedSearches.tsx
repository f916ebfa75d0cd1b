import { useQuery } from '@tanstack/react-query';
import { useTexts } from '../../i18n';
import { removeSynonym, searchGapsQuery } from '../../services/insights';
import { RemovableRow } from '../browse/RemovableRow';
import { Icon, QueryView, Row, RowGroup, Text } from '../kit';

/** The searches that find nothing, and the synonyms that moderators have added. */
export function MissedSearches({ onChoose }: { onChoose: (words: string) => void }) {
    const { insights, browse } = useTexts();
    const query = useQuery(searchGapsQuery);
    return (
        <QueryView query={query}>
            {({ misses, synonyms }) => (
                <>
                    <Text variant="small" color="secondary">
                        {misses.length > 0 ? insights.misses.hint : insights.misses.none}
                    </Text>
                    {misses.length > 0 && (
                        <RowGroup title={insights.misses.title}>
                            {misses.map(({ kind, words, searchers }) => (
                                <Row
                                    key={`${kind} ${words}`}
                                    label={words}
                                    hint={`${insights.misses.people(searchers)} · ${browse.kinds[kind]}`}
                                    trailing={<Icon name="add" color="brand" />}
                                    onPress={() => onChoose(words)}
                                />
                            ))}
                        </RowGroup>
                    )}
                    {synonyms.length > 0 && (
                        <RowGroup title={insights.synonyms.title}>
                            {synonyms.map((synonym) => (
                                <RemovableRow
                                    key={synonym.id}
                                    label={synonym.words}
                                    hint={insights.synonyms.finds(synonym.alsoFinds)}
                                    remove={{
                                        icon: 'trash-outline',
                                        label: insights.synonyms.remove(synonym.words, synonym.alsoFinds),
                                        onPress: () => void removeSynonym(synonym),
                                    }}
                                />
                            ))}
                        </RowGroup>
                    )}
                </>
            )}
        </QueryView>
    );
}
