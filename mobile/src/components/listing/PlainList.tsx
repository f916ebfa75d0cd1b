import type { FlashListProps } from '@shopify/flash-list';
import {
    type ReactElement,
    type ReactNode,
    type Ref,
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useRef,
    useState,
} from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { motion } from '../../constants/theme';
import { PlainRow } from './PlainRow';

export interface ListHandle {
    scrollToOffset: (position: { offset: number; animated?: boolean }) => void;
}

interface PlainListProps<Item> extends Pick<FlashListProps<Item>, 'onScroll' | 'style' | 'contentContainerStyle'> {
    data: Item[];
    renderItem: (row: { item: Item }) => ReactElement;
    onEndReached: () => void;
    ListHeaderComponent: ReactNode;
    ListEmptyComponent: ReactNode;
    ListFooterComponent: ReactNode;
    ref?: Ref<ListHandle>;
}

/**
 * Stands in for FlashList in a wide browser window, and keeps every row that has loaded. FlashList recycles its rows
 * out of order, so the Tab key would jump about, and a row that scrolls away would lose what was typed in it.
 */
export function PlainList<Item extends { id: string }>({ data, renderItem, ref, ...list }: PlainListProps<Item>) {
    const scroller = useRef<ScrollView>(null);
    const { height } = useWindowDimensions();
    const [contentHeight, setContentHeight] = useState(0);
    const [nearEnd, setNearEnd] = useState(false);
    const offset = useRef(0);
    useImperativeHandle(ref, () => ({
        scrollToOffset: ({ offset: y, animated }) => scroller.current?.scrollTo({ y, animated }),
    }));

    // A screen behind another may measure nothing.
    const isNearEnd = (total: number) => total > 0 && total - offset.current < height * 2;
    const reachEnd = useEffectEvent(list.onEndReached);
    useEffect(() => {
        if (nearEnd) reachEnd();
    }, [nearEnd, contentHeight]);

    return (
        <ScrollView
            ref={scroller}
            style={list.style}
            contentContainerStyle={list.contentContainerStyle}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={motion.quick}
            onContentSizeChange={(_, total) => {
                setContentHeight(total);
                setNearEnd(isNearEnd(total));
            }}
            onScroll={(event) => {
                offset.current = event.nativeEvent.contentOffset.y;
                setNearEnd(isNearEnd(contentHeight));
                list.onScroll?.(event);
            }}
        >
            {list.ListHeaderComponent}
            {data.length === 0 && list.ListEmptyComponent}
            {data.map((item) => (
                <PlainRow key={item.id} scroller={scroller} draw={() => renderItem({ item })} />
            ))}
            {list.ListFooterComponent}
        </ScrollView>
    );
}
