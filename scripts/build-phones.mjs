import { run } from './stamps.mjs';

// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

run(`npx expo export --platform android --platform ios --source-maps --output-dir dist/phones ${bytecode}`, {
    cwd: 'mobile',
    // These bundles only prove that the code compiles. No app is made from them, so any address serves.
    env: { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://market.example.com' },
});
