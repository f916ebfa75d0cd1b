// Stand-ins for the camera, the image library and the disk. Import it before the code under test.

/** Files by address. A picture is a whole JPEG whose third byte onwards is "width x height". */
const mockDisk = new Map<string, Uint8Array>();
export const disk = mockDisk;

export function picture(name: string, width = 800, height = 600) {
    const uri = `file:///cache/${name}`;
    disk.set(uri, Uint8Array.from([0xff, 0xd8, ...Buffer.from(`${width}x${height}`), 0xff, 0xd9]));
    // As some Android cameras do, the picker reports the sides of the photo before it is turned upright.
    return { uri, width: Math.max(width, height), height: Math.min(width, height), fileSize: 1000 };
}

jest.mock('expo-image-picker', () => ({
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    getPendingResultAsync: jest.fn(async () => null),
}));

jest.mock('expo-file-system', () => {
    class Entry {
        constructor(...parts) {
            this.uri = parts.map((part) => part.uri ?? part).join('/');
        }
        get exists() {
            return mockDisk.has(this.uri);
        }
        create() {}
        bytes = async () => mockDisk.get(this.uri);
        copy = async ({ uri }) => void mockDisk.set(uri, mockDisk.get(this.uri));
        delete = () => void mockDisk.delete(this.uri);
    }
    return { File: Entry, Directory: Entry, Paths: { document: 'file:///documents' } };
});

// What it saves is named after how it was made: `a.jpg?height=1600&jpeg=0.7`.
jest.mock('expo-image-manipulator', () => ({
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: {
        manipulate(source) {
            let resize = {};
            const context = {
                release() {},
                resize(size) {
                    resize = size;
                    return context;
                },
                async renderAsync() {
                    const [, width, height] = /(\d+)x(\d+)/.exec(Buffer.from(mockDisk.get(source)).toString());
                    async function saveAsync({ format, compress }) {
                        const uri = `${source}?${new URLSearchParams({ ...resize, [format]: compress })}`;
                        mockDisk.set(uri, mockDisk.get(source));
                        return { uri };
                    }
                    return { width: Number(width), height: Number(height), saveAsync, release() {} };
                },
            };
            return context;
        },
    },
}));
