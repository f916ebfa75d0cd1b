import { StyleSheet, View } from 'react-native';
import { type ColorName, iconSize, radius, size, space } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

const BADGE_MAX = 99;

interface IconButtonProps extends Omit<PressableProps, 'children'> {
    icon: IconName;
    /** What screen readers say. A badge's count is added if it is missing. */
    label: string;
    color?: ColorName;
    /** The disc behind the icon. */
    fill?: ColorName;
    badge?: number;
}

export function IconButton({
    icon,
    label,
    color = 'text',
    fill = 'clear',
    badge = 0,
    style,
    ...props
}: IconButtonProps) {
    const { colors } = useTheme();
    const count = badge > BADGE_MAX ? `${BADGE_MAX}+` : String(badge);
    const spoken = badge > 0 && !label.includes(count) ? `${label}, ${count}` : label;
    return (
        <Pressable {...props} aria-label={spoken} style={[styles.button, { backgroundColor: colors[fill] }, style]}>
            <Icon name={icon} color={props.disabled ? 'muted' : color} />
            {badge > 0 && (
                <View style={[styles.badge, { backgroundColor: colors.gold }]}>
                    <Text variant="captionStrong" color="onGold" center maxFontSizeMultiplier={1.2}>
                        {count}
                    </Text>
                </View>
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: size.touch,
        height: size.touch,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
    },
    badge: {
        position: 'absolute',
        top: 0,
        right: 0,
        minWidth: iconSize.sm,
        minHeight: iconSize.sm,
        justifyContent: 'center',
        paddingHorizontal: space.xs,
        borderRadius: radius.pill,
    },
});
