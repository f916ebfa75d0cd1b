import { APP_NAME } from '@mercado-textil/domain/brand';
import { useSyncExternalStore } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandGradient, Icon, Logo, Pressable, Text } from '../components/kit';
import { border, radius, size, space } from '../constants/theme';
import { useLayout } from '../hooks/useLayout';
import { makeStyles } from '../hooks/useTheme';
import { useTexts } from '../i18n';
import { goToTab, navigationRef } from '../services/navigation/navigationRef';
import { ALL_SCREENS } from './registry';
import { TABS, openWizard, tabBarRef } from './tabs';

// Publicar is a filled button, which among the others would look like the one selected.
const ITEMS = [...TABS.filter(({ name }) => name === 'Publish'), ...TABS.filter(({ name }) => name !== 'Publish')];

const onNavigation = (changed: () => void) => navigationRef.addListener('state', changed);
const currentScreen = () => (navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined);

/** The tab that the screen in front was opened from. */
function currentTab() {
    const tabs = navigationRef.isReady() ? navigationRef.getRootState()?.routes[0]?.state : undefined;
    return tabs?.routes[tabs.index ?? 0];
}

/** On a wide window it replaces the tab bar, and stays beside the screens that open over the tabs. */
export function SideNavigation() {
    const styles = useStyles();
    const { tabs } = useTexts().common;
    const { wide, desktop, sideWidth } = useLayout();
    const { top } = useSafeAreaInsets();
    const screen = useSyncExternalStore(onNavigation, currentScreen);
    if (!wide || (screen && ALL_SCREENS[screen]?.fullWindow)) return null;
    const selected = screen === 'Post' ? 'Publish' : (currentTab()?.name ?? 'Home');

    function open(name: (typeof TABS)[number]['name']) {
        if (TABS.some((tab) => tab.name === screen)) tabBarRef.current?.open(name);
        else if (name !== 'Publish') goToTab(name);
        else if (screen !== 'Post') openWizard();
    }

    return (
        <View role="navigation" style={[styles.side, { width: sideWidth, paddingTop: top }]}>
            <ScrollView contentContainerStyle={styles.content}>
                <View style={[styles.brand, !desktop && styles.centered]}>
                    <Logo size={size.touch - space.sm} />
                    {desktop && (
                        <Text variant="bodyStrong" color="brand" style={styles.label}>
                            {APP_NAME}
                        </Text>
                    )}
                </View>
                <View role="tablist" style={styles.tabs}>
                    {ITEMS.map(({ name, icon, activeIcon }) => {
                        const active = name === selected;
                        const isPublish = name === 'Publish';
                        const ink = isPublish ? 'onBrand' : active ? 'brand' : 'secondary';
                        return (
                            <Pressable
                                key={name}
                                role="tab"
                                aria-selected={active}
                                aria-label={tabs[name]}
                                onPress={() => open(name)}
                                style={[
                                    styles.tab,
                                    !desktop && styles.stacked,
                                    active && styles.active,
                                    isPublish && styles.publish,
                                ]}
                            >
                                {isPublish && <BrandGradient style={styles.gradient} />}
                                <View>
                                    <Icon name={active ? activeIcon : icon} color={ink} />
                                </View>
                                <Text
                                    variant={desktop ? 'bodyStrong' : 'captionStrong'}
                                    color={ink}
                                    numberOfLines={1}
                                    adjustsFontSizeToFit={!desktop}
                                >
                                    {tabs[name]}
                                </Text>
                            </Pressable>
                        );
                    })}
                </View>
            </ScrollView>
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    side: { borderRightWidth: border.hairline, borderColor: colors.hairline, backgroundColor: colors.surface },
    content: { gap: space.md, padding: space.sm },
    brand: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.xs },
    centered: { justifyContent: 'center' },
    label: { flexShrink: 1 },
    tabs: { gap: space.xs },
    tab: {
        minHeight: size.control,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.smd,
        paddingHorizontal: space.smd,
        borderRadius: radius.lg,
    },
    stacked: { flexDirection: 'column', gap: space.xs, paddingHorizontal: 0, paddingVertical: space.smd },
    active: { backgroundColor: colors.brandTint },
    publish: { marginBottom: space.smd, backgroundColor: colors.brandFill },
    gradient: { position: 'absolute', inset: 0, borderRadius: radius.lg },
}));
