// What a phone shows without a working network, and how it catches up.
import {
  selectBoardConnection,
  selectEvents,
  selectIsFileSaved,
  selectStoredItems,
  selectStoredNotifications,
  selectStoredRecords,
} from '../../../mobile/src/store/storedSelectors.js'
import { getTitles } from '../../support/buildItem.js'
import { createTestItem, updateTestItem } from '../../support/fixtures.js'
import { waitUntil } from '../../support/waitUntil.js'
import { attachFile, restartPhone, signInNewMember } from './phones.js'

let user, event, phone, item, storageKey

beforeEach(async () => {
  ;({ user, event, phone } = await signInNewMember('crew_lead'))
  item = await createTestItem(event, { title: 'Fly truss', checklist: ['Safeties'] })
  storageKey = await attachFile(item, 'rider')
})

async function expectItemIsSaved(restartedPhone) {
  const session = restartedPhone.client.getSession()
  session.openItem(event.id, item.id)
  await waitUntil(() => {
    expect(restartedPhone.select(selectEvents)).toHaveLength(1)
    expect(getTitles(restartedPhone.select(selectStoredItems, event.id))).toEqual(['Fly truss'])
    expect(restartedPhone.select(selectStoredRecords, item.id, 'checklist')).toMatchObject([{ text: 'Safeties' }])
  })
  const fileUri = await session.downloads.getFileUri({ storageKey })
  expect(Buffer.from(restartedPhone.device.fileStorage.readBytes(fileUri)).toString()).toBe('rider')
}

async function saveItemForOffline() {
  phone.client.getSession().openBoard(event.id)
  await waitUntil(() => expect(phone.select(selectBoardConnection, event.id)).toBe('live'))
  await phone.client.getSession().downloads.saveOffline(event.id, [item.id])
}

test('a cold start in airplane mode shows notifications and what was saved for offline', async () => {
  await saveItemForOffline()
  await waitUntil(() => expect(phone.select(selectStoredNotifications)).toHaveLength(1))

  phone.setOnline(false)
  phone.device.fileStorage.relaunch()
  const restartedPhone = await restartPhone(phone)

  await expectItemIsSaved(restartedPhone)
  expect(restartedPhone.select(selectStoredNotifications)).toMatchObject([{ type: 'assigned_event' }])
})

test('a cold start on a hanging network shows saved data, then catches up', async () => {
  await saveItemForOffline()

  const restartedPhone = await restartPhone(phone, { isHanging: true })
  await updateTestItem(item, { title: 'Fly truss to trim' })
  await expectItemIsSaved(restartedPhone)
  restartedPhone.setHanging(false)

  await waitUntil(() => expect(restartedPhone.select(selectBoardConnection, event.id)).toBe('live'))
  expect(getTitles(restartedPhone.select(selectStoredItems, event.id))).toEqual(['Fly truss to trim'])
})

test('an item assigned to the user opens in airplane mode although its board was never opened', async () => {
  await updateTestItem(item, { assigneeIds: [user.id] })
  await waitUntil(() => expect(phone.select(selectIsFileSaved, storageKey)).toBe(true))

  phone.setOnline(false)

  await expectItemIsSaved(await restartPhone(phone))
})

test('a download fails with network in airplane mode and works after it', async () => {
  const { downloads } = phone.client.getSession()
  await waitUntil(() => expect(phone.select(selectEvents)).toHaveLength(1))

  phone.setOnline(false)
  await expect(downloads.getFileUri({ storageKey })).rejects.toMatchObject({ reason: 'network' })

  phone.setOnline(true)
  await expect(downloads.getFileUri({ storageKey })).resolves.toMatch(/^file:/)
})
