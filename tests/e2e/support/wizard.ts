import type { Page } from '@playwright/test';

/** The posting wizard's controls, as a Spanish-speaking poster finds them. */
export function wizardOn(page: Page) {
    const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
    const field = (name: string) => page.getByRole('textbox', { name, exact: true });
    const next = () => button(/^(Siguiente|Seguir sin fotos)$/).click();
    return {
        button,
        field,
        next,
        publish: page.getByRole('button', { name: /^Publicar(?! anuncio| uno)/ }),
        tiles: page.getByTestId('photo-tile'),
        step: (number: number) => page.getByRole('tab', { name: `Paso ${number}:` }),

        /** Fills steps 1 and 2, and stops at the photos. */
        async describe({ category = 'Telas', subcategory = 'Mezclilla', title = 'Mezclilla rígida 14 oz' } = {}) {
            await page.getByRole('radio', { name: category }).click();
            await button(/^Subcategoría/).click();
            await page.getByRole('dialog').getByRole('radio', { name: subcategory }).first().click();
            await next();
            await field('Título').click();
            await field('Título').fill(title);
            await next();
        },

        async addPhotos(...files: (Buffer | { name: string; mimeType: string; buffer: Buffer })[]) {
            const chooser = page.waitForEvent('filechooser');
            await button('Elegir de la galería').click();
            await (
                await chooser
            ).setFiles(
                files.map((file, index) =>
                    Buffer.isBuffer(file) ? { name: `${index}.jpg`, mimeType: 'image/jpeg', buffer: file } : file,
                ),
            );
        },
    };
}
