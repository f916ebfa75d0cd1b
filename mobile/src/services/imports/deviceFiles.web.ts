import { download } from '../browserDownload';

export const textFileUri = (text: string) => URL.createObjectURL(new Blob([text], { type: 'text/plain' }));

export async function saveFile(name: string, type: string, bytes: ArrayBuffer): Promise<void> {
    download(new File([bytes], name, { type }));
}
