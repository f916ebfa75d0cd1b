import type { CategoryFigures } from '@mercado-textil/domain';
import { formatNumber } from '@mercado-textil/domain/amounts';
import { CATEGORY_NAMES } from '@mercado-textil/domain/catalog/catalog';
import { formatTally } from '@mercado-textil/domain/sales/wording';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useLanguage, useTexts } from '../../i18n';
import { Card, IconDisc, Text } from '../kit';
import { CATEGORY_LOOKS } from '../listing/categoryLook';

export function CategoryRanking({ categories }: { categories: CategoryFigures[] }) {
    const { statistics } = useTexts();
    const language = useLanguage();
    return (
        <Card>
            <View>
                <Text role="heading" variant="heading">
                    {statistics.byCategory}
                </Text>
                <Text variant="small" color="secondary">
                    {statistics.perListing}
                </Text>
            </View>
            {categories.map(({ category, listings, contacts, contactsPerListing }) => {
                const name = CATEGORY_NAMES[category].full[language];
                const rate = formatNumber(contactsPerListing);
                const basis = `${formatTally(contacts, 'contacts', language)}, ${formatTally(listings, 'listings', language)}`;
                const label = `${name}: ${basis}. ${statistics.perListing}: ${rate}`;
                return (
                    <View key={category} accessible role="group" aria-label={label} style={styles.row}>
                        <IconDisc name={CATEGORY_LOOKS[category].icon} tone={CATEGORY_LOOKS[category].tone} size="sm" />
                        <View style={styles.words}>
                            <Text>{name}</Text>
                            <Text variant="small" color="muted">
                                {basis}
                            </Text>
                        </View>
                        <Text variant="heading">{rate}</Text>
                    </View>
                );
            })}
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.smd },
    words: { flex: 1 },
});
