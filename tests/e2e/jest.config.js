const { transform, transformIgnorePatterns } = require('../../jest.config').projects[0];

// Run through `npm run test:e2e`, which provides the app and the site.
module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/e2e/**/*.test.js'],
  testTimeout: 180_000,
  // The files share one site.
  maxWorkers: 1,
  transform,
  transformIgnorePatterns,
};
