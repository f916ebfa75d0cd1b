import type { ReactNode } from 'react';

export interface SheetProps {
    visible: boolean;
    title: string;
    /** The user wants it closed: set `visible` to false. */
    onClose: () => void;
    /** It has gone. Navigate or open a dialog from here. */
    onClosed?: () => void;
    /** A word in place of the cross, as "Listo". */
    closeLabel?: string;
    /** A fixed, nearly full height, for a list that is filtered while it shows. */
    tall?: boolean;
    /** No side padding, for rows. */
    flush?: boolean;
    /** Mounted only while the sheet shows. Keep a form's state in a component in here, or keystrokes get lost. */
    children: ReactNode;
}
