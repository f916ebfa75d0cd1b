import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { useDraftUploads } from '../../hooks/posting/useDraftUploads';
import { useTapGuard } from '../../hooks/posting/useTapGuard';
import type { useWizard } from '../../hooks/posting/useWizard';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import { acceptedPhotos } from '../../services/posting/drafts';
import { LAST_STEP, PHOTO_STEP } from '../../services/posting/steps';
import type { Draft } from '../../stores/draftSchema';
import { Button, ErrorBox, TipBox } from '../kit';
import { AttemptNotices } from '../myListings/AttemptNotices';
import { MissingPhotos } from './MissingPhotos';

interface WizardFooterProps {
    draft: Draft;
    uploads: ReturnType<typeof useDraftUploads>;
    wizard: ReturnType<typeof useWizard>;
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

    const sending = { loading: wizard.busy, disabledReason: offline || photosReason, style: styles.button };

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
                {publishedAs && step === LAST_STEP && (
                    <Button
                        {...sending}
                        label={posting.alreadyPublished.correct}
                        variant="secondary"
                        onPress={() => wizard.submit('publishedAs')}
                    />
                )}
                {(saving || step === LAST_STEP) && (
                    <Button
                        {...sending}
                        label={
                            saving
                                ? posting.saveChanges
                                : publishedAs
                                  ? posting.alreadyPublished.another
                                  : posting.publish
                        }
                        onPress={() => wizard.submit()}
                    />
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    button: { flexGrow: 1, flexShrink: 1 },
});
