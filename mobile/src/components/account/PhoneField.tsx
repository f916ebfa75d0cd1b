import { useTexts } from '../../i18n';
import { TextField, type TextFieldProps } from '../kit';

/** It takes any paste; the domain reads the number out of it. */
export function PhoneField(props: TextFieldProps) {
    const { phonePlaceholder } = useTexts().auth;
    return <TextField prefix="+52" inputMode="tel" autoComplete="tel" placeholder={phonePlaceholder} {...props} />;
}
