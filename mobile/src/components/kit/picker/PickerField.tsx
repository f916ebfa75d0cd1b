import { useState } from 'react';
import { useTexts } from '../../../i18n';
import { Field, type FieldProps } from '../Field';
import { Sheet } from '../sheet/Sheet';
import { OptionList, type OptionSource, isSearchable } from './OptionList';
import { PickerButton } from './PickerButton';

interface SharedProps<Value> extends FieldProps, OptionSource<Value> {
    placeholder?: string;
    disabled?: boolean;
}

interface PickerProps<Value> extends SharedProps<Value> {
    chosen: readonly Value[];
    multiple?: boolean;
    onPick: (value: Value) => void;
}

function Picker<Value extends string>({
    options,
    search,
    searchLabel,
    footnote,
    chosen,
    multiple,
    onPick,
    placeholder,
    disabled,
    ...field
}: PickerProps<Value>) {
    const { common } = useTexts();
    const [open, setOpen] = useState(false);
    const answers = options.filter(({ value }) => chosen.includes(value)).map(({ label }) => label);

    function pick(value: Value) {
        onPick(value);
        if (!multiple) setOpen(false);
    }

    return (
        <Field {...field}>
            <PickerButton
                field={field}
                answer={answers.join(', ')}
                placeholder={placeholder ?? common.choose}
                disabled={disabled}
                onPress={() => setOpen(true)}
            />
            <Sheet
                visible={open}
                title={field.label}
                closeLabel={multiple ? common.done : undefined}
                onClose={() => setOpen(false)}
                tall={isSearchable({ options, search })}
                flush
            >
                <OptionList
                    {...{ options, search, searchLabel, footnote, chosen, multiple }}
                    label={field.label}
                    onPick={pick}
                />
            </Sheet>
        </Field>
    );
}

export interface PickerFieldProps<Value> extends SharedProps<Value> {
    value: Value | null | undefined;
    onChange: (value: Value) => void;
}

/** A field that opens a sheet of options. */
export function PickerField<Value extends string>({ value, onChange, ...field }: PickerFieldProps<Value>) {
    return <Picker {...field} chosen={value ? [value] : []} onPick={onChange} />;
}

export interface MultiPickerFieldProps<Value> extends SharedProps<Value> {
    value: readonly Value[];
    onChange: (values: Value[]) => void;
}

/** Each tick applies at once, so closing the sheet in any way keeps it. */
export function MultiPickerField<Value extends string>({ value, onChange, ...field }: MultiPickerFieldProps<Value>) {
    const toggle = (picked: Value) =>
        onChange(value.includes(picked) ? value.filter((other) => other !== picked) : [...value, picked]);
    return <Picker {...field} multiple chosen={value} onPick={toggle} />;
}
