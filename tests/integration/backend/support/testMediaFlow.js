// Uploads and downloads through the functions in the emulator, whichever object store they are configured with.
import {
  createTestEvent,
  createTestItem,
  createTestUser,
  deleteTestItem,
  firestore,
} from '../../../support/fixtures.js'
import { waitUntil } from '../../../support/waitUntil.js'
import { buildAction, buildFile, PHOTO_BODY, THUMBNAIL_BODY } from './requests.js'
import { signInCaller } from './signInCaller.js'

async function downloadBody(url) {
  return Buffer.from(await (await fetch(url)).arrayBuffer())
}

export function testMediaFlow() {
  const users = {}
  let event

  beforeAll(async () => {
    for (const role of ['producer', 'crew_lead', 'vendor']) users[role] = await createTestUser()
    event = await createTestEvent({ members: Object.entries(users).map(([role, user]) => ({ user, role })) })
  })

  /** Returns the completed item and the keys of its photo and thumbnail. */
  async function completeItemWithPhoto() {
    const item = await createTestItem(event)
    const file = buildFile()
    const callFunction = await signInCaller(users.crew_lead)
    const { original, thumbnail } = await callFunction('createUploadTarget', {
      eventId: event.id,
      itemId: item.id,
      file,
    })
    await fetch(original.url, { method: 'PUT', headers: original.headers, body: PHOTO_BODY })
    await fetch(thumbnail.url, { method: 'PUT', headers: thumbnail.headers, body: THUMBNAIL_BODY })
    await callFunction('applyAction', buildAction(users.crew_lead, item, { kind: 'completeItem', payload: { file } }))

    const completedItem = { ...item, ...(await firestore.doc(`items/${item.id}`).get()).data() }
    const photo = await firestore.doc(`items/${item.id}/files/${completedItem.completionPhotoFileId}`).get()
    return { item: completedItem, storageKeys: [photo.get('storageKey'), completedItem.completionThumbnailKey] }
  }

  async function requestUrls(user, storageKeys) {
    const callFunction = await signInCaller(user)
    return Object.values((await callFunction('getDownloadUrls', { storageKeys })).urlsByKey)
  }

  test('a crew lead completes an item with a photo that a producer can download', async () => {
    const { item, storageKeys } = await completeItemWithPhoto()

    const urls = await requestUrls(users.producer, storageKeys)

    expect(item.status).toBe('done')
    expect(await Promise.all(urls.map(downloadBody))).toEqual([PHOTO_BODY, THUMBNAIL_BODY])
  })

  test('an unassigned vendor gets no URL for the photo', async () => {
    const { storageKeys } = await completeItemWithPhoto()

    expect(await requestUrls(users.vendor, storageKeys)).toEqual([])
  })

  test('deleting the item removes its stored objects', async () => {
    const { item, storageKeys } = await completeItemWithPhoto()
    const urls = await requestUrls(users.producer, storageKeys)

    await deleteTestItem(item)

    const fetchStatus = async (url) => (await fetch(url)).status
    await waitUntil(async () => expect(await Promise.all(urls.map(fetchStatus))).toEqual([404, 404]))
  })
}
