// Tests that need neither React Native nor the emulators.
export default {
  roots: ['admin', 'backend', 'dev', 'domain', 'mobile'].map((directory) => `<rootDir>/${directory}`),
  testMatch: ['**/*.test.js'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/mobile/src/services/'],
  modulePathIgnorePatterns: ['<rootDir>/[^/]+/dist/'],
  transform: {},
}
