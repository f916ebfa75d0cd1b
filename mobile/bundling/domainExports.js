const { readFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { require: requireTypeScript } = require('tsx/cjs/api');

const index = require.resolve('@mercado-textil/domain');
const parts = Array.from(readFileSync(index, 'utf8').matchAll(/^export \* from '\.\/(.+)';$/gm), ([, part]) => part);

/** The part of the domain that exports each value. */
module.exports = new Map(
    parts.flatMap((part) =>
        Object.keys(requireTypeScript(join(dirname(index), part), __filename)).map((name) => [name, part]),
    ),
);
