// Tests the text fields and the limits of a schedule.
import { writeSheet } from '../../../tests/support/sheetFiles.js'
import { readItemSheet } from './readItemSheet.js'

const readSheet = (...lines) => readItemSheet(writeSheet(...lines), { timeZone: 'UTC' })

test('splits assignees, tags and checklist entries', async () => {
  const { items } = await readSheet(
    '#,Task,Owner,Tags,Checklist',
    '#014a,"Fly\ntruss",Maya Okafor; 李明,"rigging, Rigging, stage","- Check bolts, pins\n2. [ ] Fly to trim"',
  )

  expect(items[0]).toMatchObject({
    number: '14A',
    title: 'Fly truss',
    assignees: ['Maya Okafor', '李明'],
    tags: ['rigging', 'stage'],
    checklist: ['Check bolts, pins', 'Fly to trim'],
  })
})

test('continues a long title in the description, at a word boundary', async () => {
  const { items } = await readSheet('Task,Notes', `${'word '.repeat(23)}overflowing words,Bring gloves`)

  expect(items[0]).toMatchObject({ title: 'word '.repeat(23).trim(), description: 'overflowing words\n\nBring gloves' })
})

test('does not split a long title inside a character', async () => {
  const { items } = await readSheet('Task', `${'x'.repeat(119)}👨‍🔧`)

  expect(items[0]).toMatchObject({ title: 'x'.repeat(119), description: '👨‍🔧' })
})

test('reports each row that it skips', async () => {
  const { items, warnings } = await readSheet('Time,Task,Notes', 'AUDIO,,', ',Tune the PA,', ',,All times may change')

  expect(items.map(({ title }) => title)).toEqual(['Tune the PA'])
  expect(warnings).toEqual([
    'Row 2: "AUDIO" is not an item. It is skipped.',
    'Row 4: "All times may change" is not an item. It is skipped.',
  ])
})

test('lists every invalid row in one error', async () => {
  await expect(readSheet('Task,Room,Tags', ',Foyer,audio', 'Valid', `Sweep,,${'x'.repeat(41)}`)).rejects.toThrow(
    /^Row 2, column "Task", value "": The row has no title\.\nRow 4, column "Tags", .* The limit is 40\.$/,
  )
})

test('refuses a sheet with only a header', async () => {
  await expect(readSheet('Time,Task')).rejects.toThrow('no row with a title')
})

test('refuses more than 10,000 items', async () => {
  await expect(readSheet('Task', 'A\n'.repeat(10_001))).rejects.toThrow('has 10,001 items. The limit is 10,000 items.')
})
