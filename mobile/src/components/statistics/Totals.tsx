import type { Figures } from '@mercado-textil/domain';
import { formatMoney, formatNumber } from '@mercado-textil/domain/amounts';
import { View } from 'react-native';
import { border, radius, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { BrandGradient, Text } from '../kit';

function Figure({ label, value, large }: { label: string; value: string; large?: boolean }) {
    return (
        <View accessible role="group" aria-label={`${label}: ${value}`} style={useStyles().figure}>
            <Text variant="small" color="onBrandMuted">
                {label}
            </Text>
            <Text variant={large ? 'display' : 'title'} color="onBrand">
                {value}
            </Text>
        </View>
    );
}

export function Totals({ totals }: { totals: Figures }) {
    const styles = useStyles();
    const { statistics } = useTexts();
    return (
        <BrandGradient style={styles.card}>
            <Figure large label={statistics.soldValue} value={formatMoney(totals.soldValue)} />
            <View style={styles.pair}>
                <Figure label={statistics.views} value={formatNumber(totals.views)} />
                <Figure label={statistics.contacts} value={formatNumber(totals.contacts)} />
            </View>
        </BrandGradient>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    card: { gap: space.smd, padding: space.md, borderRadius: radius.xl },
    pair: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: space.sm,
        paddingTop: space.smd,
        borderTopWidth: border.hairline,
        borderColor: colors.gold,
    },
    figure: { flexGrow: 1, minWidth: '45%' },
}));
