import { type ReactNode, createContext, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n';
import { Pill } from '../kit';
import { FieldTag } from '../kit/Field';

interface WizardFieldState {
    /** A new object each time that a field should be brought into view. */
    fieldToShow?: { field: string };
    scrollTo: (view: View) => void;
    filledIn: string[];
}

export const WizardFieldContext = createContext<WizardFieldState | null>(null);

/** Lets the wizard scroll to a field, so that an error is never left below the fold, and mark it for review. */
export function WizardField({ field, children }: { field: string; children: ReactNode }) {
    const { tag } = useTexts().posting.review;
    const { fieldToShow, scrollTo, filledIn } = useContext(WizardFieldContext) ?? {};
    const view = useRef<View>(null);
    useEffect(() => {
        if (fieldToShow?.field === field && view.current) scrollTo?.(view.current);
    }, [fieldToShow, field, scrollTo]);
    return (
        <View ref={view} collapsable={false}>
            <FieldTag value={filledIn?.includes(field) && <Pill label={tag} tone="gold" icon="sparkles-outline" />}>
                {children}
            </FieldTag>
        </View>
    );
}
