import { type Page, expect } from '@playwright/test';
import axe from 'axe-core';

async function seriousFindings(page: Page) {
    await page.evaluate(`window.axe || (() => { ${axe.source} })()`);
    const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`));
}

/** Runs axe on what the page shows now, in both themes. It looks again while something is still fading in. */
export async function expectAccessible(page: Page) {
    for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
        await expect.poll(() => seriousFindings(page), { message: `axe, ${colorScheme} theme` }).toEqual([]);
    }
}
