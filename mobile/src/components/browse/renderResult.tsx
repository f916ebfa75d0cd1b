import type { SearchResult } from '@mercado-textil/domain';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useTexts } from '../../i18n';
import { ListingCard } from '../interest/ListingCard';
import { Text } from '../kit';

function MentionsHeading() {
    const { browse } = useTexts();
    return (
        <Text role="heading" variant="bodyStrong" color="secondary" style={styles.heading}>
            {browse.mentions}
        </Text>
    );
}

/** A card, under the second group's heading if it is the first that only mentions the words. */
export const renderResult = (result: SearchResult, index: number, all: SearchResult[]) => (
    <>
        {result.mentionOnly && !all[index - 1]?.mentionOnly && <MentionsHeading />}
        <ListingCard listing={result} />
    </>
);

const styles = StyleSheet.create({ heading: { padding: space.sm } });
