// Deleted items and lost access leave the store, the cache and the downloads, at once or on reconnect.
import {
  selectItemLoadState,
  selectStoredItems,
  selectStoredRecords,
} from '../../../mobile/src/store/storedSelectors.js'
import { getTitles } from '../../support/buildItem.js'
import {
  createTestItem,
  deleteTestItem,
  removeTestMember,
  setTestMember,
  updateTestItem,
} from '../../support/fixtures.js'
import { readStoredText } from '../../support/readDeviceData.js'
import { waitUntil } from '../../support/waitUntil.js'
import { attachFile, openLiveItem, signInNewMember } from './phones.js'

const CASES = [
  { name: 'a hard delete', role: 'team', loadState: 'deleted', applyChange: ({ item }) => deleteTestItem(item) },
  {
    name: 'an unassignment',
    role: 'vendor',
    loadState: 'noAccess',
    applyChange: ({ item }) => updateTestItem(item, { assigneeIds: [] }),
  },
  {
    name: 'a removed membership',
    role: 'crew_lead',
    loadState: 'noAccess',
    applyChange: ({ event, user }) => removeTestMember(event, user),
  },
  {
    name: 'a change of role to vendor',
    role: 'producer',
    loadState: 'noAccess',
    applyChange: ({ event, user }) => setTestMember(event, user, 'vendor'),
  },
]

describe.each(['online', 'offline'])('while the phone is %s', (networkState) => {
  test.each(CASES)('$name removes the item from the phone of a $role', async ({ role, loadState, applyChange }) => {
    const { user, event, phone } = await signInNewMember(role)
    const assigneeIds = role === 'vendor' ? [user.id] : []
    const item = await createTestItem(event, { title: 'Private title', checklist: ['Private entry'], assigneeIds })
    const storageKey = await attachFile(item, 'rider')
    await openLiveItem(phone, item)
    await waitUntil(async () => expect(await readStoredText(phone.device)).toContain('Private entry'))
    const fileUri = await phone.client.getSession().downloads.getFileUri({ storageKey })

    // Offline, traffic stops before the change and the sockets close after it, because the emulator fails a write that
    // coincides with a closing stream.
    phone.setHanging(networkState === 'offline')
    await applyChange({ event, user, item })
    phone.setOnline(networkState === 'online')
    phone.setOnline(true)

    await waitUntil(async () => {
      expect(phone.select(selectItemLoadState, event.id, item.id)).toBe(loadState)
      expect(phone.select(selectStoredRecords, item.id, 'checklist')).toEqual([])
      expect(await readStoredText(phone.device)).not.toContain('Private')
      expect(phone.device.fileStorage.readBytes(fileUri)).toBeUndefined()
    })
  })
})

test('a vendor who becomes a crew lead gains the items of the others', async () => {
  const { user, event, phone } = await signInNewMember('vendor')
  await createTestItem(event, { title: 'Other', updatedAt: 1000 })
  await openLiveItem(phone, await createTestItem(event, { title: 'Own', assigneeIds: [user.id] }))
  await waitUntil(() => expect(getTitles(phone.select(selectStoredItems, event.id))).toEqual(['Own']))

  await setTestMember(event, user, 'crew_lead')

  await waitUntil(() => expect(getTitles(phone.select(selectStoredItems, event.id))).toEqual(['Other', 'Own']))
})
