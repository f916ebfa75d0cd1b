import type { User } from '@mercado-textil/domain';
import { formatNumber } from '@mercado-textil/domain/amounts';
import { stateName } from '@mercado-textil/domain/states';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { useTabNames } from '../../hooks/myListings/useTabNames';
import { useReloadOnFocus } from '../../hooks/useReloadOnFocus';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { myCountsQuery } from '../../services/myListings';
import { requireAccount } from '../../services/navigation/signInFlow';
import { STATUS_TABS, tabCount } from '../../stores/myListingsView';
import { BrandGradient, Button, Pill, Text, VerifiedBadge } from '../kit';
import { RingedAvatar } from '../kit/Avatar';
import { formatAuthId } from './formatAuthId';

function Figures() {
    const styles = useStyles();
    const counts = useQuery(myCountsQuery);
    const tabs = useTabNames(counts.data?.sold);
    useReloadOnFocus(counts.refetch);
    return (
        <View style={styles.figures}>
            {STATUS_TABS.map((tab) => (
                <View key={tab} accessible style={styles.figure}>
                    <Text variant="title" color="onBrand">
                        {counts.data ? formatNumber(tabCount(tab, counts.data)) : '–'}
                    </Text>
                    <Text variant="small" color="onBrandMuted">
                        {tabs[tab]}
                    </Text>
                </View>
            ))}
        </View>
    );
}

export function ProfileCard({ user }: { user: User }) {
    const styles = useStyles();
    const { account } = useTexts();
    return (
        <BrandGradient style={styles.card}>
            <View style={styles.identity}>
                <RingedAvatar name={user.businessName} uri={user.logoUrl} />
                <View style={styles.words}>
                    <Text role="heading" variant="heading" color="onBrand">
                        {user.businessName ?? account.noProfile}
                    </Text>
                    {user.state && (
                        <Text variant="small" color="onBrandMuted">
                            {user.municipality}, {stateName(user.state)}
                        </Text>
                    )}
                    <Text variant="small" color="onBrandMuted">
                        {formatAuthId(user.authId)}
                    </Text>
                </View>
            </View>
            {user.status === 'active' && (
                <>
                    <View style={styles.pills}>
                        <Pill tone="featured" icon="star" label={account.plan} />
                        {user.verified === 'verified' && <VerifiedBadge labelled />}
                    </View>
                    {user.businessName ? (
                        <Figures />
                    ) : (
                        <Button variant="secondary" label={account.setUpProfile} onPress={() => requireAccount()} />
                    )}
                </>
            )}
        </BrandGradient>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    card: { gap: space.smd, padding: space.md, borderRadius: radius.xl },
    identity: { flexDirection: 'row', alignItems: 'center', gap: space.smd },
    words: { flex: 1 },
    pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    figures: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        padding: space.sm,
        borderRadius: radius.lg,
        backgroundColor: colors.shade,
    },
    figure: { flexGrow: 1, alignItems: 'center', padding: space.xs },
}));
