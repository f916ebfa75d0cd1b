import type { FieldErrors, Language } from '@mercado-textil/domain';
import { validate } from '@mercado-textil/domain/api/validate';
import { useMemo, useRef, useState } from 'react';
import type { z } from 'zod';
import { useLanguage } from '../i18n';
import { ApiError, errorMessage } from '../services/ApiError';
import { haptics } from '../services/haptics';

export type Checked<Valid> = { value: Valid } | { fields: FieldErrors };

type TextKeys<Values> = { [Key in keyof Values]-?: Values[Key] extends string ? Key : never }[keyof Values] & string;

/**
 * A form over one of the domain's schemas. What was typed stays after any failure. A problem, ours or the server's,
 * goes to its field in `errors`, or to `problem` when it names none of this form's fields. In a `live` form, the fields
 * that have not been touched follow `initial` as it changes.
 */
export const useForm = <Schema extends z.ZodType, Values extends object>(
    schema: Schema,
    initial: Values,
    options?: { live?: boolean },
) => useCheckedForm((values, language) => validate(schema, values, language), initial, options);

/** The same with a plain function for a schema, for a form in the first download, which has no zod. */
export function useCheckedForm<Values extends object, Valid>(
    check: (values: Values, language: Language) => Checked<Valid>,
    initial: Values,
    { live = false } = {},
) {
    const language = useLanguage();
    const [first] = useState(initial);
    const [touched, setTouched] = useState<Partial<Values>>({});
    const base = live ? initial : first;
    const values = useMemo((): Values => ({ ...base, ...touched }), [base, touched]);
    const [errors, setErrors] = useState<FieldErrors>({});
    const [problem, setProblem] = useState<string>();
    const [busy, setBusy] = useState(false);
    // A ref, since state updates too late to stop a double tap.
    const sending = useRef(false);

    function set<Name extends keyof Values & string>(name: Name, value: Values[Name]) {
        setTouched((before) => ({ ...before, [name]: value }));
        setErrors(({ [name]: _cleared, ...others }) => others);
        setProblem(undefined);
    }

    function fail(fields: FieldErrors, message?: string) {
        const hasField = Object.keys(fields).some((name) => name.replace(/\..*/, '') in values);
        setErrors(fields);
        setProblem(hasField ? undefined : (Object.values(fields)[0] ?? message));
        haptics.error();
    }

    /** Validates, then runs `save` with the schema's output. Returns whether it all went well. */
    async function submit(save: (valid: Valid) => unknown): Promise<boolean> {
        if (sending.current) return false;
        const checked = check(values, language);
        if ('fields' in checked) {
            fail(checked.fields);
            return false;
        }
        sending.current = true;
        setBusy(true);
        setErrors({});
        setProblem(undefined);
        try {
            await save(checked.value);
            return true;
        } catch (error) {
            fail(error instanceof ApiError ? error.fields : {}, errorMessage(error));
            return false;
        } finally {
            sending.current = false;
            setBusy(false);
        }
    }

    /** Forgets what was typed. */
    function reset() {
        setTouched({});
        setErrors({});
        setProblem(undefined);
    }

    /** The props of a `TextField`. */
    const field = (name: TextKeys<Values>) => ({
        value: values[name] as string,
        onChangeText: (text: string) => set(name, text as Values[typeof name]),
        error: errors[name],
    });

    return { values, touched, errors, problem, busy, set, field, submit, reset };
}
