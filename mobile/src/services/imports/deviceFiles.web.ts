export const textFileUri = (text: string) => URL.createObjectURL(new Blob([text], { type: 'text/plain' }));

export async function saveFile(name: string, type: string, bytes: ArrayBuffer): Promise<void> {
    const href = URL.createObjectURL(new Blob([bytes], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href));
}
