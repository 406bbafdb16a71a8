// The producer's menu for an item.
import { canApplyAction, hasCompletion } from '@rigday/domain'
import OptionSheet from '../../../components/OptionSheet.jsx'
import { useItemContext } from '../ItemContext.js'
import { useItemCommands } from '../useItemCommands.js'

/** Returns why `member` cannot delete `item`, or null when they can. */
function getDeletionRefusal(member, item) {
  if (!canApplyAction('deleteQuickItem', member, item)) return 'Only for quick items that you added'
  return hasCompletion(item) ? 'Not after it has been completed' : null
}

/** `baseItem` is the item as it was on screen when the sheet opened. */
export default function MoreActionsSheet({ baseItem, onClose }) {
  const { member } = useItemContext()
  const { toggleAttention, reopenItem, deleteItem } = useItemCommands(baseItem)
  const deletionRefusal = getDeletionRefusal(member, baseItem)

  const reopenOption = {
    label: 'Reopen item',
    subtitle: 'Back to In progress',
    icon: 'rotate-ccw',
    onSelect: reopenItem,
  }
  const attentionOption = baseItem.needsAttention
    ? { label: 'Clear attention flag', subtitle: 'Nobody is told', icon: 'flag', onSelect: toggleAttention }
    : { label: 'Flag for attention', subtitle: 'Assignees are told', icon: 'flag', onSelect: toggleAttention }
  const deleteOption = {
    label: 'Delete item',
    subtitle: deletionRefusal ?? 'Removes it for everyone',
    icon: 'trash-2',
    isDestructive: true,
    disabled: deletionRefusal !== null,
    onSelect: deleteItem,
  }

  return (
    <OptionSheet
      title="More actions"
      options={[baseItem.status === 'done' ? reopenOption : attentionOption, deleteOption]}
      onClose={onClose}
    />
  )
}
