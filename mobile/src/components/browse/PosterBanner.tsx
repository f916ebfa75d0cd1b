import type { Business } from '@mercado-textil/domain';
import { formatPlace } from '@mercado-textil/domain/states';
import { View } from 'react-native';
import { border, radius, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { useLanguage, useTexts } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { Fact } from '../detail/Fact';
import { BrandGradient, Text } from '../kit';
import { RingedAvatar } from '../kit/Avatar';
import { RiskWarning } from '../trust/RiskWarning';
import { StandingMark } from '../trust/StandingMark';

export function PosterBanner({ poster }: { poster: Business }) {
    const styles = useStyles();
    const { common, listing } = useTexts();
    const language = useLanguage();
    const since = listing.memberSince(formatDate(poster.memberSince, language, 'month'));

    return (
        <BrandGradient style={styles.banner}>
            <View style={styles.identity}>
                <RingedAvatar name={poster.businessName} uri={poster.logoUrl} />
                <View style={styles.names}>
                    <Text role="heading" variant="heading" color="onBrand">
                        {poster.businessName}
                    </Text>
                    <Text variant="small" color="onBrandMuted">
                        {common.businessTypes[poster.businessType]}
                    </Text>
                    <StandingMark poster={poster} />
                </View>
            </View>
            {poster.about ? (
                <Text variant="small" color="onBrand">
                    {poster.about}
                </Text>
            ) : null}
            <RiskWarning signals={poster.warnings} />
            <View style={styles.facts}>
                <Fact onBrand icon="location-outline" text={formatPlace(poster)} />
                <Fact onBrand icon="calendar-outline" text={since} />
            </View>
        </BrandGradient>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    banner: { gap: space.smd, padding: space.md, borderRadius: radius.xl },
    // A long name goes under the logo.
    identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.smd },
    names: { flexShrink: 1, gap: space.xxs },
    facts: { gap: space.xs, paddingTop: space.smd, borderTopWidth: border.hairline, borderColor: colors.glass },
}));
