// Tests the file that sharing hands to the system's share sheet.
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { sharing } from './sharing.js'

jest.mock('expo-sharing')

const storedFile = new File(Paths.document, 'file-1')

function openStoredFile(name) {
  return sharing.openFile(storedFile.uri, { name, mimeType: 'application/pdf' })
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0])
}

beforeEach(() => {
  shareAsync.mockReset()
  storedFile.write('rider bytes')
})

test('shares the content with its MIME type', async () => {
  await openStoredFile('Rider.pdf')

  expect(await getSharedFile().text()).toBe('rider bytes')
  expect(shareAsync).toHaveBeenCalledWith(expect.any(String), { mimeType: 'application/pdf', dialogTitle: 'Rider.pdf' })
})

test.each([
  ['Stage plot (v2).pdf', 'Stage plot (v2).pdf'],
  ['舞台図.pdf', '舞台図.pdf'],
  ['../../document/queue.pdf', '_.._document_queue.pdf'],
  ['Rider [final] 100% #2?.pdf', 'Rider _final_ 100_ _2_.pdf'],
  ['..', 'File'],
])('shares "%s" as "%s" inside its own directory', async (name, expectedName) => {
  await openStoredFile(name)

  expect(decodeURIComponent(getSharedFile().uri)).toBe(`${Paths.cache.uri}shared-file/${expectedName}`)
})

test('shortens a long name to 255 bytes and keeps its extension', async () => {
  await openStoredFile(`${'🎪'.repeat(120)}.pdf`)

  expect(Buffer.byteLength(getSharedFile().name)).toBeLessThanOrEqual(255)
  expect(getSharedFile().extension).toBe('.pdf')
})

test('keeps only the latest copy', async () => {
  await openStoredFile('First.pdf')
  const firstCopy = getSharedFile()

  await openStoredFile('Second.pdf')

  expect(firstCopy.exists).toBe(false)
})

test('opens one sheet for a double tap', async () => {
  await Promise.all([openStoredFile('Rider.pdf'), openStoredFile('Rider.pdf')])

  expect(shareAsync).toHaveBeenCalledTimes(1)
})

test('rejects with cannot_open_file when the sheet fails, and allows another attempt', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'))

  await expect(openStoredFile('Rider.pdf')).rejects.toMatchObject({ reason: 'cannot_open_file' })
  await openStoredFile('Rider.pdf')

  expect(shareAsync).toHaveBeenCalledTimes(2)
})
