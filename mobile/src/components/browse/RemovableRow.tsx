import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { shieldFromTaps } from '../../stores/tapShield';
import { IconButton, type IconName, Row } from '../kit';
import type { RowProps } from '../kit/Row';

interface RemovableRowProps extends RowProps {
    remove: { icon: IconName; label: string; onPress: () => void };
}

/** The button is beside the row, since one button cannot hold another. */
export function RemovableRow({ remove, ...row }: RemovableRowProps) {
    function onRemove() {
        // The next row's button takes this one's place.
        shieldFromTaps('screen');
        remove.onPress();
    }

    return (
        <View style={styles.line}>
            <View style={styles.row}>
                <Row {...row} trailing={null} />
            </View>
            <IconButton {...remove} color="muted" onPress={onRemove} />
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
    row: { flex: 1 },
});
