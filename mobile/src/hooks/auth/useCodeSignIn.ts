import type { Tokens } from '@mercado-textil/domain';
import { SIGN_IN_CODE } from '@mercado-textil/domain/api/auth.api';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTexts } from '../../i18n';
import { errorMessage, isTransient } from '../../services/ApiError';
import { haptics } from '../../services/haptics';
import { finishSignIn } from '../../services/navigation/signInFlow';
import { signIn } from '../../services/session';
import { toast } from '../../services/toast';
import { useCountdown } from '../useCountdown';

export interface CodeCalls {
    redeem: (code: string) => Promise<Tokens>;
    resend: () => Promise<unknown>;
}

/** Signs in as soon as the code is whole. */
export function useCodeSignIn({ redeem, resend }: CodeCalls) {
    const { auth } = useTexts();
    const [code, setCode] = useState('');
    const countdown = useCountdown(SIGN_IN_CODE.resendSeconds);
    // A code works once, so what it gave is kept in case the connection drops right after.
    const tokens = useRef<Tokens>(undefined);

    const check = useMutation({
        mutationFn: async (typed: string) => signIn((tokens.current ??= await redeem(typed))),
        onSuccess() {
            haptics.success();
            finishSignIn();
        },
        onError: haptics.error,
    });
    const another = useMutation({
        mutationFn: resend,
        onSuccess() {
            setCode('');
            check.reset();
            countdown.restart();
            toast.success(auth.code.resent);
        },
        onError: (error) => toast.error(error),
    });

    function type(typed: string) {
        if (check.isPending || typed === code) return;
        setCode(typed);
        if (typed.length === SIGN_IN_CODE.digits) check.mutate(typed);
        else check.reset();
    }

    return {
        code,
        type,
        checking: check.isPending,
        problem: check.error && errorMessage(check.error),
        retry: isTransient(check.error) ? () => check.mutate(code) : undefined,
        secondsToResend: countdown.left,
        resending: another.isPending,
        resend: () => another.mutate(),
    };
}
