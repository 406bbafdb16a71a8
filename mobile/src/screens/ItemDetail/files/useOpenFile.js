// Opens a picture in the viewer, and any other file in another app once it is on the phone.
import { useCallback, useRef, useState } from 'react'
import { useFocusEffect } from '@react-navigation/native'
import { useServices, useSession } from '../../../context/ServicesContext.js'
import { useSnackbar } from '../../../context/SnackbarContext.js'
import { useOpenImage } from '../useOpenImage.js'
import { isViewableImage } from './fileTypes.js'

/** `download` is `{ fileId, fraction }` while a file downloads. Opening another file or leaving the tab cancels it. */
export function useOpenFile() {
  const { fileStorage, sharing } = useServices()
  const { downloads } = useSession()
  const { showSnackbar, showError } = useSnackbar()
  const openImage = useOpenImage()
  const [download, setDownload] = useState(null)
  const abortControllerRef = useRef(null)

  const cancelDownload = useCallback(() => {
    abortControllerRef.current?.abort()
    setDownload(null)
  }, [])
  useFocusEffect(useCallback(() => cancelDownload, [cancelDownload]))

  async function downloadFile(file, signal) {
    function updateDownload(nextDownload) {
      if (!signal.aborted) setDownload(nextDownload)
    }
    const onProgress = (fraction) => updateDownload({ fileId: file.id, fraction })

    onProgress(0)
    try {
      return await downloads.getFileUri(file, { signal, onProgress })
    } finally {
      updateDownload(null)
    }
  }

  async function openInAnotherApp(file) {
    cancelDownload()
    abortControllerRef.current = new AbortController()
    const { signal } = abortControllerRef.current
    try {
      const uri = await (file.path ? fileStorage.getUri(file.path) : downloadFile(file, signal))
      if (!signal.aborted) await sharing.openFile(uri, { name: file.name, mimeType: file.mimeType })
    } catch (error) {
      if (error.reason === 'network')
        showSnackbar({ message: 'This file is not saved on this phone. Try again when you are online.' })
      else showError(error)
    }
  }

  return {
    download,
    cancelDownload,
    openFile: (file) => (isViewableImage(file) ? openImage(file) : openInAnotherApp(file)),
  }
}
