import { createHmac } from 'node:crypto';
import type { Context } from '../../context';

/** Keyed, since a plain hash of a phone number or of six digits is reversed in seconds. */
export const keyedHash = ({ signingKey }: Context, ...parts: (string | number)[]) =>
    createHmac('sha256', signingKey).update(JSON.stringify(parts)).digest('base64url');

/** Stands for a phone number, e-mail address or IP in the tables that must not hold one. */
export const subjectOf = (context: Context, identity: string) => keyedHash(context, 'subject', identity);
