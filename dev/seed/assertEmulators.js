// Keeps sample data and test accounts out of real projects.
const EMULATOR_VARIABLES = ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST']

/** Throws unless the Admin SDK is configured to use the emulators. */
export function assertEmulators() {
  const missingVariable = EMULATOR_VARIABLES.find((name) => !process.env[name])
  if (missingVariable) {
    throw new Error(`${missingVariable} is not set. Run this command through dev/scripts/withBackend.js.`)
  }
}
