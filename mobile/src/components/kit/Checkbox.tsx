import { StyleSheet } from 'react-native';
import { radius, size, space } from '../../constants/theme';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

export const CheckMark = ({ checked }: { checked: boolean }) => (
    <Icon name={checked ? 'checkbox' : 'square-outline'} color={checked ? 'brand' : 'muted'} />
);

interface CheckboxProps {
    label: string;
    /** Only screen readers get the label. */
    bare?: boolean;
    checked: boolean;
    onPress: () => void;
}

export function Checkbox({ label, bare, checked, onPress }: CheckboxProps) {
    return (
        <Pressable role="checkbox" aria-checked={checked} aria-label={label} onPress={onPress} style={styles.box}>
            <CheckMark checked={checked} />
            {!bare && (
                <Text variant="label" color="brand" style={styles.label}>
                    {label}
                </Text>
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    box: {
        minWidth: size.touch,
        minHeight: size.touch,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        paddingHorizontal: space.smd,
        borderRadius: radius.md,
    },
    label: { flexShrink: 1 },
});
