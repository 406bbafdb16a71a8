// The delete-item command.
import { AppError } from '@rigday/domain'
import { ORGANIZER } from '../records/activity.js'
import { commitBatch, readRecords } from '../records/documents.js'
import { deleteItem } from '../records/items.js'
import { requireItem } from '../records/queries.js'

export async function runDeleteItem(itemNumber, { eventId, force: isForced, terminal }) {
  const item = await requireItem(eventId, itemNumber)
  const activity = await readRecords(`items/${item.id}/activity`)
  const crewEntry = activity.find(({ actorId }) => actorId !== ORGANIZER.id)
  if (crewEntry && !isForced) {
    throw new AppError(
      'not_permitted',
      `${crewEntry.actorName} has worked on #${itemNumber} ${item.title}. ` +
        'Pass --force to delete it with its ticks, photos and comments.',
    )
  }

  await commitBatch((batch) => deleteItem(batch, item))
  terminal.printLine(`Deleted #${itemNumber} ${item.title}.`)
}
