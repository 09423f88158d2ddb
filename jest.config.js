const ES_MODULES = '@noble|@scure|htmlparser2|dom[a-z-]+|entities|p-limit|yocto-queue';
const PHONE_SOURCES =
  'react-native[^/]*|@react-native[^/]*|expo[^/]*|@expo[^/]*|@react-navigation|standard-navigation|@gorhom|@shopify|nativewind|immer|react-redux|@reduxjs';

const nodeProject = (displayName, testMatch) => ({
  displayName,
  testMatch,
  testEnvironment: 'node',
  transform: { '\\.m?js$': '<rootDir>/tests/support/nodeTransform.js' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
});

// A file named *.ios.test.js or *.android.test.js runs on that phone alone.
const phoneProject = (platform, otherPlatform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/app/**/*.test.js'],
  testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.js$`],
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: {
    '\\.css$': '<rootDir>/tests/support/app/stylesheet.js',
    // Its prebuilt files hold worklets that were never compiled.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
  },
  transform: { '\\.mjs$': '<rootDir>/tests/support/nodeTransform.js' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${PHONE_SOURCES}|${ES_MODULES})/)`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
  setupFiles: ['<rootDir>/tests/support/app/setup.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/app/setupAfterEnv.js'],
});

module.exports = {
  // Generous, because a first run compiles React Native inside whichever test needs it first.
  testTimeout: 120_000,
  projects: [
    nodeProject('core', ['<rootDir>/tests/core/**/*.test.js']),
    nodeProject('contract', ['<rootDir>/tests/contract/**/*.test.js']),
    phoneProject('ios', 'android'),
    phoneProject('android', 'ios'),
  ],
};
