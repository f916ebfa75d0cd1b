import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, type Ref, useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED_TEXT_SCALE_MAX, border, size, space } from '../../constants/theme';
import { useGoBack } from '../../hooks/useGoBack';
import { Column, useCenteredColumn, useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { IconButton } from './IconButton';
import { KEYBOARD_SCROLLABLE } from './keyboardScrollable';
import { MessageSlot } from './Messages';
import { TapShield } from './TapShield';
import { Text } from './Text';

const useInsideTab = () => useContext(BottomTabBarHeightContext) !== undefined;

interface HeaderProps {
    title?: string;
    /** A cross suits what opened from below. A tab has neither. */
    back?: 'arrow' | 'close' | 'none';
    /** In place of going back. */
    onBack?: () => void;
    /** Buttons at the end of the header. */
    actions?: ReactNode;
    /** In place of the title, as a `SearchField`. */
    headerContent?: ReactNode;
}

function Header({ title, back = 'arrow', onBack, actions, headerContent }: HeaderProps) {
    const styles = useStyles();
    const { common } = useTexts();
    const { top } = useSafeAreaInsets();
    const insideTab = useInsideTab();
    const hasBack = !insideTab && back !== 'none';
    const goBack = useGoBack();
    const { gutter } = useContext(Column);

    return (
        <View
            style={[
                styles.header,
                insideTab && styles.wrapping,
                { paddingTop: top + space.xs, paddingHorizontal: gutter + space.xs },
            ]}
        >
            {hasBack && (
                <IconButton
                    icon={back === 'close' ? 'close' : 'arrow-back'}
                    label={back === 'close' ? common.close : common.back}
                    onPress={onBack ?? goBack}
                />
            )}
            <View style={[styles.title, insideTab ? styles.wholeTitle : styles.fill, !hasBack && styles.titleAlone]}>
                {headerContent ??
                    (title ? (
                        <Text
                            role="heading"
                            variant={insideTab ? 'title' : 'heading'}
                            numberOfLines={2}
                            maxFontSizeMultiplier={FIXED_TEXT_SCALE_MAX}
                        >
                            {title}
                        </Text>
                    ) : null)}
            </View>
            {actions}
        </View>
    );
}

interface ScreenProps extends HeaderProps {
    /** In place of the whole header, top inset included; null for none. */
    header?: ReactNode;
    /** False for content that scrolls by itself, as a `PagedList`. It then has no padding. */
    scroll?: boolean;
    /** False for scrolling content that reaches the edges. */
    padded?: boolean;
    /** On a wide window, it takes the room for a grid, a table or two columns, rather than one readable column. */
    wide?: boolean;
    /** Fixed at the bottom, above the keyboard. */
    footer?: ReactNode;
    scrollRef?: Ref<ScrollView>;
    children?: ReactNode;
}

export function Screen({
    header,
    scroll = true,
    padded = true,
    wide,
    footer,
    scrollRef,
    children,
    ...headerProps
}: ScreenProps) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    // The tab bar takes the bottom inset, but a wide window has none.
    const hasTabBar = !useLayout().wide;
    const bottom = useInsideTab() && hasTabBar ? 0 : insets.bottom;
    const column = useCenteredColumn(wide);
    const { gutter } = column;

    return (
        <Column value={column}>
            <View style={[styles.screen, !footer && { paddingBottom: bottom }]}>
                {header === undefined ? <Header {...headerProps} /> : header}
                {scroll ? (
                    <ScrollView
                        ref={scrollRef}
                        {...KEYBOARD_SCROLLABLE}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[styles.content, padded && styles.padded, { marginHorizontal: gutter }]}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View style={[styles.fill, { paddingHorizontal: gutter }]}>{children}</View>
                )}
                <MessageSlot />
                {footer ? (
                    <View
                        style={[
                            styles.footer,
                            { paddingBottom: bottom + space.smd, paddingHorizontal: gutter + space.md },
                        ]}
                    >
                        {footer}
                        <TapShield zone="bottom" />
                    </View>
                ) : null}
            </View>
        </Column>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.page },
    fill: { flex: 1 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        padding: space.xs,
        borderBottomWidth: border.hairline,
        borderColor: colors.hairline,
        backgroundColor: colors.surface,
    },
    // With large text, a tab's actions go under its title.
    wrapping: { flexWrap: 'wrap' },
    wholeTitle: { flexGrow: 1, flexShrink: 1 },
    title: { minHeight: size.touch, justifyContent: 'center', paddingLeft: space.xs, paddingRight: space.smd },
    titleAlone: { paddingLeft: space.smd, paddingRight: 0 },
    content: { flexGrow: 1 },
    padded: { gap: space.md, padding: space.md, paddingBottom: space.lg },
    footer: {
        gap: space.sm,
        paddingTop: space.smd,
        borderTopWidth: border.hairline,
        borderColor: colors.hairline,
        backgroundColor: colors.surface,
    },
}));
