import type { ListingCard } from '@mercado-textil/domain';
import { PRICE_TO_AGREE, formatMoney } from '@mercado-textil/domain/amounts';
import { priceSuffix } from '@mercado-textil/domain/listing/pricing';
import { CONDITION_NAMES } from '@mercado-textil/domain/listing/terms';
import { TERM_LABELS, formatNeededBy } from '@mercado-textil/domain/listing/tradeTerms';
import { formatPlace } from '@mercado-textil/domain/states';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useStockText } from '../../hooks/useStockText';
import { useLanguage, useTexts } from '../../i18n';
import { formatAgo } from '../../i18n/dates';
import { ContactedMark } from '../interest/ListingCard';
import { Pill, Text } from '../kit';
import { StatusPill } from '../listing/StatusPill';
import { Fact } from './Fact';

/** All but `confirmedAt` comes from the card, so it shows before the listing has loaded. */
export function ListingSummary({ card, confirmedAt }: { card: ListingCard; confirmedAt?: string }) {
    const { common, listing: words } = useTexts();
    const language = useLanguage();
    const stock = useStockText(card);
    const { price, condition, status } = card;
    const active = status === 'active';
    const isRequest = card.kind === 'request';

    return (
        <View style={styles.summary}>
            <View style={styles.pills}>
                {!active && <StatusPill listing={card} />}
                {isRequest && active && <Pill label={words.wanted} tone="brand" icon="megaphone-outline" />}
                {active && card.featured && <Pill label={common.featured} tone="featured" />}
                {condition !== 'na' && <Pill label={CONDITION_NAMES[condition][language]} />}
                <ContactedMark listingId={card.id} />
            </View>
            <Text role="heading" variant="title" selectable>
                {card.title}
            </Text>
            <View style={styles.price}>
                {isRequest && <Text color="muted">{`${TERM_LABELS.budget[language]}:`}</Text>}
                <Text
                    variant={price === null ? 'title' : 'display'}
                    color={active ? 'brand' : 'muted'}
                    style={styles.amount}
                >
                    {price === null ? PRICE_TO_AGREE[language] : formatMoney(price)}
                </Text>
                {price !== null && <Text color="muted">{priceSuffix(card, language)}</Text>}
            </View>
            {stock && <Fact icon="cube-outline" text={stock} />}
            {card.neededBy && <Fact icon="time-outline" text={formatNeededBy(card.neededBy, language)} />}
            <Fact icon="location-outline" text={formatPlace(card)} />
            {active && confirmedAt && (
                <Fact icon="calendar-outline" text={words.updated(formatAgo(confirmedAt, language))} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: space.xs },
    pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
    amount: { flexShrink: 1 },
});
