import { createContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { LAYOUTS, size } from '../constants/theme';
import { useTextScale } from './useTextScale';

/** `wide` holds from tablet width up, and `desktop` from a laptop's. Large text needs a wider window for each. */
export function useLayout() {
    const { width } = useWindowDimensions();
    const room = width / useTextScale();
    const wide = room >= LAYOUTS.tablet.from;
    const desktop = room >= LAYOUTS.desktop.from;
    const sideWidth = wide ? LAYOUTS[desktop ? 'desktop' : 'tablet'].side : 0;
    return { wide, desktop, sideWidth, screenWidth: width - sideWidth };
}

/** The width of the column that holds a screen's content, and the margin at each side of it. */
export const Column = createContext<{ width: number; gutter: number }>({ width: size.page, gutter: 0 });

export function useCenteredColumn(fillsWideWindow = false) {
    const { wide, screenWidth } = useLayout();
    const width = Math.min(screenWidth, wide && fillsWideWindow ? size.widePage : size.page);
    return useMemo(() => ({ width, gutter: (screenWidth - width) / 2 }), [width, screenWidth]);
}
