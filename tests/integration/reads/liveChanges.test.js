// Writes made with the Admin SDK reach an open client without a refresh.
import {
  selectEvent,
  selectEventProgress,
  selectLocations,
  selectSectionState,
  selectStoredItems,
  selectStoredRecords,
} from '../../../mobile/src/store/storedSelectors.js'
import { QUERIES } from '../../../mobile/src/sync/queries.js'
import { getTitles } from '../../support/buildItem.js'
import { createTestEvent, createTestItem, firestore, setTestMember, updateTestItem } from '../../support/fixtures.js'
import { waitUntil } from '../../support/waitUntil.js'
import { openLiveItem, signInNewMember } from './phones.js'

let user, event, phone, item

beforeEach(async () => {
  ;({ user, event, phone } = await signInNewMember('team'))
  item = await createTestItem(event, { title: 'Fly truss' })
  await openLiveItem(phone, item)
})

test('items appear in card order as they are created and edited', async () => {
  const otherItem = await createTestItem(event, { title: 'Build stage' })
  await waitUntil(() =>
    expect(getTitles(phone.select(selectStoredItems, event.id))).toEqual(['Build stage', 'Fly truss']),
  )

  await updateTestItem(item, { startsAt: 1_800_000_000_000 })

  const expected = [{ id: item.id, startsAt: 1_800_000_000_000, version: 2 }, { id: otherItem.id }]
  await waitUntil(() => expect(phone.select(selectStoredItems, event.id)).toMatchObject(expected))
})

test('an item written without updatedAt appears', async () => {
  await firestore.collection('items').add({ eventId: event.id, title: 'From the console' })

  await waitUntil(() => expect(getTitles(phone.select(selectStoredItems, event.id))).toContain('From the console'))
})

test('a service, a checklist entry and a comment appear on the open item', async () => {
  await firestore.collection(`items/${item.id}/services`).add({ name: 'Rigging' })
  await firestore.collection(`items/${item.id}/checklist`).add({ text: 'Safeties', done: true, sortOrder: 0 })
  await firestore.collection(`items/${item.id}/comments`).add({ body: 'Ready', mentionIds: [], createdAt: new Date() })

  await waitUntil(() => {
    expect(phone.select(selectStoredRecords, item.id, 'vendorServices')).toMatchObject([{ name: 'Rigging' }])
    expect(phone.select(selectStoredRecords, item.id, 'checklist')).toMatchObject([{ text: 'Safeties' }])
    expect(phone.select(selectStoredRecords, item.id, 'comments')).toMatchObject([{ body: 'Ready' }])
  })
})

test('a location and the event settings appear', async () => {
  await firestore.collection('locations').add({ eventId: event.id, name: 'Hall B', sortOrder: 0 })
  await firestore.doc(`events/${event.id}`).update({ requirePhotoOnComplete: false })

  await waitUntil(() => {
    expect(phone.select(selectLocations, event.id)).toMatchObject([{ name: 'Hall B' }])
    expect(phone.select(selectEvent, event.id).requirePhotoOnComplete).toBe(false)
  })
})

test('an event that the user joins appears with its progress, without opening its board', async () => {
  const otherEvent = await createTestEvent()
  for (const status of ['done', 'todo', 'blocked']) await createTestItem(otherEvent, { status })

  await setTestMember(otherEvent, user, 'crew_lead')

  await waitUntil(() =>
    expect(phone.select(selectEventProgress, otherEvent.id)).toEqual({ doneCount: 1, totalCount: 3 }),
  )
})

test('loadMoreItemRecords adds the older activity', async () => {
  const batch = firestore.batch()
  for (let index = 0; index < 60; index += 1) {
    batch.create(firestore.collection(`items/${item.id}/activity`).doc(), {
      type: 'updated',
      createdAt: new Date(index),
    })
  }
  await batch.commit()
  await waitUntil(() => expect(phone.select(selectSectionState, item.id, 'activity').hasMore).toBe(true))

  phone.client.getSession().loadMoreItemRecords(item.id, 'activity')

  await waitUntil(() => expect(phone.select(selectStoredRecords, item.id, 'activity')).toHaveLength(61))
})

test('pages of changes lose no item that shares its updatedAt with another', async () => {
  const tiedItems = await Promise.all([1, 2, 3].map(() => createTestItem(event, { updatedAt: 1000 })))
  const query = { ...QUERIES.changedItems({ eventId: event.id, sinceMs: 0 }), limit: 2 }

  const firstPage = await phone.services.database.getPage(query)
  const secondPage = await phone.services.database.getPage(query, firstPage.nextCursor)

  expect(getTitles([...firstPage.records, ...secondPage.records]).sort()).toEqual(
    getTitles([item, ...tiedItems]).sort(),
  )
})
