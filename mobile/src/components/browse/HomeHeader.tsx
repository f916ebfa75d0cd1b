import type { SearchFilters } from '@mercado-textil/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { border, radius, size, space } from '../../constants/theme';
import { useActiveFilters } from '../../hooks/browse/useActiveFilters';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { changeSearch, endSearch } from '../../stores/search';
import { BrandGradient, Icon, IconButton, LightStatusBar, Pressable, Text } from '../kit';
import { Greeting, HEADER_LINE } from './Greeting';

/** While there are words to search for, the greeting gives its room to the results. */
export function HomeHeader({ filters }: { filters: SearchFilters }) {
    const styles = useStyles();
    const { browse } = useTexts();
    const navigation = useNavigation();
    const { top } = useSafeAreaInsets();
    const inUse = useActiveFilters(filters).length;
    const { q } = filters;

    return (
        <BrandGradient style={[styles.header, { paddingTop: top + space.sm }]}>
            <LightStatusBar />
            {q ? null : <Greeting />}
            <View style={styles.line}>
                <View style={styles.bar}>
                    {q ? (
                        <IconButton icon="arrow-back" color="brand" label={browse.search.end} onPress={endSearch} />
                    ) : null}
                    <Pressable
                        aria-label={q && browse.search.current(q)}
                        onPress={() => navigation.navigate('Search')}
                        style={[styles.field, !q && styles.emptyField]}
                    >
                        {q ? null : <Icon name="search-outline" color="brand" />}
                        <Text {...HEADER_LINE} color={q ? 'text' : 'muted'} style={styles.grow}>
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
    },
    emptyField: { paddingLeft: space.smd, paddingRight: space.xs },
    underline: {
        height: border.strong,
        marginTop: space.xxs,
        marginHorizontal: space.sm,
        borderRadius: radius.pill,
        backgroundColor: colors.gold,
    },
}));
