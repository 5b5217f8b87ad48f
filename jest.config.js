const ES_MODULE_PACKAGES = [
  'gifted-charts-core',
  'uuid',
  'hucre',
  'uqr',
  '@point-of-sale',
  '@shopify',
]

function createProject(platform) {
  const preset = `jest-expo/${platform}`
  const [packagePattern, ...otherPatterns] = require(
    `${preset}/jest-preset`,
  ).transformIgnorePatterns
  return {
    preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    // Vitest runs the other tests, which need no React Native.
    testMatch: ['**/*.test.tsx', '**/src/platform/**/*.test.ts'],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.'] : [],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
    transform: {
      'app-root\\.tsx$': ['babel-jest', { plugins: ['./dev/testing/jest-require-context.js'] }],
      '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  }
}

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  testTimeout: 300_000,
  maxWorkers: 2,
}
