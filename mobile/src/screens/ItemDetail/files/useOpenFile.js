// Opens a picture in the viewer, and any other file in another app once it is on the phone.
import { useCallback, useRef, useState } from 'react'
import { useFocusEffect } from '@react-navigation/native'
import { useServices, useSession } from '../../../context/ServicesContext.js'
import { useSnackbar } from '../../../context/SnackbarContext.js'
import { useExclusiveTask } from '../../../hooks/useExclusiveTask.js'
import { useShareStagedFile } from '../../../hooks/useShareStagedFile.js'
import { useOpenImage } from '../useOpenImage.js'
import { isViewableImage } from './fileTypes.js'

const NOT_SAVED_MESSAGE = 'This file is not saved on this phone. Try again when you are online.'

/** `download` is `{ fileId, fraction }` while a file downloads. Another download or leaving the tab cancels it. */
export function useOpenFile() {
  const { sharing } = useServices()
  const { downloads } = useSession()
  const { showSnackbar, showError } = useSnackbar()
  const { runTask } = useExclusiveTask()
  const openImage = useOpenImage()
  const shareStagedFile = useShareStagedFile()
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

  async function shareStoredFile(file) {
    cancelDownload()
    abortControllerRef.current = new AbortController()
    const { signal } = abortControllerRef.current
    try {
      const uri = await downloadFile(file, signal)
      if (!signal.aborted) await runTask(() => sharing.openFile(uri, { name: file.name, mimeType: file.mimeType }))
    } catch (error) {
      if (error.reason === 'network') showSnackbar({ message: NOT_SAVED_MESSAGE })
      else showError(error)
    }
  }

  function openFile(file) {
    if (isViewableImage(file)) openImage(file)
    else if (file.path) shareStagedFile(file)
    else shareStoredFile(file)
  }

  return { download, cancelDownload, openFile }
}
