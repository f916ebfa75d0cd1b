import { LANGUAGES } from '@mercado-textil/domain';
import { z } from 'zod';
import { newId } from '../services/newId';
import { persistedStore } from './persistedStore';

const preferences = z.object({
    theme: z.enum(['system', 'light', 'dark']).catch('system'),
    language: z.enum(['system', ...LANGUAGES]).catch('system'),
    /** Welcome has been answered on this device, by signing in or by skipping. */
    welcomed: z.boolean().catch(false),
    installId: z.string().nullable().catch(null),
});
export type Preferences = z.output<typeof preferences>;

export const usePreferences = persistedStore('preferences', preferences);

export const setPreferences = (changes: Partial<Preferences>) => void usePreferences.setState(changes);

/** Identifies this installation, so that a guest's views count once a day. */
export function installId(): string {
    const known = usePreferences.getState().installId;
    if (known) return known;
    const created = newId();
    setPreferences({ installId: created });
    return created;
}
