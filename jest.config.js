/** Tests that need no React Native runtime. They run in plain Node, with its real `fetch`. */
const nodeTestPatterns = ['/src/(lib|store|i18n)/.*\\.test\\.ts$', '\\.node\\.test\\.ts$'];

function createNativeProject(platform, testRegex) {
  const { watchPlugins, testMatch, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testRegex,
    testPathIgnorePatterns: ['/node_modules/', ...nodeTestPatterns],
    // lucide-react-native publishes untranspiled .mjs files.
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(lucide-react-native|'),
    ),
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'Node',
      testEnvironment: 'node',
      testRegex: nodeTestPatterns,
      moduleNameMapper: {
        '^@/(.*)$': '<rootDir>/src/$1',
        '^@(assets|dev|test)/(.*)$': '<rootDir>/$1/$2',
      },
    },
    createNativeProject('ios', '\\.test\\.tsx?$'),
    createNativeProject('android', '\\.platform\\.test\\.tsx?$'),
  ],
};
