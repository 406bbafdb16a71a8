// Matches the items of a sheet to the stored items of an event. Row position never counts.
import { groupBy } from 'es-toolkit'
import { CellError, describeRow, mapRecords, quoteText } from '../sheets/cellErrors.js'
import { getComparisonKey } from '../sheets/text.js'

const QUICK_ITEM_NUMBER_PATTERN = /^Q\d+$/
const MAX_LISTED_CANDIDATE_COUNT = 5

function matchByNumber(sheetItems, storedItems, matches) {
  const storedItemsByNumber = new Map(storedItems.map((item) => [item.itemNumber, item]))
  const rowsByNumber = new Map()

  mapRecords(sheetItems, (sheetItem) => {
    const { number, row } = sheetItem
    if (QUICK_ITEM_NUMBER_PATTERN.test(number)) {
      throw new CellError('number', 'The app gives Q numbers to quick items. Use another, or pass --column number=.')
    }
    if (rowsByNumber.has(number)) {
      throw new CellError('number', `${describeRow(rowsByNumber.get(number))} has the same number.`)
    }
    rowsByNumber.set(number, row)
    if (storedItemsByNumber.has(number)) matches.set(sheetItem, storedItemsByNumber.get(number))
  })
}

function describeAmbiguity(candidates) {
  const numbers = candidates.slice(0, MAX_LISTED_CANDIDATE_COUNT).map(({ itemNumber }) => `#${itemNumber}`)
  if (candidates.length > numbers.length) numbers.push('…')
  return `This could be a new item or ${numbers.join(', ')}. Give the row its number in a Number column.`
}

/** Matches items that share a title and location. Returns `[sheetItem, message]` for each ambiguous one. */
function matchGroup(sheetItems, candidates, matches) {
  if (sheetItems.length === 1 && candidates.length === 1) {
    matches.set(sheetItems[0], candidates[0])
    return []
  }

  const sheetItemsByStart = groupBy(sheetItems, (item) => item.startsAt)
  const candidatesByStart = groupBy(candidates, (item) => item.startsAt)
  const unmatchedCandidates = candidates.filter((item) => !sheetItemsByStart[item.startsAt])

  return sheetItems.flatMap((sheetItem) => {
    const [firstSheetItem] = sheetItemsByStart[sheetItem.startsAt]
    if (firstSheetItem !== sheetItem) {
      return [
        [sheetItem, `${describeRow(firstSheetItem.row)} has the same title, location and start. Number both rows.`],
      ]
    }
    const startCandidates = candidatesByStart[sheetItem.startsAt]
    if (startCandidates?.length === 1) {
      matches.set(sheetItem, startCandidates[0])
      return []
    }
    const remainingCandidates = startCandidates ?? unmatchedCandidates
    return remainingCandidates.length > 0 ? [[sheetItem, describeAmbiguity(remainingCandidates)]] : []
  })
}

function matchByContent(sheetItems, storedItems, matches) {
  const hasLocations = sheetItems.every(({ row }) => 'location' in row.headers)
  const getKey = ({ title, location }) =>
    `${getComparisonKey(title)}\n${hasLocations ? getComparisonKey(location ?? '') : ''}`
  const candidatesByKey = groupBy(storedItems, getKey)

  const groups = Object.entries(groupBy(sheetItems, getKey))
  const problems = new Map(groups.flatMap(([key, group]) => matchGroup(group, candidatesByKey[key] ?? [], matches)))
  mapRecords(sheetItems, (sheetItem) => {
    if (problems.has(sheetItem)) throw new CellError('title', problems.get(sheetItem))
  })
}

/** A renumbered sheet would move one item's status, ticks and photos to another task. */
function assertNotRenumbered(sheetItems, matches) {
  const getTitleKey = (item) => item && getComparisonKey(item.title)
  const newOrRetitledItems = sheetItems.filter((item) => getTitleKey(item) !== getTitleKey(matches.get(item)))
  const itemsByTitleKey = new Map(newOrRetitledItems.map((item) => [getTitleKey(item), item]))

  mapRecords(newOrRetitledItems, (sheetItem) => {
    const movedItem = itemsByTitleKey.get(getTitleKey(matches.get(sheetItem)))
    if (!movedItem) return

    throw new CellError(
      'number',
      `This number belongs to ${quoteText(movedItem.title)}, which is now in row ${movedItem.row.rowNumber}. ` +
        'Restore the numbers, or pass --column number= to match by title.',
    )
  })
}

/**
 * Returns a Map from each sheet item that already exists to its stored item, whose `location` is a name or null.
 * Throws `invalid_sheet` when a match is ambiguous.
 */
export function matchItems(sheetItems, storedItems) {
  const matches = new Map()
  matchByNumber(
    sheetItems.filter((item) => item.number),
    storedItems,
    matches,
  )

  const matchedItems = new Set(matches.values())
  const remainingItems = storedItems.filter((item) => !matchedItems.has(item))
  matchByContent(
    sheetItems.filter((item) => !item.number),
    remainingItems,
    matches,
  )

  assertNotRenumbered(sheetItems, matches)
  return matches
}
