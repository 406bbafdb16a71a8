// The label, icon and palette tone of each item status.
export const STATUS_APPEARANCE = {
  todo: { label: 'To do', icon: 'circle', tone: 'todo' },
  in_progress: { label: 'In progress', icon: 'play-circle', tone: 'info' },
  blocked: { label: 'Blocked', icon: 'slash', tone: 'error' },
  done: { label: 'Done', icon: 'check-circle', tone: 'success' },
}
