const createScreenProject = require('./test/support/createScreenProject');

module.exports = {
  testTimeout: 180_000,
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
