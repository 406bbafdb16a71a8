// Tests reading schedules from XLSX workbooks.
import { utils, write } from '@e965/xlsx'
import { DateTime } from 'luxon'
import { writeTestFile } from '../../../tests/support/sheetFiles.js'
import { readItemSheet } from '../schedule/readItemSheet.js'

const CALENDAR = { timeZone: 'UTC', firstDate: DateTime.utc(2027, 4, 3) }
const APRIL_3_SERIAL = 46480
const EPOCH_1904_OFFSET_DAYS = 1462

const createDateCell = (serial) => ({ t: 'n', v: serial, z: 'm/d/yy' })
const createTimeCell = (hours, formula) => ({ t: 'n', v: hours / 24, z: 'h:mm AM/PM', f: formula })

function writeWorkbook(rowsBySheetName, { merges = [], properties } = {}) {
  const workbook = { ...utils.book_new(), Workbook: properties }
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    utils.book_append_sheet(workbook, { ...utils.aoa_to_sheet(rows), '!merges': merges.map(utils.decode_range) }, name)
  }
  return writeTestFile('schedule.xlsx', write(workbook, { type: 'buffer', bookType: 'xlsx' }))
}

async function readItems(path, sheetOptions) {
  const { items } = await readItemSheet(path, CALENDAR, sheetOptions)
  const formatTime = (timeMs) => timeMs && new Date(timeMs).toISOString().slice(5, 16)
  return items.map((item) =>
    [item.title, item.location, formatTime(item.startsAt), formatTime(item.endsAt)].filter(Boolean).join(' '),
  )
}

const createSchedule = (title) => [
  ['Time', 'Task'],
  ['09:00', title],
]

test('reads date cells, time cells and the saved results of formulas', async () => {
  const path = writeWorkbook({
    Plan: [
      ['Date', 'Start', 'End', 'Task'],
      [createDateCell(APRIL_3_SERIAL), createTimeCell(22.499999999), createTimeCell(25.5, 'B2+3/24'), 'Focus'],
    ],
  })

  expect(await readItems(path)).toEqual(['Focus 04-03T22:30 04-04T01:30'])
})

test('reads dates in the 1904 date system', async () => {
  const rows = [
    ['Date', 'Time', 'Task'],
    [createDateCell(APRIL_3_SERIAL - EPOCH_1904_OFFSET_DAYS), '09:00', 'Unload'],
  ]
  const path = writeWorkbook({ Plan: rows }, { properties: { WBProps: { date1904: true } } })

  expect(await readItems(path)).toEqual(['Unload 04-03T09:00'])
})

test('reads an elapsed-time cell longer than a day', async () => {
  const rows = [
    ['Time', 'Duration', 'Task'],
    ['09:00', { t: 'n', v: 1.5, z: '[h]:mm' }, 'Security'],
  ]

  expect(await readItems(writeWorkbook({ Plan: rows }))).toEqual(['Security 04-03T09:00 04-04T21:00'])
})

test('applies a cell merged downward to each of its rows', async () => {
  const path = writeWorkbook(
    {
      Plan: [
        ['Room', 'Task'],
        ['Dock', 'Unload'],
        [null, 'Sweep'],
      ],
    },
    { merges: ['A2:A3'] },
  )

  expect(await readItems(path)).toEqual(['Unload Dock', 'Sweep Dock'])
})

test('skips a heading merged across the columns', async () => {
  const path = writeWorkbook({ Plan: [['Task', 'Room'], ['LOAD-IN'], ['Unload', 'Dock']] }, { merges: ['A2:B2'] })

  expect(await readItems(path)).toEqual(['Unload Dock'])
})

test('chooses the only visible sheet that has times', async () => {
  const sheets = {
    Old: createSchedule('Outdated'),
    Contacts: [
      ['Name', 'Title'],
      ['Maya', 'Producer'],
    ],
    Plan: createSchedule('Unload'),
  }
  const path = writeWorkbook(sheets, { properties: { Sheets: [{ Hidden: 1 }, {}, {}] } })

  expect(await readItems(path)).toEqual(['Unload 04-03T09:00'])
})

test('reads one sheet per day', async () => {
  const path = writeWorkbook({ 'Sat 3 Apr': createSchedule('Unload'), 'Day 2': createSchedule('Strike') })

  expect(await readItems(path)).toEqual(['Unload 04-03T09:00', 'Strike 04-04T09:00'])
})

describe('with two versions of the schedule', () => {
  const path = writeWorkbook({ Draft: createSchedule('Outdated'), Final: createSchedule('Unload') })

  test('refuses to choose', async () => {
    await expect(readItems(path)).rejects.toThrow('"Draft", "Final". Pass --sheet')
  })

  test('reads the named sheet', async () => {
    expect(await readItems(path, { sheetNames: ['final'] })).toEqual(['Unload 04-03T09:00'])
  })
})

test('refuses a formula without a saved result', async () => {
  const path = writeWorkbook({
    Plan: [
      ['Time', 'Task'],
      [{ t: 'n', f: 'TIME(9,0,0)' }, 'Unload'],
    ],
  })

  await expect(readItems(path)).rejects.toThrow('Sheet "Plan", row 2, column "Time", value "#N/A": The formula has no')
})

test('refuses a truncated workbook', async () => {
  await expect(readItems(writeTestFile('schedule.xlsx', 'PK\x03\x04truncated'))).rejects.toThrow('cannot be read')
})

test('reads a text file that was renamed to .xlsx', async () => {
  expect(await readItems(writeTestFile('schedule.xlsx', 'Task\nCafé'))).toEqual(['Café'])
})
