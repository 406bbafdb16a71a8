// Turns an Activity entry into a readable sentence.
import { STATUS_APPEARANCE } from '../constants/statuses.js'
import { formatList, getFirstName } from './text.js'

const MAX_LISTED_NAMES = 3

const FIELD_NOUNS = {
  assigneeIds: 'assignees',
  checklist: 'checklist',
  description: 'description',
  endsAt: 'time',
  itemNumber: 'number',
  locationId: 'location',
  needsAttention: 'attention flag',
  services: 'services',
  startsAt: 'time',
  status: 'status',
  tags: 'tags',
  title: 'title',
}

const CHECKLIST_CHANGES = {
  ticked: { predicate: 'ticked an entry', icon: 'check-square', tone: 'success' },
  unticked: { predicate: 'unticked an entry', icon: 'square' },
  added: { predicate: 'added an entry', icon: 'plus-square' },
  renamed: { predicate: 'renamed an entry', icon: 'edit' },
  deleted: { predicate: 'deleted an entry', icon: 'x-square' },
}

function formatPeople(names) {
  return names.length > MAX_LISTED_NAMES ? `${names.length} people` : formatList(names.map(getFirstName))
}

function describeUpdate({ fields = [] }) {
  const nouns = [...new Set(fields.map((field) => FIELD_NOUNS[field]).filter(Boolean))]
  return { predicate: nouns.length > 0 ? `changed the ${formatList(nouns)}` : 'updated it', icon: 'edit-3' }
}

function describeStatusChange({ from, to, blockedReason }) {
  if (!STATUS_APPEARANCE[to]) return describeUpdate({ fields: ['status'] })

  const { label, icon, tone } = STATUS_APPEARANCE[to]
  if (from === 'done') return { predicate: 'reopened it', icon: 'rotate-ccw', tone }
  return { predicate: `moved it to ${label}`, detail: blockedReason, icon, tone }
}

function describeAssignment({ addedNames = [], removedNames = [] }) {
  const clauses = [
    addedNames.length > 0 && `assigned ${formatPeople(addedNames)}`,
    removedNames.length > 0 && `unassigned ${formatPeople(removedNames)}`,
  ].filter(Boolean)
  const unlistedNames = [addedNames, removedNames].filter((names) => names.length > MAX_LISTED_NAMES)

  return {
    predicate: clauses.join(' and ') || 'changed the assignees',
    detail: unlistedNames.map(formatList).join('; '),
    icon: addedNames.length > 0 ? 'user-plus' : 'user-minus',
  }
}

const DESCRIBERS_BY_TYPE = {
  created: () => ({ predicate: 'created the item', icon: 'plus' }),
  deleted: () => ({ predicate: 'deleted the item', icon: 'trash-2', tone: 'error' }),
  updated: describeUpdate,
  status_changed: describeStatusChange,
  assigned: describeAssignment,
  attention_changed: ({ needsAttention }) =>
    needsAttention
      ? { predicate: 'flagged it for attention', icon: 'flag', tone: 'warning' }
      : { predicate: 'cleared the attention flag', icon: 'flag' },
  checklist: ({ change, text }) => ({
    ...(CHECKLIST_CHANGES[change] ?? describeUpdate({ fields: ['checklist'] })),
    detail: text,
  }),
  file_added: ({ name }) => ({ predicate: 'added a file', detail: name, icon: 'paperclip' }),
  file_removed: ({ name }) => ({ predicate: 'deleted a file', detail: name, icon: 'trash-2' }),
  commented: () => ({ predicate: 'commented', icon: 'message-circle' }),
  completed: ({ note }) => ({ predicate: 'completed it', detail: note, icon: 'check-circle', tone: 'success' }),
}

/**
 * Returns `{ sentence, detail, icon, tone }`; `detail` can be null. The web platform writes entries too, so an unknown
 * `type` or incomplete `data` reads as a general update.
 */
export function describeActivity({ type, data }, actorName) {
  const describeData = DESCRIBERS_BY_TYPE[type] ?? describeUpdate
  const { predicate, detail, icon, tone = 'todo' } = describeData(data ?? {})
  return { sentence: `${actorName} ${predicate}`, detail: detail || null, icon, tone }
}
