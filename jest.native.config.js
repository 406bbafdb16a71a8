// Screen, component and adapter tests, each run under the iOS and the Android preset.
import expoPreset from 'jest-expo/jest-preset.js'

// Keeps Node's fetch. Expo otherwise installs its native one, which is a mock here.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1'

const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@firebase',
  '@openspacelabs',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'expo',
  'firebase',
  'immer',
  'p-limit',
  'p-timeout',
  'pretty-bytes',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
  'yocto-queue',
]

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile'],
    testMatch: ['**/*.test.jsx', '**/src/services/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/native/setup.js'],
    transform: { ...expoPreset.transform, '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGE_PREFIXES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  }
}

export default { projects: [createProject('ios'), createProject('android')], testTimeout: 60_000, maxWorkers: '100%' }
