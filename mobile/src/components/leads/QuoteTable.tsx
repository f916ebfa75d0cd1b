import type { ComparedQuote, Lead } from '@mercado-textil/domain';
import { formatMoney } from '@mercado-textil/domain/amounts';
import { formatDays, formatQuotePrice } from '@mercado-textil/domain/interest/quotes';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { border, radius, size, space } from '../../constants/theme';
import type { Reply } from '../../hooks/leads/useReply';
import { useLargeText } from '../../hooks/useTextScale';
import { makeStyles } from '../../hooks/useTheme';
import { useLanguage, useTexts } from '../../i18n';
import { Pill, Text } from '../kit';
import { RiskWarning } from '../trust/RiskWarning';
import { LeadIdentity } from './LeadIdentity';
import { QuotedOffer } from './QuotedOffer';
import { ReplyButton } from './ReplyButton';

/** Two columns fit a small phone. With large text, one does. */
const COLUMN_WIDTH = { usual: size.thumbnail * 1.5, largeText: size.thumbnail * 2.75 };

type Column = ComparedQuote<Lead>;

/** A badge would read as the app's recommendation. */
const isRisky = ({ warnings }: Lead) => Boolean(warnings?.length);

/** The quotes side by side: a column for each supplier, and a row for each term. */
export function QuoteTable({ quotes, reply }: { quotes: Column[]; reply: Reply }) {
    const styles = useStyles();
    const words = useTexts().leads.compare;
    const language = useLanguage();
    const width = COLUMN_WIDTH[useLargeText() ? 'largeText' : 'usual'];
    const remark = (text: string) => (
        <Text variant="small" color="muted">
            {text}
        </Text>
    );

    const row = (label: string | null, content: (column: Column) => ReactNode, isHeader = false) => (
        <View role="row" style={[styles.row, !isHeader && styles.ruled]}>
            {quotes.map((column, index) => (
                <View
                    key={column.answer.id}
                    role={isHeader ? 'columnheader' : 'cell'}
                    style={[styles.cell, { width }, index > 0 && styles.divided, isHeader && styles.header]}
                >
                    {label && (
                        <Text variant="caption" color="muted">
                            {label}
                        </Text>
                    )}
                    {content(column)}
                </View>
            ))}
        </View>
    );

    return (
        <ScrollView horizontal style={styles.scroller} contentContainerStyle={styles.content}>
            <View role="table" aria-label={words.title} style={styles.table}>
                {row(
                    null,
                    ({ answer }) => (
                        <LeadIdentity narrow lead={answer} />
                    ),
                    true,
                )}
                {row(words.sorts.price, ({ answer, quote, isCheapest, sameUnit }) => (
                    <>
                        <Text variant="bodyStrong" color="brand">
                            {formatQuotePrice(quote, answer.unit, language)}
                        </Text>
                        {isCheapest && !isRisky(answer) && <Pill label={words.cheapest} tone="success" />}
                        {!sameUnit && remark(words.otherUnit)}
                    </>
                ))}
                {quotes.some(({ total }) => total !== null) &&
                    row(words.total, ({ total }) => (total === null ? remark('—') : <Text>{formatMoney(total)}</Text>))}
                {row(words.sorts.days, ({ answer, quote: { days }, isFastest }) => (
                    <>
                        {days === undefined ? remark(words.unstated) : <Text>{formatDays(days, language)}</Text>}
                        {isFastest && !isRisky(answer) && <Pill label={words.fastest} tone="info" />}
                    </>
                ))}
                {quotes.some(({ quote }) => quote.note || quote.offer) &&
                    row(words.note, ({ quote: { note, offer } }) => (
                        <>
                            {note ? <Text variant="small">{note}</Text> : !offer && remark('—')}
                            {offer && <QuotedOffer offer={offer} />}
                        </>
                    ))}
                {row(null, ({ answer }) => (
                    <>
                        <ReplyButton lead={answer} reply={reply} />
                        <RiskWarning narrow signals={answer.warnings} />
                    </>
                ))}
            </View>
        </ScrollView>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    scroller: { flexGrow: 0, marginHorizontal: -space.md },
    content: { flexGrow: 1, paddingHorizontal: space.md },
    table: {
        flexGrow: 1,
        overflow: 'hidden',
        borderRadius: radius.lg,
        borderWidth: border.hairline,
        borderColor: colors.hairline,
        backgroundColor: colors.surface,
    },
    row: { flexDirection: 'row' },
    ruled: { borderTopWidth: border.hairline, borderColor: colors.hairline },
    cell: { flexGrow: 1, gap: space.xs, padding: space.smd },
    header: { backgroundColor: colors.inset },
    divided: { borderLeftWidth: border.hairline, borderColor: colors.hairline },
}));
