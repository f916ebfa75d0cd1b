import { type FocusEvent, Platform } from 'react-native';

/** The value for `selectTextOnFocus`. The web's own version selects on a timer, and so can swallow the first key typed. */
export const SELECTS_NATIVELY = Platform.OS !== 'web';

/** Does the same on the web, at once. Call it from `onFocus`. */
export function selectOnWeb({ target }: FocusEvent): void {
    if (!SELECTS_NATIVELY) (target as unknown as HTMLInputElement).select();
}
