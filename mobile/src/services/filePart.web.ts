import type { UploadFile } from './filePart';

export async function filePart({ uri, name = 'photo.jpg', type }: UploadFile): Promise<Blob> {
    const bytes = await (await fetch(uri)).blob();
    return new File([bytes], name, { type: type ?? bytes.type });
}
