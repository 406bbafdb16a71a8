// The question before something is deleted for the whole team.

/** Resolves to whether to delete. `noun` names the record, such as 'file'. */
export function confirmDeletion(dialogs, noun, message) {
  return dialogs.confirm({ title: `Delete this ${noun}?`, message, confirmLabel: 'Delete', isDestructive: true })
}
