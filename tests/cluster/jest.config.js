const { projects } = require('../../jest.config');

module.exports = {
    ...projects[0],
    displayName: 'cluster',
    rootDir: '../..',
    testMatch: ['<rootDir>/tests/cluster/*.test.ts'],
    testTimeout: 180_000,
    maxWorkers: 2,
};
