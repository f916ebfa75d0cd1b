import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useCallback, useContext, useMemo, useRef, useState } from 'react';
import { Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Column, useLayout } from '../../hooks/useLayout';
import { type PagedQuery, useListRows } from '../../hooks/useListRows';
import { useOnline } from '../../hooks/useOnline';
import { useReloadOnFocus } from '../../hooks/useReloadOnFocus';
import { useTheme } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { errorMessage } from '../../services/ApiError';
import { cheapToReload } from '../../services/queryClient';
import { type GridLine, gridLines } from '../../utils/gridLines';
import { Button } from '../kit/Button';
import { QueryView } from '../kit/QueryView';
import { ErrorBox } from '../kit/TipBox';
import { ListingCardSkeleton } from './ListingCardView';
import { type ListHandle, PlainList } from './PlainList';

// The phones' default. On the web it would be twice this, and every card drawn ahead downloads its picture.
const DRAWN_AHEAD = 250;

export interface PagedListProps<Item> {
    query: PagedQuery<Item>;
    /** The list adds the side padding and the gap. Rows are recycled, so they keep no state of their own. */
    renderItem: (item: Item, index: number, items: Item[]) => ReactElement | null;
    /** An `EmptyState`. */
    empty: ReactNode;
    /** Scrolls with the list, from edge to edge. */
    header?: ReactNode;
    /** After the last page. */
    footer?: ReactNode;
    /** Listing cards by default. */
    skeleton?: ReactNode;
    /** Above an item that starts a group, across all columns. */
    renderHeading?: (item: Item, index: number, items: Item[]) => ReactNode;
    /** How many items stand side by side. */
    columns?: number;
    /** No gap between items, as in a table. */
    gapless?: boolean;
    /** The height of a header that lies over the top of the list. */
    coveredTop?: number;
    onScroll?: (offset: number) => void;
    ref?: Ref<ListHandle>;
}

/**
 * FlashList keeps the first visible row in place by its key. The top row has a fixed key, so that at the top new rows
 * show instead. Switching `maintainVisibleContentPosition` off for that would make the list jump on iOS.
 */
const keyOf = (line: { id: string }, index: number) => (index === 0 ? 'top' : line.id);

/** An endless list over an infinite query, with all of its states. */
export function PagedList<Item extends { id: string }>({
    query,
    renderItem,
    empty,
    header,
    footer,
    skeleton = <ListingCardSkeleton />,
    renderHeading,
    columns = 1,
    gapless,
    coveredTop = 0,
    onScroll,
    ref,
}: PagedListProps<Item>) {
    const { colors } = useTheme();
    const { common } = useTexts();
    const online = useOnline();
    const [pulling, setPulling] = useState(false);
    const [scrolled, setScrolled] = useState(false);
    const pages = query.data?.pages;
    const items = useListRows(query, scrolled);
    const { wide } = useLayout();
    const { gutter } = useContext(Column);
    const drawn = useRef<GridLine<Item, ReactNode>[]>([]);
    const lines = useMemo(
        () => gridLines(items, columns, renderHeading, drawn.current),
        [items, columns, renderHeading],
    );
    drawn.current = lines;

    useReloadOnFocus(() => {
        if (query.isEnabled && cheapToReload(query.data)) void query.refetch({ cancelRefetch: false });
    });

    async function pull() {
        setPulling(true);
        await query.refetch();
        setPulling(false);
    }

    async function loadMore() {
        if (!query.hasNextPage || query.isFetchNextPageError) return;
        // This joins a reload in progress rather than cancelling it, and then has to ask again.
        const { data, isError } = await query.fetchNextPage({ cancelRefetch: false });
        if (!isError && data?.pages.length === pages?.length) void query.fetchNextPage({ cancelRefetch: false });
    }

    const renderLine = useCallback(
        ({ item: { id, first, cells, heading } }: { item: GridLine<Item, ReactNode> }) => (
            // A new top row gets new views. Otherwise a press under way would reach the listing that a reload put there.
            <View key={first === 0 ? id : undefined} style={[styles.row, gapless && styles.gapless]}>
                {heading}
                <View style={styles.cells}>
                    {Array.from({ length: columns }, (_, column) => (
                        <View key={column} style={styles.cell}>
                            {cells[column] && renderItem(cells[column], first + column, items)}
                        </View>
                    ))}
                </View>
            </View>
        ),
        [renderItem, items, columns, gapless],
    );

    const failure = (message: string, retry: () => unknown) => (
        <View style={styles.row}>
            <ErrorBox message={message}>
                <Button compact variant="secondary" label={common.retry} onPress={() => retry()} />
            </ErrorBox>
        </View>
    );

    function ending() {
        if (items.length === 0) return null;
        if (query.isFetchNextPageError && !query.isFetching)
            return failure(errorMessage(query.error), query.fetchNextPage);
        if (!query.hasNextPage) return <View style={styles.row}>{footer}</View>;
        // Before the user scrolls, the skeleton would be far off screen, so it is not drawn.
        const inReach = scrolled || query.isFetchingNextPage;
        return online && inReach ? <View style={styles.row}>{skeleton}</View> : null;
    }

    const List = wide && Platform.OS === 'web' ? (PlainList as typeof FlashList) : FlashList;
    return (
        <List
            ref={ref as Ref<never>}
            data={lines}
            keyExtractor={keyOf}
            renderItem={renderLine}
            drawDistance={DRAWN_AHEAD}
            onEndReached={loadMore}
            onEndReachedThreshold={2}
            onScroll={({ nativeEvent: { contentOffset } }) => {
                setScrolled(contentOffset.y > 0);
                onScroll?.(contentOffset.y);
            }}
            keyboardShouldPersistTaps="handled"
            // It reaches the screen's edges, so that it scrolls from the margins too.
            style={{ marginHorizontal: -gutter }}
            contentContainerStyle={{ paddingHorizontal: gutter }}
            refreshControl={
                <RefreshControl
                    refreshing={pulling && online}
                    onRefresh={pull}
                    progressViewOffset={coveredTop}
                    colors={[colors.brandFill]}
                    tintColor={colors.brand}
                />
            }
            ListHeaderComponent={
                <>
                    {coveredTop > 0 && <View style={{ height: coveredTop }} />}
                    {header ?? <View style={styles.top} />}
                    {query.isRefetchError && online && !query.isFetching && failure(common.errors.stale, query.refetch)}
                </>
            }
            ListEmptyComponent={
                <View style={styles.row}>
                    <QueryView query={query} skeleton={skeleton}>
                        {() => empty}
                    </QueryView>
                </View>
            }
            ListFooterComponent={ending()}
        />
    );
}

const styles = StyleSheet.create({
    top: { height: space.md },
    row: { paddingHorizontal: space.md, paddingBottom: space.smd },
    gapless: { paddingBottom: 0 },
    cells: { flexDirection: 'row', gap: space.smd },
    cell: { flex: 1 },
});
