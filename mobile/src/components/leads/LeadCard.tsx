import type { Lead } from '@mercado-textil/domain';
import { formatQuantity } from '@mercado-textil/domain/amounts';
import { QUESTION_TEXTS } from '@mercado-textil/domain/interest/contactMessage';
import { formatDays, formatQuotePrice } from '@mercado-textil/domain/interest/quotes';
import { colorName } from '@mercado-textil/domain/listing/colors';
import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { radius, space } from '../../constants/theme';
import type { Reply } from '../../hooks/leads/useReply';
import { makeStyles } from '../../hooks/useTheme';
import { useLanguage, useTexts } from '../../i18n';
import { formatAgo } from '../../i18n/dates';
import { Fact } from '../detail/Fact';
import { Button, Card, Text } from '../kit';
import { RiskWarning } from '../trust/RiskWarning';
import { LeadIdentity } from './LeadIdentity';
import { QuotedOffer } from './QuotedOffer';
import { ReplyButton } from './ReplyButton';

const joined = (separator: string, ...parts: (string | false | null)[]) => parts.filter(Boolean).join(separator);

function Inquiry({ lead, namesListing }: { lead: Lead; namesListing: boolean }) {
    const styles = useStyles();
    const words = useTexts().leads;
    const language = useLanguage();
    const { listing, quote, question, quantity, color, unit, type, count } = lead;
    const order = joined(
        ', ',
        quantity !== null && formatQuantity(quantity, unit, language),
        color && colorName(color, language),
    );
    const when = joined(
        ' · ',
        type && words.how[type],
        formatAgo(lead.contactedAt, language),
        count > 1 && words.times(count),
    );
    return (
        <View style={styles.inquiry}>
            {namesListing && <Text variant="label">{listing.title}</Text>}
            {quote && (
                <Text variant="heading" color="brand">
                    {formatQuotePrice(quote, unit, language)}
                </Text>
            )}
            {quote?.days !== undefined && (
                <Fact
                    icon="calendar-outline"
                    text={`${words.compare.sorts.days}: ${formatDays(quote.days, language)}`}
                />
            )}
            {quote?.note ? <Fact icon="document-text-outline" text={quote.note} /> : null}
            {quote?.offer && <QuotedOffer offer={quote.offer} />}
            {order ? <Fact icon="cube-outline" text={words.wants(order)} /> : null}
            {question && (
                <Fact icon="chatbubble-ellipses-outline" text={QUESTION_TEXTS[listing.kind][question][language]} />
            )}
            <Fact icon="time-outline" text={when} />
        </View>
    );
}

interface LeadCardProps {
    lead: Lead;
    reply: Reply;
    /** The list mixes listings, so the card says which one this is about. */
    namesListing: boolean;
}

export function LeadCard({ lead, reply, namesListing }: LeadCardProps) {
    const styles = useStyles();
    const words = useTexts().leads;
    const navigation = useNavigation();
    return (
        <Card testID="lead-card" style={styles.card}>
            <LeadIdentity lead={lead} />
            <Inquiry lead={lead} namesListing={namesListing} />
            <RiskWarning signals={lead.warnings} />
            <ReplyButton lead={lead} reply={reply} />
            {lead.quote && namesListing && (
                <Button
                    compact
                    variant="ghost"
                    icon="git-compare-outline"
                    label={words.compare.open}
                    onPress={() => navigation.navigate('Quotes', { id: lead.listing.id })}
                />
            )}
            {lead.otherListings ? (
                <Button
                    compact
                    variant="ghost"
                    label={words.others(lead.otherListings)}
                    onPress={() => navigation.dispatch(StackActions.push('Leads', { userId: lead.userId }))}
                />
            ) : null}
        </Card>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    card: { gap: space.sm },
    inquiry: { gap: space.xs, padding: space.smd, borderRadius: radius.lg, backgroundColor: colors.inset },
}));
