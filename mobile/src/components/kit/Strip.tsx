import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useLayout } from '../../hooks/useLayout';

/** One line that scrolls sideways. `style` spaces what is on it. */
export function Strip({ style, children }: { style: StyleProp<ViewStyle>; children: ReactNode }) {
    // A mouse needs a scroll bar.
    const { desktop } = useLayout();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={desktop}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={style}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0, flexShrink: 0 } });
