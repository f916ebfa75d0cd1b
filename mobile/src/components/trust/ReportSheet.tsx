import { useState } from 'react';
import { useTexts } from '../../i18n';
import { Sheet, confirm } from '../kit';
import { type ReportAnswers, ReportForm } from './ReportForm';

const BLANK: ReportAnswers = { reason: null, note: '' };

interface ReportSheetProps {
    title: string;
    targetUserId: string;
    listingId?: string;
    visible: boolean;
    setVisible: (visible: boolean) => void;
}

/** A swipe closes a sheet before anything can be asked, so the answers outlive it and it opens again on them. */
export function ReportSheet({ title, visible, setVisible, ...target }: ReportSheetProps) {
    const { discard } = useTexts().trust.report;
    // Not state: drawing the sheet again while typing drops keystrokes.
    const [kept] = useState(() => {
        let answers = BLANK;
        return { read: () => answers, write: (changed: ReportAnswers) => void (answers = changed) };
    });

    async function askAboutNote() {
        if (kept.read().note.trim() && !(await confirm({ ...discard, danger: true }))) setVisible(true);
        else kept.write(BLANK);
    }

    function finish() {
        kept.write(BLANK);
        setVisible(false);
    }

    return (
        <Sheet visible={visible} title={title} onClose={() => setVisible(false)} onClosed={askAboutNote}>
            <ReportForm {...target} initial={kept.read()} onChange={kept.write} onSent={finish} />
        </Sheet>
    );
}
