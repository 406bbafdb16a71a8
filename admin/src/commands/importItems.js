// The import-items command.
import { formatTime } from '../cli/formatTime.js'
import { printImportSummary } from '../cli/printImportSummary.js'
import { applyItemImport } from '../imports/applyItemImport.js'
import { planItemImport } from '../imports/planItemImport.js'
import { getEventDates } from '../records/eventDates.js'
import { readBoard, requireEvent } from '../records/queries.js'
import { readItemSheet } from '../schedule/readItemSheet.js'
import { quoteText } from '../sheets/cellErrors.js'

function describeUpdate({ sheetItem, storedItem, fields, changedFieldNames }, timeZone) {
  const formatList = (entries) => entries.join(', ') || 'none'
  const describeTime = (name) => `${formatTime(storedItem[name], timeZone)} → ${formatTime(fields[name], timeZone)}`
  const describersByFieldName = {
    title: () => `title: was ${quoteText(storedItem.title)}`,
    description: () => `description: now ${quoteText(fields.description ?? '')}`,
    locationId: () => `location: ${storedItem.location ?? 'none'} → ${sheetItem.location ?? 'none'}`,
    startsAt: () => `start: ${describeTime('startsAt')}`,
    endsAt: () => `end: ${describeTime('endsAt')}`,
    tags: () => `tags: ${formatList(storedItem.tags)} → ${formatList(sheetItem.tags)}`,
    assigneeIds: () => `assignees: the sheet now has ${formatList(sheetItem.assignees)}`,
    checklist: () => `checklist: the sheet now has ${formatList(sheetItem.checklist.map(quoteText))}`,
  }
  const lines = changedFieldNames.map((name) => `          ${describersByFieldName[name]()}`)
  return [`Changed #${storedItem.itemNumber} ${sheetItem.title}`, ...lines].join('\n')
}

function printPlan(terminal, { newLocations, newItems, updates, missingItems }, timeZone) {
  for (const { name } of newLocations) terminal.printLine(`New location: ${name}`)
  for (const { number, title, startsAt } of newItems) {
    terminal.printLine(`New     #${number} ${title} (${formatTime(startsAt, timeZone)})`)
  }
  for (const update of updates) terminal.printLine(describeUpdate(update, timeZone))
  for (const { itemNumber, title } of missingItems)
    terminal.printLine(`Not in the sheet, kept: #${itemNumber} ${title}`)
}

export async function runImportItems(path, { eventId, dateOrder, dryRun: isDryRun, sheetOptions, terminal }) {
  const event = await requireEvent(eventId)
  const calendar = { timeZone: event.timeZone, ...getEventDates(event), dateOrder }
  const { items, warnings } = await readItemSheet(path, calendar, sheetOptions)
  const plan = planItemImport(items, await readBoard(event))
  printPlan(terminal, plan, event.timeZone)
  terminal.printWarnings([...warnings, ...plan.warnings])

  const { newItems, updates, unchangedCount, missingItems } = plan
  const writeCount = newItems.length + updates.length
  if (!isDryRun) {
    await terminal.showProgress('Writing items', writeCount, (onProgress) => applyItemImport(eventId, plan, onProgress))
  }
  const counts = { writeCount, newCount: newItems.length, unchangedCount, missingCount: missingItems.length }
  printImportSummary(terminal, 'Items', { ...counts, isDryRun })
}
