export type PhotoSource = 'camera' | 'gallery';

/** A file as the camera or the gallery gave it. */
export interface Original {
    uri: string;
    bytes: number;
    pixels: number;
}

export type Choice =
    | { status: 'chosen'; originals: Original[] }
    | { status: 'cancelled' }
    | { status: 'denied' }
    /** The device has no camera, or its picker failed. */
    | { status: 'unavailable' };

/** What each platform does its own way. */
export interface PhotoDevice {
    choose(source: PhotoSource, limit: number): Promise<Choice>;
    /** What was chosen while Android had the app closed to free memory. */
    recover(): Promise<Original[]>;
    read(uri: string): Promise<Uint8Array>;
    /** False for a HEIC in a browser that cannot decode one. */
    canDraw(uri: string): Promise<boolean>;
    /** The address of an upright JPEG within `PHOTO_LIMITS`. */
    shrink(uri: string): Promise<string>;
}

/** Where a draft's photos outlast the app. */
export interface PhotoStore {
    keep(id: string, uri: string): Promise<void>;
    /** An address to show or upload, or null if the photo is gone. */
    open(id: string): Promise<string | null>;
    remove(id: string): Promise<void>;
}
