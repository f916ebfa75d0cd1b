import type { FieldErrors, Listing } from '@mercado-textil/domain';
import { useRef, useState } from 'react';
import { useTexts } from '../../i18n';
import { ApiError, errorMessage } from '../../services/ApiError';
import { haptics } from '../../services/haptics';
import { checkForm } from '../../services/posting/draftForm';
import { photoUrls } from '../../services/posting/drafts';
import { fieldOf, firstTrouble } from '../../services/posting/steps';
import { submitDraft } from '../../services/posting/submitDraft';
import { updateDraft } from '../../stores/drafts';
import type { Draft, DraftForm } from '../../stores/draftSchema';

/** What every step is given. */
export interface StepProps {
    draft: Draft;
    errors: FieldErrors;
    change: (changes: Partial<DraftForm>) => void;
    /** Scrolls a field into view. */
    seek: (field: string) => void;
}

/** The wizard's answers, steps and errors. Every change is saved to the draft as it is made. */
export function useWizard(draft: Draft, onDone: (listing: Listing | null) => void) {
    const words = useTexts().posting;
    const [errors, setErrors] = useState<FieldErrors>({});
    const [problem, setProblem] = useState<string>();
    const [sought, setSought] = useState<{ field: string }>();
    const [busy, setBusy] = useState(false);
    // State is too slow to stop a double tap.
    const sending = useRef(false);
    const { slot } = draft;
    const seek = (field: string) => setSought({ field });
    const showStep = (step: number) => void updateDraft(slot, () => ({ step }));

    function change(changes: Partial<DraftForm>) {
        void updateDraft(slot, ({ form }) => ({ form: { ...form, ...changes } }));
        setErrors((shown) => Object.fromEntries(Object.entries(shown).filter(([path]) => !(fieldOf(path) in changes))));
    }

    function refuse(fields: FieldErrors, message?: string) {
        const trouble = firstTrouble(fields);
        if (trouble) showStep(trouble.step);
        setErrors(trouble?.errors ?? {});
        setProblem(trouble ? undefined : message);
        if (trouble) seek(trouble.field);
        haptics.error();
    }

    /** Going forward stops at the first step that lacks something. */
    function goTo(step: number) {
        if (sending.current) return;
        const found = checkForm(draft.form, photoUrls(draft)).errors;
        if (step > draft.step && (firstTrouble(found)?.step ?? step) < step) return refuse(found);
        setErrors({});
        setProblem(undefined);
        setSought(undefined);
        showStep(step);
    }

    async function submit() {
        if (sending.current) return;
        const { valid, errors: found } = checkForm(draft.form, photoUrls(draft));
        if (!valid) return refuse(found);
        sending.current = true;
        setBusy(true);
        setProblem(undefined);
        try {
            onDone(await submitDraft(draft, valid));
        } catch (error) {
            const failure = error instanceof ApiError ? error : undefined;
            const reassurance = failure?.transient ? ` ${words.safeToRetry}` : '';
            refuse(failure?.fields ?? {}, errorMessage(error) + reassurance);
            sending.current = false;
            setBusy(false);
        }
    }

    return { errors, problem, sought, busy, seek, change, goTo, submit };
}
