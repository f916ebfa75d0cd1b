import { ProfileForm } from '../../components/account/ProfileForm';
import { finishSignIn } from '../../services/navigation/signInFlow';
import { useUser } from '../../stores/session';

export default function ProfileSetupScreen() {
    const user = useUser();
    return user && <ProfileForm user={user} onSaved={finishSignIn} />;
}
