import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { transformSync } from '@swc/core';
import { buildSync } from 'esbuild';
import rewritePattern from 'regexpu-core';

const BINARIES = {
    'linux-x64': 'linux64-bin/hermes',
    'darwin-x64': 'osx-bin/hermes',
    'win32-x64': 'win64-bin/hermes.exe',
};
const binary = BINARIES[`${process.platform}-${process.arch}`];

/** npm has Hermes only for x64. */
export const hasHermes = Boolean(binary);

/**
 * The newest Hermes that npm has a virtual machine for is 0.12, which is older than a phone's. It lacks `at` and
 * Unicode property escapes, so this adds the first and expands the second into character ranges.
 */
const PRELUDE = `
    var NativeRegExp = RegExp;
    RegExp = function (source, flags) {
        if (typeof source !== 'string' || !/\\\\[pP]\\{/.test(source)) return new NativeRegExp(source, flags);
        return Object.defineProperty(new NativeRegExp(expand(source, flags), flags), 'source', { value: source });
    };
    RegExp.prototype = NativeRegExp.prototype;
    [Array, String].forEach(function (type) {
        if (type.prototype.at) return;
        Object.defineProperty(type.prototype, 'at', { value: function (index) { return this[index < 0 ? this.length + index : index]; } });
    });`;

function bundle(contents: string): string {
    const { outputFiles } = buildSync({
        stdin: { contents, resolveDir: __dirname },
        bundle: true,
        write: false,
        // Has such literals built by the RegExp of the prelude.
        supported: { 'regexp-unicode-property-escapes': false },
    });
    return outputFiles[0].text;
}

/** Runs a module that calls `print` with some JSON on both engines, and answers what each printed. */
export function runOnNodeAndHermes(contents: string) {
    const code = bundle(contents);
    const expanded = {};
    let node;
    runInNewContext(PRELUDE + code, {
        print: (json) => (node = JSON.parse(json)),
        expand(source, flags) {
            expanded[`${flags}/${source}`] ??= rewritePattern(source, flags, { unicodePropertyEscapes: 'transform' });
            return source;
        },
    });

    const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
    try {
        const script = join(folder, 'script.js');
        const expand = `var expanded = ${JSON.stringify(expanded)}; function expand(source, flags) { return expanded[flags + '/' + source]; }`;
        writeFileSync(script, expand + PRELUDE + transformSync(code, { jsc: { target: 'es5' }, isModule: false }).code);
        const printed = execFileSync(require.resolve(`hermes-engine-cli/${binary}`), ['-w', script], {
            maxBuffer: Infinity,
        });
        return { node, hermes: JSON.parse(String(printed)) };
    } finally {
        rmSync(folder, { recursive: true });
    }
}
