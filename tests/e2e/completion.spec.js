// Completing an item with a photo, as seen on the completing phone and on a teammate's.
import { completeWithPhoto, openCard } from '../support/browser/completionSteps.js'
import { expect, test } from '../support/browser/fixtures.js'
import { createTestEvent, createTestItem, createTestUser } from '../support/fixtures.js'

const EVENT_NAME = 'Northlight Summit'
const ITEM_TITLE = 'Fly downstage truss to trim'

async function createCrew() {
  const [lead, producer] = await Promise.all([createTestUser({ displayName: 'Diego Ruiz' }), createTestUser()])
  const event = await createTestEvent({
    name: EVENT_NAME,
    requirePhotoOnComplete: true,
    members: [
      { user: lead, role: 'crew_lead' },
      { user: producer, role: 'producer' },
    ],
  })
  await createTestItem(event, { title: ITEM_TITLE, status: 'todo' })
  return { lead, producer }
}

function getCard(page) {
  return page.getByRole('button', { name: `${ITEM_TITLE},` })
}

async function openBoard(openDevice, user, deviceOptions) {
  const page = await openDevice(user, deviceOptions)
  await openCard(page, EVENT_NAME)
  await expect(getCard(page)).toBeVisible()
  return page
}

async function expectDoneWithThumbnail(page) {
  await expect(getCard(page)).toHaveAccessibleName(/, Done/)
  await expect(getCard(page).getByRole('img', { name: 'Completion photo' })).toHaveJSProperty('naturalWidth', 256)
}

test('acceptance 5: a photo completion shows as done with its thumbnail on both devices and is logged', async ({
  openDevice,
}) => {
  const { lead, producer } = await createCrew()
  const [leadPage, producerPage] = await Promise.all([openBoard(openDevice, lead), openBoard(openDevice, producer)])

  await getCard(leadPage).click()
  await completeWithPhoto(leadPage)
  await leadPage.getByRole('button', { name: 'Back' }).click()

  await expectDoneWithThumbnail(leadPage)
  await expectDoneWithThumbnail(producerPage)
  await getCard(producerPage).click()
  await producerPage.getByRole('tab', { name: 'Activity' }).click()
  await expect(producerPage.getByText(/Diego.* completed it/)).toBeVisible()
})

test('acceptance 6: an offline completion shows as pending, then syncs to another device on reconnect', async ({
  openDevice,
}) => {
  const { lead, producer } = await createCrew()
  const [leadPage, producerPage] = await Promise.all([openBoard(openDevice, lead), openBoard(openDevice, producer)])

  await leadPage.context().setOffline(true)
  await getCard(leadPage).click()
  await completeWithPhoto(leadPage)
  await leadPage.getByRole('button', { name: 'Back' }).click()

  await expect(getCard(leadPage)).toHaveAccessibleName(/To do, Completion pending/)
  await expect(getCard(producerPage)).toHaveAccessibleName(/To do/)

  await leadPage.context().setOffline(false)

  await expectDoneWithThumbnail(producerPage)
  await expectDoneWithThumbnail(leadPage)
})

test('acceptance 11: a denied camera shows the explanation and offers the library', async ({ openDevice }) => {
  const { lead } = await createCrew()
  const page = await openBoard(openDevice, lead, { hasCamera: false })

  await getCard(page).click()
  await page.getByRole('button', { name: 'Mark complete' }).click()

  await expect(page.getByText('Rigday uses the camera to show your team the finished work.')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible()

  const fileChooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Choose from library' }).click()
  await (await fileChooser).setFiles({ name: 'truss.png', mimeType: 'image/png', buffer: await page.screenshot() })

  await expect(page.getByRole('img', { name: 'Completion photo' })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeEnabled()
})
