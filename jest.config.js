const node = {
    testEnvironment: 'node',
    transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    modulePathIgnorePatterns: ['<rootDir>/mobile/', '<rootDir>/dist/', '<rootDir>/.cache/'],
    setupFiles: ['<rootDir>/tests/support/seed.ts'],
};

module.exports = {
    testTimeout: 60_000,
    // Each embedded database keeps its memory until its worker ends.
    workerIdleMemoryLimit: '1500MB',
    projects: [
        { ...node, displayName: 'unit', testMatch: ['<rootDir>/{domain,src}/**/__tests__/**/*.test.ts'] },
        { ...node, displayName: 'contract', testMatch: ['<rootDir>/tests/contract/**/*.test.ts'] },
    ],
};
