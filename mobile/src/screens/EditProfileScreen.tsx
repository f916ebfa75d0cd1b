import { Screen } from '../components';

export default function EditProfileScreen() {
    return <Screen title="EditProfile" />;
}
