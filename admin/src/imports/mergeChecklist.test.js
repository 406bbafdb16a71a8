// Tests the three-way merge of a checklist.
import { getChecklistEntryId, mergeChecklist } from './mergeItem.js'

const [INSPECT, FLY] = ['Inspect', 'Fly'].map((text, sortOrder) => ({
  id: getChecklistEntryId(text),
  text,
  done: false,
  sortOrder,
}))
const STORED_ITEM = { sheetBaseline: { checklistEntryIds: [INSPECT.id, FLY.id] } }
const CREW_ENTRY = { id: 'added-in-app', text: 'Sweep', done: true, sortOrder: 2 }

test.each([
  ['inserts a new entry at its position', ['Inspect', 'Level', 'Fly'], [INSPECT, FLY], ['Inspect', 'Level', 'Fly']],
  ['drops an untouched entry that left the sheet', ['Fly'], [INSPECT, FLY], ['Fly']],
  ['keeps a ticked entry that left the sheet', ['Fly'], [{ ...INSPECT, done: true }, FLY], ['Fly', 'Inspect']],
  ['keeps a renamed entry that left the sheet', ['Fly'], [{ ...INSPECT, text: 'Check' }, FLY], ['Fly', 'Check']],
  ["keeps the crew's name for an entry", ['Inspect', 'Fly'], [{ ...INSPECT, text: 'Check' }, FLY], ['Check', 'Fly']],
  ['does not restore an entry that the crew deleted', ['Inspect', 'Fly'], [FLY], ['Fly']],
  ['keeps an entry that the crew added', ['Fly'], [FLY, CREW_ENTRY], ['Fly', 'Sweep']],
  ['does not duplicate an entry that both added', ['Fly', 'sweep'], [FLY, CREW_ENTRY], ['Fly', 'Sweep']],
])('%s', (_behavior, checklist, storedEntries, expectedTexts) => {
  const entries = mergeChecklist({ checklist }, STORED_ITEM, storedEntries)

  expect(entries.map(({ text }) => text)).toEqual(expectedTexts)
})
