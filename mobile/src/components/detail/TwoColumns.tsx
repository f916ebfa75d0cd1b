import { type ReactNode, useContext, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import { Column } from '../../hooks/useLayout';

/** `side` stands at the right but is read first, as it has the title and the main action. For a padded `Screen`. */
export function TwoColumns({ main, side }: { main: ReactNode; side: ReactNode }) {
    const room = useContext(Column).width - space.md * 2 - space.lg;
    const sideWidth = Math.min(Math.round(room / 2), size.dialog);
    const mainColumn = useMemo(() => ({ width: room - sideWidth, gutter: 0 }), [room, sideWidth]);
    return (
        <View style={styles.columns}>
            <View style={[styles.column, { width: sideWidth }]}>{side}</View>
            <View style={[styles.column, styles.fill]}>
                <Column value={mainColumn}>{main}</Column>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    columns: { flexDirection: 'row-reverse', alignItems: 'flex-start', gap: space.lg },
    column: { gap: space.lg },
    fill: { flex: 1 },
});
