/** Their names are in the texts, under `posting.picker.sources`. */
export const PHOTO_SOURCES = [
    { source: 'camera', icon: 'camera-outline' },
    { source: 'gallery', icon: 'images-outline' },
] as const;
