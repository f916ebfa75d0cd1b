import { useNavigation } from '@react-navigation/native';
import { SignInPrompt } from '../../components/auth/SignInPrompt';
import { CompareBar } from '../../components/compare/CompareBar';
import { FavoriteList } from '../../components/interest/FavoriteList';
import { Button, IconButton, Screen } from '../../components/kit';
import { useCompared } from '../../hooks/interest/useCompared';
import { useLargeText } from '../../hooks/useTextScale';
import { useTexts } from '../../i18n';
import { useUser } from '../../stores/session';

function MemberFavorites() {
    const { common, favorites } = useTexts();
    const navigation = useNavigation();
    const compared = useCompared();
    const button = {
        icon: 'chatbubbles-outline',
        label: favorites.contacted.title,
        onPress: () => navigation.navigate('Contacted'),
    } as const;
    const contacted = useLargeText() ? (
        <IconButton {...button} color="brand" />
    ) : (
        <Button {...button} compact variant="ghost" />
    );
    const footer = compared.chosen.length > 0 && <CompareBar compared={compared} />;
    return (
        <Screen title={common.tabs.Favorites} actions={contacted} footer={footer} wide scroll={false}>
            <FavoriteList compared={compared} />
        </Screen>
    );
}

export default function FavoritesScreen() {
    const { common, favorites } = useTexts();
    const user = useUser();
    if (user) return <MemberFavorites key={user.id} />;
    return (
        <Screen title={common.tabs.Favorites}>
            <SignInPrompt icon="heart-outline" title={favorites.signInTitle} message={favorites.signInMessage} />
        </Screen>
    );
}
