import { SignInPrompt } from '../../components/auth/SignInPrompt';
import { Screen } from '../../components/kit';
import { OwnListings } from '../../components/myListings/OwnListings';
import { SharePageButton } from '../../components/myListings/SharePageButton';
import { useTexts } from '../../i18n';
import { useUser } from '../../stores/session';

export default function MyListingsScreen() {
    const { myListings } = useTexts();
    const user = useUser();
    if (!user) {
        return (
            <Screen title={myListings.title}>
                <SignInPrompt icon="pricetags-outline" message={myListings.guestMessage} />
            </Screen>
        );
    }
    return (
        <Screen title={myListings.title} actions={<SharePageButton user={user} />} scroll={false}>
            <OwnListings key={user.id} ownerId={user.id} />
        </Screen>
    );
}
