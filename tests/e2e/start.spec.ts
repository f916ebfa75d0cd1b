import { expect, expectAccessible, test } from './support';

test('a member stays signed in across a reload, and a guest is asked to sign in', async ({ server, open }) => {
    const member = await open('/app/mis-anuncios', { as: await server.member() });
    const account = member.waitForResponse((reply) => reply.url().endsWith('/me') && reply.ok());
    await member.reload();
    await account;
    await expect(member.getByRole('button', { name: /Iniciar sesión|Entrar/ })).toHaveCount(0);

    const guest = await open('/app/publicar');
    await expect(guest.getByRole('button', { name: /Iniciar sesión|Entrar/ })).toBeVisible();
    await expectAccessible(guest);
});
