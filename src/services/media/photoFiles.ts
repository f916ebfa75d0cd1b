import { randomBytes } from 'node:crypto';
import { previewOf } from '@mercado-textil/domain';
import type { Context } from '../../context';

const MEDIA_PATH = '/media';

export const newPhotoKey = () => randomBytes(12).toString('hex');

export const fullFile = (key: string) => `${key}.jpg`;
export const cardFile = (key: string) => `${key}.webp`;
export const previewFile = (key: string) => previewOf(fullFile(key));
export const privateFile = (key: string) => `private-${key}.jpg`;

/** The names that anyone may fetch. A private file's name never fits. */
export const PUBLIC_FILE = /^[0-9a-f]{24}(\.jpg|\.webp|-preview\.webp)$/;

export const filesOf = (photo: { key: string; private: boolean }) =>
    photo.private ? [privateFile(photo.key)] : [fullFile, previewFile, cardFile].map((file) => file(photo.key));

type Site = Pick<Context, 'publicUrl'>;
export const photoUrl = ({ publicUrl }: Site, key: string) => `${publicUrl}${MEDIA_PATH}/${fullFile(key)}`;
export const thumbnailUrl = ({ publicUrl }: Site, key: string) => `${publicUrl}${MEDIA_PATH}/${cardFile(key)}`;

/** Reads only the path, so that an address still counts after the server has moved. */
export const keyInUrl = (url: string) => /\/media\/([0-9a-f]{24})\.(?:jpg|webp)$/.exec(url)?.[1];
