import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { BrandGradient, Icon, type IconName, Pressable, Text } from '../components';
import { border, radius, size, space } from '../constants/theme';
import { makeStyles } from '../hooks/useTheme';
import { useTexts } from '../i18n';
import { navigationRef } from './navigationRef';
import { requireAccount } from './signInFlow';

const TABS = [
    { name: 'Home', icon: 'home-outline', activeIcon: 'home' },
    { name: 'Favorites', icon: 'heart-outline', activeIcon: 'heart' },
    { name: 'Publish', icon: 'add', activeIcon: 'add' },
    { name: 'MyListings', icon: 'pricetags-outline', activeIcon: 'pricetags' },
    { name: 'Account', icon: 'person-outline', activeIcon: 'person' },
] as const satisfies { name: string; icon: IconName; activeIcon: IconName }[];

// Five labels share one line, so they grow only as far as they still fit.
const LABEL_SCALE_MAX = 1.15;

function useKeyboardShown() {
    const [shown, setShown] = useState(false);
    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener('keyboardDidShow', () => setShown(true)),
            Keyboard.addListener('keyboardDidHide', () => setShown(false)),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, []);
    return shown;
}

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
            {TABS.map(({ name, icon, activeIcon }) => {
                const active = state.routes[state.index]?.name === name;
                const ink = active ? 'brand' : 'muted';
                return (
                    <Pressable
                        key={name}
                        role="tab"
                        aria-selected={active}
                        aria-label={tabs[name]}
                        onPress={() => open(name)}
                        style={styles.tab}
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
                        <Text variant="captionStrong" color={ink} maxFontSizeMultiplier={LABEL_SCALE_MAX}>
                            {tabs[name]}
                        </Text>
                    </Pressable>
                );
            })}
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
        flexGrow: 1,
        minWidth: size.touch + space.sm,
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
