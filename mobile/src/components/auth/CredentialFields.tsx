import { PASSWORD_LENGTH } from '@mercado-textil/domain/api/auth.api';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useTexts } from '../../i18n';
import { IconButton, TextField, type TextFieldProps } from '../kit';

interface CredentialFieldsProps {
    field: (name: 'email' | 'password') => Pick<TextFieldProps, 'value' | 'onChangeText' | 'error'>;
    /** The password is being chosen, not recalled. */
    isNew?: boolean;
    onSubmit: () => void;
}

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export function CredentialFields({ field, isNew, onSubmit }: CredentialFieldsProps) {
    const { email, reset } = useTexts().auth;
    const [shown, setShown] = useState(false);
    const password = useRef<TextInput>(null);
    return (
        <>
            <TextField
                {...AS_TYPED}
                {...field('email')}
                label={email.address}
                inputMode="email"
                autoComplete="email"
                enterKeyHint="next"
                onSubmitEditing={() => password.current?.focus()}
            />
            <TextField
                {...AS_TYPED}
                {...field('password')}
                ref={password}
                label={isNew ? reset.password : email.password}
                hint={email.passwordHint(PASSWORD_LENGTH.min)}
                secureTextEntry={!shown}
                autoComplete={isNew ? 'new-password' : 'current-password'}
                enterKeyHint="go"
                onSubmitEditing={onSubmit}
                trailing={
                    <IconButton
                        icon={shown ? 'eye-off-outline' : 'eye-outline'}
                        color="secondary"
                        label={shown ? email.hidePassword : email.showPassword}
                        onPress={() => setShown(!shown)}
                    />
                }
            />
        </>
    );
}
