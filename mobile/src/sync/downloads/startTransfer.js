// One download that several callers can wait for. It stops when the last of them cancels.
import { AppError } from '@rigday/domain'
import pTimeout from 'p-timeout'
import { runTransfer } from '../runTransfer.js'

/** `download({ signal, onProgress })` does the work. Returns `{ promise, isAborted(), abort(), join(options) }`. */
export function startTransfer(download) {
  const controller = new AbortController()
  const callers = new Set()
  const promise = runTransfer(download, {
    signal: controller.signal,
    onProgress: (fraction) => callers.forEach((caller) => caller.onProgress?.(fraction)),
  })

  async function join({ signal, onProgress }) {
    const caller = { onProgress }
    callers.add(caller)
    try {
      return await pTimeout(promise, { milliseconds: Infinity, signal })
    } catch (error) {
      throw signal?.aborted ? new AppError('cancelled', 'The caller cancelled the download') : error
    } finally {
      callers.delete(caller)
      if (callers.size === 0) controller.abort()
    }
  }

  return { promise, join, isAborted: () => controller.signal.aborted, abort: () => controller.abort() }
}
