const nodeProject = (displayName, testMatch) => ({
  displayName,
  testMatch,
  testEnvironment: 'node',
  transform: { '\\.m?js$': '<rootDir>/tests/support/nodeTransform.js' },
  transformIgnorePatterns: ['/node_modules/(?!(@noble|@scure|htmlparser2|dom[a-z-]+|entities|p-limit|yocto-queue)/)'],
});

module.exports = {
  projects: [
    nodeProject('core', ['<rootDir>/tests/core/**/*.test.js']),
    nodeProject('contract', ['<rootDir>/tests/contract/**/*.test.js']),
  ],
};
