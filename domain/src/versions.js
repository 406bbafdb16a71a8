// Optimistic concurrency control for items.
const VERSIONED_ACTION_KINDS = [
  'changeStatus',
  'completeItem',
  'reopenItem',
  'assignItem',
  'setNeedsAttention',
  'deleteQuickItem',
]

/** Returns whether actions of `kind` compare `baseVersion` and increment the item's `version`. */
export function isVersionedAction(kind) {
  return VERSIONED_ACTION_KINDS.includes(kind)
}

function isLatestWriter(item, writerId) {
  return item.lastWriter?.writerId === writerId && item.lastWriter.toVersion === item.version
}

/** Returns whether every change to `item` after `baseVersion` was made by `writerId`. */
export function isBaseVersionAccepted(item, baseVersion, writerId) {
  if (baseVersion === item.version) return true
  return isLatestWriter(item, writerId) && baseVersion >= item.lastWriter.fromVersion && baseVersion < item.version
}

/** Returns the `version` and `lastWriter` fields of `item` after one more change by `writerId`. */
export function getNextVersionFields(item, writerId) {
  const version = item.version + 1
  const fromVersion = isLatestWriter(item, writerId) ? item.lastWriter.fromVersion : item.version
  return { version, lastWriter: { writerId, fromVersion, toVersion: version } }
}
