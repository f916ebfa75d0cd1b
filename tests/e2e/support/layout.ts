import { type Page, expect } from '@playwright/test';

/** Runs in the page, on the dialog in front if there is one. */
function findMisfits() {
    const TARGET = 48;
    const LONG_NAME = 40;
    const CONTROLS = 'button, input, textarea, a, [role=tab], [role=radio], [role=checkbox], [role=switch]';
    const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const misfits = new Set<string>();

    for (const control of root.querySelectorAll<HTMLElement>(CONTROLS)) {
        const { offsetWidth: width, offsetHeight: height } = control;
        if (!control.checkVisibility({ visibilityProperty: true }) || Math.min(width, height) >= TARGET) continue;
        misfits.add(`${width}×${height} target: ${control.ariaLabel ?? control.textContent}`);
    }

    const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let text; (text = texts.nextNode());) {
        const { parentElement: owner } = text;
        if (owner.matches('textarea') || !owner.checkVisibility({ visibilityProperty: true })) continue;
        const mayBreak = text.data.includes('@');
        for (const { 0: word, index } of text.data.matchAll(/[\p{L}\p{N}$]+([,.]\d+)*/gu)) {
            const range = new Range();
            range.setStart(text, index);
            range.setEnd(text, index + word.length);
            const lines = new Set([...range.getClientRects()].map(({ top }) => top)).size;
            if (lines > 1 && !mayBreak) misfits.add(`broken: ${word}`);

            const { left, right, top, bottom } = range.getBoundingClientRect();
            let scrolls = false;
            for (let box = owner; box; box = box.parentElement) {
                const { overflowX, overflowY, textOverflow } = getComputedStyle(box);
                // A strip that scrolls sideways, and a long name that ends in an ellipsis, are meant so.
                if (overflowX === 'auto' && overflowY === 'hidden') break;
                if (textOverflow === 'ellipsis' && text.length > LONG_NAME) break;
                scrolls ||= overflowY === 'auto';
                if (overflowX === 'visible' && !box.matches(CONTROLS)) continue;
                const edge = box.getBoundingClientRect();
                const middle = (top + bottom) / 2;
                const beside = left < edge.left - 1 || right > edge.right + 1;
                if (beside || (!scrolls && (middle < edge.top || middle > edge.bottom))) {
                    misfits.add(`cut off: ${text.data.slice(0, 40)}`);
                }
            }
        }
    }
    return [...misfits];
}

/** Fails on text that is cut off, leaves its box or breaks inside a word, and on targets under 48 dp. */
export async function expectFits(page: Page, name: string) {
    await expect(page.getByRole('progressbar', { name: /Cargando|Loading/ })).toHaveCount(0);
    await page.evaluate(() => document.fonts.ready);
    await expect
        .configure({ soft: true })
        .poll(() => page.evaluate(findMisfits), { message: name })
        .toEqual([]);
}

/** As the browser's own setting does. It takes effect on the next load. */
export async function scaleText(page: Page, scale: number) {
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}
