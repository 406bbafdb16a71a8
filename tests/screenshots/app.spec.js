// The states that replace every screen: a missing profile and a crash.
import { captureScreenshots, expect, test } from '../support/browser/fixtures.js'
import { createEventWithCrew } from '../support/browser/itemSteps.js'
import { firestore } from '../support/fixtures.js'

test('an account whose profile was deleted', async ({ openDevice }) => {
  const { event, lead } = await createEventWithCrew()
  const page = await openDevice(lead)
  await expect(page.getByText(event.name)).toBeVisible()

  await firestore.doc(`users/${lead.id}`).delete()

  await expect(page.getByText('You no longer have access')).toBeVisible()
  await captureScreenshots(page, 'app-no-profile')
})

test('a screen that throws', async ({ openDevice }) => {
  const { event, lead } = await createEventWithCrew()
  const page = await openDevice(lead)
  await expect(page.getByText(event.name)).toBeVisible()

  await firestore.doc(`events/${event.id}`).update({ name: { isText: false } })

  await expect(page.getByText('Something went wrong')).toBeVisible()
  await captureScreenshots(page, 'app-crash')
})
