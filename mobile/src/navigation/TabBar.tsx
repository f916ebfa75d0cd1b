import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { BrandGradient, Icon, type IconName, Pressable, Text } from '../components/kit';
import { TapShield } from '../components/kit/TapShield';
import { border, radius, size, space } from '../constants/theme';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { makeStyles } from '../hooks/useTheme';
import { useTexts } from '../i18n';
import { navigationRef } from '../services/navigation/navigationRef';
import { requireAccount } from '../services/navigation/signInFlow';

// The shares make room for the longest label and keep Publicar in the middle.
const TABS = [
    { name: 'Home', icon: 'home-outline', activeIcon: 'home', share: 0.77 },
    { name: 'Favorites', icon: 'heart-outline', activeIcon: 'heart', share: 1.27 },
    { name: 'Publish', icon: 'add', activeIcon: 'add', share: 0.87 },
    { name: 'MyListings', icon: 'pricetags-outline', activeIcon: 'pricetags', share: 1.27 },
    { name: 'Account', icon: 'person-outline', activeIcon: 'person', share: 0.77 },
] as const satisfies { name: string; icon: IconName; activeIcon: IconName; share: number }[];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    const styles = useStyles();
    const { tabs } = useTexts().common;
    if (useKeyboardShown()) return null;

    function open(name: string) {
        const route = state.routes.find((tab) => tab.name === name);
        // Publicar is not a place: it opens the wizard over the current tab.
        if (!route) return requireAccount(() => navigationRef.navigate('Post'));
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(name);
    }

    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
            {TABS.map(({ name, icon, activeIcon, share }) => {
                const active = state.routes[state.index]?.name === name;
                const ink = active ? 'brand' : 'muted';
                return (
                    <Pressable
                        key={name}
                        role="tab"
                        aria-selected={active}
                        aria-label={tabs[name]}
                        onPress={() => open(name)}
                        style={[styles.tab, { flex: share }]}
                    >
                        {name === 'Publish' ? (
                            <BrandGradient style={[styles.mark, styles.publish]}>
                                <Icon name={icon} color="onBrand" />
                            </BrandGradient>
                        ) : (
                            <View style={[styles.mark, active && styles.activeMark]}>
                                <Icon name={active ? activeIcon : icon} color={ink} />
                            </View>
                        )}
                        <Text variant="captionStrong" color={ink} numberOfLines={1} adjustsFontSizeToFit>
                            {tabs[name]}
                        </Text>
                    </Pressable>
                );
            })}
            <TapShield zone="bottom" />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    bar: {
        flexDirection: 'row',
        borderTopWidth: border.hairline,
        borderColor: colors.hairline,
        backgroundColor: colors.surface,
    },
    tab: {
        alignItems: 'center',
        gap: space.xxs,
        paddingVertical: space.xs + space.xxs,
    },
    mark: {
        width: size.touch,
        height: space.xl,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
    },
    activeMark: { backgroundColor: colors.brandTint },
    publish: { borderWidth: border.hairline, borderColor: colors.gold },
}));
