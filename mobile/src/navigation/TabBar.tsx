import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { BrandGradient, Icon, Pressable, Text } from '../components/kit';
import { TapShield } from '../components/kit/TapShield';
import { border, radius, size, space } from '../constants/theme';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { useLayout } from '../hooks/useLayout';
import { makeStyles } from '../hooks/useTheme';
import { useTexts } from '../i18n';
import { TABS, openWizard, tabBarRef } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    const styles = useStyles();
    const { tabs } = useTexts().common;
    const { wide } = useLayout();
    useImperativeHandle(tabBarRef, () => ({ open }));
    if (useKeyboardShown() || wide) return null;

    function open(name: string) {
        const route = state.routes.find((tab) => tab.name === name);
        if (!route) return openWizard();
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
