import { create } from 'zustand';

export type CodeChannel = 'sms' | 'email';

/** Whether a sign-in code that has not been used is waiting in the user's messages or mail. */
export const useSentCodes = create<Record<CodeChannel, boolean>>(() => ({ sms: false, email: false }));

export const forgetSentCodes = () => useSentCodes.setState(useSentCodes.getInitialState());
