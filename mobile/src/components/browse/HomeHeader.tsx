import { APP_NAME, type SearchFilters } from '@mercado-textil/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { border, radius, size, space } from '../../constants/theme';
import { useActiveFilters } from '../../hooks/useActiveFilters';
import { useServerInfo } from '../../hooks/useServerInfo';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { changeSearch } from '../../stores/search';
import { useUser } from '../../stores/session';
import { BrandGradient, Icon, IconButton, LightStatusBar, Logo, Pressable, Text } from '..';
import { NotificationBell } from '../interest/NotificationBell';

// The header does not scroll, so very large text would leave no room for the listings.
const TEXT_GROWTH = 1.3;

export function HomeHeader({ filters }: { filters: SearchFilters }) {
    const styles = useStyles();
    const { browse } = useTexts();
    const navigation = useNavigation();
    const { top } = useSafeAreaInsets();
    const name = useUser()?.businessName ?? APP_NAME;
    const inUse = useActiveFilters(filters).length;
    const demo = useServerInfo().data?.demo;
    const { q } = filters;

    return (
        <BrandGradient style={[styles.header, { paddingTop: top + space.sm }]}>
            <LightStatusBar />
            <View style={styles.line}>
                <Logo size={size.touch - space.sm} />
                <View style={styles.grow}>
                    <Text variant="caption" color="onBrandMuted" maxFontSizeMultiplier={TEXT_GROWTH}>
                        {browse.greeting(new Date().getHours())}
                        {demo && <Text variant="caption" color="amber">{` · ${browse.demo}`}</Text>}
                    </Text>
                    <Text
                        role="heading"
                        variant="heading"
                        color="onBrand"
                        numberOfLines={1}
                        maxFontSizeMultiplier={TEXT_GROWTH}
                    >
                        {name}
                    </Text>
                </View>
                <NotificationBell />
            </View>
            <View style={styles.line}>
                <View style={styles.bar}>
                    <Pressable
                        aria-label={q && browse.search.current(q)}
                        onPress={() => navigation.navigate('Search')}
                        style={styles.field}
                    >
                        <Icon name="search-outline" color="brand" />
                        <Text
                            color={q ? 'text' : 'muted'}
                            numberOfLines={1}
                            maxFontSizeMultiplier={TEXT_GROWTH}
                            style={styles.grow}
                        >
                            {q ?? browse.search.placeholder}
                        </Text>
                    </Pressable>
                    {q ? (
                        <IconButton
                            icon="close-circle"
                            color="muted"
                            label={browse.search.clear}
                            onPress={() => changeSearch({ q: undefined })}
                        />
                    ) : null}
                </View>
                <IconButton
                    icon="options-outline"
                    color="onBrand"
                    fill="glass"
                    badge={inUse}
                    label={browse.filters.button(inUse)}
                    onPress={() => navigation.navigate('Filters')}
                />
            </View>
            <View style={styles.underline} />
        </BrandGradient>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    header: {
        gap: space.sm,
        paddingHorizontal: space.md,
        borderBottomLeftRadius: radius.xl,
        borderBottomRightRadius: radius.xl,
    },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    grow: { flex: 1 },
    bar: { flex: 1, flexDirection: 'row', borderRadius: radius.lg, backgroundColor: colors.surface },
    field: {
        flex: 1,
        minHeight: size.touch,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingLeft: space.smd,
        paddingRight: space.xs,
    },
    underline: {
        height: border.strong,
        marginTop: space.xxs,
        marginHorizontal: space.sm,
        borderRadius: radius.pill,
        backgroundColor: colors.gold,
    },
}));
