import { type ReactNode, createContext, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

interface Finder {
    /** A new object each time that a field should be brought into view. */
    sought?: { field: string };
    scrollTo: (view: View) => void;
}

export const FinderContext = createContext<Finder | null>(null);

/** Lets the wizard scroll to a field, so that an error is never left below the fold. */
export function Findable({ field, children }: { field: string; children: ReactNode }) {
    const { sought, scrollTo } = useContext(FinderContext) ?? {};
    const view = useRef<View>(null);
    useEffect(() => {
        if (sought?.field === field && view.current) scrollTo?.(view.current);
    }, [sought, field, scrollTo]);
    return (
        <View ref={view} collapsable={false}>
            {children}
        </View>
    );
}
