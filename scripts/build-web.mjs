import { readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { filesIn, run, whenStale } from './stamps.mjs';

const OUTPUT = 'mobile/dist/web';

whenStale(`${OUTPUT}/.built`, ['mobile', 'domain', 'package-lock.json', 'scripts/build-web.mjs'], () => {
    run('npx expo export --platform web --output-dir dist/web', { cwd: 'mobile', env: { NODE_ENV: 'production' } });
    for (const file of filesIn(OUTPUT).filter((name) => /\.(js|css|ttf)$/.test(name))) {
        const bytes = readFileSync(file);
        writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
        writeFileSync(`${file}.br`, brotliCompressSync(bytes));
    }
});
