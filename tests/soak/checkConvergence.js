// The oracle for divergence: compares what a phone's screens show with the server's documents.
import assert from 'node:assert/strict'
import {
  selectChecklist,
  selectComments,
  selectFiles,
  selectItems,
} from '../../mobile/src/store/optimisticSelectors.js'
import { waitUntil } from '../support/waitUntil.js'

// The server has no `syncState`, so a record that still shows as pending or failed differs too.
const ITEM_FIELDS = [
  'title',
  'status',
  'version',
  'assigneeIds',
  'needsAttention',
  'completionNote',
  'completionPhotoFileId',
  'checklistDoneCount',
  'checklistTotalCount',
  'syncState',
]
const SECTIONS = {
  checklist: { selectRecords: selectChecklist, fields: ['text', 'done', 'doneBy', 'syncState'] },
  comments: { selectRecords: selectComments, fields: ['body', 'authorId', 'syncState'] },
  files: { selectRecords: selectFiles, fields: ['name', 'storageKey', 'syncState'] },
}

function assertSameRecords(label, shownRecords, serverRecords, fields) {
  const serializeRecords = (records) =>
    records
      .map((record) => JSON.stringify(record, ['id', ...fields]))
      .sort()
      .join('\n')
  const [shownText, serverText] = [shownRecords, serverRecords].map(serializeRecords)
  assert.ok(shownText === serverText, `${label} shows\n${shownText}\nand the server has\n${serverText}`)
}

/** Counts the entries instead of trusting the item's counts. */
function recountChecklist(item) {
  const checklistDoneCount = item.checklist.filter((entry) => entry.done).length
  return { ...item, checklistDoneCount, checklistTotalCount: item.checklist.length }
}

/** Returns a description of each list on `phone` that still differs from `readableItems` after `timeoutMs`. */
export async function checkConvergence(phone, { eventId, readableItems, timeoutMs }) {
  const differences = []
  const check = (assertCondition) =>
    waitUntil(assertCondition, { timeoutMs }).catch((error) => differences.push(error.message))

  // The emulator can miss a write that races with a listener's registration. A new connection registers them again.
  await phone.services.database.reconnect()

  await check(async () => assert.equal((await phone.readStoredActions()).length, 0, 'The stored queue is not empty'))
  await check(async () => assert.equal((await phone.listStagedFileIds()).length, 0, 'A staged file was not deleted'))
  await check(() =>
    assertSameRecords(
      'The board',
      phone.select(selectItems, eventId),
      readableItems.map(recountChecklist),
      ITEM_FIELDS,
    ),
  )

  for (const item of readableItems) {
    await phone.openItem(item)
    for (const [section, { selectRecords, fields }] of Object.entries(SECTIONS)) {
      await check(() => {
        phone.getSession().loadMoreItemRecords(item.id, section)
        assertSameRecords(`items/${item.id}/${section}`, phone.select(selectRecords, item.id), item[section], fields)
      })
    }
  }
  return differences
}
