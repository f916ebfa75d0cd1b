import { type Poster, stateName } from '@mercado-textil/domain';
import { View } from 'react-native';
import { border, radius, size, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { useLanguage, useTexts } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { Avatar, BrandGradient, Icon, type IconName, Text, VerifiedBadge } from '..';

export function PosterBanner({ poster }: { poster: Poster }) {
    const styles = useStyles();
    const { common, browse } = useTexts();
    const language = useLanguage();
    const facts: [IconName, string][] = [
        ['location-outline', `${poster.municipality}, ${stateName(poster.state)}`],
        ['calendar-outline', browse.poster.since(formatDate(poster.memberSince, language, 'month'))],
    ];

    return (
        <BrandGradient style={styles.banner}>
            <View style={styles.identity}>
                <View style={styles.ring}>
                    <Avatar name={poster.businessName} uri={poster.logoUrl} size={size.touch + space.md} />
                </View>
                <View style={styles.names}>
                    <Text role="heading" variant="heading" color="onBrand">
                        {poster.businessName}
                    </Text>
                    <Text variant="small" color="onBrandMuted">
                        {common.businessTypes[poster.businessType]}
                    </Text>
                    {poster.verified && <VerifiedBadge labelled />}
                </View>
            </View>
            <View style={styles.facts}>
                {facts.map(([icon, text]) => (
                    <View key={icon} style={styles.fact}>
                        <Icon name={icon} size="sm" color="gold" />
                        <Text variant="small" color="onBrand" style={styles.names}>
                            {text}
                        </Text>
                    </View>
                ))}
            </View>
        </BrandGradient>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    banner: { gap: space.smd, padding: space.md, borderRadius: radius.xl },
    identity: { flexDirection: 'row', alignItems: 'center', gap: space.smd },
    ring: { borderWidth: border.strong, borderColor: colors.gold, borderRadius: radius.pill },
    names: { flex: 1, gap: space.xxs },
    facts: { gap: space.xs, paddingTop: space.smd, borderTopWidth: border.hairline, borderColor: colors.glass },
    fact: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
