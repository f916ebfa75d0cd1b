import { useTexts } from '../i18n';
import { useOnline } from './useOnline';

/** The `disabledReason` of whatever needs the server. */
export function useOfflineReason(): string | false {
    const { noConnection } = useTexts().common;
    return !useOnline() && noConnection;
}
