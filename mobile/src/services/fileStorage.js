// Files in the document directory. Paths are relative because an iOS update changes the directory's absolute path.
import { AppError, LIMITS } from '@rigday/domain'
import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'
import { createFileMissingError, createHttpStatusError, createTransferError } from './fileErrors.js'
import { assertRelativePath } from './filePaths.js'

/** A failed download reports its HTTP status only in the error message. Android adds the colon. */
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/

function resolveFile(path) {
  assertRelativePath(path)
  return new File(Paths.document, path)
}

function resolveDirectory(path) {
  assertRelativePath(path)
  return new Directory(Paths.document, path)
}

function requireExisting(file) {
  if (!file.exists) throw createFileMissingError(file.uri)
  return file
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete()
}

/** Native write errors are localized text, so a full disk is recognized by the space that is left. */
function throwIfDiskIsFull(cause) {
  if (Paths.availableDiskSpace < LIMITS.fileSizeBytes) {
    throw new AppError('storage_full', `Only ${Paths.availableDiskSpace} bytes are available`, {}, { cause })
  }
}

/** Calls `write` with a temporary file and then moves that file, so `destination` is never partly written. */
async function writeAtomically(destination, write) {
  const temporaryUri = Paths.join(Paths.cache, `partial-${randomUUID()}`)
  try {
    await write(new File(temporaryUri))
    destination.parentDirectory.create({ intermediates: true, idempotent: true })
    await new File(temporaryUri).move(destination, { overwrite: true })
  } finally {
    deleteIfPresent(new File(temporaryUri))
  }
}

/** `totalBytes` is -1 when the response has no Content-Length. */
function getFraction(transferredBytes, totalBytes) {
  return totalBytes > 0 ? transferredBytes / totalBytes : 0
}

export const fileStorage = {
  async importFile(sourceUri, path) {
    const destination = resolveFile(path)
    const source = requireExisting(new File(sourceUri))
    try {
      await writeAtomically(destination, (temporaryFile) => source.copy(temporaryFile))
    } catch (error) {
      throwIfDiskIsFull(error)
      throw error
    }
  },

  async getSizeBytes(sourceUri) {
    return requireExisting(new File(sourceUri)).size
  },

  /** Returns a URI that is valid during this launch, or null when no file exists at `path`. */
  async getUri(path) {
    const file = resolveFile(path)
    return file.exists ? file.uri : null
  },

  /** Deletes the file or directory at `path`, if there is one. */
  async remove(path) {
    deleteIfPresent(resolveFile(path))
    deleteIfPresent(resolveDirectory(path))
  },

  /** Uses `info` because `Directory.list` creates a native object for every entry. */
  async list(directoryPath) {
    return resolveDirectory(directoryPath).info().files ?? []
  },

  /** Sends the file as the body of a PUT request. Only `signal` ends a request that gets no response. */
  async upload(path, { url, headers, signal, onProgress }) {
    const file = requireExisting(resolveFile(path))
    const options = {
      httpMethod: 'PUT',
      // An iOS background session waits for connectivity instead of failing.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(getFraction(bytesSent, totalBytes)),
    }
    const { status } = await file.upload(url, options).catch((error) => {
      throw createTransferError(error, signal)
    })
    if (status < 200 || status >= 300) throw createHttpStatusError('PUT', status)
  },

  async download(url, path, { signal, onProgress } = {}) {
    const destination = resolveFile(path)
    const options = {
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(getFraction(bytesWritten, totalBytes)),
    }
    try {
      await writeAtomically(destination, (temporaryFile) => File.downloadFileAsync(url, temporaryFile, options))
    } catch (error) {
      const status = DOWNLOAD_STATUS_PATTERN.exec(error.message)?.[1]
      if (status) throw createHttpStatusError('GET', Number(status))
      if (!signal?.aborted) throwIfDiskIsFull(error)
      throw createTransferError(error, signal)
    }
    return { sizeBytes: destination.size }
  },
}
