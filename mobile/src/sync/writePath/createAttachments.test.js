// Staging of photos and documents, and their deletion from the phone.
import { LIMITS } from '@rigday/domain'
import { addFile, completeItem } from '../../../../tests/support/writePath/actionInputs.js'
import { createWritePathHarness, USER_ID } from '../../../../tests/support/writePath/createWritePathHarness.js'

function stageDocument(phone, { bytes = 'rider', ...fields }) {
  const uri = phone.device.fileStorage.createSourceFile(bytes)
  return phone.attachments.stageDocument({ uri, name: 'Rider.pdf', mimeType: 'application/pdf', ...fields })
}

test('stages a photo as a 2048 px JPEG at quality 0.8 with a 256 px thumbnail', async () => {
  const phone = await createWritePathHarness()
  const uri = phone.device.fileStorage.createSourceFile(Buffer.alloc(2_000_000))

  const file = await phone.attachments.stagePhoto({ uri, name: 'IMG_0042.HEIC' })

  expect(phone.device.imageProcessor.requests).toMatchObject([
    { sourceUri: uri, maxEdgePixels: 2048, quality: 0.8 },
    { maxEdgePixels: 256 },
  ])
  expect(file).toMatchObject({ name: 'IMG_0042.jpg', mimeType: 'image/jpeg' })
  const { getSizeBytes, getUri } = phone.device.fileStorage
  expect(await getSizeBytes(await getUri(file.path))).toBe(file.sizeBytes)
  expect(await getSizeBytes(await getUri(file.thumbnailPath))).toBe(file.thumbnailSizeBytes)
})

test.each([
  ['above the size limit', LIMITS.fileSizeBytes + 1, 'The file is 25.1 MB. The limit is 25 MB.'],
  ['that is empty', 0, 'The file is empty.'],
])('refuses a document %s before copying it', async (description, sizeBytes, fieldMessage) => {
  const phone = await createWritePathHarness()
  phone.device.fileStorage.setFull(true)

  const staging = stageDocument(phone, { bytes: Buffer.alloc(sizeBytes) })

  await expect(staging).rejects.toMatchObject({ reason: 'invalid_input', details: { fieldMessage } })
})

test.each([
  ['a path', '../../queue/x.pdf', '../../queue/x.pdf'],
  ['absent', undefined, 'Document'],
  ['too long', `${'x'.repeat(300)}.pdf`, `${'x'.repeat(251)}.pdf`],
  ['too long and cut inside an emoji', `${'🎤'.repeat(200)}.pdf`, `${'🎤'.repeat(125)}.pdf`],
])('uses a name that is %s for display only', async (description, name, expectedName) => {
  const phone = await createWritePathHarness()

  const file = await stageDocument(phone, { name })

  expect(file).toMatchObject({ name: expectedName, path: `uploads/${USER_ID}/${file.id}/original` })
})

test.each([undefined, 'text/html\r\nX-Header: 1'])('replaces the media type %j', async (mimeType) => {
  const file = await stageDocument(await createWritePathHarness(), { mimeType })

  expect(file.mimeType).toBe('application/octet-stream')
})

test('reports a full disk', async () => {
  const phone = await createWritePathHarness()
  phone.device.fileStorage.setFull(true)

  await expect(phone.stagePhoto()).rejects.toMatchObject({ reason: 'storage_full' })
})

test('deletes a completion photo only after the server confirms the action', async () => {
  const phone = await createWritePathHarness()
  const file = await phone.stagePhoto()
  await phone.enqueue(completeItem(file))

  await phone.uploads[0].resolve()
  expect(await phone.listStagedFileIds()).toEqual([file.id])

  await phone.requests[0].resolve()
  expect(await phone.listStagedFileIds()).toEqual([])
})

test('discards a staged file unless a queued action refers to it', async () => {
  const phone = await createWritePathHarness()
  const files = [await phone.stagePhoto(), await phone.stagePhoto()]
  await phone.enqueue(addFile(files[0]))

  for (const file of files) await phone.attachments.discardStagedFile(file)

  expect(await phone.listStagedFileIds()).toEqual([files[0].id])
})

test('a start deletes the files that no action or draft refers to', async () => {
  const phone = await createWritePathHarness()
  const [queuedFile, draftFile] = [await phone.stagePhoto(), await phone.stagePhoto()]
  await phone.stagePhoto()
  await phone.enqueue(addFile(queuedFile))
  await phone.drafts.setDraft('completion:item-1', { file: draftFile })

  await phone.restart()

  expect(await phone.listStagedFileIds()).toEqual([queuedFile.id, draftFile.id])
})

test('a start deletes no file while a queue entry is unreadable', async () => {
  const phone = await createWritePathHarness()
  const action = await phone.enqueue(addFile(await phone.stagePhoto()))
  await phone.device.keyValueStorage.setItem(`queue:${USER_ID}:${action.id}`, '{')

  await phone.restart()

  expect(await phone.listStagedFileIds()).toEqual([action.payload.file.id])
})
