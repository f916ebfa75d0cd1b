import { useNavigation } from '@react-navigation/native';
import { SignInPrompt } from '../../components/auth/SignInPrompt';
import { FavoriteList } from '../../components/interest/FavoriteList';
import { Button, IconButton, Screen } from '../../components/kit';
import { useLargeText } from '../../hooks/useTextScale';
import { useTexts } from '../../i18n';
import { useUser } from '../../stores/session';

export default function FavoritesScreen() {
    const { common, favorites } = useTexts();
    const navigation = useNavigation();
    const user = useUser();
    const largeText = useLargeText();

    if (!user) {
        return (
            <Screen title={common.tabs.Favorites}>
                <SignInPrompt icon="heart-outline" title={favorites.signInTitle} message={favorites.signInMessage} />
            </Screen>
        );
    }
    const button = {
        icon: 'chatbubbles-outline',
        label: favorites.contacted.title,
        onPress: () => navigation.navigate('Contacted'),
    } as const;
    const contacted = largeText ? (
        <IconButton {...button} color="brand" />
    ) : (
        <Button {...button} compact variant="ghost" />
    );
    return (
        <Screen title={common.tabs.Favorites} actions={contacted} scroll={false}>
            <FavoriteList key={user.id} />
        </Screen>
    );
}
