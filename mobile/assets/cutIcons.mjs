// Cuts Ionicons down to the names that the source mentions: node mobile/assets/cutIcons.mjs
// Needs pyftsubset, from fonttools.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { filesIn } from '../../scripts/stamps.mjs';

const require = createRequire(import.meta.url);
const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const OUTPUT = 'mobile/assets/fonts/Ionicons';

const source = filesIn('mobile/src').map((file) => readFileSync(file, 'utf8'));
const quoted = new Set(source.join('').match(/(?<=['"])[a-z-]+(?=['"])/g));
const glyphs = Object.entries(require(`${VENDOR}/glyphmaps/Ionicons.json`)).filter(([name]) => quoted.has(name));

execFileSync('pyftsubset', [
    require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`),
    `--unicodes=${glyphs.map(([, code]) => code.toString(16))}`,
    '--no-ignore-missing-unicodes',
    '--no-hinting',
    `--output-file=${OUTPUT}.ttf`,
]);
// After the font, so that the names which the compiler accepts never include one that the font lacks.
writeFileSync(`${OUTPUT}.json`, `${JSON.stringify(Object.fromEntries(glyphs), null, 4)}\n`);
