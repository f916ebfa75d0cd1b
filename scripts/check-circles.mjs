// Fails if files import each other in a circle, be it only for types. Run it from the repository's root.
import { parseCircular, parseDependencyTree } from 'dpdm';

const NATIVE = ['', '.ts', '.tsx'];
const PROGRAMS = [
    { entries: ['src/cli.ts', 'domain/src/index.ts', 'mobile/index.ts'], extensions: NATIVE },
    { entries: ['mobile/index.ts'], extensions: ['.web.ts', '.web.tsx', ...NATIVE] },
];

for (const { entries, extensions } of PROGRAMS) {
    const tree = await parseDependencyTree(entries, { extensions, exclude: /node_modules/ });
    for (const circle of parseCircular(tree)) {
        console.error(`Import circle: ${circle.join(' -> ')}`);
        process.exitCode = 1;
    }
}
