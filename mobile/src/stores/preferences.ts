import { LANGUAGES } from '@mercado-textil/domain/language';
import { newId } from '../utils/newId';
import { isText, oneOf, persistedStore } from './persistedStore';

export const usePreferences = persistedStore('preferences', {
    theme: oneOf('system', 'light', 'dark'),
    language: oneOf('system', ...LANGUAGES),
    /** Welcome has been answered on this device, by signing in or by skipping. */
    welcomed: (stored) => stored === true,
    /** Posters whom the member contacts may write back. */
    allowReply: (stored) => stored !== false,
    installId: (stored) => (isText(stored) ? stored : null),
});
export type Preferences = ReturnType<typeof usePreferences.getState>;

export const setPreferences = (changes: Partial<Preferences>) => void usePreferences.setState(changes);

/** Identifies this installation, so that a guest's views count once a day. */
export function installId(): string {
    const known = usePreferences.getState().installId;
    if (known) return known;
    const created = newId();
    setPreferences({ installId: created });
    return created;
}
