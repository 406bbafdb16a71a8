// Tests reading text files as people save them.
import iconv from 'iconv-lite'
import { writeSheet, writeTestFile } from '../../../tests/support/sheetFiles.js'
import { ITEM_LAYOUT } from '../schedule/itemLayout.js'
import { readTables } from './readTables.js'

const CLEAN_TEXT = 'Time,Task\n09:00,"Café, José’s bar"\n10:00,Hang truss\n'
const EXPECTED_VALUES = [
  { start: '09:00', title: 'Café, José’s bar' },
  { start: '10:00', title: 'Hang truss' },
]

async function readValues(content, options) {
  const { tables } = await readTables(writeTestFile('sheet.csv', content), ITEM_LAYOUT, options)
  return tables[0].rows.map((row) => row.values)
}

test.each([
  ['a byte order mark', `\ufeff${CLEAN_TEXT}`],
  ['Windows-1252', iconv.encode(CLEAN_TEXT, 'windows-1252')],
  ['UTF-16', iconv.encode(CLEAN_TEXT, 'utf-16')],
  ['big-endian UTF-16 without a byte order mark', iconv.encode(CLEAN_TEXT, 'utf-16be')],
  ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
  ['no-break spaces', CLEAN_TEXT.replaceAll(' ', '\u00a0')],
  ['mixed line ends', 'Time,Task\r09:00,"Café, José’s bar"\r\n10:00,Hang truss\n'],
  ['semicolons and a sep= line', 'sep=;\nTime;Task\n09:00;Café, José’s bar\n10:00;Hang truss'],
  ['spaces after separators', 'Time, Task\n09:00, "Café, José’s bar"\n10:00, Hang truss'],
  ['details above the header', `Event:,Gala,Date:,20 March\n\n${CLEAN_TEXT}`],
  ['other header spellings', CLEAN_TEXT.replace('Time,Task', 'START_TIME (CST), activity / cue: ')],
  ['a million empty rows at the end', CLEAN_TEXT + ',\n'.repeat(1_000_000)],
  ['blank rows and a repeated header', CLEAN_TEXT.replace('10:00', ',,\n \nTime,Task\n10:00')],
])('reads a file with %s like the clean file', async (_variant, content) => {
  expect(await readValues(content)).toEqual(EXPECTED_VALUES)
})

test('decodes with the given encoding', async () => {
  const content = iconv.encode('Task\nPróba dźwięku', 'windows-1250')

  expect(await readValues(content, { encoding: 'windows-1250' })).toEqual([{ title: 'Próba dźwięku' }])
})

test('decodes UTF-8 whose first accent is 250 KB into the file', async () => {
  const values = await readValues(`Task\n${`${'x'.repeat(5000)}\n`.repeat(50)}Café`)

  expect(values.at(-1)).toEqual({ title: 'Café' })
})

test('keeps an inch mark as text', async () => {
  expect(await readValues('Task\nHang 12" truss')).toEqual([{ title: 'Hang 12" truss' }])
})

test('repeats the value above a ditto mark', async () => {
  expect((await readValues('Task,Room\nA,Foyer\nB,""""'))[1]).toEqual({ title: 'B', location: 'Foyer' })
})

test('reads a numeric Item column as the number, and Description as the title', async () => {
  expect(await readValues('Item,Description\n7,Unload')).toEqual([{ number: '7', title: 'Unload' }])
})

test('ignores a field whose header override is empty', async () => {
  expect(await readValues('#,Task\n1,Unload', { headerOverrides: { number: '' } })).toEqual([{ title: 'Unload' }])
})

test('reports a value beyond the last column', async () => {
  const { warnings } = await readTables(writeSheet('Time,Task', '09:00,Set chairs, tables'), ITEM_LAYOUT)

  expect(warnings).toEqual(['Row 2, column C, value "tables": The column has no header and is not used.'])
})

test.each([
  ['an empty file', '', 'is empty'],
  ['a file over 20 MB', Buffer.alloc(20_000_001), 'has 20.1 MB. The limit is 20 MB.'],
  ['more than 50,000 rows', 'Task\n'.repeat(50_001), 'has more than 50,000 rows'],
  ['a row of 300,000 characters', `Task\n${'x'.repeat(300_000)}`, 'Row 2 is too long'],
  ['no title column', 'Time,Tent\n09:00,A', 'has a column for title'],
  ['two columns with one name', 'Time,Time,Task\n09:00,10:00,A', 'Row 1 has two columns named "Time"'],
  ['a quotation mark that is never closed', 'Time,Task\n09:00,"A\n10:00,B', 'Row 2 opens a quotation mark'],
  ['a quotation mark that swallows rows', 'Time,Task\n09:00,"A\n10:00,"B"\n11:00,C', 'Row 2 opens a quotation mark'],
  ['a formula error', 'Time,Task\n09:00,#REF!', 'Row 2, column "Task", value "#REF!"'],
  ['characters lost in an earlier conversion', 'Task\nCaf\ufffd', 'cannot be decoded'],
])('refuses %s', async (_fault, content, expectedMessage) => {
  await expect(readValues(content)).rejects.toThrow(expectedMessage)
})
