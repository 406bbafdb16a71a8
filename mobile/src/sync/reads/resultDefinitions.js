// How the records of each query become a stored result: paging, defaults and order.
import { weakMapMemoize } from '@reduxjs/toolkit'
import { compareItems } from '../../store/itemOrder.js'
import { QUERIES } from '../queries.js'
import {
  normalizeActivity,
  normalizeChecklistEntry,
  normalizeComment,
  normalizeItem,
  normalizeMembership,
} from './normalizeRecords.js'

export const ITEM_SECTIONS = ['vendorServices', 'checklist', 'files', 'comments', 'activity']

const collator = new Intl.Collator('en')
const compareText = (field) => (left, right) => collator.compare(left[field], right[field])
const compareNumber = (field) => (left, right) => (left[field] ?? 0) - (right[field] ?? 0)

// Sorting here instead of in the query needs no index and keeps documents that lack the field.
const RESULT_DEFINITIONS = {
  profile: {},
  memberships: { normalize: normalizeMembership },
  notifications: { pageSize: 30 },
  unreadNotifications: { pageSize: 100 },
  event: {},
  assignedItems: { normalize: normalizeItem, compare: compareItems },
  locations: { compare: compareNumber('sortOrder') },
  members: { normalize: normalizeMembership, compare: compareText('displayName') },
  vendorServices: { compare: compareText('name') },
  checklist: { normalize: normalizeChecklistEntry, compare: compareNumber('sortOrder') },
  files: { compare: compareNumber('createdAt') },
  comments: { pageSize: 50, normalize: normalizeComment, compare: compareNumber('createdAt') },
  activity: { pageSize: 50, normalize: normalizeActivity, compare: compareNumber('createdAt') },
}

// An unchanged record keeps its identity, so its row does not render again.
const normalizeOnce = weakMapMemoize((record, normalize) => normalize(record))

export const getPageSize = (name) => RESULT_DEFINITIONS[name].pageSize

/** A paged query asks for one record more than `recordLimit`, to learn whether more exist. */
export function getResultQuery({ name, ...ids }, userId, recordLimit = getPageSize(name)) {
  return { ...QUERIES[name]({ ...ids, userId }), limit: recordLimit && recordLimit + 1 }
}

/** Returns `{ records, hasMore }` for the records that `getResultQuery` delivered. */
export function toResult(name, serverRecords, recordLimit = getPageSize(name)) {
  const { normalize, compare } = RESULT_DEFINITIONS[name]
  const records = serverRecords
    .slice(0, recordLimit)
    .map((record) => (normalize ? normalizeOnce(record, normalize) : record))
  return { records: compare ? records.sort(compare) : records, hasMore: records.length < serverRecords.length }
}
