/** Packages that ship Flow, JSX or ES modules, by the start of their names. */
const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'color',
  'supercluster',
  'kdbush',
];

module.exports = {
  // The first test of a run also compiles React Native.
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app'],
    testMatch: ['**/*.test.ts?(x)', `**/*.test.${platform}.ts`],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/native-modules.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
    clearMocks: true,
  })),
};
