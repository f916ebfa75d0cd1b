import { Children, Fragment, type ReactNode, isValidElement } from 'react';
import { View } from 'react-native';
import { border, radius, size, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { Card } from './Card';
import { Icon, IconDisc, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

export interface RowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'testID'> {
    label: string;
    hint?: string;
    icon?: IconName;
    /** In place of the icon, as an `Avatar`. */
    leading?: ReactNode;
    /** A short current value at the end. */
    value?: string;
    /** In place of the chevron; null for nothing. It may be a button only if the row has no `onPress`. */
    trailing?: ReactNode;
    danger?: boolean;
    onPress?: () => void;
}

export function Row({ label, hint, icon, leading, value, trailing, danger, onPress, ...props }: RowProps) {
    const styles = useStyles();
    const content = (
        <>
            {leading ??
                (icon && (
                    <IconDisc name={icon} size="sm" tone={props.disabled ? 'neutral' : danger ? 'danger' : 'brand'} />
                ))}
            <View style={styles.words}>
                <Text color={props.disabled ? 'muted' : danger ? 'danger' : 'text'}>{label}</Text>
                {hint ? (
                    <Text variant="small" color="muted">
                        {hint}
                    </Text>
                ) : null}
            </View>
            {value ? (
                <Text variant="small" color="muted" style={styles.value}>
                    {value}
                </Text>
            ) : null}
            {trailing === undefined ? onPress && <Icon name="chevron-forward" size="sm" color="muted" /> : trailing}
        </>
    );
    return onPress ? (
        <Pressable {...props} onPress={onPress} style={styles.row}>
            {content}
        </Pressable>
    ) : (
        <View testID={props.testID} style={styles.row}>
            {content}
        </View>
    );
}

interface SwitchRowProps extends Pick<RowProps, 'label' | 'hint' | 'icon' | 'disabled'> {
    value: boolean;
    onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that a thumb cannot miss it. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
    const styles = useStyles();
    const track = (
        <View style={[styles.track, value && styles.trackOn]}>
            <View style={styles.thumb} />
        </View>
    );
    return <Row {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={track} />;
}

export function Divider() {
    return <View style={useStyles().divider} />;
}

/** Rows in one card, ruled, under an optional caption. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
    const styles = useStyles();
    return (
        <View style={styles.group}>
            {title ? (
                <Text role="heading" variant="label" color="muted" style={styles.caption}>
                    {title}
                </Text>
            ) : null}
            <Card flush>
                {Children.toArray(children)
                    .filter(isValidElement)
                    .map((row, index) => (
                        <Fragment key={row.key}>
                            {index > 0 && <Divider />}
                            {row}
                        </Fragment>
                    ))}
            </Card>
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    row: {
        minHeight: size.touch + space.sm,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.smd,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
    },
    words: { flex: 1 },
    value: { maxWidth: '40%', textAlign: 'right' },
    track: { width: size.touch, padding: space.xxs, borderRadius: radius.pill, backgroundColor: colors.inputBorder },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
    thumb: { width: space.lg, height: space.lg, borderRadius: radius.pill, backgroundColor: colors.surface },
    divider: { height: border.hairline, backgroundColor: colors.hairline },
    group: { gap: space.sm },
    caption: { paddingHorizontal: space.sm },
}));
