// One download that several callers can wait for. It stops when the last of them cancels or when it makes no progress.
import { AppError } from '@rigday/domain'
import pTimeout from 'p-timeout'

const INACTIVITY_TIMEOUT_MS = 30_000

/** `download({ signal, onProgress })` does the work. Returns `{ promise, isAborted(), abort(), join(options) }`. */
export function startTransfer(download) {
  const controller = new AbortController()
  const callers = new Set()
  let inactivityTimer = null
  let abortError = null

  function abort(error = new AppError('cancelled', 'The download was cancelled')) {
    abortError ??= error
    clearTimeout(inactivityTimer)
    controller.abort()
  }

  function reportProgress(fraction) {
    if (abortError) return
    clearTimeout(inactivityTimer)
    inactivityTimer = setTimeout(
      () => abort(new AppError('network', `The download was inactive for ${INACTIVITY_TIMEOUT_MS} ms`)),
      INACTIVITY_TIMEOUT_MS,
    )
    for (const caller of callers) caller.onProgress?.(fraction)
  }

  async function run() {
    const { signal } = controller
    try {
      return await pTimeout(download({ signal, onProgress: reportProgress }), { milliseconds: Infinity, signal })
    } catch (error) {
      throw abortError ?? error
    } finally {
      clearTimeout(inactivityTimer)
    }
  }

  const promise = run()

  async function join({ signal, onProgress }) {
    const caller = { onProgress }
    callers.add(caller)
    try {
      return await pTimeout(promise, { milliseconds: Infinity, signal })
    } catch (error) {
      throw signal?.aborted ? new AppError('cancelled', 'The caller cancelled the download') : error
    } finally {
      callers.delete(caller)
      if (callers.size === 0) abort()
    }
  }

  return { promise, isAborted: () => abortError !== null, abort, join }
}
