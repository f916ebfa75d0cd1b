import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function cacheFile(name: string, contents: string | Uint8Array): string {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(contents);
    return file.uri;
}

/** An address from which the text can be uploaded as a file. */
export const textFileUri = (text: string) => cacheFile('pasted-list.txt', text);

/** Hands a file to the system's share sheet, from which it can be saved or sent. */
export const saveFile = (name: string, mimeType: string, bytes: ArrayBuffer) =>
    shareAsync(cacheFile(name, new Uint8Array(bytes)), { mimeType });
