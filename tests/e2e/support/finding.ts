import { type Page, expect } from '@playwright/test';

/** Home's controls, as a Spanish-speaking buyer finds them. */
export function homeOn(page: Page) {
    const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
    const cards = page.getByTestId('listing-card').filter({ visible: true });
    const box = page.getByRole('searchbox', { name: 'Buscar', exact: true });
    const openSearch = () => button(/^Buscar(:| tela)/).click();

    /**
     * The titles on screen in reading order, which in a recycling list is not the order of the elements. The cards are
     * found and read in one step: `evaluateAll` takes two, and the list may recycle a row between them.
     */
    const titles = () =>
        page.evaluate(() =>
            [...document.querySelectorAll<HTMLElement>('[data-testid="listing-card"]')]
                .filter((card) => card.checkVisibility({ visibilityProperty: true }))
                .map((card) => ({ text: card.innerText, box: card.getBoundingClientRect() }))
                .sort((one, other) => one.box.top - other.box.top || one.box.left - other.box.left)
                .map(({ text }) => /^(?:[^\p{L}\p{N}]|Destacado|Se busca)*(.*)/u.exec(text)[1]),
        );

    return {
        button,
        cards,
        box,
        openSearch,
        titles,
        expectTitles: (...expected: string[]) => expect.poll(titles).toEqual(expected),
        openFilters: () => button(/^Filtros/).click(),
        apply: (count: string) => button(`Aplicar (${count})`).click(),

        async search(text: string) {
            await openSearch();
            await box.fill(text);
            await box.press('Enter');
        },

        /** On the Filters screen. */
        async chooseState(name: string) {
            await button(/^Estados/).click();
            await page.getByRole('dialog').getByRole('checkbox', { name, exact: true }).click();
            await button('Listo').click();
            await expect(page.getByRole('dialog')).toHaveCount(0);
        },
    };
}
