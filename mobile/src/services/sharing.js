// Opens a local file in another app through the system's share sheet.
import { AppError } from '@rigday/domain'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

/** Path separators, control characters, and the characters that Android's URI parser rejects. */
const UNSAFE_CHARACTERS = /[\p{Cc}/\\:*?"<>|[\]{}^`#%]/gu
/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_NAME_CHARACTERS = 63
const EXTENSION_PATTERN = /\.\w{1,10}$/

function toSafeFileName(name) {
  const extension = EXTENSION_PATTERN.exec(name)?.[0] ?? ''
  const stem = name
    .replace(EXTENSION_PATTERN, '')
    .replace(UNSAFE_CHARACTERS, '_')
    .replace(/^[.\s]+/, '')
  const truncatedStem = Array.from(stem)
    .slice(0, MAX_NAME_CHARACTERS - extension.length)
    .join('')
  return `${truncatedStem || 'File'}${extension}`
}

/** Stored files are named by id, but the receiving app shows the file's name and iOS derives the type from it. */
async function createNamedCopy(uri, name) {
  const directory = new Directory(Paths.cache, 'shared-file')
  if (directory.exists) directory.delete()
  directory.create()

  const copy = new File(directory, toSafeFileName(name))
  await new File(uri).copy(copy)
  return copy
}

let isSheetOpen = false

export const sharing = {
  /** Resolves when the sheet closes. A call while it is open does nothing, since Android would reject it. */
  async openFile(uri, { name, mimeType }) {
    if (isSheetOpen) return
    isSheetOpen = true
    try {
      const copy = await createNamedCopy(uri, name)
      await shareAsync(copy.uri, { mimeType, dialogTitle: name })
    } catch (cause) {
      throw new AppError('cannot_open_file', `Sharing ${uri} failed: ${cause.message}`, {}, { cause })
    } finally {
      isSheetOpen = false
    }
  },
}
