import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';

const FILES = { 'Inter-regular': Inter_400Regular, 'Inter-semibold': Inter_600SemiBold, 'Inter-bold': Inter_700Bold };

/** Only a browser has to download them. */
export const requestFonts = (): void => undefined;

/** Whether text can show. After a failure it shows in the system's font. */
export function useFontsReady(): boolean {
    const [loaded, error] = useFonts(FILES);
    return loaded || Boolean(error);
}
