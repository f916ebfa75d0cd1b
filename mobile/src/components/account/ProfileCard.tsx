import { type User, formatNumber, stateName } from '@mercado-textil/domain';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { border, radius, size, space } from '../../constants/theme';
import { useReloadOnFocus } from '../../hooks/useReloadOnFocus';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { requireAccount } from '../../navigation/signInFlow';
import { myCountsQuery } from '../../services/myListings';
import { SHELF_NAMES, shelfCount } from '../../stores/myListingsView';
import { Avatar, BrandGradient, Button, Pill, Text, VerifiedBadge } from '..';
import { formatAuthId } from './formatAuthId';

function Figures() {
    const styles = useStyles();
    const { shelves } = useTexts().myListings;
    const counts = useQuery(myCountsQuery);
    useReloadOnFocus(counts.refetch);
    return (
        <View style={styles.figures}>
            {SHELF_NAMES.map((shelf) => (
                <View key={shelf} accessible style={styles.figure}>
                    <Text variant="title" color="onBrand">
                        {counts.data ? formatNumber(shelfCount(shelf, counts.data)) : '–'}
                    </Text>
                    <Text variant="small" color="onBrandMuted">
                        {shelves[shelf]}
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
                <View style={styles.ring}>
                    <Avatar name={user.businessName} uri={user.logoUrl} size={size.touch + space.md} />
                </View>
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
    ring: { borderRadius: radius.pill, borderWidth: border.strong, borderColor: colors.gold },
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
