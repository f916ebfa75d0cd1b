import { useNavigation } from '@react-navigation/native';
import { SignInPrompt } from '../../components/auth/SignInPrompt';
import { Button, IconButton, type IconName, Screen } from '../../components/kit';
import { OwnListings } from '../../components/myListings/OwnListings';
import { useSharePage } from '../../hooks/myListings/useSharePage';
import { useLayout } from '../../hooks/useLayout';
import { useTexts } from '../../i18n';
import { useUser } from '../../stores/session';

/** Its label shows where there is room for it. */
function HeaderButton(button: { icon: IconName; label: string; onPress: () => void }) {
    return useLayout().desktop ? <Button compact variant="ghost" {...button} /> : <IconButton {...button} />;
}

export default function MyListingsScreen() {
    const { imports, leads, myListings } = useTexts();
    const navigation = useNavigation();
    const user = useUser();
    const sharePage = useSharePage();
    if (!user) {
        return (
            <Screen title={myListings.title}>
                <SignInPrompt icon="pricetags-outline" message={myListings.guestMessage} />
            </Screen>
        );
    }
    const actions = (
        <>
            <HeaderButton icon="people-outline" label={leads.title} onPress={() => navigation.navigate('Leads')} />
            <HeaderButton
                icon="document-text-outline"
                label={imports.title}
                onPress={() => navigation.navigate('PriceList')}
            />
            {sharePage && <HeaderButton {...sharePage} />}
        </>
    );
    return <OwnListings key={user.id} ownerId={user.id} headerActions={actions} />;
}
