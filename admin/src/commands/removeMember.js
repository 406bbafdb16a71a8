// The remove-member command.
import { AppError } from '@rigday/domain'
import { commitBatch, readRecords } from '../records/documents.js'
import { deleteMembership } from '../records/memberships.js'
import { requireAccount, requireEvent } from '../records/queries.js'

export async function runRemoveMember(email, { eventId, terminal }) {
  const event = await requireEvent(eventId)
  const { userId, profile } = await requireAccount(email)
  const [membership] = await readRecords('memberships', { eventId, userId })
  if (!membership) throw new AppError('not_found', `${email} is not a member of ${event.name}.`)

  await commitBatch((batch) => deleteMembership(batch, membership))
  terminal.printLine(`Removed ${profile.displayName} from ${event.name}.`)

  const items = await readRecords('items', { eventId })
  const openItems = items.filter(({ status, assigneeIds }) => status !== 'done' && assigneeIds.includes(userId))
  terminal.printWarnings(openItems.map(({ itemNumber, title }) => `#${itemNumber} ${title} is still assigned to them.`))
}
