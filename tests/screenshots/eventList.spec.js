// Every state of Event List and Profile.
import { millisecondsInDay } from 'date-fns/constants'
import { TEST_LOGINS } from '../../dev/seed/logins.js'
import { captureScreenshots, expect, test } from '../support/browser/fixtures.js'
import { restartWithoutSavedData } from '../support/browser/savedData.js'
import { createTestEvent, createTestUser } from '../support/fixtures.js'

const LONG_EVENT_NAME =
  'The 41st International Symposium on Touring Production, Rigging Safety and Sustainable Live Events'
const LONG_VENUE = 'The Margaret and Reginald Featherstonehaugh Convention and Exhibition Center, West Campus'

async function captureListAndProfile(page, stateName) {
  await captureScreenshots(page, `event-list-${stateName}`)
  await page.getByRole('button', { name: 'Profile' }).click()
  await captureScreenshots(page, `profile-${stateName}`)
}

for (const pushPermission of ['granted', 'undetermined']) {
  test(`Event List and Profile with push permission ${pushPermission}`, async ({ openDevice }) => {
    const page = await openDevice(TEST_LOGINS.lead, { pushPermission })

    await expect(page.getByText(/\d+ of \d+ done/)).toBeVisible()
    await captureListAndProfile(page, `push-${pushPermission}`)
  })
}

test('Event List and Profile with no events and push permission denied', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.noEvents, { pushPermission: 'denied' })

  await expect(page.getByText('You have not been added to any event yet.')).toBeVisible()
  await captureListAndProfile(page, 'empty')
})

test('Event List and Profile with the longest content', async ({ openDevice }) => {
  const user = await createTestUser({ displayName: 'Maximiliana-Guadalupe Wolfeschlegelsteinhausen de la Cruz' })
  for (const startDayOffset of [-1, 12, 40, 400, -400]) {
    const startsAt = Date.now() + startDayOffset * millisecondsInDay
    const dates = { startsAt, endsAt: startsAt + 30 * millisecondsInDay, status: 'planning' }
    await createTestEvent({ name: LONG_EVENT_NAME, venue: LONG_VENUE, ...dates, members: [{ user, role: 'producer' }] })
  }
  const page = await openDevice(user, { pushPermission: 'denied' })

  await expect(page.getByText('Happening now')).toBeVisible()
  await captureListAndProfile(page, 'longest')
})

test('Event List offline, loading and not saved', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.team, { pushPermission: 'denied' })
  await expect(page.getByText(/\d+ of \d+ done/)).toBeVisible()

  await page.context().setOffline(true)
  await expect(page.getByText('Offline – showing saved data')).toBeVisible()
  await captureScreenshots(page, 'event-list-offline')

  await restartWithoutSavedData(page, 'memberships')
  await expect(page.getByText('Not saved on this phone')).toBeVisible()
  await captureScreenshots(page, 'event-list-not-saved')

  await page.context().setOffline(false)
  await page.reload()
  await expect(page.getByRole('heading', { name: 'Your events' })).toBeVisible()
  await captureScreenshots(page, 'event-list-loading')
})
