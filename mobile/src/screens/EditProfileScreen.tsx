import { ProfileForm } from '../components/account/ProfileForm';
import { toast } from '../components/kit';
import { useTexts } from '../i18n';
import type { ScreenProps } from '../services/navigation/types';
import { useUser } from '../stores/session';

export default function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
    const user = useUser();
    const { common } = useTexts();

    function leave() {
        toast.success(common.saved);
        navigation.goBack();
    }

    return user && <ProfileForm user={user} onSaved={leave} />;
}
