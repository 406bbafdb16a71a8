// Tests preview-items, and the option handling that all commands share.
import { runAdmin } from '../../../tests/support/runAdmin.js'
import { getSamplePath, writeSheet } from '../../../tests/support/sheetFiles.js'

async function previewSample(name, ...options) {
  const { stdout } = await runAdmin('preview-items', getSamplePath(name), '--json', ...options)
  return JSON.parse(stdout).items.map(({ title, startsAt, endsAt }) => [title, startsAt, endsAt])
}

test('reads a sheet with a title above its header', async () => {
  const items = await previewSample('title-above-header.csv', '--time-zone', 'America/Chicago', '--date', '2027-03-20')

  expect(items).toEqual([
    ['Sound check with the band', '2027-03-20T20:00:00.000Z', '2027-03-20T21:30:00.000Z'],
    ['Open ballroom doors', '2027-03-20T23:15:00.000Z', '2027-03-20T23:30:00.000Z'],
    ['Reset lectern for the auction', null, null],
    ['Dancing', '2027-03-21T02:30:00.000Z', '2027-03-21T05:30:00.000Z'],
  ])
})

test('reads a day-first Windows-1252 sheet with semicolons', async () => {
  expect(await previewSample('day-first-windows-1252.csv', '--time-zone', 'Europe/Berlin')).toEqual([
    ['Traverse prüfen', '2027-03-27T13:00:00.000Z', '2027-03-27T14:30:00.000Z'],
    ['Nachtumbau', '2027-03-27T22:00:00.000Z', '2027-03-28T00:30:00.000Z'],
    ['Café aufbauen', null, null],
    ['Einlass vorbereiten', '2027-03-28T07:00:00.000Z', '2027-03-28T07:45:00.000Z'],
  ])
})

test('reads a TSV sheet with weekdays and time ranges', async () => {
  expect(await previewSample('weekday-ranges.tsv', '--time-zone', 'Asia/Kolkata', '--date', '2027-04-16')).toEqual([
    ['Unload trucks', '2027-04-16T04:30:00.000Z', '2027-04-16T06:30:00.000Z'],
    ['Changeover', '2027-04-17T02:30:00.000Z', '2027-04-17T02:50:00.000Z'],
    ['Changeover', '2027-04-17T03:30:00.000Z', '2027-04-17T03:50:00.000Z'],
  ])
})

test('refuses an ambiguous date, naming its row, column and value', async () => {
  const result = await runAdmin('preview-items', getSamplePath('ambiguous-dates.csv'), '--time-zone', 'UTC')

  expect(result).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining('Row 2, column "Date", value "3/4/27"'),
  })
})

test.each([
  ['--date-order', 'dmy'],
  ['--date', '2027-04-03'],
])('%s %s decides an ambiguous date', async (flag, value) => {
  expect(await previewSample('ambiguous-dates.csv', '--time-zone', 'UTC', flag, value)).toEqual([
    ['Mark the floor', '2027-04-03T09:00:00.000Z', null],
    ['Lay carpet', '2027-04-04T10:00:00.000Z', null],
  ])
})

test('prints local times and applies every --column option', async () => {
  const path = writeSheet('Beginn,Aufgabe,Kosten', '2027-03-27 14:00,Aufbau,5')
  const columnOptions = ['--column', 'start=Beginn', '--column', 'title=Aufgabe']

  const { stdout, stderr } = await runAdmin('preview-items', path, '--time-zone', 'Europe/Berlin', ...columnOptions)

  expect(stdout).toMatch(/^Aufbau\n +time +Sat 2027-03-27 14:00\n1 item\./)
  expect(stderr).toContain('Warning: Column "Kosten" is not used.')
})

test.each([
  [['--time-zone', 'BST'], 'Expected an IANA time zone'],
  [['--time-zone', 'UTC', '--date', '2027-02-30'], 'Expected a date'],
  [['--time-zone', 'UTC', '--column', 'color=Red'], 'FIELD is one of number, title'],
  [['--time-zone', 'UTC', '--encoding', 'morse'], 'Expected an encoding'],
  [['--time-zone', 'UTC'], 'no such file or directory'],
])('refuses preview-items absent.csv %j', async (options, expectedMessage) => {
  const result = await runAdmin('preview-items', 'absent.csv', ...options)

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedMessage) })
})

test('prints the options of a command with --help', async () => {
  const result = await runAdmin('import-items', '--help')

  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('--dry-run') })
})
