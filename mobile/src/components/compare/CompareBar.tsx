import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { Compared } from '../../hooks/interest/useCompared';
import { useTexts } from '../../i18n';
import { Button, IconButton } from '../kit';

export function CompareBar({ compared: { chosen, open, clear } }: { compared: Compared }) {
    const words = useTexts().favorites.compare;
    return (
        <View style={styles.bar}>
            <IconButton icon="close" label={words.clear} onPress={clear} />
            <Button
                icon="git-compare-outline"
                label={chosen.length > 1 ? words.open(chosen.length) : words.title}
                disabledReason={chosen.length < 2 && words.pickAnother}
                onPress={open}
                style={styles.button}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    button: { flex: 1 },
});
