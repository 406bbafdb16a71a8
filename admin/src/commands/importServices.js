// The import-services command.
import { printImportSummary } from '../cli/printImportSummary.js'
import { planServiceImport } from '../imports/planServiceImport.js'
import { readServiceSheet } from '../imports/readServiceSheet.js'
import { runInChunks } from '../imports/runInChunks.js'
import { commitBatch, readRecords } from '../records/documents.js'
import { requireEvent } from '../records/queries.js'
import { saveVendorService } from '../records/vendorServices.js'

const ITEMS_PER_READ = 10
const SERVICES_PER_BATCH = 200

/** Returns the stored items that `sheetServices` name, each with its `vendorServices`. */
async function readNamedItems(eventId, sheetServices, terminal) {
  const itemNumbers = new Set(sheetServices.map(({ itemNumber }) => itemNumber))
  const items = (await readRecords('items', { eventId })).filter(({ itemNumber }) => itemNumbers.has(itemNumber))

  async function addVendorServices(item) {
    item.vendorServices = await readRecords(`items/${item.id}/services`)
  }

  await terminal.showProgress('Reading items', items.length, (onProgress) =>
    runInChunks(items, { chunkSize: ITEMS_PER_READ, onProgress }, (chunk) => Promise.all(chunk.map(addVendorServices))),
  )
  return items
}

function writeServices(changes, onProgress) {
  return runInChunks(changes, { chunkSize: SERVICES_PER_BATCH, onProgress }, (chunk) =>
    commitBatch((batch) => chunk.forEach(({ service }) => saveVendorService(batch, service))),
  )
}

function describeService({ item, service }) {
  const providerText = service.provider ? ` from ${service.provider}` : ''
  return `#${item.itemNumber} ${service.name} × ${service.quantity}${providerText}`
}

export async function runImportServices(path, { eventId, dryRun: isDryRun, sheetOptions, terminal }) {
  await requireEvent(eventId)
  const { services, warnings } = await readServiceSheet(path, sheetOptions)
  const items = await readNamedItems(eventId, services, terminal)
  const { changes, unchangedCount, missingServices } = planServiceImport(services, items)
  for (const change of changes)
    terminal.printLine(`${change.service.id ? 'Changed' : 'New    '} ${describeService(change)}`)
  for (const entry of missingServices) terminal.printLine(`Not in the sheet, kept: ${describeService(entry)}`)
  terminal.printWarnings(warnings)

  if (!isDryRun) {
    await terminal.showProgress('Writing services', changes.length, (onProgress) => writeServices(changes, onProgress))
  }

  printImportSummary(terminal, 'Services', {
    writeCount: changes.length,
    newCount: changes.filter(({ service }) => !service.id).length,
    unchangedCount,
    missingCount: missingServices.length,
    isDryRun,
  })
}
