import type { Page } from '@playwright/test';

/** The rows of My listings and their sheets, as a Spanish-speaking seller finds them. */
export function sellingOn(page: Page) {
    const row = (title: string) => page.getByTestId('listing-card').filter({ hasText: title, visible: true });
    const dialog = page.getByRole('dialog');
    return {
        row,
        dialog,
        act: (title: string, action: string) => row(title).getByRole('button', { name: action }).click(),
        press: (name: string) => dialog.getByRole('button', { name, exact: true }).click(),
        field: (name: string) => dialog.getByRole('textbox', { name }),
    };
}
