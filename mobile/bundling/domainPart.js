const { readFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { require: requireTypeScript } = require('tsx/cjs/api');

const DOMAIN = '@mercado-textil/domain';
const index = require.resolve(DOMAIN);
const parts = Array.from(readFileSync(index, 'utf8').matchAll(/^export \* from '\.\/(.+)';$/gm), ([, part]) => part);
const exportsOf = (part) => Object.keys(requireTypeScript(join(dirname(index), part), __filename));
const partByName = new Map(parts.flatMap((part) => exportsOf(part).map((name) => [name, part])));

/**
 * Sends an import split by splitDomainImports to the part that exports it instead of to the index, so that a large
 * part, as the advert reader, is downloaded with the screen that uses it. Other modules pass through.
 */
module.exports = (request) => {
    if (!request.startsWith(`${DOMAIN}?`)) return request;
    const part = partByName.get(request.slice(DOMAIN.length + 1));
    return part ? `${DOMAIN}/src/${part}` : DOMAIN;
};
