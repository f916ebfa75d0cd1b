import { download } from './browserDownload';

export const canShareText = () => 'share' in navigator;

/** Closing the system's sheet is no failure. */
const share = (data: ShareData) =>
    navigator.share(data).catch((error: Error) => {
        if (error.name !== 'AbortError') throw error;
    });

export const shareText = (text: string) => share({ text });

/** A browser that cannot share files downloads the photo. */
export async function sharePhoto(url: string): Promise<void> {
    const reply = await fetch(url);
    if (!reply.ok) throw new Error(`The photo answered ${reply.status}`);
    const file = new File([await reply.blob()], 'anuncio.jpg', { type: 'image/jpeg' });
    if (navigator.canShare?.({ files: [file] })) return share({ files: [file] });
    download(file);
}
