// Reads the state of downloaded files.
export const selectIsFileSaved = (state, storageKey) => state.downloads.isSavedByKey[storageKey] === true
export const selectOfflineSave = (state) => state.downloads.offlineSave
