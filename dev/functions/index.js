// Entry for the Functions emulator: the real functions with the in-memory object store and the fake push sender.
import { createFunctions } from '@rigday/backend/src/createFunctions.js'
import { initializeApp } from 'firebase-admin/app'
import { createFakePushSender } from '../servers/createFakePushSender.js'
import { createDevObjectStore } from '../servers/devObjectStore.js'

initializeApp()

export const { applyAction, createUploadTarget, getDownloadUrls, triggers } = createFunctions({
  objectStore: createDevObjectStore(),
  pushSender: createFakePushSender(),
})
