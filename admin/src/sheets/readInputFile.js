// Reads a file named on the command line.
import { readFile, stat } from 'node:fs/promises'
import { AppError } from '@rigday/domain'
import { assertCount } from './limits.js'

/** Returns the bytes of `path`. A file larger than `maxSizeBytes` is refused before it is read. */
export async function readInputFile(path, maxSizeBytes) {
  const stats = await stat(path)
  if (!stats.isFile()) throw new AppError('invalid_input', `${path} is not a file.`)
  if (stats.size === 0) throw new AppError('invalid_input', `${path} is empty.`)

  assertCount({ subject: path, count: Math.ceil(stats.size / 1e5) / 10, unit: 'MB', limit: maxSizeBytes / 1e6 })
  return readFile(path)
}
