// Tests fileStorage through expo-file-system's JavaScript, on the in-memory native module that the library ships.
import { Directory, File, Paths } from 'expo-file-system'
import { fileStorage } from './fileStorage.js'

const PATH = 'uploads/user-1/file-1.jpg'
const SIGNED_URL = 'https://store.example.test/file-1?signature=abc'

function createSourceFile(text = 'photo bytes') {
  const file = new File(Paths.cache, 'source.jpg')
  file.write(text)
  return file
}

function createAbortedSignal() {
  const controller = new AbortController()
  controller.abort()
  return controller.signal
}

function fillDisk() {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0)
}

afterEach(() => {
  jest.restoreAllMocks()
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete()
})

describe('stored files', () => {
  test('an imported file is in the document directory and outlives its source', async () => {
    const source = createSourceFile()

    await fileStorage.importFile(source.uri, PATH)
    source.delete()

    const uri = await fileStorage.getUri(PATH)
    expect(uri).toBe(`${Paths.document.uri}${PATH}`)
    expect(await new File(uri).text()).toBe('photo bytes')
  })

  test('importFile rejects with storage_full and leaves no partial file when the disk fills', async () => {
    const source = createSourceFile()
    fillDisk()
    jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => {
      destination.write('pho')
      throw new Error('ENOSPC')
    })

    await expect(fileStorage.importFile(source.uri, PATH)).rejects.toMatchObject({ reason: 'storage_full' })

    expect(await fileStorage.getUri(PATH)).toBeNull()
    expect(Paths.cache.list().map((entry) => entry.name)).toEqual([source.name])
  })

  test('getSizeBytes measures a file', async () => {
    expect(await fileStorage.getSizeBytes(createSourceFile('12345').uri)).toBe(5)
  })

  test('getSizeBytes rejects with file_missing instead of reporting 0 bytes', async () => {
    const missingUri = new File(Paths.cache, 'purged.jpg').uri

    await expect(fileStorage.getSizeBytes(missingUri)).rejects.toMatchObject({ reason: 'file_missing' })
  })

  test('list returns the names in a directory, and none for an absent one', async () => {
    await fileStorage.importFile(createSourceFile().uri, PATH)

    expect(await fileStorage.list('uploads/user-1')).toEqual(['file-1.jpg'])
    expect(await fileStorage.list('uploads/user-2')).toEqual([])
  })

  test.each([PATH, 'uploads'])('remove deletes %s and accepts a repeat', async (path) => {
    await fileStorage.importFile(createSourceFile().uri, PATH)

    await fileStorage.remove(path)
    await fileStorage.remove(path)

    expect(await fileStorage.getUri(PATH)).toBeNull()
  })

  test.each(['', '..', '../cache', '/uploads', 'uploads/', 'uploads/%2e%2e', 'uploads/stage plot.pdf'])(
    'remove refuses the path "%s"',
    async (path) => {
      await expect(fileStorage.remove(path)).rejects.toThrow(TypeError)
      expect(new Directory(Paths.document).exists).toBe(true)
    },
  )
})

describe('upload', () => {
  beforeEach(() => fileStorage.importFile(createSourceFile().uri, PATH))

  test('sends a PUT with the signed headers in a foreground session', async () => {
    const upload = jest.spyOn(File.prototype, 'upload')
    const headers = { 'Content-Type': 'image/jpeg' }

    await fileStorage.upload(PATH, { url: SIGNED_URL, headers })

    expect(upload).toHaveBeenCalledWith(
      SIGNED_URL,
      expect.objectContaining({ httpMethod: 'PUT', sessionType: 'foreground', headers }),
    )
  })

  test('reports progress as a fraction', async () => {
    const onProgress = jest.fn()
    jest.spyOn(File.prototype, 'upload').mockImplementation(async (url, options) => {
      options.onProgress({ bytesSent: 25, totalBytes: 100 })
      return { status: 200 }
    })

    await fileStorage.upload(PATH, { url: SIGNED_URL, onProgress })

    expect(onProgress.mock.calls).toEqual([[0.25]])
  })

  test.each([302, 403, 500])('rejects with network on HTTP %i, for which the library resolves', async (status) => {
    jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status })

    await expect(fileStorage.upload(PATH, { url: SIGNED_URL })).rejects.toMatchObject({
      reason: 'network',
      details: { status },
    })
  })

  test('rejects with network when the connection fails', async () => {
    jest.spyOn(File.prototype, 'upload').mockRejectedValue(new Error('The network connection was lost.'))

    await expect(fileStorage.upload(PATH, { url: SIGNED_URL })).rejects.toMatchObject({ reason: 'network' })
  })

  test('rejects with cancelled when the signal is aborted', async () => {
    const upload = fileStorage.upload(PATH, { url: SIGNED_URL, signal: createAbortedSignal() })

    await expect(upload).rejects.toMatchObject({ reason: 'cancelled' })
  })

  test('rejects with file_missing instead of sending an empty body', async () => {
    await fileStorage.remove(PATH)

    await expect(fileStorage.upload(PATH, { url: SIGNED_URL })).rejects.toMatchObject({ reason: 'file_missing' })
  })
})

describe('download', () => {
  function failDownloadMidway(message) {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, destination) => {
      destination.write('partial')
      throw new Error(message)
    })
  }

  test('stores the response, reports completion and returns its size', async () => {
    const onProgress = jest.fn()

    const { sizeBytes } = await fileStorage.download(SIGNED_URL, PATH, { onProgress })

    const text = await new File(await fileStorage.getUri(PATH)).text()
    expect(text).toContain(SIGNED_URL)
    expect(sizeBytes).toBe(text.length)
    expect(onProgress).toHaveBeenLastCalledWith(1)
  })

  test.each([
    ['response has status 404', 'not_found'],
    ['response has status: 404', 'not_found'],
    ['response has status 403', 'network'],
    ['The request timed out.', 'network'],
  ])('maps "%s" to %s and leaves no file', async (message, reason) => {
    failDownloadMidway(message)

    await expect(fileStorage.download(SIGNED_URL, PATH)).rejects.toMatchObject({ reason })

    expect(await fileStorage.getUri(PATH)).toBeNull()
    expect(Paths.cache.list()).toEqual([])
  })

  test('rejects with storage_full when the disk fills', async () => {
    failDownloadMidway('ENOSPC')
    fillDisk()

    await expect(fileStorage.download(SIGNED_URL, PATH)).rejects.toMatchObject({ reason: 'storage_full' })
  })

  test('rejects with cancelled when the signal is aborted', async () => {
    const download = fileStorage.download(SIGNED_URL, PATH, { signal: createAbortedSignal() })

    await expect(download).rejects.toMatchObject({ reason: 'cancelled' })
  })
})
