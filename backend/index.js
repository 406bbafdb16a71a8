// Production entry: the Cloud Functions with an S3-compatible object store, FCM and APNs.
import { initializeApp } from 'firebase-admin/app'
import { getMessaging } from 'firebase-admin/messaging'
import { onInit } from 'firebase-functions/core'
import { setGlobalOptions } from 'firebase-functions/options'
import { defineInt, defineSecret, defineString } from 'firebase-functions/params'
import { createFunctions } from './src/createFunctions.js'
import { createApnsSender, readApnsConfig } from './src/services/apnsSender.js'
import { createFcmSender } from './src/services/fcmSender.js'
import { createObjectStore, readObjectStoreConfig } from './src/services/objectStore.js'
import { createPushSender } from './src/services/pushSender.js'

// A deployment stops and names any declared setting that has no value. At run time each is an environment variable.
const REQUIRED_SETTINGS = [
  'OBJECT_STORE_BUCKET_URL',
  'OBJECT_STORE_ACCESS_KEY_ID',
  'APNS_KEY_ID',
  'APNS_TEAM_ID',
  'APNS_BUNDLE_ID',
]
for (const name of REQUIRED_SETTINGS) defineString(name)
setGlobalOptions({ secrets: [defineSecret('OBJECT_STORE_SECRET_ACCESS_KEY'), defineSecret('APNS_PRIVATE_KEY')] })
const minInstances = defineInt('CALLABLE_MIN_INSTANCES', { default: 0 })

initializeApp()

// The CLI loads this module without the settings to list its functions, so they are read when an instance starts.
const services = {}
onInit(() => {
  services.objectStore = createObjectStore(readObjectStoreConfig(process.env))
  services.pushSender = createPushSender({
    android: createFcmSender(getMessaging()),
    ios: createApnsSender(readApnsConfig(process.env)),
  })
})

export const { applyAction, createUploadTarget, getDownloadUrls, triggers } = createFunctions(services, {
  minInstances,
})
