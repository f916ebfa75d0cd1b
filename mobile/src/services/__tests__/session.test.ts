import { failure, localServer } from '../../../testing/localServer';
import { signInAs } from '../../../testing/render';
import { currentUser } from '../../stores/session';
import { call } from '../client';
import { signOut } from '../session';
import { reportSignOuts } from '../signOuts';
import { tokenVault } from '../tokenVault';

const server = localServer();

it('keeps a sign-out that the server did not hear, and reports it once', async () => {
    await signInAs();
    server.on('POST /auth/logout', () => 'drop');
    await signOut();
    await reportSignOuts();
    expect(await tokenVault.readSignOuts()).toEqual(['refresh-1']);

    server.on('POST /auth/logout', () => ({ status: 204 }));
    await reportSignOuts();
    expect(server.received('POST /auth/logout').at(-1).body).toEqual({ refreshToken: 'refresh-1' });
    expect(await tokenVault.readSignOuts()).toEqual([]);
});

it('learns of a suspension from any refused call', async () => {
    await signInAs();
    server.on('GET /me/marks', () => failure(403, 'suspended'));
    await expect(call('myMarks')).rejects.toMatchObject({ status: 403 });
    expect(currentUser().status).toBe('suspended');
});
