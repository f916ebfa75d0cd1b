import { run } from './stamps.mjs';

// npm runs `prepare` after every install in a checkout too. Only an install from a git URL has to build.
const source = process.env.npm_package_resolved;
if (source && source !== 'null') run('npm run build');
