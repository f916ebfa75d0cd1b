import { create } from 'zustand';

/** How many sheets are showing. */
export const useOpenSheets = create(() => 0);
