import type { SearchFilters } from '@mercado-textil/domain';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { border, radius, size, space } from '../../constants/theme';
import { useActiveFilters } from '../../hooks/browse/useActiveFilters';
import { Column, useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { changeSearch, endSearch } from '../../stores/search';
import { isNarrowed } from '../../utils/searchFilters';
import { NotificationBell } from '../interest/NotificationBell';
import { BrandGradient, Icon, IconButton, LightStatusBar, Pressable, Text } from '../kit';
import { GREETING_HEIGHT, Greeting, GreetingWords, HEADER_LINE } from './Greeting';

interface HomeHeaderProps {
    filters: SearchFilters;
    /** How much of the greeting has scrolled away. With it, the header covers the list's first `GREETING_HEIGHT`. */
    greetingHidden?: Animated.Value;
}

/**
 * Only the search bar stays in view. The greeting belongs to the front page, and scrolls away with it. A wide window has
 * room for both on one line.
 */
export function HomeHeader({ filters, greetingHidden }: HomeHeaderProps) {
    const styles = useStyles();
    const { browse } = useTexts();
    const navigation = useNavigation();
    const { top } = useSafeAreaInsets();
    const { wide } = useLayout();
    const { gutter } = useContext(Column);
    const inUse = useActiveFilters(filters).length;
    const { q } = filters;
    const narrowed = isNarrowed(filters);
    const slide = (from: number, to: number) =>
        greetingHidden?.interpolate({ inputRange: [0, GREETING_HEIGHT], outputRange: [from, to] }) ?? from;
    const sliding = greetingHidden &&
        !narrowed && [styles.covering, { transform: [{ translateY: slide(0, -GREETING_HEIGHT) }] }];

    return (
        <Animated.View style={sliding}>
            <BrandGradient
                style={[
                    styles.header,
                    wide && styles.square,
                    { paddingTop: top + space.sm, paddingHorizontal: gutter + space.md },
                ]}
            >
                <LightStatusBar />
                {!narrowed && !wide && (
                    <Animated.View style={{ opacity: slide(1, 0) }}>
                        <Greeting />
                    </Animated.View>
                )}
                <View style={styles.line}>
                    {wide && (
                        <View style={styles.greeting}>
                            <GreetingWords />
                        </View>
                    )}
                    <View style={styles.bar}>
                        {narrowed ? (
                            <IconButton icon="arrow-back" color="brand" label={browse.search.end} onPress={endSearch} />
                        ) : null}
                        <Pressable
                            aria-label={q && browse.search.current(q)}
                            onPress={() => navigation.navigate('Search')}
                            style={[styles.field, !narrowed && styles.emptyField]}
                        >
                            {narrowed ? null : <Icon name="search-outline" color="brand" />}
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
                    {wide && <NotificationBell />}
                </View>
                <View style={styles.underline} />
            </BrandGradient>
        </Animated.View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    covering: { zIndex: 1, marginBottom: -GREETING_HEIGHT },
    header: {
        borderBottomLeftRadius: radius.xl,
        borderBottomRightRadius: radius.xl,
    },
    square: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
    // It ends where the filter rail does.
    greeting: { width: size.rail - space.sm, flexDirection: 'row' },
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
        marginTop: space.sm,
        marginHorizontal: space.sm,
        borderRadius: radius.pill,
        backgroundColor: colors.gold,
    },
}));
