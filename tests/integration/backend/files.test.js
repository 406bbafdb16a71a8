// Upload targets, file actions, download URLs and the removal of stored objects.
import { createUploadTarget } from '../../../backend/src/callables/createUploadTarget.js'
import { getDownloadUrls } from '../../../backend/src/callables/getDownloadUrls.js'
import { handleFileDeleted } from '../../../backend/src/triggers/handleFileDeleted.js'
import {
  attachFile,
  captureWrite,
  createTestItem,
  deleteTestItem,
  event,
  lead,
  nonMember,
  objectStore,
  otherEvent,
  producer,
  readItemRecords,
  sendAction,
  teamMember,
  updateTestItem,
  uploadFile,
  vendor,
} from './support/isolatedBackend.js'
import { buildFile, PHOTO_BODY, THUMBNAIL_BODY } from './support/requests.js'

let item

beforeEach(async () => {
  item = await createTestItem(event)
})

describe('createUploadTarget', () => {
  function requestTarget(user, fields) {
    const data = { eventId: event.id, itemId: item.id, file: buildFile(), ...fields }
    return createUploadTarget({ callerId: user.id, data }, { objectStore })
  }

  test('builds the key from ids, never from the file name', async () => {
    const file = buildFile({ name: '../../plan.pdf?acl', thumbnailSizeBytes: null })

    const { original, thumbnail } = await requestTarget(lead, { file })

    expect(new URL(original.url).pathname).toBe(
      `/rigday/events/${event.id}/items/${item.id}/${lead.id}/${file.id}/original`,
    )
    expect(thumbnail).toBeNull()
  })

  test('signs nothing for an accepted file', async () => {
    const { id } = await attachFile(lead, item)

    expect(await requestTarget(lead, { file: buildFile({ id }) })).toEqual({ isAccepted: true })
  })

  test("refuses the id of another user's file", async () => {
    const { id } = await attachFile(lead, item)

    await expect(requestTarget(producer, { file: buildFile({ id }) })).rejects.toMatchObject({
      reason: 'already_exists',
    })
  })

  test.each([
    ['an unassigned vendor', 'no_access', vendor, {}],
    ['a non-member', 'no_access', nonMember, {}],
    ['the id of another event', 'not_found', nonMember, { eventId: otherEvent.id }],
    ['a file over 25 MB', 'invalid_input', lead, { file: buildFile({ sizeBytes: 25_000_001 }) }],
  ])('refuses %s with %s', async (_, reason, user, fields) => {
    await expect(requestTarget(user, fields)).rejects.toMatchObject({ reason })
  })
})

describe('addFile', () => {
  test('stores the file with its uploader, and logs it', async () => {
    const file = await attachFile(lead, item)

    expect(file).toMatchObject({
      name: 'Truss.jpg',
      kind: 'attachment',
      uploaderId: lead.id,
      uploaderName: 'Diego Ruiz',
    })
    expect(await readItemRecords(item, 'activity', { type: 'file_added' })).toMatchObject([
      { data: { fileId: file.id, name: 'Truss.jpg', thumbnailKey: file.thumbnailKey } },
    ])
  })
})

describe.each(['addFile', 'completeItem'])('%s', (kind) => {
  test.each([
    ['was not uploaded', () => buildFile()],
    ['has another size', () => uploadFile(lead, item, { sizeBytes: 1 })],
    ['has a thumbnail of another size', () => uploadFile(lead, item, { thumbnailSizeBytes: 1 })],
    ['another user uploaded', () => uploadFile(producer, item)],
  ])('refuses a file that %s', async (_, prepareFile) => {
    const request = sendAction(lead, item, { kind, payload: { file: await prepareFile() } })

    await expect(request).rejects.toMatchObject({ reason: 'upload_missing' })
  })
})

describe('getDownloadUrls', () => {
  async function requestSignedKeys(user, storageKeys) {
    const { urlsByKey } = await getDownloadUrls({ callerId: user.id, data: { storageKeys } }, { objectStore })
    return Object.keys(urlsByKey)
  }

  test('signs for a vendor only the keys of assigned items', async () => {
    const assignedFile = await attachFile(lead, await createTestItem(event, { assigneeIds: [vendor.id] }))
    const otherFile = await attachFile(lead, item)

    const signedKeys = await requestSignedKeys(vendor, [otherFile.storageKey, assignedFile.storageKey])

    expect(signedKeys).toEqual([assignedFile.storageKey])
  })

  test("stops signing a vendor's own upload once they are unassigned", async () => {
    const { storageKey } = await attachFile(vendor, await updateTestItem(item, { assigneeIds: [vendor.id] }))
    await updateTestItem(item, { assigneeIds: [] })

    expect(await requestSignedKeys(vendor, [storageKey])).toEqual([])
  })

  test('signs nothing for a non-member, even under the id of their own event', async () => {
    const { storageKey } = await attachFile(lead, item)

    expect(await requestSignedKeys(nonMember, [storageKey, storageKey.replace(event.id, otherEvent.id)])).toEqual([])
  })

  test('signs nothing for a deleted item', async () => {
    const { storageKey } = await attachFile(lead, item)
    await deleteTestItem(item)

    expect(await requestSignedKeys(producer, [storageKey])).toEqual([])
  })

  test('omits malformed keys without failing the batch', async () => {
    const { storageKey } = await attachFile(lead, item)
    const malformedKeys = ['', `${storageKey}/../thumbnail`, storageKey.replace(item.id, '__name__')]

    expect(await requestSignedKeys(teamMember, [...malformedKeys, storageKey])).toEqual([storageKey])
  })
})

describe('file trigger', () => {
  async function captureDeletion({ id: fileId }) {
    const deleteFile = () => sendAction(lead, item, { kind: 'deleteFile', payload: { fileId } })
    const { params, data } = await captureWrite(
      `items/${item.id}/files/${fileId}`,
      { itemId: item.id, fileId },
      deleteFile,
    )
    return { params, data: data.before }
  }

  const readSizes = (file) => Promise.all([file.storageKey, file.thumbnailKey].map(objectStore.getObjectSize))

  test('removes the objects of a deleted file', async () => {
    const file = await attachFile(lead, item)

    await handleFileDeleted(await captureDeletion(file), { objectStore })

    expect(await readSizes(file)).toEqual([null, null])
  })

  test('keeps the objects of a file that was added again before it ran', async () => {
    const file = await attachFile(lead, item)
    const triggerEvent = await captureDeletion(file)
    await attachFile(lead, item, { id: file.id })

    await handleFileDeleted(triggerEvent, { objectStore })

    expect(await readSizes(file)).toEqual([PHOTO_BODY.length, THUMBNAIL_BODY.length])
  })
})
