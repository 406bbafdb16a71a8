// The Firebase project's settings, which Expo inlines from the environment at build time. See mobile/.env.example.
function requireSetting(name, value) {
  if (!value) throw new Error(`${name} is not set. Add it to mobile/.env and build the app again.`)
  return value
}

/** Expo replaces only literal `process.env.NAME` expressions, so each name appears twice. */
export function readFirebaseConfig() {
  return {
    apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    projectId: requireSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
  }
}
