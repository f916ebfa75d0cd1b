import { colorName } from '@mercado-textil/domain/listing/colors';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useLanguage } from '../../i18n';
import { Text } from '../kit';
import { Swatch } from '../listing/Swatch';

export function ColorList({ names }: { names: string[] }) {
    const language = useLanguage();
    return (
        <View style={styles.list}>
            {names.map((name) => (
                <View key={name} style={styles.color}>
                    <Swatch name={name} />
                    <Text variant="bodyStrong" style={styles.name}>
                        {colorName(name, language)}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: space.md, rowGap: space.xs },
    color: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
    name: { flexShrink: 1 },
});
