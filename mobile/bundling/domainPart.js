const { existsSync, readFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { require: requireTypeScript } = require('tsx/cjs/api');

const DOMAIN = '@mercado-textil/domain';

/** This file, and after it all that it re-exports whole. */
function withParts(file) {
    const parts = Array.from(readFileSync(file, 'utf8').matchAll(/^export \* from '(.+)';$/gm), ([, part]) => {
        const base = join(dirname(file), part);
        return existsSync(`${base}.ts`) ? `${base}.ts` : join(base, 'index.ts');
    });
    return [file, ...parts.flatMap(withParts)];
}

const exportsOf = (file) => requireTypeScript(file, __filename);
const index = require.resolve(DOMAIN);
const fileByName = new Map(
    withParts(index).flatMap((file) => Object.keys(exportsOf(file)).map((name) => [name, file])),
);

/**
 * The file that declares an import split by splitDomainImports. Through the index, any name would download and run the
 * whole domain.
 */
exports.domainPart = (request) =>
    request.startsWith(`${DOMAIN}?`) ? fileByName.get(request.slice(DOMAIN.length + 1)) : undefined;

/** Each route as the `Endpoint` of services/transport.ts. */
exports.endpoints = Object.fromEntries(
    Object.entries(exportsOf(index).api).map(([name, { method, path, access, response }]) => [
        name,
        { method, path, access, response: Boolean(response) },
    ]),
);
