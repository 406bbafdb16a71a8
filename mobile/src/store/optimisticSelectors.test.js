// What the screens show for unsent, failed and confirmed actions.
import {
  addComment,
  addFile,
  changeStatus,
  completeItem,
  createQuickItem,
  editComment,
  setEntryDone,
} from '../../../tests/support/writePath/actionInputs.js'
import {
  createWritePathHarness,
  EVENT_ID,
  ITEM_ID,
  OTHER_ITEM_ID,
  REPLY,
  USER_ID,
} from '../../../tests/support/writePath/createWritePathHarness.js'
import {
  selectChecklist,
  selectComments,
  selectFiles,
  selectItem,
  selectItems,
  selectOpenItemCount,
} from './optimisticSelectors.js'
import { selectItemActions, selectUnsentCounts } from './queueSelectors.js'
import { selectStoredItems } from './storedSelectors.js'

let phone
const getItem = () => phone.select(selectItem, EVENT_ID, ITEM_ID)
const getItems = () => phone.select(selectItems, EVENT_ID)

beforeEach(async () => {
  phone = await createWritePathHarness()
})

describe('an item', () => {
  test.each([
    [
      { kind: 'changeStatus', payload: { status: 'blocked', blockedReason: 'No lift' } },
      { status: 'blocked', blockedReason: 'No lift' },
    ],
    [completeItem(null, 'Done early'), { status: 'done', completedBy: USER_ID, completionNote: 'Done early' }],
    [{ kind: 'reopenItem' }, { status: 'in_progress', completedAt: null }],
    [{ kind: 'assignItem', payload: { assigneeIds: ['user-2'] } }, { assigneeIds: ['user-2'] }],
    [{ kind: 'setNeedsAttention', payload: { needsAttention: true } }, { needsAttention: true }],
    [addComment('comment-1'), { status: 'todo' }],
  ])('is pending and shows the effect of %j', async (input, expectedFields) => {
    const action = await phone.enqueue(input)

    expect(getItem()).toMatchObject({ ...expectedFields, syncState: 'pending', actionId: action.id })
  })

  test('is done with a photo only once the server confirms', async () => {
    const file = await phone.stagePhoto()
    const action = await phone.enqueue(completeItem(file, 'At trim'))
    await phone.uploads[0].resolve()
    expect(getItem()).toMatchObject({
      status: 'todo',
      pendingCompletion: { actionId: action.id, file, note: 'At trim' },
    })

    await phone.requests[0].resolve()

    expect(getItem()).toMatchObject({
      status: 'done',
      pendingCompletion: undefined,
      completionThumbnailKey: `events/${EVENT_ID}/items/${ITEM_ID}/${USER_ID}/${file.id}/thumbnail`,
    })
    expect(getItem().syncState).toBeUndefined()
  })

  test('keeps the baseVersion of a pending action that hides a newer change', async () => {
    await phone.enqueue(changeStatus('in_progress'))

    phone.receiveItem({ status: 'blocked', version: 5 })

    expect(getItem()).toMatchObject({ status: 'in_progress', version: 3 })
  })

  test("shows the server's values and version after a conflict", async () => {
    const action = await phone.enqueue(changeStatus('in_progress'))
    await phone.enqueue(changeStatus('todo'))
    phone.receiveItem({ status: 'blocked', version: 5 })

    await phone.requests[0].reject('version_conflict', { version: 5 })

    expect(getItem()).toMatchObject({ status: 'blocked', version: 5, syncState: 'failed', actionId: action.id })
    expect(phone.select(selectUnsentCounts)).toEqual({ pendingCount: 1, failedCount: 1 })
  })

  test('keeps the effect of an action that failed only for network reasons', async () => {
    await phone.enqueue(changeStatus('in_progress'))

    await phone.failAttempts(10)

    expect(getItem()).toMatchObject({ status: 'in_progress', syncState: 'failed' })
  })

  test("shows a teammate's later change over a confirmed action", async () => {
    await phone.enqueue(changeStatus('in_progress'))
    await phone.requests[0].resolve()

    phone.receiveItem({ status: 'blocked', version: 5, updatedAt: REPLY.updatedAt + 1 })

    expect(getItem()).toMatchObject({ status: 'blocked', version: 5 })
  })

  test('is hidden by a pending deletion and returns when it fails', async () => {
    await phone.enqueue({ kind: 'deleteQuickItem' })
    expect(getItems()).toMatchObject([{ id: OTHER_ITEM_ID }])

    await phone.failAttempts(10)

    expect(getItems()).toMatchObject([{ id: ITEM_ID, syncState: 'failed' }, { id: OTHER_ITEM_ID }])
  })
})

describe('an unsent quick item', () => {
  beforeEach(() => phone.enqueue(createQuickItem('quick-1', { startsAt: 5000, assigneeIds: [USER_ID] })))

  test('is on the board in card order', () => {
    expect(getItems()).toMatchObject([
      { id: 'quick-1', itemNumber: null, status: 'todo', version: 1, createdBy: USER_ID },
      { id: ITEM_ID },
      { id: OTHER_ITEM_ID },
    ])
  })

  test('counts as an open item once, also when its snapshot precedes the reply', () => {
    expect(phone.select(selectOpenItemCount, EVENT_ID)).toBe(1)

    phone.receiveRecords('assignedItems', EVENT_ID, [{ id: 'quick-1', status: 'todo', assigneeIds: [USER_ID] }])

    expect(phone.select(selectOpenItemCount, EVENT_ID)).toBe(1)
  })

  test('is hidden when the membership is removed', () => {
    phone.receiveRecords('memberships', USER_ID, [])

    expect(getItems()).toEqual([])
  })
})

test('a completion lowers the open item count once, also when its snapshot precedes the reply', async () => {
  phone.receiveItem({ assigneeIds: [USER_ID] })
  phone.receiveRecords('assignedItems', EVENT_ID, [getItem()])

  await phone.enqueue(completeItem(null))
  expect(phone.select(selectOpenItemCount, EVENT_ID)).toBe(0)

  phone.receiveRecords('assignedItems', EVENT_ID, [])
  expect(phone.select(selectOpenItemCount, EVENT_ID)).toBe(0)
})

test('the checklist shows ticked, renamed, deleted and added entries', async () => {
  await phone.enqueue(setEntryDone('entry-1'))
  await phone.enqueue({ kind: 'renameChecklistEntry', payload: { entryId: 'entry-2', text: 'Renamed' } })
  await phone.enqueue({ kind: 'deleteChecklistEntry', payload: { entryId: 'entry-3' } })
  await phone.enqueue({ kind: 'addChecklistEntry', payload: { entryId: 'entry-4', text: 'Added', sortOrder: 3 } })

  expect(phone.select(selectChecklist, ITEM_ID)).toMatchObject([
    { id: 'entry-1', done: true, doneByName: 'Maya', syncState: 'pending' },
    { id: 'entry-2', text: 'Renamed' },
    { id: 'entry-4', text: 'Added', done: false },
  ])
})

test('an unsent comment can be edited and deleted', async () => {
  await phone.enqueue(addComment('comment-1'))
  await phone.enqueue(editComment('comment-1', 'Edited'))
  expect(phone.select(selectComments, ITEM_ID)).toMatchObject([{ authorName: 'Maya', body: 'Edited' }])

  const deletion = await phone.enqueue({ kind: 'deleteComment', payload: { commentId: 'comment-1' } })

  expect(phone.select(selectComments, ITEM_ID)).toMatchObject([{ body: '', deletedAt: deletion.createdAt }])
})

test('a refused file stays in the list with its local copy', async () => {
  const file = await phone.stagePhoto()
  await phone.enqueue(addFile(file))

  await phone.uploads[0].reject('no_access')

  expect(phone.select(selectFiles, ITEM_ID)).toMatchObject([
    { path: file.path, uploadState: 'failed', syncState: 'failed' },
  ])
})

describe('identity', () => {
  test('the board is the stored array while the event has no actions', () => {
    expect(getItems()).toBe(phone.select(selectStoredItems, EVENT_ID))
  })

  test.each([
    ['a remote change to', () => phone.receiveItem({ id: OTHER_ITEM_ID, status: 'done' })],
    ['an action on', () => phone.enqueue(addComment('comment-1'), { itemId: OTHER_ITEM_ID })],
  ])(
    '%s another item keeps an item with actions, its checklist and its actions',
    async (description, changeOtherItem) => {
      await phone.enqueue(setEntryDone('entry-1'))
      const selectValues = () => [
        getItems()[0],
        getItem(),
        phone.select(selectChecklist, ITEM_ID),
        phone.select(selectItemActions, ITEM_ID),
      ]
      const previousValues = selectValues()

      await changeOtherItem()

      selectValues().forEach((value, index) => expect(value).toBe(previousValues[index]))
    },
  )

  test('upload progress keeps the board', async () => {
    await phone.enqueue(completeItem(await phone.stagePhoto()))
    const previousItems = getItems()

    phone.uploads[0].onProgress(0.5)

    expect(getItems()).toBe(previousItems)
  })

  test('a tick keeps the other entries', async () => {
    await phone.enqueue(setEntryDone('entry-1'))
    const previousEntries = phone.select(selectChecklist, ITEM_ID)

    await phone.enqueue(setEntryDone('entry-2'))

    const entries = phone.select(selectChecklist, ITEM_ID)
    expect(entries.map((entry, index) => entry === previousEntries[index])).toEqual([true, false, true])
  })
})
