import { disk, picture } from '../../../../testing/photoModules';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import fc from 'fast-check';
import { currentTexts } from '../../../i18n';
import { pickPhoto } from '../../photoPicker';
import { inspectPicture } from '../inspectPicture';

const TOO_LARGE = currentTexts().posting.picker.problems.tooLarge;

const pick = (asset) => {
    launchImageLibraryAsync.mockResolvedValueOnce({ assets: [asset] });
    return pickPhoto('gallery');
};

test.each([
    [4000, 3000, 'width=1600&jpeg=0.7'],
    [3000, 4000, 'height=1600&jpeg=0.7'],
    [8160, 6144, 'width=1600&jpeg=0.7'],
    [16_320, 12_240, 'width=1600&jpeg=0.7'],
    [800, 600, 'jpeg=0.7'],
])('a %i by %i photo is saved with %s', async (width, height, how) => {
    const uri = `file:///cache/a.jpg?${how}`;
    expect(await pick(picture('a.jpg', width, height))).toEqual({ status: 'picked', file: { uri } });
});

test('a file that is no picture, is cut short or is too large says so', async () => {
    const asset = picture('a.jpg');
    const refusal = (words) => ({ status: 'unreadable', message: expect.stringContaining(words) });
    expect(await pick({ ...asset, fileSize: 101 * 1024 * 1024 })).toEqual(refusal(TOO_LARGE));
    expect(await pick(picture('b.jpg', 20_000, 15_000))).toEqual(refusal(TOO_LARGE));
    disk.set(asset.uri, disk.get(asset.uri).slice(0, -2));
    expect(await pick(asset)).toEqual(refusal('incompleta'));
    disk.set(asset.uri, Buffer.from('%PDF'));
    expect(await pick(asset)).toEqual(refusal('no es una foto'));
});

test('a HEIC that the device cannot decode goes as it is, if the server would take it', async () => {
    const asset = picture('a.heic');
    disk.set(asset.uri, Buffer.from('\0\0\0\x18ftypheic'));
    expect(await pick(asset)).toEqual({ status: 'picked', file: { uri: asset.uri } });
    expect(await pick({ ...asset, fileSize: 16 * 1024 * 1024 })).toEqual({ status: 'unreadable', message: TOO_LARGE });
});

test('a denied permission, a missing camera and a change of mind are told apart', async () => {
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    expect((await pickPhoto('camera')).status).toBe('denied');
    launchImageLibraryAsync.mockRejectedValueOnce(
        Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
    );
    expect((await pickPhoto('gallery')).status).toBe('denied');
    launchCameraAsync.mockRejectedValueOnce(new Error('No camera'));
    expect((await pickPhoto('camera')).message).toContain('No se pudo abrir la cámara');
    launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await pickPhoto('camera')).toEqual({ status: 'cancelled' });
});

const WHOLE = {
    // Its header holds a thumbnail, with an end mark of its own.
    jpeg: Buffer.from('ffd8' + 'ffe10006ffd8ffd9' + 'ffda0002' + '1234ff005678' + 'ffd9', 'hex'),
    png: Buffer.from('\x89PNG\r\n\x1a\n....IHDR....IDAT....IEND', 'latin1'),
    webp: Buffer.from('RIFF\x10\0\0\0WEBPVP8 12345678', 'latin1'),
};

test.each(Object.entries(WHOLE))('a %s is whole with anything after it, and never when cut', (_, bytes) => {
    fc.assert(fc.property(fc.uint8Array(), (tail) => inspectPicture(Buffer.concat([bytes, tail])) === 'whole'));
    for (let length = 0; length < bytes.length; length++) {
        expect(inspectPicture(bytes.subarray(0, length))).not.toBe('whole');
    }
});
