import { foldText } from '@mercado-textil/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { Results } from '../../hooks/browse/useResults';
import { useTexts } from '../../i18n';
import { suggestionsQuery } from '../../services/browse/queries';
import { Icon, Row, RowGroup } from '../kit';

export function BusinessRow({ id, businessName }: { id: string; businessName: string }) {
    const { browse } = useTexts();
    const navigation = useNavigation();
    return (
        <Row
            label={businessName}
            hint={browse.poster.title}
            leading={<Icon name="storefront-outline" color="brand" />}
            onPress={() => navigation.navigate('Poster', { id })}
        />
    );
}

/** The business that the words name. When they match no listing, a part of its name is enough. */
export function BusinessMatches({ results: { filters, firstPage, fallback } }: { results: Results }) {
    const { q = '' } = filters;
    const { data } = useQuery({ ...suggestionsQuery(q), enabled: q !== '' && firstPage !== undefined });
    const isUnmatched = fallback !== undefined || firstPage?.items.length === 0;
    const businesses = data?.businesses.filter(
        ({ businessName }) => isUnmatched || foldText(businessName) === foldText(q),
    );
    if (!businesses?.length) return null;
    return (
        <View style={styles.inset}>
            <RowGroup>
                {businesses.map((business) => (
                    <BusinessRow key={business.id} {...business} />
                ))}
            </RowGroup>
        </View>
    );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.md, paddingVertical: space.sm } });
