import path from 'node:path';

// Resolved by the package's own name, so that it holds for the sources and for the bundle.
export const PACKAGE_ROOT = path.dirname(require.resolve('mercado-textil/package.json'));
export const WEB_APP_DIR = path.join(PACKAGE_ROOT, 'mobile/dist/web');
