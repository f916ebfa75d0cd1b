import { StyleSheet, View } from 'react-native';
import { type ColorName, space } from '../../constants/theme';
import { Icon, type IconName, Text } from '..';

/** One quiet line about the results. */
export function Notice({ message, icon, color }: { message: string; icon: IconName; color: ColorName }) {
    return (
        <View aria-live="polite" style={styles.notice}>
            <Icon name={icon} size="sm" color={color} />
            <Text variant="small" color={color} style={styles.message}>
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingVertical: space.xxs },
    message: { flex: 1 },
});
