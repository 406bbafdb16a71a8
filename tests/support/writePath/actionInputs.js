// The `kind` and `payload` of the actions that queue tests use most.

export const changeStatus = (status) => ({ kind: 'changeStatus', payload: { status } })
export const completeItem = (file, note = null) => ({ kind: 'completeItem', payload: { file, note } })
export const addFile = (file) => ({ kind: 'addFile', payload: { file } })
export const setEntryDone = (entryId, done = true) => ({ kind: 'setChecklistEntryDone', payload: { entryId, done } })

export function addComment(commentId, { body = 'Check rigging', mentionIds = [] } = {}) {
  return { kind: 'addComment', payload: { commentId, body, mentionIds } }
}

export function editComment(commentId, body) {
  return { kind: 'editComment', payload: { commentId, body, mentionIds: [] } }
}

export function createQuickItem(itemId, fields) {
  const emptyFields = { locationId: null, startsAt: null, endsAt: null, assigneeIds: [], tags: [] }
  return { kind: 'createQuickItem', itemId, payload: { title: 'Extra chairs', ...emptyFields, ...fields } }
}
