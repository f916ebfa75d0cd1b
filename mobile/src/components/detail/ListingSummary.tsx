import {
    CONDITION_NAMES,
    type ListingCard,
    PRICE_TO_AGREE,
    formatMoney,
    formatQuantity,
    perUnit,
    stateName,
} from '@mercado-textil/domain';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useLanguage, useTexts } from '../../i18n';
import { formatAgo } from '../../i18n/dates';
import { Icon, type IconName, Pill, STATUS_TONES, Text } from '..';
import { ContactedMark } from '../interest/ListingCard';

function Fact({ icon, text }: { icon: IconName; text: string }) {
    return (
        <View style={styles.fact}>
            <Icon name={icon} size="sm" color="muted" />
            <Text color="secondary" style={styles.words}>
                {text}
            </Text>
        </View>
    );
}

/** All but `confirmedAt` comes from the card, so it shows before the listing has loaded. */
export function ListingSummary({ card, confirmedAt }: { card: ListingCard; confirmedAt?: string }) {
    const { common, listing: words } = useTexts();
    const language = useLanguage();
    const { price, unit, quantityLeft, condition, status } = card;
    const active = status === 'active';
    const isRequest = card.kind === 'request';
    const describeQuantity = isRequest ? common.quantityWanted : common.stockLeft;

    return (
        <View style={styles.summary}>
            <View style={styles.pills}>
                {!active && <Pill label={common.statuses[status]} tone={STATUS_TONES[status]} />}
                {isRequest && <Pill label={words.wanted} tone="brand" icon="megaphone-outline" />}
                {active && card.featured && <Pill label={common.featured} tone="featured" />}
                {condition !== 'na' && <Pill label={CONDITION_NAMES[condition][language]} />}
                <ContactedMark listingId={card.id} />
            </View>
            <Text role="heading" variant="title" selectable>
                {card.title}
            </Text>
            <Text variant={price === null ? 'title' : 'display'} color={active ? 'brand' : 'muted'}>
                {isRequest && <Text color="muted">{`${words.budget}: `}</Text>}
                {price === null ? PRICE_TO_AGREE[language] : formatMoney(price)}
                {price !== null && <Text color="muted">{` ${perUnit(unit, language)}`}</Text>}
            </Text>
            {quantityLeft && status !== 'sold' ? (
                <Fact icon="cube-outline" text={describeQuantity(formatQuantity(quantityLeft, unit, language))} />
            ) : null}
            <Fact icon="location-outline" text={`${card.municipality}, ${stateName(card.state)}`} />
            {active && confirmedAt && (
                <Fact icon="checkmark-circle-outline" text={words.confirmed(formatAgo(confirmedAt, language))} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: space.sm },
    pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    fact: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    words: { flex: 1 },
});
