// What the Change status sheet says about each move.
import { canChangeStatus } from '@rigday/domain'

const SUBTITLES = { todo: 'Not started', in_progress: 'Work has started', blocked: 'Producers are told' }

/** Returns `{ status, subtitle, isAllowed }` for each status but 'done', which only a completion reaches. */
export function getStatusOptions(currentStatus) {
  return Object.entries(SUBTITLES).map(([status, subtitle]) => {
    if (status === currentStatus) return { status, subtitle: 'Current status', isAllowed: true }
    if (canChangeStatus(currentStatus, status)) return { status, subtitle, isAllowed: true }
    return { status, subtitle: 'Move it to In progress first', isAllowed: false }
  })
}
