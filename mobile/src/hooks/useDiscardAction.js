// Removes an action from the queue, after a confirmation when that deletes the user's photo or text.
import { useStore } from 'react-redux'
import { useServices, useSession } from '../context/ServicesContext.js'
import { selectItemActions } from '../store/queueSelectors.js'
import { confirmDiscard } from '../utils/confirmDiscard.js'
import { describeAction } from '../utils/describeAction.js'

/** Discarding the creation of a quick item also discards every other queued action on that item. */
function selectDiscardedContent(state, action) {
  const discardedActions = action.kind === 'createQuickItem' ? selectItemActions(state, action.itemId) : [action]
  const descriptions = discardedActions.map(describeAction)

  return {
    file: descriptions.find(({ file }) => file)?.file,
    text: descriptions.find(({ text }) => text)?.text,
    dependentCount: discardedActions.length - 1,
  }
}

export function useDiscardAction() {
  const store = useStore()
  const { dialogs } = useServices()
  const { queue } = useSession()

  return async function discardAction(action) {
    const isConfirmed = await confirmDiscard(dialogs, selectDiscardedContent(store.getState(), action))
    if (isConfirmed) await queue.discardAction(action.id)
  }
}
