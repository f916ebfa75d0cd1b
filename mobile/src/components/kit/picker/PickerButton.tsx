import type { ReactNode } from 'react';
import { type FieldProps, useFieldStyles } from '../Field';
import { Icon } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

interface PickerButtonProps {
    field: FieldProps;
    /** Empty until something is chosen. */
    answer: string;
    placeholder: string;
    leading?: ReactNode;
    disabled?: boolean;
    onPress: () => void;
}

/** The box of a field whose answer is chosen in a sheet. */
export function PickerButton({ field, answer, placeholder, leading, ...button }: PickerButtonProps) {
    const styles = useFieldStyles();
    const shown = answer || placeholder;
    return (
        <Pressable
            {...button}
            aria-label={`${field.label}: ${shown}`}
            style={[styles.box, !!field.error && styles.invalid]}
        >
            {leading}
            <Text color={answer && !button.disabled ? 'text' : 'muted'} style={styles.answer}>
                {shown}
            </Text>
            <Icon name="chevron-down" size="sm" color="muted" />
        </Pressable>
    );
}
