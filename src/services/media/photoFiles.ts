import { randomBytes } from 'node:crypto';
import { previewOf } from '@mercado-textil/domain';
import type { Context } from '../../context';
import { photoSignature } from './access';

const MEDIA_PATH = '/media';

export const newPhotoKey = () => randomBytes(12).toString('hex');

export const fullFile = (key: string) => `${key}.jpg`;
export const cardFile = (key: string) => `${key}.webp`;
export const previewFile = (key: string) => previewOf(fullFile(key));
export const privateFile = (key: string) => `private-${key}.jpg`;

/** The names that have an address, with the key as a group. A private file's name never fits. */
export const PUBLIC_FILE = /^([0-9a-f]{24})(?:\.jpg|\.webp|-preview\.webp)$/;

export const filesOf = (photo: { key: string; private: boolean }) =>
    photo.private ? [privateFile(photo.key)] : [fullFile, previewFile, cardFile].map((file) => file(photo.key));

function fileUrl(context: Context, key: string, file: string, isHidden: boolean): string {
    const signature = isHidden ? `/${photoSignature(context, key)}` : '';
    return `${context.publicUrl}${MEDIA_PATH}${signature}/${file}`;
}

/** With `isHidden`, the address opens a photo that is not public, so it is only for the owner and moderators. */
export const photoUrl = (context: Context, key: string, isHidden = false) =>
    fileUrl(context, key, fullFile(key), isHidden);
export const thumbnailUrl = (context: Context, key: string, isHidden = false) =>
    fileUrl(context, key, cardFile(key), isHidden);

/** Reads only the path, so that an address still counts after the server has moved. */
export const keyInUrl = (url: string) => /\/media\/(?:[\w-]{43}\/)?([0-9a-f]{24})\.(?:jpg|webp)$/.exec(url)?.[1];
