import type { ListingCard } from '@mercado-textil/domain';
import { View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { useSharing } from '../../hooks/detail/useSharing';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { Button, Card, Text } from '../kit';

/** Where publishing ends: the listing's ready message, one tap from WhatsApp. */
export function ShareToGroups({ listing }: { listing: ListingCard }) {
    const styles = useStyles();
    const words = useTexts().leads.share;
    const { message, toWhatsapp, copyMessage } = useSharing(listing);
    return (
        <Card style={styles.card}>
            <Text role="heading" variant="heading">
                {words.title}
            </Text>
            <Button variant="whatsapp" icon="logo-whatsapp" label={words.groups} onPress={toWhatsapp} />
            <View style={styles.message}>
                <Text variant="small" color="secondary" selectable>
                    {message}
                </Text>
            </View>
            <Button compact variant="ghost" icon="copy-outline" label={words.copy} onPress={copyMessage} />
        </Card>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    card: { gap: space.sm, paddingBottom: space.xs },
    message: { padding: space.smd, borderRadius: radius.lg, backgroundColor: colors.inset },
}));
