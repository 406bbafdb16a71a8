// Keeps the note of a completion that a teammate got to first, by posting it as a comment.
import { useServices, useSession } from '../context/ServicesContext.js'

export function usePostNote() {
  const { createId } = useServices()
  const { queue } = useSession()

  return function postNote({ eventId, itemId, note }) {
    const payload = { commentId: createId(), body: note, mentionIds: [] }
    return queue.enqueueAction({ kind: 'addComment', eventId, itemId, payload })
  }
}
