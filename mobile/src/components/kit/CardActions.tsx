import { View } from 'react-native';
import { border, size, space } from '../../constants/theme';
import { useLargeText } from '../../hooks/useTextScale';
import { makeStyles } from '../../hooks/useTheme';
import type { MenuAction } from './ActionSheet';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

export type CardAction = Pick<MenuAction, 'label' | 'icon' | 'onPress' | 'disabledReason'> & {
    /** For screen readers, when the label alone is ambiguous. */
    'aria-label'?: string;
};

interface CardActionsProps {
    /** False entries are skipped. */
    actions: (CardAction | false | null)[];
    /** Lower, with no icons, for the rows of a long list. */
    compact?: boolean;
}

/** A card's divided footer. With large text the actions go one under another. */
export function CardActions({ actions, compact }: CardActionsProps) {
    const styles = useStyles();
    // On a narrow phone, a label on two lines keeps the row lower than a second line of actions.
    const oneLine = !useLargeText() && compact;
    return (
        <View style={[styles.actions, oneLine && styles.oneLine]}>
            {actions
                .filter((action) => !!action)
                .map(({ label, icon, disabledReason, ...button }) => {
                    const ink = disabledReason ? 'muted' : 'brand';
                    return (
                        <Pressable
                            key={label}
                            disabled={Boolean(disabledReason)}
                            {...button}
                            style={[styles.action, compact && styles.compact, oneLine && styles.even]}
                        >
                            {!compact && <Icon name={icon} size="sm" color={ink} />}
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
    // The card clips the side rule of each line's first action.
    actions: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', marginLeft: -border.hairline },
    oneLine: { flexWrap: 'nowrap' },
    even: { flexBasis: 0 },
    action: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: size.touch,
        minHeight: size.control,
        maxWidth: '100%',
        alignItems: 'center',
        gap: space.xxs,
        paddingHorizontal: space.xs,
        paddingVertical: space.sm,
        borderTopWidth: border.hairline,
        borderLeftWidth: border.hairline,
        borderColor: colors.hairline,
    },
    compact: { minHeight: size.touch, justifyContent: 'center', gap: 0, paddingVertical: space.xs },
}));
