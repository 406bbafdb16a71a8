// The commands on a whole item that need no form.
import { useNavigation } from '@react-navigation/native'
import { useServices } from '../../context/ServicesContext.js'
import { useSnackbar } from '../../context/SnackbarContext.js'
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js'
import { confirmDeletion } from './confirmDeletion.js'
import { useItemContext } from './ItemContext.js'

/** `baseItem` is the item as the user saw it; its `version` is each action's `baseVersion`. */
export function useItemCommands(baseItem) {
  const navigation = useNavigation()
  const { dialogs } = useServices()
  const { showSnackbar } = useSnackbar()
  const { enqueueAction } = useItemContext()
  const { runTask } = useExclusiveTask()

  async function enqueueWithSnackbar(kind, payload, message) {
    const action = await enqueueAction(kind, payload, { baseVersion: baseItem.version })
    if (action) showSnackbar({ message })
    return action
  }

  async function toggleAttention() {
    const needsAttention = !baseItem.needsAttention
    const message = needsAttention ? 'Flagged for attention' : 'Attention flag cleared'
    await enqueueWithSnackbar('setNeedsAttention', { needsAttention }, message)
  }

  async function reopenItem() {
    const isConfirmed = await dialogs.confirm({
      title: 'Reopen this item?',
      message: 'It moves back to In progress. Any completion photo stays in Files.',
      confirmLabel: 'Reopen',
    })
    if (isConfirmed) await enqueueWithSnackbar('reopenItem', {}, 'Item reopened')
  }

  async function deleteItem() {
    const isConfirmed = await confirmDeletion(dialogs, 'item', `“${baseItem.title}” leaves the board for everyone.`)
    if (isConfirmed && (await enqueueWithSnackbar('deleteQuickItem', {}, 'Item deleted'))) navigation.goBack()
  }

  return {
    openCompleteItem: () => navigation.navigate('CompleteItem', { eventId: baseItem.eventId, itemId: baseItem.id }),
    toggleAttention: () => runTask(toggleAttention),
    reopenItem: () => runTask(reopenItem),
    deleteItem: () => runTask(deleteItem),
  }
}
