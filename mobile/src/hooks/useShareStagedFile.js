// Hands a file that has not been uploaded to another app. It needs neither the network nor access to the item.
import { useServices } from '../context/ServicesContext.js'
import { useExclusiveTask } from './useExclusiveTask.js'

export function useShareStagedFile() {
  const { fileStorage, sharing } = useServices()
  const { runTask } = useExclusiveTask()

  return function shareStagedFile({ path, name, mimeType }) {
    return runTask(async () => sharing.openFile(await fileStorage.getUri(path), { name, mimeType }))
  }
}
