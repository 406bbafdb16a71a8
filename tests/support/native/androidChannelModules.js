// Declares the two Android modules that expo-notifications requires and jest-expo lacks. Import it before that library.
Object.assign(globalThis.expo.modules, { ExpoNotificationChannelManager: {}, ExpoNotificationChannelGroupManager: {} })
