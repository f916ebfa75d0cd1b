import type { User } from '@mercado-textil/domain';
import { useNavigation } from '@react-navigation/native';
import { useTexts } from '../../i18n';
import { type IconName, Row, RowGroup } from '../kit';

export function MemberRows({ user }: { user: User }) {
    const { account, insights, trust, leads } = useTexts();
    const navigation = useNavigation();
    const link = (screen: Exclude<keyof typeof account.rows, 'Poster'>, icon: IconName, hint?: string) => (
        <Row icon={icon} label={account.rows[screen]} hint={hint} onPress={() => navigation.navigate(screen)} />
    );

    return (
        <>
            {user.role === 'moderator' && (
                <RowGroup>
                    {link('Moderation', 'flag-outline')}
                    <Row
                        icon="stats-chart-outline"
                        label={insights.title}
                        onPress={() => navigation.navigate('Insights')}
                    />
                </RowGroup>
            )}
            {user.businessName && (
                <>
                    <RowGroup title={account.groups.business}>
                        <Row
                            icon="create-outline"
                            label={account.profile.editTitle}
                            onPress={() => navigation.navigate('EditProfile')}
                        />
                        <Row icon="people-outline" label={leads.title} onPress={() => navigation.navigate('Leads')} />
                        {link('Statistics', 'stats-chart-outline')}
                        {link('Summary', 'bulb-outline')}
                        {link('Verification', 'shield-checkmark-outline', account.verification[user.verified])}
                        <Row
                            icon="storefront-outline"
                            label={account.rows.Poster}
                            onPress={() => navigation.navigate('Poster', { id: user.id })}
                        />
                    </RowGroup>
                    <RowGroup title={account.groups.activity}>
                        {link('Notifications', 'notifications-outline')}
                        {link('SavedSearches', 'bookmark-outline')}
                        {link('Contacted', 'chatbubbles-outline')}
                        {link('Blocked', 'ban-outline')}
                        <Row
                            icon="flag-outline"
                            label={trust.counterparts.title}
                            onPress={() => navigation.navigate('Counterparts')}
                        />
                    </RowGroup>
                </>
            )}
        </>
    );
}
