// Renders every icon from spool.svg: node mobile/assets/render.mjs
import { join } from 'node:path';
import sharp from 'sharp';

const WINE = '#8D1B3D';
const CLEAR = '#00000000';
const here = (name) => join(import.meta.dirname, name);

async function draw(size, share, background) {
    const spool = await sharp(here('spool.svg'), { density: 200 })
        .resize(Math.round(size * share))
        .toBuffer();
    const canvas = sharp({ create: { width: size, height: size, channels: 4, background } });
    return sharp(
        await canvas
            .composite([{ input: spool }])
            .png()
            .toBuffer(),
    );
}

const save = (picture, name) => picture.png({ palette: true }).toFile(here(name));

await save((await draw(1024, 0.8, WINE)).removeAlpha(), 'icon.png');
await save(await draw(1024, 0.56, CLEAR), 'adaptive-icon.png');
await save(await draw(600, 0.66, CLEAR), 'splash.png');
await save(await draw(64, 0.95, WINE), 'favicon.png');
await save(await draw(192, 1, CLEAR), 'logo.png');
await save((await draw(96, 1, CLEAR)).linear(0, 255), 'notification-icon.png');
await save(await draw(192, 0.8, WINE), '../public/icon-192.png');
await save(await draw(512, 0.8, WINE), '../public/icon-512.png');
await save(await draw(512, 0.6, WINE), '../public/icon-maskable.png');
