// Tests that run against the Firebase emulators.
export default {
  roots: ['<rootDir>/tests/integration'],
  testMatch: ['**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/retryEmulatorTests.js'],
  testTimeout: 90_000,
  maxWorkers: 2,
  transform: {},
}
