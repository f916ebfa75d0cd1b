import { randomBytes } from 'node:crypto';
import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { previewOf } from '@mercado-textil/domain';
import { subDays } from 'date-fns/subDays';
import sharp from 'sharp';
import { photoSignature } from '../../src/services/media/access';
import { keyInUrl } from '../../src/services/media/photoFiles';
import { storePhoto } from '../../src/services/media/photos.service';
import { sweepUnusedPhotos } from '../../src/services/media/removal.service';
import { samplePhoto } from '../support/samples';
import { useServer } from '../support/server';
import { askForBadge } from '../support/trust';

const server = useServer();

// A blue portrait of 480 by 640 with a red top left corner, stored on its side as a phone stores one.
const HEIC = path.join(__dirname, '../fixtures/portrait.heic');

const download = (url: string) => server.guest.get(new URL(url).pathname);
const storedFiles = () => readdir(path.join(server.context.settings.DATA_DIR, 'photos'));

it('turns a photo upright, caps it at 1600 px and drops its metadata', async () => {
    const sideways = await sharp(await samplePhoto('navy', 3200, 2400))
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '18/1 27/1 0/1' } })
        .toBuffer();
    const { body } = await download(await (await server.member()).upload(sideways)).expect(
        'Content-Type',
        'image/jpeg',
    );

    const { width, height, exif, orientation } = await sharp(body).metadata();
    expect({ width, height, exif, orientation }).toEqual({ width: 1200, height: 1600 });
});

it.each([
    ['50 MP', 8160, 6144],
    ['64 MP', 9248, 6936],
])('takes a phone’s %s photo', async (_name, width, height) => {
    const { body } = await download(await (await server.member()).upload(await samplePhoto('navy', width, height)));
    expect((await sharp(body).metadata()).width).toBe(1600);
});

it('turns a HEIC into an upright JPEG', async () => {
    const { body } = await download(await (await server.member()).upload(await readFile(HEIC)));
    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 480, height: 640 });
    const [red, , blue] = await sharp(body).extract({ left: 20, top: 20, width: 1, height: 1 }).raw().toBuffer();
    expect(red - blue).toBeGreaterThan(200);
});

it('keeps a grainy photo’s card copy within 15 kB, and its preview within 70 kB', async () => {
    const grain = sharp(randomBytes(400 * 400 * 3), { raw: { width: 400, height: 400, channels: 3 } });
    const seller = await server.member();
    const { thumbnail, photos } = await seller.publish({ photos: [await seller.upload(await grain.png().toBuffer())] });
    expect((await download(thumbnail).expect('Content-Type', 'image/webp')).body.length).toBeLessThanOrEqual(15_000);
    expect((await download(previewOf(photos[0])).expect('Content-Type', 'image/webp')).body.length).toBeLessThanOrEqual(
        70_000,
    );
});

it.each([
    ['text', 415, 'photo_format', async () => Buffer.from('no soy una foto')],
    [
        'an SVG',
        415,
        'photo_format',
        async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    [
        'a GIF',
        415,
        'photo_format',
        async () =>
            sharp(await samplePhoto())
                .gif()
                .toBuffer(),
    ],
    ['an empty file', 400, 'photo_missing', async () => Buffer.alloc(0)],
    ['a photo cut short', 400, 'photo_damaged', async () => (await samplePhoto()).subarray(0, 1200)],
    ['more than 15 MB', 413, 'photo_too_large', async () => Buffer.alloc(15 * 1024 * 1024 + 1)],
    ['more than 70 megapixels', 413, 'photo_too_large', () => samplePhoto('white', 8400, 8400)],
    ['a HEIC cut short', 400, 'photo_damaged', async () => (await readFile(HEIC)).subarray(0, -200)],
])('refuses %s and stores nothing', async (_name, status, code, make) => {
    const before = await storedFiles();
    const [seller, file] = [await server.member(), await make()];
    const { body } = await seller.post('/media').attach('file', file, 'photo.jpg').expect(status);
    expect(body.error.code).toBe(code);
    expect(await storedFiles()).toEqual(before);
});

it('serves no private photo and nothing outside the store', async () => {
    const key = await storePhoto(server.context, (await server.member()).id, await samplePhoto(), { isPrivate: true });
    for (const name of [`${key}.jpg`, `private-${key}.jpg`, '..%2Fsigning.key']) {
        await server.guest.get(`/media/${name}`).expect(404);
    }
});

const copiesOf = ({ thumbnail, photos: [photo] }) => [thumbnail, photo, previewOf(photo)];
const statusesOf = async (urls: string[]) => (await Promise.all(urls.map(download))).map(({ status }) => status);

it('removes a deleted listing’s photos, but for those that another listing or the logo shows', async () => {
    const seller = await server.member();
    const [own, shared, logo] = [await seller.upload(), await seller.upload(), await seller.upload()];
    await seller.patch('/me', { logoUrl: logo }).expect(200);
    const [first, second] = [
        await seller.publish({ photos: [own, shared, logo] }),
        await seller.publish({ photos: [shared] }),
    ];

    await seller.delete(`/listings/${first.id}`).expect(200);
    expect(await statusesOf([...copiesOf(first), shared, logo])).toEqual([404, 404, 404, 200, 200]);
    await seller.patch(`/listings/${second.id}`, { status: 'removed' }).expect(200);
    await server.settle();
    const files = await storedFiles();
    expect([own, shared, logo].map((url) => files.includes(path.basename(url)))).toEqual([false, false, true]);
});

it('shows a hidden listing’s photos only to its owner and moderators, until it is restored', async () => {
    const [seller, moderator] = [await server.member(), await server.member({ role: 'moderator' })];
    const shared = await seller.upload();
    await seller.publish({ photos: [shared] });
    const listing = await seller.publish({ photos: [await seller.upload(), shared] });
    await moderator.put(`/moderation/hidden/${listing.id}`).expect(204);
    expect(await statusesOf([...copiesOf(listing), shared])).toEqual([404, 404, 404, 200]);

    for (const entitled of [seller, moderator]) {
        const { body } = await entitled.get(`/listings/${listing.id}`).expect(200);
        expect(await statusesOf(copiesOf(body))).toEqual([200, 200, 200]);
        const withOtherSignature = `${path.dirname(body.photos[1])}/${path.basename(body.photos[0])}`;
        await download(withOtherSignature).expect(404);
    }
    const key = keyInUrl(listing.photos[0]);
    const lapsed = photoSignature(server.context, key, subDays(new Date(), 2));
    await server.guest.get(`/media/${lapsed}/${key}.jpg`).expect(404);

    await moderator.delete(`/moderation/hidden/${listing.id}`).expect(204);
    expect(await statusesOf(copiesOf(listing))).toEqual([200, 200, 200]);
});

it('sweeps uploads that nothing has used for 30 days', async () => {
    const seller = await server.member();
    const [shown, abandoned, removed] = [await seller.upload(), await seller.upload(), await seller.upload()];
    await seller.publish({ photos: [shown] });
    await seller.delete(`/listings/${(await seller.publish({ photos: [removed] })).id}`);
    await server.db
        .updateTable('photos')
        .set({ usedAt: subDays(new Date(), 31) })
        .where('ownerId', '=', seller.id)
        .execute();
    const recent = await seller.upload();

    await sweepUnusedPhotos(server.context);

    const replies = await Promise.all([shown, recent, abandoned, removed].map(download));
    expect(replies.map((reply) => reply.status)).toEqual([200, 200, 404, 404]);
});

it('sweeps a document that no request holds, but not one that is still arriving', async () => {
    const seller = await server.member();
    const store = async () => storePhoto(server.context, seller.id, await samplePhoto(), { isPrivate: true });
    const { docPhotoUrl } = (await askForBadge(seller)).body;
    const stranded = await store();
    await server.db
        .updateTable('photos')
        .set({ usedAt: subDays(new Date(), 1) })
        .where('ownerId', '=', seller.id)
        .execute();
    const arriving = await store();

    await sweepUnusedPhotos(server.context);
    const files = (await storedFiles()).join();
    expect([files.includes(stranded), files.includes(arriving)]).toEqual([false, true]);
    await seller.get(new URL(docPhotoUrl).pathname).expect(200);
});

it.each([
    ['a CMYK JPEG', (image) => image.toColourspace('cmyk').jpeg(), 'ff0000', [255, 0, 0]],
    ['a 16-bit PNG', (image) => image.toColourspace('rgb16').png(), 'ff0000', [255, 0, 0]],
    ['a grey PNG', (image) => image.toColourspace('b-w').png(), '808080', [128, 128, 128]],
    ['a transparent PNG', (image) => image.png(), '00000000', [255, 255, 255]],
])('keeps the look of %s, whatever its file is called', async (_kind, encode, color, expected) => {
    const file = await encode(
        sharp({ create: { width: 60, height: 40, channels: 4, background: `#${color}` } }),
    ).toBuffer();
    const { body } = await (await server.member()).post('/media').attach('file', file, 'notas.txt').expect(201);
    const { channels } = await sharp((await download(body.url)).body).stats();
    expected.forEach((level, index) => expect(Math.abs(channels[index].mean - level)).toBeLessThan(45));
});
