import { setStringAsync } from 'expo-clipboard';
import { toast } from './toast';

/** Where copying is refused, the toast shows the text itself. */
export async function copyText(text: string, confirmation: string): Promise<void> {
    if (await setStringAsync(text).catch(() => false)) toast.success(confirmation);
    else toast.info(text);
}
