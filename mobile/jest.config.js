const { presets } = require('./babel.config');

const babelOptions = (platform) => ({
    // Presets run from last to first.
    presets: [require.resolve('./testing/metroTransforms'), ...presets],
    configFile: false,
    caller: { name: 'metro', bundler: 'jest', platform },
});

const project = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/**/__tests__/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    setupFiles: ['<rootDir>/../tests/support/seed.ts', '<rootDir>/testing/mocks.tsx'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions(platform)] },
    // Its Node build, since the React Native one has no network under Jest.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@sentry|@shopify|@gorhom))',
    ],
});

module.exports = { testTimeout: 60_000, projects: [project('ios'), project('android')] };
