import type { FieldErrors } from '@mercado-textil/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTexts } from '../../i18n';
import { ApiError, errorMessage } from '../../services/ApiError';
import { Unconfirmed } from '../../services/attempts';
import { haptics } from '../../services/haptics';
import { checkForm } from '../../services/posting/draftForm';
import { photoUrls } from '../../services/posting/drafts';
import { withChanges } from '../../services/posting/questions';
import { fieldOf, firstStepWithErrors } from '../../services/posting/steps';
import { type Target, readyToSend, submitDraft } from '../../services/posting/submitDraft';
import { forgetAttempt, useAttempts } from '../../stores/attempts';
import { findDraft, updateDraft } from '../../stores/drafts';
import type { Draft, DraftForm } from '../../stores/draftSchema';

/** What every step is given. */
export interface StepProps {
    draft: Draft;
    errors: FieldErrors;
    change: (changes: Partial<DraftForm>) => void;
    /** Scrolls a field into view. */
    showField: (field: string) => void;
}

/** The wizard's answers, steps and errors. Every change is saved to the draft as it is made. */
export function useWizard(draft: Draft, onDone: (publishedId: string | null) => void) {
    const words = useTexts().posting;
    const [errors, setErrors] = useState<FieldErrors>({});
    const [problem, setProblem] = useState<string>();
    const [fieldToShow, setFieldToShow] = useState<{ field: string }>();
    const [busy, setBusy] = useState(false);
    // A ref, since state updates too late to stop a double tap.
    const sending = useRef(false);
    const { slot } = draft;
    const showField = (field: string) => setFieldToShow({ field });
    const showStep = (step: number) => void updateDraft(slot, () => ({ step }));

    function change(changes: Partial<DraftForm>) {
        void updateDraft(slot, ({ form }) => ({ form: withChanges(form, changes) }));
        // Volume prices are judged against the price.
        const edited = [...Object.keys(changes), ...('price' in changes ? ['priceTiers'] : [])];
        setErrors((shown) =>
            Object.fromEntries(Object.entries(shown).filter(([path]) => !edited.includes(fieldOf(path)))),
        );
    }

    function refuse(fields: FieldErrors, message?: string) {
        const invalid = firstStepWithErrors(fields);
        if (invalid) showStep(invalid.step);
        setErrors(invalid?.errors ?? {});
        setProblem(invalid ? undefined : message);
        if (invalid) showField(invalid.field);
        haptics.error();
    }

    /** Going forward stops at the first step that lacks something. */
    function goTo(step: number) {
        if (sending.current) return;
        const found = checkForm(draft.form, photoUrls(draft)).errors;
        if (step > draft.step && (firstStepWithErrors(found)?.step ?? step) < step) return refuse(found);
        setErrors({});
        setProblem(undefined);
        setFieldToShow(undefined);
        showStep(step);
    }

    async function submit(target?: Target) {
        if (sending.current) return;
        const { valid, errors: found } = checkForm(draft.form, photoUrls(draft));
        if (!valid) return refuse(found);
        sending.current = true;
        setBusy(true);
        setProblem(undefined);
        try {
            const ready = await readyToSend(draft);
            if (ready) return onDone(await submitDraft(ready, valid, target));
        } catch (error) {
            const failure = error instanceof ApiError ? error : undefined;
            const reassurance = failure?.transient ? ` ${words.safeToRetry}` : '';
            // An unconfirmed write has its own notice, so it shows no error here.
            refuse(failure?.fields ?? {}, error instanceof Unconfirmed ? undefined : errorMessage(error) + reassurance);
        }
        sending.current = false;
        setBusy(false);
    }

    // A write that got no reply can turn out to have arrived, which ends the draft while it is on screen.
    const arrived = useAttempts(({ attempts }) =>
        attempts.find(({ key, outcome }) => key === draft.idempotencyKey && outcome === 'applied'),
    );
    const finishArrived = useEffectEvent(() => {
        if (!arrived?.resultId || findDraft(slot)) return;
        void forgetAttempt(arrived.key);
        onDone(arrived.kind === 'post' || draft.editing?.published === false ? arrived.resultId : null);
    });
    useEffect(() => finishArrived(), [arrived]);

    return { errors, problem, fieldToShow, busy, showField, change, goTo, submit };
}
