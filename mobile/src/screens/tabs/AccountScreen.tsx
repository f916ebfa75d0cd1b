import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { AlertSwitches } from '../../components/account/AlertSwitches';
import { DeviceSettings } from '../../components/account/DeviceSettings';
import { DigestSwitch } from '../../components/account/DigestSwitch';
import { GuestCard } from '../../components/account/GuestCard';
import { HomeScreenRow } from '../../components/account/HomeScreenRow';
import { SignOutAndDeleteRows } from '../../components/account/SignOutAndDeleteRows';
import { MemberRows } from '../../components/account/MemberRows';
import { ProfileCard } from '../../components/account/ProfileCard';
import { SuspensionNotice } from '../../components/account/SuspensionNotice';
import { Screen } from '../../components/kit';
import { useTexts } from '../../i18n';
import { useUser } from '../../stores/session';

export default function AccountScreen() {
    const { common } = useTexts();
    const user = useUser();
    const queries = useQueryClient();
    const active = user?.status === 'active';
    // A moderator may have changed the badge or the status meanwhile.
    useFocusEffect(useCallback(() => void queries.invalidateQueries({ queryKey: ['me'] }), [queries]));

    return (
        // The key returns the page to its top when the member changes.
        <Screen key={user?.id} title={common.tabs.Account}>
            {user?.status === 'suspended' && <SuspensionNotice />}
            {user ? <ProfileCard user={user} /> : <GuestCard />}
            {active && <MemberRows user={user} />}
            {active && <AlertSwitches user={user} />}
            {active && <DigestSwitch user={user} />}
            <HomeScreenRow />
            <DeviceSettings />
            {user && <SignOutAndDeleteRows user={user} />}
        </Screen>
    );
}
