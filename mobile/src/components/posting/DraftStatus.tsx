import type { User } from '@mercado-textil/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIXED_TEXT_SCALE_MAX, space } from '../../constants/theme';
import { currentTexts, useTexts } from '../../i18n';
import { discardDraft, holdsWork, newDraft } from '../../services/posting/drafts';
import { useDraftStorage } from '../../stores/drafts';
import type { Draft } from '../../stores/draftSchema';
import { Button, ErrorBox, Icon, Text, confirm } from '../kit';

export function confirmDiscard(): Promise<boolean> {
    const words = currentTexts().posting.draft;
    return confirm({
        title: words.discardTitle,
        message: words.discardMessage,
        confirmLabel: words.discard,
        danger: true,
    });
}

/** The header's title, and a note that the draft is saved. An edit has no note, which would suggest it is published. */
export function WizardTitle({ draft }: { draft: Draft }) {
    const { posting } = useTexts();
    const failing = useDraftStorage((storage) => storage.failing);
    return (
        <>
            <Text role="heading" variant="heading" maxFontSizeMultiplier={FIXED_TEXT_SCALE_MAX}>
                {draft.editing?.published ? posting.titles.edit : posting.titles.new}
            </Text>
            {holdsWork(draft) && !failing && !draft.editing?.published && (
                <View style={styles.line}>
                    <Icon name="checkmark-circle-outline" size="xs" color="success" />
                    <Text
                        variant="caption"
                        color="muted"
                        maxFontSizeMultiplier={FIXED_TEXT_SCALE_MAX}
                        style={styles.words}
                    >
                        {posting.draft.saved}
                    </Text>
                </View>
            )}
        </>
    );
}

/** Warns when the device cannot save the draft, and on coming back to one offers a clean start. */
export function DraftNotice({ user, draft, resumed }: { user: User; draft: Draft; resumed: boolean }) {
    const words = useTexts().posting.draft;
    const failing = useDraftStorage((storage) => storage.failing);
    const [arrival] = useState(draft);
    if (failing) return <ErrorBox message={words.notSaved} />;
    const justBack = resumed && draft.step === arrival.step && draft.idempotencyKey === arrival.idempotencyKey;
    if (!justBack) return null;

    async function startOver() {
        if (await confirmDiscard()) await discardDraft(draft.slot, newDraft(user));
    }

    return (
        <View style={styles.line}>
            <Icon name="time-outline" size="sm" color="muted" />
            <Text variant="small" color="secondary" style={styles.words}>
                {words.resumed}
            </Text>
            {!draft.editing && (
                <Button compact variant="ghost" label={words.startOver} onPress={startOver} style={styles.action} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    words: { flex: 1 },
    action: { maxWidth: '55%' },
});
