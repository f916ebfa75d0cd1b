/** Has a browser save a file. For `.web` modules only. */
export function download(file: File): void {
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href));
}
