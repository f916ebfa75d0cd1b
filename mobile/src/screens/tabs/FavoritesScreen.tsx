import { useNavigation } from '@react-navigation/native';
import { Button, Screen, SignInPrompt } from '../../components';
import { FavoriteList } from '../../components/interest/FavoriteList';
import { useTexts } from '../../i18n';
import { useUser } from '../../stores/session';

export default function FavoritesScreen() {
    const { common, favorites } = useTexts();
    const navigation = useNavigation();
    const user = useUser();

    if (!user) {
        return (
            <Screen title={common.tabs.Favorites}>
                <SignInPrompt icon="heart-outline" title={favorites.signInTitle} message={favorites.signInMessage} />
            </Screen>
        );
    }
    const contacted = (
        <Button
            compact
            variant="ghost"
            icon="chatbubbles-outline"
            label={favorites.contacted.title}
            onPress={() => navigation.navigate('Contacted')}
        />
    );
    return (
        <Screen title={common.tabs.Favorites} actions={contacted} scroll={false}>
            <FavoriteList key={user.id} />
        </Screen>
    );
}
