import type { User } from '@mercado-textil/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useBackThroughSteps } from '../../hooks/posting/useBackThroughSteps';
import { useDraftUploads } from '../../hooks/posting/useDraftUploads';
import { useStepScroll } from '../../hooks/posting/useStepScroll';
import { useWizard } from '../../hooks/posting/useWizard';
import { useTexts } from '../../i18n';
import { goToTab } from '../../services/navigation/navigationRef';
import { discardDraft, holdsWork } from '../../services/posting/drafts';
import type { Draft } from '../../stores/draftSchema';
import { showPublished } from '../../stores/myListingsView';
import { IconButton, Screen, toast } from '../kit';
import { AlreadyListed } from './AlreadyListed';
import { DraftNotice, WizardTitle } from './DraftStatus';
import { WizardFieldContext } from './WizardField';
import { KindStep } from './KindStep';
import { PhotosStep } from './PhotosStep';
import { StepIndicator } from './StepIndicator';
import { TermsStep } from './TermsStep';
import { TextStep } from './TextStep';
import { WizardFooter } from './WizardFooter';

const STEPS = [KindStep, TextStep, PhotosStep, TermsStep];

export function Wizard({ user, draft, resumed }: { user: User; draft: Draft; resumed: boolean }) {
    const { common, posting } = useTexts();
    const navigation = useNavigation();
    const { step } = draft;
    const uploads = useDraftUploads(draft);
    const wizard = useWizard(draft, finish);
    const allowLeaving = useBackThroughSteps(step, wizard.goTo);

    function leave() {
        allowLeaving();
        if (navigation.canGoBack()) navigation.goBack();
        else goToTab('MyListings');
    }

    function close() {
        if (holdsWork(draft)) toast.info(draft.editing?.published ? posting.draft.editKept : posting.draft.kept);
        leave();
    }

    function finish(publishedId: string | null) {
        void discardDraft(draft.slot);
        toast.success(publishedId ? posting.published : common.saved);
        if (publishedId) showPublished(publishedId);
        // On a slow connection the poster may have gone elsewhere already.
        if (!navigation.isFocused()) return;
        if (!publishedId) return leave();
        allowLeaving();
        goToTab('MyListings');
    }

    const { scroller, stepView, scrollTo } = useStepScroll(step);
    const Step = STEPS[step] ?? KindStep;
    const isNew = !draft.editing && !draft.sent && !draft.publishedAs;
    const alreadyListed = isNew && (
        <AlreadyListed
            user={user}
            draft={draft}
            onMoved={(editId) => navigation.dispatch(StackActions.replace('Post', { editId }))}
        />
    );
    return (
        <Screen
            back={step > 0 ? 'arrow' : 'close'}
            onBack={step > 0 ? () => wizard.goTo(step - 1) : close}
            headerContent={<WizardTitle draft={draft} />}
            actions={step > 0 && <IconButton icon="close" label={common.close} onPress={close} />}
            scrollRef={scroller}
            footer={<WizardFooter draft={draft} uploads={uploads} wizard={wizard} />}
        >
            <StepIndicator step={step} onSelect={wizard.goTo} />
            <DraftNotice user={user} draft={draft} resumed={resumed} />
            {/* What is typed while it is being sent would not be in the listing. */}
            <View
                ref={stepView}
                collapsable={false}
                key={draft.idempotencyKey}
                pointerEvents={wizard.busy ? 'none' : undefined}
                style={styles.step}
            >
                {Step === TermsStep && alreadyListed}
                <WizardFieldContext
                    value={{ fieldToShow: wizard.fieldToShow, scrollTo, filledIn: draft.form.filledIn }}
                >
                    <Step draft={draft} errors={wizard.errors} change={wizard.change} showField={wizard.showField} />
                </WizardFieldContext>
                {Step === TextStep && alreadyListed}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({ step: { gap: space.md } });
