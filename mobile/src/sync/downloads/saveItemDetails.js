// Saves an item's sections and files on the phone without opening the item.
import { AppError } from '@rigday/domain'
import { selectCurrentMember, selectReadStatus, selectRecords, selectStoredItem } from '../../store/storedSelectors.js'
import { removeDeletedFiles } from '../reads/removeUnreadableData.js'
import { getResultQuery, ITEM_SECTIONS, toResult } from '../reads/resultDefinitions.js'

const INACCESSIBLE_REASONS = ['no_access', 'not_found']

function selectReadableItem(state, { eventId, itemId }) {
  const assignedItem = selectRecords(state, 'assignedItems', eventId).find((item) => item.id === itemId)
  return assignedItem ?? selectStoredItem(state, eventId, itemId)
}

async function fetchResult({ services, userId }, address) {
  const { records } = await services.database.getPage(getResultQuery(address, userId))
  return { address, result: toResult(address.name, records) }
}

/** Saves the event's locations and members, whose names its items show, unless they are saved already. */
export async function saveEventNames(context, eventId) {
  const missingNames = ['locations', 'members'].filter((name) => !context.cache.has({ name, eventId }))
  for (const name of missingNames) {
    const { address, result } = await fetchResult(context, { name, eventId })
    const isStillMissing = selectCurrentMember(context.store.getState(), eventId) && !context.cache.has(address)
    if (isStillMissing) await context.cache.write(address, result)
  }
}

/** Returns `{ files, ageMs, itemUpdatedAt }` from the last `saveItemDetails`, or null if any section is not saved. */
export async function readSavedDetails({ cache, services }, ids) {
  const fetchInfo = await cache.read({ name: 'fetchInfo', ...ids })
  const files = await cache.read({ name: 'files', ...ids })
  if (!fetchInfo || !files || !ITEM_SECTIONS.every((name) => cache.has({ name, ...ids }))) return null

  // The phone's clock may have been set back since.
  const ageMs = Math.abs(services.clock.getNowMs() - fetchInfo.fetchedAtMs)
  return { files: files.records, ageMs, itemUpdatedAt: fetchInfo.itemUpdatedAt }
}

/** Fetches every section of `{ eventId, itemId }` into the cache. Returns its files, or none if the item is gone. */
export async function saveItemDetails(context, ids) {
  const { store, services, cache, signal } = context
  const item = selectReadableItem(store.getState(), ids)
  if (!item) return []

  let sections
  try {
    sections = await Promise.all(ITEM_SECTIONS.map((name) => fetchResult(context, { name, ...ids })))
  } catch (error) {
    if (INACCESSIBLE_REASONS.includes(error.reason)) return []
    throw error
  }
  if (signal.aborted || !selectReadableItem(store.getState(), ids)) return []

  // A live section saves its own, newer result.
  const writes = sections
    .filter(({ address }) => selectReadStatus(store.getState(), address.name, ids.itemId) !== 'live')
    .map(({ address, result }) => cache.write(address, result))
  const fetchInfo = { records: [], fetchedAtMs: services.clock.getNowMs(), itemUpdatedAt: item.updatedAt }
  writes.push(cache.write({ name: 'fetchInfo', ...ids }, fetchInfo))
  if ((await Promise.all(writes)).includes(false) && !signal.aborted) {
    throw new AppError('storage_full', `The details of item ${ids.itemId} could not be stored`)
  }

  const files = sections.find(({ address }) => address.name === 'files').result.records
  removeDeletedFiles(context, ids, files)
  return files
}

/** Downloads `file` and its thumbnail. Skips a file that is no longer on the server. */
export async function saveFile({ fileDownloads }, file, { signal, onProgress }) {
  try {
    await fileDownloads.getFileUri({ storageKey: file.storageKey }, { signal, onProgress })
    if (file.thumbnailKey) await fileDownloads.getFileUri({ storageKey: file.thumbnailKey }, { signal })
  } catch (error) {
    if (!INACCESSIBLE_REASONS.includes(error.reason)) throw error
  }
}
