import { randomInt, randomUUID } from 'node:crypto';
import { clientFor } from './client';
import { SAMPLE_PROFILE, samplePhone } from './samples';

export const SAMPLE_PASSWORD = 'una clave de prueba';

/** A server with TRUST_PROXY=1 counts its limits against this made-up address. */
export const newVisitor = () => ({ 'X-Forwarded-For': `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1` });

/** A new member with a profile, made over HTTP alone, for a server in another process. */
export async function signUp(url: string, profile: object = {}) {
    const email = `${randomUUID()}@example.com`;
    const signIn = clientFor(url).post('/auth/login', { email, password: SAMPLE_PASSWORD, create: true });
    const client = clientFor(url, (await signIn.set(newVisitor()).expect(200)).body.accessToken);
    const { body: user } = await client
        .patch('/me', { ...SAMPLE_PROFILE, whatsapp: samplePhone(), ...profile })
        .expect(200);
    return { ...client, id: user.id, user, email };
}
