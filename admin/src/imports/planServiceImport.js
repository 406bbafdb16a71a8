// Works out what importing a list of vendor services changes, without writing anything.
import { groupBy, isEqual } from 'es-toolkit'
import { CellError, describeRow, mapRecords } from '../sheets/cellErrors.js'
import { getComparisonKey } from '../sheets/text.js'

const NEW_SERVICE_FIELDS = { provider: '', quantity: 1, notes: null }

/** A row matches a stored service by item and name, and by provider when the sheet has that column. */
function getMatchKey(itemNumber, { name, provider }, hasProviders) {
  return [itemNumber, name, hasProviders ? provider : ''].map(getComparisonKey).join('\n')
}

/**
 * Returns `{ changes, unchangedCount, missingServices }`, where each entry has its `item` and `service`, and a new
 * service has no `id`. `items` are the stored items that the sheet names, each with its `vendorServices`.
 */
export function planServiceImport(sheetServices, items) {
  const hasProviders = sheetServices.every(({ fields }) => 'provider' in fields)
  const itemsByNumber = new Map(items.map((item) => [item.itemNumber, item]))
  const storedEntries = items.flatMap((item) =>
    item.vendorServices.map((service) => ({ item, service, key: getMatchKey(item.itemNumber, service, hasProviders) })),
  )
  const storedEntriesByKey = groupBy(storedEntries, ({ key }) => key)
  const rowsByKey = new Map()

  const entries = mapRecords(sheetServices, ({ itemNumber, fields, row }) => {
    const item = itemsByNumber.get(itemNumber)
    if (!item) throw new CellError('number', 'The event has no item with this number.')

    const key = getMatchKey(itemNumber, fields, hasProviders)
    if (rowsByKey.has(key)) throw new CellError('name', `${describeRow(rowsByKey.get(key))} has the same service.`)
    rowsByKey.set(key, row)

    const [match, ...otherMatches] = storedEntriesByKey[key] ?? []
    if (otherMatches.length > 0) throw new CellError('name', 'The item has this service twice. Add a Provider column.')

    const service = { ...NEW_SERVICE_FIELDS, itemId: item.id, ...match?.service, ...fields }
    return { item, service, isChanged: !isEqual(service, match?.service) }
  })

  const changes = entries.filter(({ isChanged }) => isChanged)
  const missingServices = storedEntries.filter(({ key }) => !rowsByKey.has(key))
  return { changes, unchangedCount: entries.length - changes.length, missingServices }
}
