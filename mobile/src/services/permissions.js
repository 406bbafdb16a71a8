// The camera permission, and the system settings page on which a user reverses a denial.
import { Camera } from 'expo-camera'
import { Linking } from 'react-native'

function toPermission({ granted, canAskAgain }) {
  return { isGranted: granted, canAskAgain }
}

export const permissions = {
  getCameraPermission: async () => toPermission(await Camera.getCameraPermissionsAsync()),
  requestCameraPermission: async () => toPermission(await Camera.requestCameraPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
}
