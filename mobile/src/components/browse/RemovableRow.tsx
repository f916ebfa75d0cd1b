import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { IconButton, type IconName, Row } from '../kit';
import type { RowProps } from '../kit/Row';

interface RemovableRowProps extends RowProps {
    remove: { icon: IconName; label: string; onPress: () => void };
}

/** The button is beside the row, since one button cannot hold another. */
export function RemovableRow({ remove, ...row }: RemovableRowProps) {
    return (
        <View style={styles.line}>
            <View style={styles.row}>
                <Row {...row} trailing={null} />
            </View>
            <IconButton {...remove} color="muted" />
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
    row: { flex: 1 },
});
