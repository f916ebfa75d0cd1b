import { View } from 'react-native';
import { type Tone, radius, shadow, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { Appear, IconButton, IconDisc, type IconName, Pressable, Text } from '../kit';

export interface Alert {
    icon: IconName;
    tone: Tone;
    text: string;
    open: () => void;
}

export function AlertCard({ alert, onDismiss }: { alert: Alert; onDismiss: () => void }) {
    const styles = useStyles();
    const { notifications } = useTexts();

    function open() {
        onDismiss();
        alert.open();
    }

    return (
        <Appear from="above" role="alert" style={styles.card}>
            <Pressable onPress={open} style={styles.body}>
                <IconDisc name={alert.icon} tone={alert.tone} size="sm" />
                <View style={styles.words}>
                    <Text variant="label" color="onBrand" numberOfLines={3}>
                        {alert.text}
                    </Text>
                </View>
            </Pressable>
            <IconButton icon="close" color="onBrand" label={notifications.dismiss} onPress={onDismiss} />
        </Appear>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radius.lg,
        backgroundColor: colors.night,
        boxShadow: shadow.raised,
    },
    body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.smd, padding: space.smd, paddingRight: 0 },
    words: { flex: 1 },
}));
