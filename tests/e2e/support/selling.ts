import type { Page } from '@playwright/test';

/** The rows of My listings and their sheets, as a Spanish-speaking seller finds them. */
export function sellingOn(page: Page) {
    const row = (title: string) => page.getByTestId('listing-card').filter({ hasText: title, visible: true });
    const dialog = page.getByRole('dialog');
    return {
        row,
        dialog,
        /** Presses an action on the row or, when the row has no room for it, in its menu. */
        async act(title: string, action: string) {
            const menu = row(title).getByRole('button', { name: 'Más opciones' });
            const onRow = row(title).getByRole('button', { name: action });
            await menu.waitFor();
            if (await onRow.isVisible()) return onRow.click();
            await menu.click();
            await dialog.getByRole('button', { name: action }).click();
        },
        press: (name: string) => dialog.getByRole('button', { name, exact: true }).click(),
        field: (name: string) => dialog.getByRole('textbox', { name }),
    };
}
