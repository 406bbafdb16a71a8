// The oracle for loss and duplication. It compares the ledger with the server by content, never by action id, and
// imports nothing from the app or the backend.
import { getRecordPath } from './createLedger.js'

const DELETED = { isDeleted: true }

/** For each kind, the `[type, detail]` of its Activity entry and the fields that it leaves on its record. */
const EXPECTATIONS = {
  changeStatus: ({ status }) => ({ activity: ['status_changed', status], fields: { status } }),
  completeItem: ({ note }) => ({ activity: ['completed', note], fields: { status: 'done', needsAttention: false } }),
  reopenItem: () => ({ activity: ['status_changed', 'in_progress'], fields: { status: 'in_progress' } }),
  assignItem: ({ assigneeIds }) => ({ activity: ['assigned'], fields: { assigneeIds } }),
  setNeedsAttention: (fields) => ({ activity: ['attention_changed', fields.needsAttention], fields }),
  createQuickItem: ({ title }) => ({ activity: ['created'], fields: { title } }),
  deleteQuickItem: () => ({ activity: ['deleted'], fields: DELETED }),
  setChecklistEntryDone: ({ done }) => ({ activity: ['checklist', done ? 'ticked' : 'unticked'], fields: { done } }),
  addChecklistEntry: ({ text }) => ({ activity: ['checklist', 'added'], fields: { text } }),
  renameChecklistEntry: ({ text }) => ({ activity: ['checklist', 'renamed'], fields: { text } }),
  deleteChecklistEntry: () => ({ activity: ['checklist', 'deleted'], fields: DELETED }),
  addComment: ({ commentId, body }) => ({ activity: ['commented', commentId], fields: { body } }),
  editComment: ({ body }) => ({ fields: { body } }),
  deleteComment: () => ({ fields: { body: '' } }),
  addFile: ({ file }) => ({ activity: ['file_added', file.name], fields: { content: file.name } }),
  deleteFile: () => ({ activity: ['file_removed'], fields: DELETED }),
}

const getExpectation = ({ kind, payload }) => EXPECTATIONS[kind](payload)

function getExpectedActivity(actions) {
  return actions.flatMap((action) => {
    const { activity } = getExpectation(action)
    return activity ? [[action.itemId, action.userId, ...activity].join(' ')] : []
  })
}

function describeActivity({ itemId, actorId, type, data }) {
  const detail =
    data.to ?? data.note ?? data.needsAttention ?? data.change ?? data.commentId ?? (data.fileId && data.name)
  return [itemId, actorId, type, detail].join(' ').trim()
}

/** Returns the multiset difference. */
function subtractValues(values, removedValues) {
  const remainingValues = [...values]
  for (const value of removedValues) {
    const index = remainingValues.indexOf(value)
    if (index !== -1) remainingValues.splice(index, 1)
  }
  return remainingValues
}

function indexRecords(items) {
  const recordsByPath = new Map()
  for (const item of items) {
    recordsByPath.set(`items/${item.id}`, item)
    for (const section of ['checklist', 'comments', 'files']) {
      for (const record of item[section]) recordsByPath.set(`items/${item.id}/${section}/${record.id}`, record)
    }
  }
  return recordsByPath
}

/** Returns `values[path][field][userId]`: the last value that each user gave each field. */
function collectLastValues(actions) {
  const getPhotoActions = (action) => (action.kind === 'completeItem' ? [{ ...action, kind: 'addFile' }] : [])
  const values = {}
  for (const action of actions.flatMap((sentAction) => [sentAction, ...getPhotoActions(sentAction)])) {
    const recordValues = (values[getRecordPath(action)] ??= {})
    for (const [field, value] of Object.entries(getExpectation(action).fields)) {
      recordValues[field] = { ...recordValues[field], [action.userId]: value }
    }
  }
  return values
}

/** One user's actions on a record apply in order, so each field must hold some user's last value. */
function findLostValues(sentActions, items) {
  const recordsByPath = indexRecords(items)
  const lastValues = collectLastValues(sentActions)

  return Object.entries(lastValues).flatMap(([path, valuesByField]) => {
    const record = recordsByPath.get(path)
    const itemPath = path.split('/', 2).join('/')
    if (valuesByField.isDeleted || lastValues[itemPath]?.isDeleted) return record ? [`${path} still exists`] : []
    if (!record) return [`${path} is missing`]

    return Object.entries(valuesByField)
      .filter(([field, valuesByUser]) => !Object.values(valuesByUser).map(String).includes(String(record[field])))
      .map(([field]) => `${path} has ${field}=${record[field]}`)
  })
}

/** The server logs nothing for a move to the status that the item has, which a review can make of a status change. */
function mustBeLogged({ kind, failureReason, wasReviewed }) {
  return !failureReason && !(wasReviewed && ['changeStatus', 'reopenItem'].includes(kind))
}

/** After a lost reply, the repeated upload of an applied action is refused if its item has been deleted since. */
function canBeLogged({ payload, failureReason }) {
  return !failureReason || (Boolean(payload.file) && failureReason === 'not_found')
}

/** Returns descriptions of the `lost` and the `duplicated` changes. */
export function checkServer(actions, { items, activity }) {
  const sentActions = actions.filter((action) => !action.failureReason)
  const actualActivity = activity.filter(({ actorId }) => actorId !== 'organizer').map(describeActivity)
  const missingActivity = subtractValues(getExpectedActivity(actions.filter(mustBeLogged)), actualActivity)

  return {
    lost: [...missingActivity, ...findLostValues(sentActions, items)],
    duplicated: subtractValues(actualActivity, getExpectedActivity(actions.filter(canBeLogged))),
  }
}
