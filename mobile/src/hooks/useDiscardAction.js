// Removes an action from the queue, after a confirmation when that deletes the user's photo or text.
import { useServices, useSession } from '../context/ServicesContext.js'
import { confirmDiscard } from '../utils/confirmDiscard.js'
import { describeAction } from '../utils/describeAction.js'

export function useDiscardAction() {
  const { dialogs } = useServices()
  const { queue } = useSession()

  return async function discardAction(action) {
    if (await confirmDiscard(dialogs, describeAction(action))) await queue.discardAction(action.id)
  }
}
