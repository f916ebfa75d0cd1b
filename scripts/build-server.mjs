import { cpSync, readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

rmSync('dist', { recursive: true, force: true });
// The domain workspace and the migrations go into the bundle; installed packages stay outside it.
await build({
    entryPoints: ['src/cli.ts'],
    outfile: 'dist/cli.js',
    bundle: true,
    platform: 'node',
    target: 'node20',
    // Otherwise a literal with \p{…} becomes `new RegExp(…)`, which is slow in a function that is called often.
    supported: { 'regexp-unicode-property-escapes': true },
    external: [...Object.keys(dependencies), 'mercado-textil'],
    banner: { js: '#!/usr/bin/env node' },
});
cpSync('src/services/imports/files/threads', 'dist/threads', { recursive: true });
