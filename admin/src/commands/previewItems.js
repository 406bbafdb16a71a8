// The preview-items command.
import { formatTime } from '../cli/formatTime.js'
import { readItemSheet } from '../schedule/readItemSheet.js'
import { formatCount, joinLines } from '../sheets/text.js'

function toJsonItem({ number, title, description, location, startsAt, endsAt, assignees, tags, checklist }) {
  const toIsoTime = (timeMs) => (timeMs === null ? null : new Date(timeMs).toISOString())
  return {
    title,
    description,
    location,
    startsAt: toIsoTime(startsAt),
    endsAt: toIsoTime(endsAt),
    number,
    assignees,
    tags,
    checklist,
  }
}

function describeItem(item, timeZone) {
  const end = item.endsAt === null ? '' : ` to ${formatTime(item.endsAt, timeZone)}`
  const details = {
    time: formatTime(item.startsAt, timeZone) + end,
    location: item.location,
    assignees: item.assignees.join(', '),
    tags: item.tags.join(', '),
    checklist: item.checklist.join('; '),
    description: item.description && joinLines(item.description),
  }
  const lines = Object.entries(details).flatMap(([label, text]) => (text ? `  ${label.padEnd(12)}${text}` : []))
  return [item.number ? `#${item.number} ${item.title}` : item.title, ...lines].join('\n')
}

export async function runPreviewItems(path, { timeZone, date: firstDate, dateOrder, json, sheetOptions, terminal }) {
  const { items, warnings } = await readItemSheet(path, { timeZone, firstDate, dateOrder }, sheetOptions)
  if (json) {
    terminal.printLine(JSON.stringify({ items: items.map(toJsonItem), warnings }))
    return
  }

  for (const item of items) terminal.printLine(describeItem(item, timeZone))
  terminal.printWarnings(warnings)
  terminal.printLine(`${formatCount(items.length, 'item')}. Times are in ${timeZone}.`)
}
