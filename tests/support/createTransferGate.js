// Cuts or hangs a device's uploads and downloads. A proxy cannot do this, because a signed URL includes its port.
import { once } from 'node:events'
import { createTransferError } from '../../mobile/src/services/fileErrors.js'

export function createTransferGate(fileStorage) {
  let connectionController = new AbortController()
  let isHanging = false

  async function runTransfer(options, startTransfer) {
    const signal = AbortSignal.any([connectionController.signal, options.signal].filter(Boolean))
    if (isHanging && !signal.aborted) await once(signal, 'abort')
    try {
      return await startTransfer({ ...options, signal })
    } catch (error) {
      throw signal.aborted ? createTransferError(error, options.signal) : error
    }
  }

  return {
    fileStorage: {
      ...fileStorage,
      upload: (path, options) => runTransfer(options, (gatedOptions) => fileStorage.upload(path, gatedOptions)),
      download: (url, path, options) =>
        runTransfer(options, (gatedOptions) => fileStorage.download(url, path, gatedOptions)),
    },
    setConnected(isConnected) {
      if (!isConnected) connectionController.abort()
      else if (connectionController.signal.aborted) connectionController = new AbortController()
    },
    setHanging(nextIsHanging) {
      isHanging = nextIsHanging
    },
  }
}
