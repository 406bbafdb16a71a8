// Checks the Info.plist, Android manifest and Gradle properties that Expo resolves from app.config.js.
import { existsSync } from 'node:fs'
import { runExpo } from '../dev/scripts/runExpo.js'
import appConfig from './app.config.js'

let ios
let android

beforeAll(async () => {
  const { stdout } = await runExpo('mobile', ['config', '--type', 'introspect', '--json'], { stdio: 'pipe' })
  const { modResults } = JSON.parse(stdout)._internal
  ios = modResults.ios
  android = modResults.android
}, 60_000)

test('every image that the configuration names exists', () => {
  const imagePaths = [...new Set(JSON.stringify(appConfig).match(/\.\/assets\/[\w.-]+/g))]

  expect(imagePaths).toHaveLength(4)
  expect(imagePaths.filter((path) => !existsSync(new URL(path, import.meta.url)))).toEqual([])
})

describe('iOS', () => {
  test('has the name, link scheme, splash screen and automatic appearance', () => {
    expect(ios.infoPlist).toMatchObject({
      CFBundleDisplayName: 'Rigday',
      CFBundleURLTypes: [{ CFBundleURLSchemes: expect.arrayContaining(['rigday']) }],
      UILaunchStoryboardName: 'SplashScreen',
      UIUserInterfaceStyle: 'Automatic',
    })
  })

  test('explains the camera and photo permissions in its own words, and declares no other', () => {
    const usageEntries = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'))

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Rigday uses the camera/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Rigday opens your photos/),
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Rigday saves a photo/),
    })
  })

  test('is entitled to receive pushes', () => {
    expect(ios.entitlements).toHaveProperty('aps-environment')
  })

  test('rotates on an iPad', () => {
    expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toContain('UIInterfaceOrientationLandscapeLeft')
  })
})

describe('Android', () => {
  /** `nodeRule` is 'remove' for a permission that no library may add. */
  function getPermissionNames(nodeRule) {
    return android.manifest.manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] === nodeRule)
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
      .sort()
  }

  test('has the name', () => {
    expect(android.strings.resources.string).toContainEqual({ $: { name: 'app_name' }, _: 'Rigday' })
  })

  test('opens rigday links', () => {
    const [activity] = android.manifest.manifest.application[0].activity

    expect(activity['intent-filter']).toContainEqual(
      expect.objectContaining({ data: [{ $: { 'android:scheme': 'rigday' } }] }),
    )
  })

  test('requests only the permissions that it uses', () => {
    expect(getPermissionNames(undefined)).toEqual(['CAMERA', 'INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'])
  })

  test('removes the unused permissions that libraries add', () => {
    expect(getPermissionNames('remove')).toEqual([
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ])
  })

  test('gives AsyncStorage 64 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    })
  })
})
