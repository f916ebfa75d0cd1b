import { SAMPLE_PASSWORD } from '../support/signUp';
import { expect, expectAccessible, test } from './support';

test('Welcome shows once, and a guest who taps Publicar signs in and lands on the wizard', async ({ server, open }) => {
    const { email } = await server.member();
    const page = await open('/', { firstStart: true });
    await page.getByRole('button', { name: 'Omitir' }).click();
    await expect(page).toHaveURL('/app/inicio');
    await page.goto('/');

    await page.getByRole('tab', { name: 'Publicar' }).click();
    await page.getByRole('button', { name: 'Entrar con correo' }).click();
    await page.getByLabel('Correo', { exact: true }).fill(email);
    await page.getByLabel('Contraseña', { exact: true }).fill(SAMPLE_PASSWORD);
    const signedIn = page.waitForResponse('**/auth/login');
    await page.getByRole('button', { name: 'Entrar', exact: true }).click();
    await expect(page).toHaveURL('/app/publicar');

    const { accessToken, refreshToken } = await (await signedIn).json();
    expect(refreshToken).toBeUndefined();
    expect(await page.evaluate(() => JSON.stringify(localStorage) + document.cookie)).not.toContain(accessToken);

    await page.goBack();
    await expect(page.getByRole('tab', { name: 'Inicio', selected: true })).toBeVisible();
});

test('the offline strip comes and goes, and the member stays signed in', async ({ server, open }) => {
    const member = await server.member();
    const page = await open('/app/cuenta', { as: member });
    const strip = page.getByText('Sin conexión. Ves lo último que se guardó.');
    await expect(page.getByText(member.user.businessName)).toBeVisible();

    await page.context().setOffline(true);
    await expect(strip).toBeVisible();
    await expectAccessible(page);

    await page.context().setOffline(false);
    await expect(strip).toBeHidden();
    await expect(page.getByText(member.user.businessName)).toBeVisible();
});
