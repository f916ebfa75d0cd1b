import { View } from 'react-native';
import { border, size, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { Icon, type MenuAction, Pressable, Text } from '..';

export type RowAction = Pick<MenuAction, 'label' | 'icon' | 'onPress' | 'disabledReason'>;

/** A card's divided footer. With large text the actions go one under another. */
export function RowActions({ actions }: { actions: RowAction[] }) {
    const styles = useStyles();
    return (
        <View style={styles.actions}>
            {actions.map(({ label, icon, onPress, disabledReason }) => {
                const ink = disabledReason ? 'muted' : 'brand';
                return (
                    <Pressable key={label} disabled={Boolean(disabledReason)} onPress={onPress} style={styles.action}>
                        <Icon name={icon} size="sm" color={ink} />
                        <Text variant="captionStrong" color={ink} center>
                            {label}
                        </Text>
                        {disabledReason ? (
                            <Text variant="caption" color="muted" center>
                                {disabledReason}
                            </Text>
                        ) : null}
                    </Pressable>
                );
            })}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    // The card clips the rule of each line's first action.
    actions: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -border.hairline },
    action: {
        flexGrow: 1,
        minWidth: size.touch,
        minHeight: size.control,
        maxWidth: '100%',
        alignItems: 'center',
        gap: space.xxs,
        paddingHorizontal: space.xs,
        paddingVertical: space.sm,
        borderLeftWidth: border.hairline,
        borderColor: colors.hairline,
    },
}));
