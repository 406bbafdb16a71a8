// Works out what importing a schedule changes, without writing anything.
import { randomUUID } from 'node:crypto'
import { assigneeIdsSchema, LIMITS } from '@rigday/domain'
import { difference, partition } from 'es-toolkit'
import { DateTime } from 'luxon'
import { formatDate } from '../schedule/createDayResolver.js'
import { CellError, describeRow, mapRecords, parseCellValue, quoteText } from '../sheets/cellErrors.js'
import { assertCount } from '../sheets/limits.js'
import { getComparisonKey } from '../sheets/text.js'
import { createAssigneeResolver } from './createAssigneeResolver.js'
import { matchItems } from './matchItems.js'
import { mergeItem } from './mergeItem.js'

const HALF_DAY_MS = 43_200_000
const NUMBER_COLLATOR = new Intl.Collator('en', { numeric: true })

/** Returns `sheetItems` with `locationId` and `assigneeIds`, the locations to create, and the unknown assignees. */
function resolveReferences(sheetItems, { locations, members }) {
  const resolveAssignees = createAssigneeResolver(members)
  const locationIdsByKey = new Map(locations.map(({ id, name }) => [getComparisonKey(name), id]))
  const firstSortOrder = Math.max(-1, ...locations.map(({ sortOrder }) => sortOrder)) + 1
  const newLocations = []
  const warningsByName = new Map()

  function getLocationId(name) {
    const key = getComparisonKey(name)
    if (!locationIdsByKey.has(key)) {
      locationIdsByKey.set(key, randomUUID())
      newLocations.push({ id: locationIdsByKey.get(key), name, sortOrder: firstSortOrder + newLocations.length })
    }
    return locationIdsByKey.get(key)
  }

  const items = mapRecords(sheetItems, (item) => {
    const { row } = item
    const { userIds, unknownNames } = resolveAssignees(item.assignees.length > 0 ? row.values.assignees : '')
    for (const name of unknownNames.filter((unknownName) => !warningsByName.has(unknownName))) {
      warningsByName.set(name, `${describeRow(row)}: ${quoteText(name)} is not a member and is assigned to no item.`)
    }
    return { ...item, locationId: item.location && getLocationId(item.location), assigneeIds: userIds }
  })
  return { items, newLocations, warnings: [...warningsByName.values()] }
}

/** A sheet with only times is read as the first day, which must not move an item that is on another day. */
function assertDayKept({ isDateAssumed, startsAt }, storedItem, timeZone) {
  if (!isDateAssumed || !startsAt || !storedItem.startsAt) return
  if (Math.abs(startsAt - storedItem.startsAt) < HALF_DAY_MS) return

  const [start, storedStart] = [startsAt, storedItem.startsAt].map((timeMs) =>
    DateTime.fromMillis(timeMs, { zone: timeZone }),
  )
  if (!start.hasSame(storedStart, 'day')) {
    throw new CellError(
      'start',
      `The row has no date, but #${storedItem.itemNumber} is on ${formatDate(storedStart)}. Add a Date column.`,
    )
  }
}

function planUpdate(sheetItem, storedItem, timeZone) {
  assertDayKept(sheetItem, storedItem, timeZone)
  const { fields, changedFieldNames } = mergeItem(sheetItem, storedItem)
  const { startsAt, endsAt, assigneeIds } = { ...storedItem, ...fields }
  if (endsAt && endsAt < startsAt) throw new CellError('end', `#${storedItem.itemNumber} would end before it starts.`)
  parseCellValue('assignees', assigneeIdsSchema, assigneeIds)
  return { sheetItem, storedItem, fields, changedFieldNames }
}

function assignNumbers(newItems, usedNumbers) {
  let highestNumber = Math.max(0, ...usedNumbers.filter((number) => /^\d{1,9}$/.test(number)).map(Number))
  return newItems.map((item) => ({ ...item, number: item.number ?? String(++highestNumber) }))
}

/**
 * Returns `{ newLocations, newItems, updates, unchangedCount, missingItems, warnings }`. `board` holds the stored
 * `event`, `items`, `locations` and `members`. Quick items are neither matched nor listed as missing.
 */
export function planItemImport(sheetItems, board) {
  const { items, newLocations, warnings } = resolveReferences(sheetItems, board)
  const locationNamesById = new Map(board.locations.map(({ id, name }) => [id, name]))
  const plannedItems = board.items
    .filter(({ source }) => source !== 'onsite')
    .map((item) => ({ ...item, location: locationNamesById.get(item.locationId) ?? null }))
    .sort((left, right) => NUMBER_COLLATOR.compare(left.itemNumber, right.itemNumber))
  const matches = matchItems(items, plannedItems)

  const [matchedItems, unmatchedItems] = partition(items, (item) => matches.has(item))
  const count = board.items.length + unmatchedItems.length
  assertCount({ subject: 'With this sheet the event', count, unit: 'items', limit: LIMITS.itemsPerEvent })

  const merges = mapRecords(matchedItems, (item) => planUpdate(item, matches.get(item), board.event.timeZone))
  const updates = merges.filter(({ changedFieldNames }) => changedFieldNames.length > 0)

  const usedNumbers = [...board.items.map((item) => item.itemNumber), ...items.map((item) => item.number)]
  return {
    newLocations,
    newItems: assignNumbers(unmatchedItems, usedNumbers),
    updates,
    unchangedCount: matches.size - updates.length,
    missingItems: difference(plannedItems, [...matches.values()]),
    warnings,
  }
}
