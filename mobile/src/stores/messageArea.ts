import type { ReactNode } from 'react';
import { create } from 'zustand';

interface MessageArea {
    /** How many screens in front have room for messages. */
    slots: number;
    /** How many sheets and dialogs cover that room. */
    overlays: number;
    /** The card of a notification that has just arrived. */
    alert: ReactNode;
}

export const useMessageArea = create<MessageArea>(() => ({ slots: 0, overlays: 0, alert: null }));

/** Adds one to a counter, until the returned function is called. */
export function countOne(field: 'slots' | 'overlays'): () => void {
    const add = (change: number) => useMessageArea.setState((area) => ({ [field]: area[field] + change }));
    add(1);
    return () => add(-1);
}
