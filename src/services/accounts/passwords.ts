import { createHash } from 'node:crypto';
import bcrypt from 'bcrypt';

const COST = 10;

/** bcrypt reads only 72 bytes, so it gets a digest. Keyboards differ in how they compose an accent. */
const digest = (password: string) => createHash('sha256').update(password.normalize('NFC')).digest('base64');

export const hashPassword = (password: string) => bcrypt.hash(digest(password), COST);

/** Takes as long without a hash as with one, so that timing does not tell which addresses have an account. */
export async function passwordMatches(password: string, hash: string | null | undefined): Promise<boolean> {
    if (hash) return bcrypt.compare(digest(password), hash);
    await hashPassword(password);
    return false;
}
