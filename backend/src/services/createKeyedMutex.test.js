// Ordering of tasks by key.
import { setImmediate } from 'node:timers/promises'
import { createKeyedMutex } from './createKeyedMutex.js'

/** Runs one task for each of `keys`, each of which fails, and returns the order in which they started and ended. */
async function traceFailingTasks(keys) {
  const runExclusive = createKeyedMutex()
  const trace = []
  async function runTask(index) {
    trace.push(`start ${index}`)
    await setImmediate()
    trace.push(`end ${index}`)
    throw new Error('Task failed')
  }
  await Promise.allSettled(keys.map((key, index) => runExclusive(key, () => runTask(index))))
  return trace
}

test('runs tasks with one key in sequence, even when they fail', async () => {
  expect(await traceFailingTasks(['a', 'a', 'a'])).toEqual(['start 0', 'end 0', 'start 1', 'end 1', 'start 2', 'end 2'])
})

test('runs tasks with different keys concurrently', async () => {
  expect(await traceFailingTasks(['a', 'b'])).toEqual(['start 0', 'start 1', 'end 0', 'end 1'])
})
