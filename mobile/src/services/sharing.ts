import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const canShareText = (): boolean => true;

export const shareText = async (message: string): Promise<void> => void (await Share.share({ message }));

/** expo-sharing takes only local files. */
export async function sharePhoto(url: string): Promise<void> {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, 'anuncio.jpg'), { idempotent: true });
    await shareAsync(file.uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
}
