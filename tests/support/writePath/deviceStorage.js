// Inspects what the write path has stored on a memory device, without the code that wrote it.

/** Returns the stored actions of `userId` in queue order. */
export async function readStoredActions({ keyValueStorage }, userId) {
  const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(`queue:${userId}:`))
  const entries = await keyValueStorage.multiGet(keys)
  return entries
    .filter(([, entry]) => entry !== null)
    .map(([, entry]) => JSON.parse(entry).value)
    .sort((left, right) => left.sequence - right.sequence)
}

export function listStagedFileIds({ fileStorage }, userId) {
  return fileStorage.list(`uploads/${userId}`)
}

export function stageTestPhoto({ fileStorage }, attachments, content = 'photo') {
  return attachments.stagePhoto({ uri: fileStorage.createSourceFile(content) })
}
