import { StyleSheet } from 'react-native';
import { radius, size, space } from '../../constants/theme';
import { useTexts } from '../../i18n';
import { requireAccount } from '../../services/navigation/signInFlow';
import { BrandGradient, Button, Logo, Text } from '../kit';

export function GuestCard() {
    const { title, message, action } = useTexts().common.signInPrompt;
    return (
        <BrandGradient style={styles.card}>
            <Logo size={size.touch + space.md} />
            <Text role="heading" variant="heading" color="onBrand" center>
                {title}
            </Text>
            <Text color="onBrandMuted" center>
                {message}
            </Text>
            <Button variant="secondary" label={action} onPress={() => requireAccount()} style={styles.button} />
        </BrandGradient>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', gap: space.sm, padding: space.md, borderRadius: radius.xl },
    button: { alignSelf: 'stretch', marginTop: space.sm },
});
