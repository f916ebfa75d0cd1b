import { type Choice, Chip, ChipRow, Field } from '../kit';

interface ChoiceChipsProps<Value> {
    label: string;
    options: readonly Choice<Value>[];
    value: unknown;
    /** Tapping the chosen one gives undefined. */
    onChange: (value: Value | undefined) => void;
}

/** One choice, or none. */
export function ChoiceChips<Value extends string>({ label, options, value, onChange }: ChoiceChipsProps<Value>) {
    return (
        <Field label={label}>
            <ChipRow>
                {options.map((option) => (
                    <Chip
                        key={option.value}
                        label={option.label}
                        selected={option.value === value}
                        onPress={() => onChange(option.value === value ? undefined : option.value)}
                    />
                ))}
            </ChipRow>
        </Field>
    );
}
