/** Where photo files live. Names are flat and made by the server. */
export interface FileStore {
    /** Once it resolves the file is whole and durable. If it fails there is no file. */
    put(name: string, bytes: Buffer): Promise<void>;
    get(name: string): Promise<Buffer | null>;
    remove(name: string): Promise<void>;
}
