// Merges a sheet's row into a stored item.
//
// The crew can change assignees and checklists too, so those are merged three ways: `sheetBaseline` on the item records
// what the last import set, and only the difference between it and the sheet is applied.
import { createHash } from 'node:crypto'
import { LIMITS } from '@rigday/domain'
import { difference, isEqual, pickBy, union } from 'es-toolkit'
import { joinParagraphs } from '../schedule/parseItemFields.js'
import { getComparisonKey } from '../sheets/text.js'

const EMPTY_BASELINE = { assigneeIds: [], checklistEntryIds: [] }

/** An imported entry's id derives from its text in the sheet, so it is recognized after the crew renames it. */
export function getChecklistEntryId(text) {
  return createHash('sha256').update(getComparisonKey(text)).digest('hex').slice(0, 12)
}

/** Returns the `sheetBaseline` after importing `sheetItem`. */
export function getSheetBaseline({ row, assigneeIds, checklist }, previousBaseline = EMPTY_BASELINE) {
  return {
    ...previousBaseline,
    ...('assignees' in row.headers && { assigneeIds: assigneeIds.toSorted() }),
    ...('checklist' in row.headers && { checklistEntryIds: checklist.map(getChecklistEntryId) }),
  }
}

/** Without a description column, the sheet's description is only the rest of a long title. */
function mergeDescription({ row, description }, storedItem) {
  if ('description' in row.headers) return description
  if (!description || storedItem.description?.startsWith(description)) return storedItem.description
  return joinParagraphs(description, storedItem.description).slice(0, LIMITS.descriptionLength)
}

/** A sheet that gives no end keeps the stored one, or the stored length if the item now starts after it. */
function mergeTimes(sheetItem, storedItem) {
  const { headers } = sheetItem.row
  const startsAt = 'start' in headers ? sheetItem.startsAt : (sheetItem.startsAt ?? storedItem.startsAt)
  const hasEndColumn = 'end' in headers || ('duration' in headers && 'start' in headers)
  const isStartCleared = startsAt === null && storedItem.startsAt !== null
  if (hasEndColumn || sheetItem.endsAt || isStartCleared) return { startsAt, endsAt: sheetItem.endsAt }

  const isEndOutdated = storedItem.startsAt && storedItem.endsAt && startsAt >= storedItem.endsAt
  return { startsAt, endsAt: isEndOutdated ? startsAt + storedItem.endsAt - storedItem.startsAt : storedItem.endsAt }
}

/**
 * Returns the `fields` to write, and `changedFieldNames` for the Activity log and the report. Both are empty when the
 * sheet changes nothing. A field whose column the sheet lacks is left alone.
 */
export function mergeItem(sheetItem, storedItem) {
  const { headers } = sheetItem.row
  const previousBaseline = storedItem.sheetBaseline ?? EMPTY_BASELINE
  const sheetBaseline = getSheetBaseline(sheetItem, previousBaseline)
  const addedUserIds = difference(sheetBaseline.assigneeIds, previousBaseline.assigneeIds)
  const removedUserIds = difference(previousBaseline.assigneeIds, sheetBaseline.assigneeIds)

  const mergedFields = {
    title: sheetItem.title,
    description: mergeDescription(sheetItem, storedItem),
    ...('location' in headers && { locationId: sheetItem.locationId }),
    ...mergeTimes(sheetItem, storedItem),
    assigneeIds: union(difference(storedItem.assigneeIds, removedUserIds), addedUserIds),
    ...('tags' in headers && { tags: sheetItem.tags }),
  }
  const fields = pickBy(mergedFields, (value, name) => !isEqual(value, storedItem[name]))
  const changedFieldNames = new Set(Object.keys(fields))
  if (addedUserIds.length + removedUserIds.length > 0) changedFieldNames.add('assigneeIds')
  if (!isEqual(sheetBaseline.checklistEntryIds, previousBaseline.checklistEntryIds)) changedFieldNames.add('checklist')

  return {
    fields: changedFieldNames.size > 0 ? { ...fields, sheetBaseline } : {},
    changedFieldNames: [...changedFieldNames],
  }
}

/**
 * Returns the merged checklist, in order: stored entries as they are, new ones as `{ id, text }`. An entry that left
 * the sheet is dropped only if the crew has neither ticked nor renamed it; one that the crew deleted stays deleted.
 */
export function mergeChecklist(sheetItem, storedItem, storedEntries) {
  const { checklistEntryIds: previousIds } = storedItem.sheetBaseline ?? EMPTY_BASELINE
  const storedEntriesById = new Map([
    ...storedEntries.map((entry) => [getChecklistEntryId(entry.text), entry]),
    ...storedEntries.map((entry) => [entry.id, entry]),
  ])
  const sheetEntries = sheetItem.checklist.flatMap((text) => {
    const id = getChecklistEntryId(text)
    return storedEntriesById.get(id) ?? (previousIds.includes(id) ? [] : { id, text })
  })

  const isUntouchedImport = ({ id, text, done }) =>
    previousIds.includes(id) && !done && id === getChecklistEntryId(text)
  const crewEntries = storedEntries.filter((entry) => !isUntouchedImport(entry))
  return union(
    sheetEntries,
    crewEntries.toSorted((left, right) => left.sortOrder - right.sortOrder),
  )
}
