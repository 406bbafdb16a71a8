// Expo configuration, from which `expo prebuild` generates the iOS and Android projects.
import { brandColors, darkPalette, lightPalette } from './src/constants/theme.js'

const APPLICATION_ID = process.env.APPLICATION_ID || 'app.rigday'

const CAMERA_PURPOSE = 'Rigday uses the camera so you can show the team a finished job or attach a photo to an item.'
const PHOTO_LIBRARY_PURPOSE = 'Rigday opens your photos so you can pick one to attach to an item.'
const SAVE_PHOTO_PURPOSE = 'Rigday saves a photo or diagram to your library when you ask it to.'

export default {
  name: 'Rigday',
  slug: 'rigday',
  scheme: 'rigday',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // An iPad, and a tablet on Android 16 or later, rotates regardless.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: lightPalette.accentText,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // The share sheet's "Save Image" action needs this text.
      NSPhotoLibraryAddUsageDescription: SAVE_PHOTO_PURPOSE,
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: brandColors.logoBackground,
    },
    // A restored backup would give two phones one installation id and one action queue.
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it to open the camera on Android 9 and older.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { cameraPermission: CAMERA_PURPOSE, photosPermission: PHOTO_LIBRARY_PURPOSE, microphonePermission: false },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: brandColors.logoBackground }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: lightPalette.background,
        dark: { image: './assets/splash-icon.png', backgroundColor: darkPalette.background },
      },
    ],
    ['./plugins/withAsyncStorageSize.js', { megabytes: 64 }],
  ],
}
