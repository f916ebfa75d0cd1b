import type { Listing } from '@mercado-textil/domain';
import { CATEGORY_NAMES, findSubcategory } from '@mercado-textil/domain/catalog/catalog';
import { attributesFor } from '@mercado-textil/domain/listing/attributes';
import { splitColors } from '@mercado-textil/domain/listing/colors';
import { TERM_LABELS, formatListingAttribute } from '@mercado-textil/domain/listing/tradeTerms';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useLanguage, useTexts } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { Icon, RowGroup, Text } from '../kit';
import { ColorList } from './ColorList';
import { Section } from './Section';

/** A flag has only a label, and no value. */
function Detail({ label, value }: { label: string; value?: string }) {
    return (
        <View accessible style={styles.row}>
            <Text color="secondary">{label}</Text>
            {value === undefined ? (
                <Icon name="checkmark-circle" color="success" />
            ) : (
                <Text variant="bodyStrong" selectable style={styles.value}>
                    {value}
                </Text>
            )}
        </View>
    );
}

function ColorDetail({ label, names }: { label: string; names: string[] }) {
    const language = useLanguage();
    return (
        <View accessible style={styles.row}>
            <Text color="secondary">{names.length > 1 ? TERM_LABELS.colors[language] : label}</Text>
            <ColorList names={names} />
        </View>
    );
}

export function ListingDetails({ listing }: { listing: Listing }) {
    const words = useTexts().listing;
    const language = useLanguage();
    const { category } = listing;
    const group = findSubcategory(category, listing.subcategory)?.name ?? CATEGORY_NAMES[category].full;

    return (
        <Section title={words.details}>
            <RowGroup>
                <Detail label={words.category} value={group[language]} />
                {attributesFor(category, listing.kind).map((attribute) => {
                    const value = listing.attributes[attribute.key];
                    if (value === undefined || value === false) return null;
                    const text = formatListingAttribute(listing, attribute, value, language);
                    const label = attribute.label[language];
                    if (attribute.key === 'color')
                        return <ColorDetail key="color" label={label} names={splitColors(text)} />;
                    return <Detail key={attribute.key} label={label} value={value === true ? undefined : text} />;
                })}
                {listing.sku && <Detail label={TERM_LABELS.sku[language]} value={listing.sku} />}
                <Detail label={words.posted} value={formatDate(listing.createdAt, language)} />
            </RowGroup>
        </Section>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: space.md,
        paddingHorizontal: space.md,
        paddingVertical: space.smd,
    },
    value: { flexShrink: 1 },
});
