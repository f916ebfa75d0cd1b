import type { SearchResult } from '@mercado-textil/domain';
import { type ReactElement, useCallback, useContext } from 'react';
import { useCardLayout } from '../../hooks/browse/useCardLayout';
import type { Results } from '../../hooks/browse/useResults';
import { Column } from '../../hooks/useLayout';
import { ListingCard } from '../interest/ListingCard';
import { ListingTileSkeleton } from '../listing/ListingTileView';
import { PagedList, type PagedListProps } from '../listing/PagedList';
import { groupHeading } from './GroupHeading';
import { MoreFromSeller } from './MoreFromSeller';

type ListProps = Pick<PagedListProps<SearchResult>, 'header' | 'empty' | 'footer' | 'ref' | 'onScroll' | 'coveredTop'>;

interface ResultListProps extends ListProps {
    results: Results;
    /** What to insert, keyed by the number of lines of cards above it. It must keep its identity between renders. */
    strips?: Record<number, ReactElement | false>;
}

/** A search's results under their headings, as tiles or rows, in as many columns as its width holds. */
export function ResultList({ results, strips, ...list }: ResultListProps) {
    const { pages, firstPage, shownFilters } = results;
    const { width } = useContext(Column);
    const { shape, columns } = useCardLayout(shownFilters, firstPage?.items, width);

    const renderResult = useCallback(
        (result: SearchResult) => (
            <ListingCard
                listing={result}
                shape={shape}
                footer={result.moreFromSeller ? <MoreFromSeller result={result} search={shownFilters} /> : undefined}
            />
        ),
        [shape, shownFilters],
    );
    const renderHeading = useCallback(
        (result: SearchResult, index: number, all: SearchResult[]) => {
            const [strip, heading] = [strips?.[index / columns], groupHeading(result, all[index - 1])];
            return (
                (strip || heading) && (
                    <>
                        {strip}
                        {heading}
                    </>
                )
            );
        },
        [strips, columns],
    );

    return (
        <PagedList
            {...list}
            query={pages}
            columns={columns}
            renderItem={renderResult}
            renderHeading={renderHeading}
            skeleton={shape === 'tile' ? <ListingTileSkeleton columns={columns} /> : undefined}
        />
    );
}
