// Tests the changes to a whole item: status, completion, assignees, attention, reopening and deletion.
import { screen, waitFor } from '@testing-library/react-native'
import { EVENT_ID, NOW_MS } from '../../../../../tests/support/native/documents.js'
import { createPhotoPick, withPreviousLaunch } from '../../../../../tests/support/native/previousLaunch.js'
import { pressControl } from '../../../../../tests/support/native/renderApp.js'
import { enterText, ITEM_ID, renderItemDetail } from '../../../../../tests/support/native/renderItemDetail.js'

const REASON_LABEL = 'What is it waiting for? (optional)'
const OWN_QUICK_ITEM = { source: 'onsite', createdBy: 'maya' }

async function chooseStatus(statusLabel) {
  await pressControl('Change status')
  await pressControl(statusLabel, 'radio')
}

describe('Change status', () => {
  test.each([
    ['todo', 'Blocked'],
    ['blocked', 'To do'],
  ])('disables the move from %s to %s and gives the reason', async (status, forbiddenLabel) => {
    await renderItemDetail({ item: { status } })

    await pressControl('Change status')

    const option = screen.getByRole('radio', { name: forbiddenLabel })
    expect(option).toBeDisabled()
    expect(option).toHaveTextContent(/Move it to In progress first/)
  })

  test('sends Blocked with its reason and shows it as pending', async () => {
    const { getRequests } = await renderItemDetail({ role: 'vendor' })

    await chooseStatus('Blocked')
    await enterText(REASON_LABEL, ' No lift ')
    await pressControl('Save')

    expect(getRequests()).toMatchObject([
      { kind: 'changeStatus', payload: { status: 'blocked', blockedReason: 'No lift' } },
    ])
    expect(screen.getByText('No lift')).toBeOnTheScreen()
    expect(screen.getByText('Pending')).toBeOnTheScreen()
  })

  test('keeps a reason that is too long and names the limit', async () => {
    const { getRequests } = await renderItemDetail()

    await chooseStatus('Blocked')
    await enterText(REASON_LABEL, 'x'.repeat(201))
    await pressControl('Save')

    expect(screen.getByRole('alert')).toHaveTextContent('The reason has 201 characters. The limit is 200.')
    expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue('x'.repeat(201))
    expect(getRequests()).toEqual([])
  })

  test('asks before it discards a typed reason', async () => {
    const { device } = await renderItemDetail()
    await chooseStatus('Blocked')
    await enterText(REASON_LABEL, 'No lift')

    device.dialogs.setAnswer(false)
    await pressControl('Close sheet')

    await waitFor(() => expect(device.dialogs.requests).toHaveLength(1))
    expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue('No lift')
  })

  test('sends the version that was on screen when the sheet opened', async () => {
    const { changeItem, getRequests } = await renderItemDetail()
    await chooseStatus('To do')

    await changeItem({ status: 'blocked' })
    await pressControl('Save')

    expect(getRequests()).toMatchObject([{ baseVersion: 3 }])
  })

  test('Undo restores the status and reason with the baseVersion of the move', async () => {
    const { changeItem, confirmRequest, getRequests } = await renderItemDetail({
      item: { status: 'blocked', blockedReason: 'No lift' },
    })
    await chooseStatus('In progress')
    await pressControl('Save')
    await confirmRequest()
    await changeItem({ status: 'todo', version: 5 })

    await pressControl('Undo')

    expect(getRequests()[1]).toMatchObject({ baseVersion: 3, payload: { status: 'blocked', blockedReason: 'No lift' } })
  })

  test('Undo sends nothing once the item is done', async () => {
    const { changeItem, confirmRequest, getRequests } = await renderItemDetail()
    await chooseStatus('To do')
    await pressControl('Save')
    await confirmRequest()
    await changeItem({ status: 'done', version: 5 })

    await pressControl('Undo')

    expect(getRequests()).toHaveLength(1)
    expect(screen.getByText('That move can no longer be undone.')).toBeOnTheScreen()
  })

  test('a conflict shows on the item, and Retry sends the reviewed version', async () => {
    const { changeItem, refuseRequest, getRequests } = await renderItemDetail()
    await chooseStatus('To do')
    await pressControl('Save')
    await changeItem({ assigneeIds: [] })
    const change = { type: 'assigned', data: { removedNames: ['Dana Kim'] }, actorName: 'Organizer', createdAt: NOW_MS }
    await refuseRequest('version_conflict', { version: 4, status: 'in_progress', change })
    expect(screen.getByText('Updated by someone else – review and retry')).toBeOnTheScreen()

    await pressControl('Retry')

    expect(getRequests()[1]).toMatchObject({ kind: 'changeStatus', baseVersion: 4 })
  })

  test('Done opens Complete Item', async () => {
    await renderItemDetail()

    await pressControl('Change status')
    await pressControl('Done')

    expect(await screen.findByRole('header', { name: 'Complete item' })).toBeOnTheScreen()
  })
})

test('an unsent completion shows its upload progress and disables the status buttons', async () => {
  const queueCompletion = withPreviousLaunch(async ({ attachments, queue }, device) => {
    const payload = { note: null, file: await attachments.stagePhoto(createPhotoPick(device)) }
    await queue.enqueueAction({ kind: 'completeItem', eventId: EVENT_ID, itemId: ITEM_ID, baseVersion: 3, payload })
  })
  await renderItemDetail({
    async beforeLaunch({ device, backend }) {
      await queueCompletion({ device, backend })
      backend.services.mediaStore.upload = (_file, { onProgress }) => new Promise(() => onProgress(0.64))
    },
  })

  expect(screen.getByText('Completion pending')).toBeOnTheScreen()
  expect(await screen.findByRole('progressbar', { name: 'Uploading the photo' })).toHaveAccessibilityValue({ now: 64 })
  expect(screen.getByRole('button', { name: 'Change status' })).toBeDisabled()
  expect(screen.getByRole('button', { name: 'Mark complete' })).toBeDisabled()
})

describe('a producer', () => {
  test('reassigns from the version that was on screen when the sheet opened', async () => {
    const { changeItem, getRequests } = await renderItemDetail()
    await pressControl('Reassign')
    await pressControl('Theo Brandt', 'checkbox')

    await changeItem({ assigneeIds: ['diego'] })
    await pressControl('Save · 2 people')

    expect(getRequests()).toMatchObject([
      { kind: 'assignItem', baseVersion: 3, payload: { assigneeIds: ['dana', 'theo'] } },
    ])
  })

  test('sends nothing when the assignees are saved unchanged', async () => {
    const { getRequests } = await renderItemDetail()

    await pressControl('Reassign')
    await pressControl('Save · 1 person')

    expect(screen.queryByRole('header', { name: 'Assignees' })).toBeNull()
    expect(getRequests()).toEqual([])
  })

  test.each([
    ['Flag for attention', true],
    ['Clear attention flag', false],
  ])('presses "%s"', async (buttonName, needsAttention) => {
    const { getRequests } = await renderItemDetail({ item: { needsAttention: !needsAttention } })

    await pressControl(buttonName)

    expect(getRequests()).toMatchObject([{ kind: 'setNeedsAttention', baseVersion: 3, payload: { needsAttention } }])
  })

  test('reopens a done item', async () => {
    const { getRequests } = await renderItemDetail({ item: { status: 'done' } })

    await pressControl('Reopen item')

    expect(getRequests()).toMatchObject([{ kind: 'reopenItem', baseVersion: 3 }])
    expect(screen.getByText('In progress')).toBeOnTheScreen()
  })

  test('deletes their own quick item and leaves the screen', async () => {
    const { getRequests } = await renderItemDetail({ item: OWN_QUICK_ITEM })

    await pressControl('More actions')
    await pressControl('Delete item')

    expect(getRequests()).toMatchObject([{ kind: 'deleteQuickItem', baseVersion: 3 }])
    expect(screen.getByRole('header', { name: 'Your events' })).toBeOnTheScreen()
  })

  test.each([
    ['a planned item', { source: 'web', createdBy: 'maya' }],
    ['another producer’s quick item', { source: 'onsite', createdBy: 'priya' }],
    ['a quick item that was once completed', { ...OWN_QUICK_ITEM, hasBeenCompleted: true }],
  ])('cannot delete %s', async (_description, item) => {
    await renderItemDetail({ item })

    await pressControl('More actions')

    expect(screen.getByRole('button', { name: 'Delete item' })).toBeDisabled()
  })
})

test.each([
  ['crew_lead', 'in_progress'],
  ['crew_lead', 'done'],
  ['vendor', 'in_progress'],
  ['team', 'done'],
])('role %s has none of the producer’s controls on an item that is %s', async (role, status) => {
  await renderItemDetail({ role, item: { status } })

  expect(screen.getByText('#14 · Northlight Summit')).toBeOnTheScreen()
  expect(screen.queryAllByRole('button', { name: /Reassign|Flag for attention|More actions|Reopen item/ })).toEqual([])
})
