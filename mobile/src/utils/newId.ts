import { getRandomBytes } from 'expo-crypto';

/** A random UUID. Browsers offer `randomUUID` only over https, and the app also runs over plain HTTP on a LAN. */
export function newId(): string {
    const hex = Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
    return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}
