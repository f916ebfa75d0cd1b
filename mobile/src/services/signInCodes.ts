import { type CodeChannel, useSentCodes } from '../stores/sentCodes';
import { failedWith, isUnanswered } from './ApiError';

/** A refusal to send another code also means that one has gone out. */
const CODE_IS_WAITING = ['code_required', 'too_many_requests', 'too_many_codes'] as const;

/** Passes on a call that asks for a code, and remembers that there is one to enter. */
export async function notingSentCode<Reply>(channel: CodeChannel, request: Promise<Reply>): Promise<Reply> {
    try {
        const reply = await request;
        useSentCodes.setState({ [channel]: true });
        return reply;
    } catch (error) {
        // The code may arrive although the reply did not.
        if (isUnanswered(error) || CODE_IS_WAITING.some((code) => failedWith(error, code)))
            useSentCodes.setState({ [channel]: true });
        throw error;
    }
}
