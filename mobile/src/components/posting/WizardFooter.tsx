import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { useDraftUploads } from '../../hooks/posting/useDraftUploads';
import { useTapGuard } from '../../hooks/posting/useTapGuard';
import type { useWizard } from '../../hooks/posting/useWizard';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { type Texts, useTexts } from '../../i18n';
import { acceptedPhotos } from '../../services/posting/drafts';
import { LAST_STEP, PHOTO_STEP } from '../../services/posting/steps';
import type { Target } from '../../services/posting/submitDraft';
import type { Draft } from '../../stores/draftSchema';
import { Button, ErrorBox, TipBox } from '../kit';
import { AttemptNotices } from '../myListings/AttemptNotices';
import { MissingPhotos } from './MissingPhotos';

interface WizardFooterProps {
    draft: Draft;
    uploads: ReturnType<typeof useDraftUploads>;
    wizard: ReturnType<typeof useWizard>;
}

/** The last is the main one. A draft that turned out to be published is most likely a correction if it kept its title. */
function sendButtons(
    { editing, publishedAs, form }: Draft,
    words: Texts['posting'],
): { label: string; target: Target }[] {
    if (!publishedAs) return [{ label: editing?.published ? words.saveChanges : words.publish, target: 'editing' }];
    const correct = { label: words.alreadyPublished.correct, target: 'publishedAs' } as const;
    const another = { label: words.alreadyPublished.another, target: 'editing' } as const;
    return publishedAs.form.title === form.title ? [another, correct] : [correct, another];
}

/** Next, then Publish. An edit can be saved from any step. */
export function WizardFooter({ draft, uploads, wizard }: WizardFooterProps) {
    const { posting } = useTexts();
    const offline = useOfflineReason();
    // A double tap on Next must not skip a step, and least of all publish unseen.
    const guard = useTapGuard();
    const { step, publishedAs } = draft;
    const saving = draft.editing?.published ?? false;
    const skipping = step === PHOTO_STEP && !saving && acceptedPhotos(draft).length === 0;
    const photosReason = {
        done: null,
        pending: posting.waitingForPhotos,
        failed: posting.photosFailed,
        interrupted: posting.photosInterrupted,
    }[uploads];

    function next() {
        guard.hold();
        wizard.goTo(step + 1);
    }

    return (
        <>
            <AttemptNotices
                about={({ slot, kind, outcome }) => slot === draft.slot && !(kind === 'post' && outcome === 'applied')}
            />
            {publishedAs && (
                <TipBox
                    tone="success"
                    icon="checkmark-circle-outline"
                    message={posting.alreadyPublished.notice(publishedAs.form.title.trim())}
                />
            )}
            {(saving || step > PHOTO_STEP) && step !== PHOTO_STEP && (
                <MissingPhotos draft={draft} onReview={() => wizard.goTo(PHOTO_STEP)} />
            )}
            <ErrorBox message={wizard.problem} />
            <View pointerEvents={guard.pointerEvents} style={styles.buttons}>
                {step < LAST_STEP && (
                    <Button
                        label={skipping ? posting.skipPhotos : posting.next}
                        variant={saving ? 'secondary' : 'primary'}
                        onPress={next}
                        style={styles.button}
                    />
                )}
                {(saving || step === LAST_STEP) &&
                    sendButtons(draft, posting).map(({ label, target }, index, all) => (
                        <Button
                            key={target}
                            label={label}
                            variant={index === all.length - 1 ? 'primary' : 'secondary'}
                            loading={wizard.busy}
                            disabledReason={offline || photosReason}
                            onPress={() => wizard.submit(target)}
                            style={styles.button}
                        />
                    ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    button: { flexGrow: 1, flexShrink: 1 },
});
