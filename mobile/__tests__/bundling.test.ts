import { spawnSync } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { EXCLUSIONS } from '../bundling/exclusions';

const APP = dirname(__dirname);

function sourceUnder(importer: string): string {
    const folder = join(APP, '../node_modules', importer);
    return readdirSync(folder, { recursive: true })
        .filter((name) => name.endsWith('.js') && !name.includes('__tests__'))
        .map((name) => readFileSync(join(folder, name), 'utf8'))
        .join('\n')
        .replaceAll('"', "'");
}

it.each(EXCLUSIONS.filter(({ standIn }) => !standIn))('still finds $name to leave out', ({ importer, requests }) => {
    const source = sourceUnder(importer);
    expect(requests.filter((request) => !source.includes(`from '${request}'`))).toEqual([]);
});

it('gives FlashList all that it takes from React Native, and no more', () => {
    const { importer, standIn } = EXCLUSIONS.find((exclusion) => exclusion.standIn);
    const taken = new Set(Array.from(sourceUnder(importer).matchAll(/\breact_native_1\.(\w+)/g), ([, name]) => name));
    expect(Object.keys(require(standIn)).sort()).toEqual([...taken].sort());
});

describe('a bundle’s server address', () => {
    const configure = (options: object, address: string) =>
        spawnSync(
            process.execPath,
            ['-e', `require('./metro.config').transformer.getTransformOptions([], ${JSON.stringify(options)})`],
            { cwd: APP, env: { ...process.env, EXPO_PUBLIC_API_URL: address }, encoding: 'utf8' },
        );

    it.each(['', 'market.example.com'])('cannot be "%s" in a phone’s release', (address) => {
        const { status, stderr } = configure({ dev: false, platform: 'ios' }, address);
        expect(status).toBe(1);
        expect(stderr).toContain('A release build needs the address of the server');
    });

    it('is not needed in development or on the web', () => {
        expect(configure({ dev: true, platform: 'android' }, '').status).toBe(0);
        expect(configure({ dev: false, platform: 'web' }, '').status).toBe(0);
    });
});
