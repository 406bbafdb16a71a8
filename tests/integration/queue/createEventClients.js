// An event with one item and two members, and their phones, which close after each test.
import { readRecord, readRecords } from '../../../admin/src/records/documents.js'
import { createTestEvent, createTestItem, createTestUser } from '../../support/fixtures.js'
import { openPhone } from '../../support/writePath/openPhone.js'

const phones = []

afterEach(async () => {
  const closingPhones = phones.splice(0)
  const reportedErrors = closingPhones.flatMap((phone) => phone.device.reportedErrors)
  await Promise.all(closingPhones.map((phone) => phone.close()))
  expect(reportedErrors).toEqual([])
})

/** `phone` belongs to `user`, a crew lead, and has the item open. `teammate` is a producer. */
export async function createEventClients(phoneOptions) {
  const [user, teammate] = await Promise.all(['Diego', 'Maya'].map((displayName) => createTestUser({ displayName })))
  const members = [
    { user, role: 'crew_lead' },
    { user: teammate, role: 'producer' },
  ]
  const item = await createTestItem(await createTestEvent({ members }), { checklist: ['Check the points'] })

  async function openItemOnPhone(phoneUser, options) {
    const phone = await openPhone(phoneUser, options)
    phones.push(phone)
    await phone.openItem(item)
    return phone
  }

  const readSection = (name, fields = {}) => readRecords(`items/${item.id}/${name}`, fields)

  return {
    user,
    teammate,
    item,
    entryId: item.checklist[0].id,
    phone: await openItemOnPhone(user, phoneOptions),
    openTeammatePhone: () => openItemOnPhone(teammate),
    readItem: () => readRecord('items', item.id),
    readSection,
    readUserActivity: () => readSection('activity', { actorId: user.id }),
  }
}
