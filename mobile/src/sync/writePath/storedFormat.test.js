// Every release must open what an earlier one stored. Never edit a fixture: add one for each new format version.
import { readFileSync } from 'node:fs'
import { createMemoryDevice } from '../../../../dev/fakes/createMemoryDevice.js'
import { createWritePathHarness } from '../../../../tests/support/writePath/createWritePathHarness.js'
import { selectDrafts } from '../../store/draftsSlice.js'
import { selectQueuedActions } from '../../store/queueSlice.js'

// Each line is the `[key, entry]` of one AsyncStorage row.
const fixtureText = readFileSync(new URL('./fixtures/formatVersion1.jsonl', import.meta.url), 'utf8')
const rows = fixtureText
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line))

const getValues = (keyPrefix) => rows.filter(([key]) => key.startsWith(keyPrefix)).map(([, entry]) => entry.value)
const actions = getValues('queue:')
const drafts = getValues('drafts:')
const files = [...actions.map(({ payload }) => payload.file), ...drafts.map(({ file }) => file)].filter(Boolean)

async function launchWithFixture() {
  const device = createMemoryDevice()
  await device.keyValueStorage.multiSet(rows.map(([key, entry]) => [key, JSON.stringify(entry)]))
  for (const { path } of files) await device.fileStorage.importFile(device.fileStorage.createSourceFile('bytes'), path)
  return createWritePathHarness({ device })
}

describe('format version 1', () => {
  test('loads every action with its attempts and failure', async () => {
    const phone = await launchWithFixture()

    expect(phone.select(selectQueuedActions)).toEqual(actions)
  })

  test('loads every draft', async () => {
    const phone = await launchWithFixture()

    expect(Object.values(phone.select(selectDrafts))).toEqual(drafts)
  })

  test('keeps the staged files', async () => {
    const phone = await launchWithFixture()

    expect(await phone.listStagedFileIds()).toEqual(files.map(({ id }) => id))
  })
})
