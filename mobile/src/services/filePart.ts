/** A picture on the device. */
export interface UploadFile {
    uri: string;
    name?: string;
    type?: string;
}

/** React Native's FormData reads the file itself, from a description that the DOM's types do not know. */
export async function filePart({ uri, name = 'photo.jpg', type = 'image/jpeg' }: UploadFile): Promise<Blob> {
    return { uri, name, type } as unknown as Blob;
}
