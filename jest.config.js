const { availableParallelism } = require('node:os');
const createScreenProject = require('./test/support/createScreenProject');

module.exports = {
  testTimeout: 180_000,
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // Each screen suite loads the whole app, so a worker is replaced before it runs out of heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
      testMatch: ['<rootDir>/test/{rules,api,server,sync,simulation,tooling}/**/*.test.ts'],
      transform: { '\\.ts$': '@swc/jest' },
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
