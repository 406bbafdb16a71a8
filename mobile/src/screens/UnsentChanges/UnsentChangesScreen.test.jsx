// Tests Unsent Changes and FailedActionCard with the real queue.
import { AppError } from '@rigday/domain'
import { screen, waitFor } from '@testing-library/react-native'
import { buildItemDocument, EVENT_ID, NOW_MS } from '../../../../tests/support/native/documents.js'
import { createPhotoPick, withPreviousLaunch } from '../../../../tests/support/native/previousLaunch.js'
import { applyAndFlush, pressControl, renderApp } from '../../../../tests/support/native/renderApp.js'

const NOTE = 'At 24 ft, motors locked out'
const TARGET = { eventId: EVENT_ID, itemId: 'truss', baseVersion: 1 }
const BLOCKED_CONFLICT = {
  version: 2,
  status: 'blocked',
  change: {
    type: 'status_changed',
    data: { from: 'in_progress', to: 'blocked' },
    actorName: 'Diego Ruiz',
    createdAt: NOW_MS,
  },
}

async function enqueueCompletion({ attachments, queue }, device, itemId = TARGET.itemId) {
  const file = await attachments.stagePhoto(createPhotoPick(device))
  await queue.enqueueAction({ ...TARGET, itemId, kind: 'completeItem', payload: { note: NOTE, file } })
}

function enqueueStatusChange({ queue }) {
  return queue.enqueueAction({ ...TARGET, kind: 'changeStatus', payload: { status: 'in_progress' } })
}

async function renderPendingAction(enqueueAction) {
  const app = await renderApp({
    route: { name: 'UnsentChanges' },
    documents: { 'items/truss': buildItemDocument() },
    beforeLaunch: withPreviousLaunch(enqueueAction),
  })
  await waitFor(() => expect(app.backend.calls).toHaveLength(1))
  return app
}

async function renderFailedAction(enqueueAction, reason, details) {
  const app = await renderPendingAction(enqueueAction)
  await applyAndFlush(() => app.backend.calls[0].reject(new AppError(reason, 'Refused by the test', details)))
  return app
}

test('lists an action as pending until the server confirms it', async () => {
  const { backend } = await renderPendingAction(enqueueStatusChange)
  expect(screen.getByRole('button', { name: /^Move to In progress.*Pending$/ })).toBeOnTheScreen()

  await applyAndFlush(() => backend.calls[0].resolve({ updatedAt: NOW_MS + 1 }))

  expect(screen.getByText('Everything is sent')).toBeOnTheScreen()
})

test('discards a pending action from its menu, without a question when it holds no photo or text', async () => {
  const { device } = await renderPendingAction(enqueueStatusChange)

  await pressControl(/Pending$/)
  await pressControl('Discard')

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen()
  expect(device.dialogs.requests).toEqual([])
})

test('names the photo and the other changes that discarding a quick item deletes', async () => {
  const payload = {
    title: 'Extra chairs',
    locationId: 'hall-a',
    startsAt: null,
    endsAt: null,
    assigneeIds: [],
    tags: [],
  }
  const { device } = await renderFailedAction(async (session, previousDevice) => {
    await session.queue.enqueueAction({ ...TARGET, itemId: 'chairs', kind: 'createQuickItem', payload })
    await enqueueCompletion(session, previousDevice, 'chairs')
  }, 'unknown_location')

  await pressControl('Discard')

  expect(device.dialogs.requests).toMatchObject([
    { title: 'Discard your photo and text?', message: expect.stringContaining('also discards 1 other change') },
  ])
})

describe('after a conflict', () => {
  test('says who changed what, and that the photo and note are kept', async () => {
    await renderFailedAction(enqueueCompletion, 'version_conflict', BLOCKED_CONFLICT)

    expect(screen.getByText('Updated by someone else – review and retry')).toBeOnTheScreen()
    expect(
      screen.getByText('Diego Ruiz moved it to Blocked at 10:42 AM. Your photo and note are kept.'),
    ).toBeOnTheScreen()
  })

  test('opens the item for review', async () => {
    await renderFailedAction(enqueueCompletion, 'version_conflict', BLOCKED_CONFLICT)

    await pressControl(/^Complete with photo/)

    expect(await screen.findByRole('tab', { name: /Activity/ })).toBeOnTheScreen()
  })

  test('Retry sends the same completion on the reviewed version', async () => {
    const { backend } = await renderFailedAction(enqueueCompletion, 'version_conflict', BLOCKED_CONFLICT)

    await pressControl('Retry')

    expect(backend.calls[1].request).toMatchObject({ baseVersion: 2, payload: backend.calls[0].request.payload })
  })

  test('adds the photo to Files and the note to Comments when someone else completed first', async () => {
    const { backend } = await renderFailedAction(enqueueCompletion, 'version_conflict', {
      version: 2,
      status: 'done',
      change: null,
    })

    await pressControl('Add photo to Files')

    expect(backend.calls.slice(1).map((call) => call.request)).toMatchObject([
      { kind: 'addComment', payload: { body: NOTE } },
      { kind: 'addFile', payload: { file: backend.calls[0].request.payload.file } },
    ])
  })

  test.each([
    [false, 1],
    [true, 0],
  ])('Discard asks first, and the answer %s leaves %i photos', async (answer, expectedPhotoCount) => {
    const { device } = await renderFailedAction(enqueueCompletion, 'version_conflict', BLOCKED_CONFLICT)
    device.dialogs.setAnswer(answer)

    await pressControl('Discard')

    expect(device.dialogs.requests).toMatchObject([{ title: 'Discard your photo and text?' }])
    expect(await device.fileStorage.list('uploads/maya')).toHaveLength(expectedPhotoCount)
  })
})

describe('after the item was deleted', () => {
  async function renderOrphanedAction(enqueueAction) {
    const app = await renderFailedAction(enqueueAction, 'not_found', { recordType: 'item' })
    await applyAndFlush(() => app.backend.deleteDocument('items/truss'))
    return app
  }

  test('shows the text for copying, and no Retry', async () => {
    await renderOrphanedAction(enqueueCompletion)

    expect(screen.getByText(NOTE)).toHaveProp('selectable', true)
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen()
  })

  test('opens the photo in the viewer', async () => {
    await renderOrphanedAction(enqueueCompletion)

    await pressControl('Open your photo')

    expect(await screen.findByLabelText('Truss.jpg')).toBeOnTheScreen()
  })

  test('opens a document in another app', async () => {
    const { device } = await renderOrphanedAction(async ({ attachments, queue }, previousDevice) => {
      const file = await attachments.stageDocument({
        ...createPhotoPick(previousDevice),
        name: 'Rider.pdf',
        mimeType: 'application/pdf',
      })
      await queue.enqueueAction({ ...TARGET, kind: 'addFile', payload: { file } })
    })

    await pressControl('Open your file')

    expect(device.sharing.openedFiles).toMatchObject([{ name: 'Rider.pdf', mimeType: 'application/pdf' }])
  })
})
