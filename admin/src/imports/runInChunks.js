// Runs a long list of writes a few chunks at a time.
import { chunk } from 'es-toolkit'
import pLimit from 'p-limit'

const CONCURRENT_CHUNK_COUNT = 4

/** Calls `onProgress(count)` after each chunk of `values`. After a failure, no further chunk starts. */
export async function runInChunks(values, { chunkSize, onProgress }, processChunk) {
  const limit = pLimit(CONCURRENT_CHUNK_COUNT)
  try {
    await limit.map(chunk(values, chunkSize), async (chunkValues) => {
      await processChunk(chunkValues)
      onProgress?.(chunkValues.length)
    })
  } finally {
    limit.clearQueue()
  }
}
