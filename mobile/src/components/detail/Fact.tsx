import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Icon, type IconName, Text } from '../kit';

export function Fact({ icon, text, onBrand }: { icon: IconName; text: string; onBrand?: boolean }) {
    return (
        <View style={styles.fact}>
            <Icon name={icon} size="sm" color={onBrand ? 'gold' : 'muted'} />
            <Text variant="small" color={onBrand ? 'onBrand' : 'secondary'} style={styles.words}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    fact: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    words: { flex: 1 },
});
