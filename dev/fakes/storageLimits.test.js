// Tests that the storage fakes fail where a phone does.
import { createMemoryFileStorage } from './createMemoryFileStorage.js'
import { createMemoryKeyValueStorage } from './createMemoryKeyValueStorage.js'
import { createMemorySecureStore } from './createMemorySecureStore.js'

const MEGABYTE = 1024 * 1024

describe('secure store', () => {
  test('rejects the key that Firebase Auth uses', async () => {
    await expect(createMemorySecureStore().setItemAsync('firebase:authUser:key:[DEFAULT]', '{}')).rejects.toThrow('key')
  })

  test('limits a value to 2,048 bytes, not characters', async () => {
    const secureStore = createMemorySecureStore()

    await secureStore.setItemAsync('key', 'é'.repeat(1024))

    await expect(secureStore.setItemAsync('key', 'é'.repeat(1025))).rejects.toThrow('2050')
  })
})

describe('key-value storage', () => {
  test('accepts a row over 2 MB and then cannot read it', async () => {
    const storage = createMemoryKeyValueStorage()

    await storage.setItem('board', 'x'.repeat(2 * MEGABYTE))

    await expect(storage.getItem('board')).rejects.toThrow('CursorWindow')
  })

  test('rejects a whole multiSet that would exceed 64 MB', async () => {
    const storage = createMemoryKeyValueStorage()
    const value = 'x'.repeat(MEGABYTE)
    await storage.multiSet(Array.from({ length: 63 }, (_, index) => [`row-${index}`, value]))

    await expect(storage.multiSet(Object.entries({ small: 'x', large: value }))).rejects.toThrow('SQLITE_FULL')

    expect(await storage.getItem('small')).toBeNull()
  })

  test('rejects a value that is not a string', async () => {
    await expect(createMemoryKeyValueStorage().setItem('queue', [])).rejects.toThrow(TypeError)
  })
})

describe('file storage', () => {
  const PATH = 'uploads/user-1/photo.jpg'

  async function createStorageWithFile() {
    const fileStorage = createMemoryFileStorage()
    const sourceUri = fileStorage.createSourceFile('photo')
    await fileStorage.importFile(sourceUri, PATH)
    return { fileStorage, sourceUri }
  }

  test('a relaunch invalidates an absolute URI and keeps the relative path', async () => {
    const { fileStorage } = await createStorageWithFile()
    const earlierUri = await fileStorage.getUri(PATH)

    fileStorage.relaunch()

    await expect(fileStorage.getSizeBytes(earlierUri)).rejects.toMatchObject({ reason: 'file_missing' })
    expect(await fileStorage.getSizeBytes(await fileStorage.getUri(PATH))).toBe(5)
  })

  test('a relaunch purges the files that the camera and pickers left in the cache', async () => {
    const { fileStorage, sourceUri } = await createStorageWithFile()

    fileStorage.relaunch()

    await expect(fileStorage.importFile(sourceUri, PATH)).rejects.toMatchObject({ reason: 'file_missing' })
  })

  test('a full disk rejects an import', async () => {
    const { fileStorage, sourceUri } = await createStorageWithFile()

    fileStorage.setFull(true)

    await expect(fileStorage.importFile(sourceUri, PATH)).rejects.toMatchObject({ reason: 'storage_full' })
  })

  test('refuses a path outside the document directory', async () => {
    await expect(createMemoryFileStorage().remove('../Library')).rejects.toThrow(TypeError)
  })
})
