import { useNavigation } from '@react-navigation/native';
import { SignInPrompt } from '../../components/auth/SignInPrompt';
import { IconButton, Screen } from '../../components/kit';
import { OwnListings } from '../../components/myListings/OwnListings';
import { SharePageButton } from '../../components/myListings/SharePageButton';
import { useTexts } from '../../i18n';
import { useUser } from '../../stores/session';

export default function MyListingsScreen() {
    const { imports, leads, myListings } = useTexts();
    const navigation = useNavigation();
    const user = useUser();
    if (!user) {
        return (
            <Screen title={myListings.title}>
                <SignInPrompt icon="pricetags-outline" message={myListings.guestMessage} />
            </Screen>
        );
    }
    const actions = (
        <>
            <IconButton icon="people-outline" label={leads.title} onPress={() => navigation.navigate('Leads')} />
            <IconButton
                icon="document-text-outline"
                label={imports.title}
                onPress={() => navigation.navigate('PriceList')}
            />
            <SharePageButton user={user} />
        </>
    );
    return <OwnListings key={user.id} ownerId={user.id} headerActions={actions} />;
}
