import { type QuoteOrder, compareQuotes } from '@mercado-textil/domain/interest/quotes';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { ListingLine } from '../components/contact/ListingLine';
import { UnopenedDialog } from '../components/detail/UnopenedDialog';
import { EmptyState, QueryView, Screen, Segmented, Text } from '../components/kit';
import { StaleWarning } from '../components/kit/StaleWarning';
import { QuoteTable } from '../components/leads/QuoteTable';
import { useReply } from '../hooks/leads/useReply';
import { useTexts } from '../i18n';
import { quotesQuery } from '../services/leads';
import { listingQuery } from '../services/listings';
import type { ScreenProps } from '../services/navigation/types';

const ORDERS: QuoteOrder[] = ['price', 'days'];
const COLUMNS_IN_VIEW = 2;

export default function QuotesScreen({ route: { params } }: ScreenProps<'Quotes'>) {
    const words = useTexts().leads.compare;
    const request = useQuery(listingQuery(params.id));
    const answers = useInfiniteQuery(quotesQuery(params.id));
    const reply = useReply();
    const [order, setOrder] = useState<QuoteOrder>('price');

    // Every page is loaded, since the best quote may be on any of them.
    const { hasNextPage, isFetching, isError, fetchNextPage } = answers;
    useEffect(() => {
        if (hasNextPage && !isFetching && !isError) void fetchNextPage();
    }, [hasNextPage, isFetching, isError, fetchNextPage]);

    const leads = answers.data?.pages.flatMap(({ items }) => items) ?? [];
    const quotes = request.data ? compareQuotes(request.data, leads, order) : [];
    const remarks = [
        quotes.length > COLUMNS_IN_VIEW && words.swipe(quotes.length),
        quotes.some(({ quote }) => quote.plusVat) && words.vatAdded,
    ].filter(Boolean);

    const comparison = () =>
        quotes.length === 0 ? (
            <EmptyState icon="git-compare-outline" title={words.emptyTitle} message={words.emptyMessage} />
        ) : (
            <>
                {quotes.length > 1 && (
                    <Segmented
                        label={words.sortBy}
                        options={ORDERS.map((value) => ({ value, label: words.sorts[value] }))}
                        value={order}
                        onChange={setOrder}
                    />
                )}
                {remarks.length > 0 && (
                    <Text variant="small" color="muted">
                        {remarks.join(' ')}
                    </Text>
                )}
                <QuoteTable quotes={quotes} reply={reply} />
            </>
        );

    return (
        <Screen title={words.title}>
            <StaleWarning query={answers} />
            <QueryView query={request}>
                {(listing) => (
                    <>
                        <View>
                            <ListingLine listing={listing} />
                        </View>
                        <QueryView query={answers}>{comparison}</QueryView>
                    </>
                )}
            </QueryView>
            {reply.unopened && <UnopenedDialog contact={reply.unopened} onClose={reply.dismiss} />}
        </Screen>
    );
}
