import { type ReactNode, useState } from 'react';
import { useTexts } from '../../i18n';
import { Field, type FieldProps, useFieldStyles } from '../Field';
import { Icon } from '../Icon';
import { Pressable } from '../Pressable';
import { Sheet } from '../sheet/Sheet';
import { Text } from '../Text';
import { OptionList, type OptionSource, isSearchable } from './OptionList';

interface TriggerProps extends FieldProps {
    placeholder?: string;
    disabled?: boolean;
}

function Trigger({
    answer,
    placeholder,
    disabled,
    onPress,
    children,
    ...field
}: TriggerProps & { answer?: string; onPress: () => void; children: ReactNode }) {
    const styles = useFieldStyles();
    const { common } = useTexts();
    const shown = answer || (placeholder ?? common.choose);
    return (
        <Field {...field}>
            <Pressable
                aria-label={`${field.label}: ${shown}`}
                disabled={disabled}
                onPress={onPress}
                style={[styles.box, !!field.error && styles.invalid]}
            >
                <Text color={answer && !disabled ? 'text' : 'muted'} style={styles.answer}>
                    {shown}
                </Text>
                <Icon name="chevron-down" size="sm" color="muted" />
            </Pressable>
            {children}
        </Field>
    );
}

export interface PickerFieldProps<Value> extends TriggerProps, OptionSource<Value> {
    value: Value | null | undefined;
    onChange: (value: Value) => void;
}

/** A field that opens a sheet of options. */
export function PickerField<Value extends string>({
    options,
    search,
    value,
    onChange,
    ...field
}: PickerFieldProps<Value>) {
    const [open, setOpen] = useState(false);
    const pick = (picked: Value) => {
        onChange(picked);
        setOpen(false);
    };
    return (
        <Trigger
            {...field}
            answer={options.find((option) => option.value === value)?.label}
            onPress={() => setOpen(true)}
        >
            <Sheet
                visible={open}
                title={field.label}
                onClose={() => setOpen(false)}
                tall={isSearchable({ options, search })}
                flush
            >
                <OptionList
                    label={field.label}
                    options={options}
                    search={search}
                    chosen={value ? [value] : []}
                    onPick={pick}
                />
            </Sheet>
        </Trigger>
    );
}

export interface MultiPickerFieldProps<Value> extends TriggerProps, OptionSource<Value> {
    value: readonly Value[];
    onChange: (values: Value[]) => void;
}

/** Each tick applies at once, so closing the sheet in any way keeps it. */
export function MultiPickerField<Value extends string>({
    options,
    search,
    value,
    onChange,
    ...field
}: MultiPickerFieldProps<Value>) {
    const { common } = useTexts();
    const [open, setOpen] = useState(false);
    const toggle = (picked: Value) =>
        onChange(value.includes(picked) ? value.filter((other) => other !== picked) : [...value, picked]);
    const names = options.filter((option) => value.includes(option.value)).map((option) => option.label);
    return (
        <Trigger {...field} answer={names.join(', ')} onPress={() => setOpen(true)}>
            <Sheet
                visible={open}
                title={field.label}
                closeLabel={common.done}
                onClose={() => setOpen(false)}
                tall={isSearchable({ options, search })}
                flush
            >
                <OptionList
                    label={field.label}
                    options={options}
                    search={search}
                    chosen={value}
                    multiple
                    onPick={toggle}
                />
            </Sheet>
        </Trigger>
    );
}
