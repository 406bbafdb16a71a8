// Follows a show from the organizer's spreadsheets to a crew member's phone.
import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { selectFiles, selectItems } from '../../../mobile/src/store/optimisticSelectors.js'
import { selectStoredProfile, selectStoredRecords } from '../../../mobile/src/store/storedSelectors.js'
import { createHeadlessClient } from '../../support/headlessClient.js'
import { createFilePath, getSamplePath, writeTestFile } from '../../support/sheetFiles.js'
import { waitUntil } from '../../support/waitUntil.js'
import { parsePasswords, runEventCommand } from './commands.js'

const RIDER_CONTENT = '%PDF-1.7 two headset microphones'

let phone

afterEach(() => phone?.close())

/** Creates everything through the command line, and returns the temporary logins. */
async function loadShow(event) {
  const members = readFileSync(getSamplePath('members.csv'), 'utf8').replaceAll('@', `@${event.id}.`)
  const passwordsPath = createFilePath('passwords.csv')
  const eventOptions = ['--name', 'Fieldnotes', '--venue', 'Alder Park', '--time-zone', 'Asia/Kolkata']

  await runEventCommand(event, 'save-event', ...eventOptions, '--start', '2027-04-16', '--end', '2027-04-18')
  await runEventCommand(
    event,
    'import-members',
    writeTestFile('members.csv', members),
    '--passwords-file',
    passwordsPath,
  )
  await runEventCommand(event, 'import-items', getSamplePath('weekday-ranges.tsv'))
  await runEventCommand(event, 'import-services', getSamplePath('services.csv'))
  await runEventCommand(event, 'attach-file', '1', writeTestFile('Rider.pdf', RIDER_CONTENT))
  return parsePasswords(readFileSync(passwordsPath))
}

test('an imported crew member signs in, changes the password, sees the board and opens a rider', async () => {
  const event = { id: randomUUID() }
  const logins = await loadShow(event)
  const { email, password } = logins.find(({ name }) => name === "José O'Neil")
  phone = await createHeadlessClient()
  await phone.client.start()

  await phone.client.signIn(email, password)
  await waitUntil(() => expect(phone.select(selectStoredProfile)).toMatchObject({ mustChangePassword: true }))
  await phone.client.changePassword({ newPassword: randomUUID() })
  await waitUntil(() => expect(phone.select(selectStoredProfile)).toMatchObject({ mustChangePassword: false }))

  const session = phone.client.getSession()
  session.openBoard(event.id)
  await waitUntil(() =>
    expect(phone.select(selectItems, event.id)).toMatchObject([
      { itemNumber: '1', title: 'Unload trucks', status: 'todo', startsAt: Date.parse('2027-04-16T04:30Z') },
      { itemNumber: '2', title: 'Changeover' },
      { itemNumber: '3', title: 'Changeover', tags: ['audio', 'stage'] },
    ]),
  )

  const [item] = phone.select(selectItems, event.id)
  session.openItem(event.id, item.id)
  await waitUntil(() => {
    expect(phone.select(selectStoredRecords, item.id, 'vendorServices')).toMatchObject([{ name: 'Forklift' }])
    expect(phone.select(selectFiles, item.id)).toMatchObject([{ name: 'Rider.pdf', mimeType: 'application/pdf' }])
  })
  const riderUri = await session.downloads.getFileUri(phone.select(selectFiles, item.id)[0])
  expect(Buffer.from(phone.device.fileStorage.readBytes(riderUri)).toString()).toBe(RIDER_CONTENT)
})
