// Item Detail on two phones against the emulators: mentions, conflicts, the checklist and files.
import { readFile } from 'node:fs/promises'
import { renderFloorPlan } from '../../dev/seed/media/renderFloorPlan.js'
import { openCard } from '../support/browser/completionSteps.js'
import { expect, test } from '../support/browser/fixtures.js'
import {
  attachFile,
  chooseStatus,
  createEventWithCrew,
  getCommentField,
  openItem,
  postComment,
  pressButton,
} from '../support/browser/itemSteps.js'
import { waitForPushRegistration } from '../support/browser/waitForPushRegistration.js'
import { createTestItem, firestore, updateTestItem } from '../support/fixtures.js'

const CONFLICT_MESSAGE = 'Updated by someone else – review and retry'

async function readItem(item) {
  return (await firestore.doc(`items/${item.id}`).get()).data()
}

test('acceptance 7: a mention sends a push that opens the Comments tab of the item', async ({ openDevice }) => {
  const { event, producer, lead } = await createEventWithCrew()
  const item = await createTestItem(event)
  const [authorPage, leadPage] = await Promise.all([
    openDevice(producer),
    openDevice(lead, { pushPermission: 'granted' }),
  ])
  await Promise.all([openItem(authorPage, item, 'Comments'), waitForPushRegistration(lead)])

  await postComment(authorPage, '@Diego Ruiz check rigging')
  await leadPage.getByRole('button', { name: 'Push: Maya Okafor mentioned you' }).click()

  await expect(leadPage.getByRole('heading', { name: item.title })).toBeVisible()
  await expect(leadPage.getByRole('tab', { name: 'Comments', selected: true })).toBeVisible()
  await expect(leadPage.getByText('@Diego Ruiz check rigging')).toBeVisible()
})

test('acceptance 10: the second save of version 3 shows the conflict and reloads version 4', async ({ openDevice }) => {
  const { event, producer, lead } = await createEventWithCrew()
  const item = await createTestItem(event, { status: 'in_progress', version: 3 })
  const [firstPage, secondPage] = await Promise.all([openDevice(producer), openDevice(lead)])
  await Promise.all([openItem(firstPage, item), openItem(secondPage, item)])
  await Promise.all([chooseStatus(firstPage, 'Blocked'), chooseStatus(secondPage, 'To do')])

  await pressButton(firstPage, 'Save')
  await expect.poll(() => readItem(item)).toMatchObject({ version: 4 })
  await pressButton(secondPage, 'Save')

  await expect(secondPage.getByText(CONFLICT_MESSAGE)).toBeVisible()
  await expect(secondPage.getByText('Maya Okafor moved it to Blocked')).toBeVisible()
  await expect(secondPage.getByText('#1 · Blocked')).toBeVisible()
  expect(await readItem(item)).toMatchObject({ version: 4, status: 'blocked' })
})

test('acceptance 12: ticking one of three entries shows 1/3 on the card on both devices', async ({ openDevice }) => {
  const { event, producer, lead } = await createEventWithCrew()
  const item = await createTestItem(event, { checklist: ['Inspect motors', 'Attach safeties', 'Fly to trim'] })
  const [leadPage, producerPage] = await Promise.all([openDevice(lead), openDevice(producer)])
  await Promise.all([openItem(leadPage, item), openCard(producerPage, event.name)])
  await expect(producerPage.getByTestId('board-card')).toContainText('0/3')

  await leadPage.getByRole('checkbox', { name: 'Attach safeties' }).click()
  await pressButton(leadPage, 'Back')

  await expect(leadPage.getByTestId('board-card')).toContainText('1/3')
  await expect(producerPage.getByTestId('board-card')).toContainText('1/3')
})

test('Undo reverts the user’s own move, and never a teammate’s later one', async ({ openDevice }) => {
  const { event, lead } = await createEventWithCrew()
  const item = await createTestItem(event, { status: 'todo' })
  const page = await openDevice(lead)
  await openItem(page, item)

  async function startItem() {
    await chooseStatus(page, 'In progress')
    await pressButton(page, 'Save')
    await expect.poll(() => readItem(item)).toMatchObject({ status: 'in_progress' })
  }

  await startItem()
  await pressButton(page, 'Undo')
  await expect.poll(() => readItem(item)).toMatchObject({ status: 'todo', version: 3 })

  await startItem()
  await updateTestItem(item, { status: 'blocked' })
  await pressButton(page, 'Undo')
  await expect(page.getByText(CONFLICT_MESSAGE)).toBeVisible()
  expect(await readItem(item)).toMatchObject({ status: 'blocked' })
})

test('a rider on the vendor’s own item is prefetched and opens offline', async ({ openDevice }) => {
  const { event, producer, vendor } = await createEventWithCrew()
  const item = await createTestItem(event, { assigneeIds: [vendor.id] })
  const rider = { name: 'Rider.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7 rider') }
  const producerPage = await openDevice(producer)
  await openItem(producerPage, item, 'Files')
  await attachFile(producerPage, 'Document', rider)
  await expect.poll(async () => (await firestore.collection(`items/${item.id}/files`).get()).size).toBe(1)
  const page = await openDevice(vendor)
  await openItem(page, item, 'Files')
  await expect(page.getByText('Saved', { exact: true })).toBeVisible()

  await page.context().setOffline(true)
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByText(rider.name).click()])

  expect(await readFile(await download.path())).toEqual(rider.buffer)
})

test('a document and a picture uploaded on one phone open on another', async ({ openDevice }) => {
  const { event, producer, vendor } = await createEventWithCrew()
  const item = await createTestItem(event, { assigneeIds: [vendor.id] })
  const rider = { name: 'Rider (José) 100%.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7 rider') }
  const floorPlan = { name: 'Floor plan.png', mimeType: 'image/png', buffer: (await renderFloorPlan()).body }
  const [producerPage, vendorPage] = await Promise.all([openDevice(producer), openDevice(vendor)])
  await Promise.all([openItem(producerPage, item, 'Files'), openItem(vendorPage, item, 'Files')])

  await attachFile(producerPage, 'Document', rider)
  const [download] = await Promise.all([vendorPage.waitForEvent('download'), vendorPage.getByText(rider.name).click()])
  expect(download.suggestedFilename()).toBe(rider.name)
  expect(await readFile(await download.path())).toEqual(rider.buffer)

  await attachFile(producerPage, 'Library', floorPlan)
  await vendorPage.getByText('Floor plan.jpg').click()
  await expect(vendorPage.locator('img[alt="Floor plan.jpg"]')).not.toHaveJSProperty('naturalWidth', 0)
})

test('typing continues after a mention that was chosen in mid-text', async ({ openDevice }) => {
  const { event, producer } = await createEventWithCrew()
  const page = await openDevice(producer)
  await openItem(page, await createTestItem(event), 'Comments')

  await getCommentField(page).fill('check rigging')
  await page.keyboard.press('Home')
  await page.keyboard.type('@Di')
  await pressButton(page, 'Mention Diego Ruiz, Crew lead')
  await page.keyboard.type('please ')

  await expect(getCommentField(page)).toHaveValue('@Diego Ruiz please check rigging')
})
