// How far an item is behind its schedule.
import { millisecondsInMinute } from 'date-fns/constants'
import { formatDuration } from '../../utils/eventTime.js'

/**
 * Returns the milliseconds since the start of a To do item, or since the end of any other open item.
 * Returns 0 during the first minute, and for an item whose completion is waiting to be sent.
 */
export function getLatenessMs(item, nowMs) {
  if (item.status === 'done' || item.pendingCompletion) return 0

  const dueAt = item.status === 'todo' ? (item.startsAt ?? item.endsAt) : item.endsAt
  const latenessMs = nowMs - (dueAt ?? nowMs)
  return latenessMs < millisecondsInMinute ? 0 : latenessMs
}

/** Returns, for example, '42 min late', or null when `item` is not late. */
export function formatLateness(item, nowMs) {
  const latenessMs = getLatenessMs(item, nowMs)
  return latenessMs === 0 ? null : `${formatDuration(latenessMs)} late`
}
