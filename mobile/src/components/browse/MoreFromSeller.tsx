import type { SearchFilters, SearchResult } from '@mercado-textil/domain';
import { formatNumber } from '@mercado-textil/domain/amounts';
import { StyleSheet } from 'react-native';
import { size, space } from '../../constants/theme';
import { useTexts } from '../../i18n';
import { navigationRef } from '../../services/navigation/navigationRef';
import { Icon, Pressable, Text } from '../kit';

/** Opens the seller's page with the same search. */
export function MoreFromSeller({ result, search }: { result: SearchResult; search: SearchFilters }) {
    const { browse } = useTexts();
    return (
        <Pressable onPress={() => navigationRef.navigate('Poster', { id: result.ownerId, search })} style={styles.link}>
            <Text variant="label" color="brand" style={styles.words}>
                {browse.moreFromSeller(formatNumber(result.moreFromSeller ?? 0))}
            </Text>
            <Icon name="chevron-forward" size="sm" color="brand" />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    link: {
        minHeight: size.touch,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        paddingHorizontal: space.sm,
    },
    words: { flexShrink: 1 },
});
