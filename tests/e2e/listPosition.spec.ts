import { expect, test } from './support';
import { homeOn } from './support/finding';

async function publishLots(seller, name: string, count: number) {
    for (let lot = 1; lot <= count; lot++) await seller.publish({ title: `${name} lote ${lot}` });
}

test('a reader keeps their place when 25 listings were posted meanwhile', async ({ server, open }) => {
    await publishLots(await server.member(), 'Mezclilla', 45);
    const page = await open('/');
    const home = homeOn(page);
    await home.cards.first().hover();
    const card = home.button(/^Mezclilla lote 22 /);
    await expect(async () => {
        await page.mouse.wheel(0, 300);
        await expect(card).toBeInViewport({ ratio: 1, timeout: 200 });
    }).toPass({ intervals: [100] });
    await card.click({ trial: true });
    const place = await card.boundingBox();
    await card.click();

    await publishLots(await server.member(), 'Popelina', 25);
    const reloaded = page.waitForResponse((reply) => /\/listings\?.*cursor=/.test(reply.url()));
    await home.button('Atrás').click();
    await reloaded;
    await expect.poll(() => page.evaluate(() => localStorage.queries)).toContain('Popelina lote 25');
    await expect.poll(async () => (await card.boundingBox()).y).toBeCloseTo(place.y, -1);

    // The rest of the list follows in order, with nothing twice.
    await card.hover();
    const seen = new Set<string>();
    await expect(async () => {
        for (const title of await home.titles()) seen.add(title);
        await page.mouse.wheel(0, 300);
        expect(seen).toContain('Mezclilla lote 1');
    }).toPass({ intervals: [100], timeout: 30_000 });
    expect([...seen].slice(-22)).toEqual(Array.from({ length: 22 }, (_, index) => `Mezclilla lote ${22 - index}`));
});

test('at the top of the list, a new listing shows first', async ({ server, open }) => {
    const seller = await server.member();
    await publishLots(seller, 'Mezclilla', 12);
    const page = await open('/');
    const home = homeOn(page);
    await home.cards.first().click({ trial: true });
    const top = await home.button(/^Mezclilla lote 12 /).boundingBox();
    await home.cards.first().click();
    await seller.publish({ title: 'Popelina recién llegada' });
    await home.button('Atrás').click();
    await expect
        .poll(async () => (await home.button(/^Popelina recién llegada/).boundingBox()).y)
        .toBeCloseTo(top.y, -1);
});
