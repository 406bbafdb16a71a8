// The moves that `changeStatus` allows. `completeItem` enters 'done' and `reopenItem` leaves it.
const NEXT_STATUSES = {
  todo: ['in_progress'],
  in_progress: ['todo', 'blocked'],
  blocked: ['in_progress'],
  done: [],
}

export const REOPENED_STATUS = 'in_progress'

export function canChangeStatus(fromStatus, toStatus) {
  return NEXT_STATUSES[fromStatus].includes(toStatus)
}
