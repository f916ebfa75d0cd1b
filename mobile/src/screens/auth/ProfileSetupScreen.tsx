import { ProfileForm } from '../../components/account/ProfileForm';
import { ShortProfileForm } from '../../components/account/ShortProfileForm';
import { useSignInReason } from '../../hooks/auth/useSignInReason';
import { finishSignIn } from '../../services/navigation/signInFlow';
import { useUser } from '../../stores/session';

export default function ProfileSetupScreen() {
    const user = useUser();
    const reason = useSignInReason();
    if (user && reason) return <ShortProfileForm user={user} reason={reason} onSaved={finishSignIn} />;
    return user && <ProfileForm user={user} onSaved={finishSignIn} />;
}
