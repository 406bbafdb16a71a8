// The actions that change an item's status, completion, assignees and attention flag.
import {
  createTestItem,
  event,
  lead,
  nonMember,
  otherEvent,
  producer,
  readItem,
  readItemRecords,
  sendAction,
  teamMember,
  uploadFile,
  vendor,
} from './support/isolatedBackend.js'

async function completeWithPhoto(user, item, fields) {
  const file = await uploadFile(user, item)
  await sendAction(user, item, { kind: 'completeItem', payload: { note: 'At trim', file }, ...fields })
  return file
}

describe('changeStatus', () => {
  test('stores and logs the reason for a block', async () => {
    const item = await createTestItem(event, { status: 'in_progress' })

    await sendAction(lead, item, { kind: 'changeStatus', payload: { status: 'blocked', blockedReason: 'No lift' } })

    expect(await readItem(item)).toMatchObject({ status: 'blocked', blockedReason: 'No lift' })
    expect(await readItemRecords(item, 'activity', { version: 2 })).toMatchObject([
      {
        type: 'status_changed',
        data: { from: 'in_progress', to: 'blocked', blockedReason: 'No lift' },
        eventId: event.id,
        actorId: lead.id,
        actorName: 'Diego Ruiz',
      },
    ])
  })

  test('clears the reason when the item leaves blocked', async () => {
    const item = await createTestItem(event, { status: 'blocked', blockedReason: 'No lift' })

    await sendAction(lead, item, { kind: 'changeStatus', payload: { status: 'in_progress', blockedReason: 'No lift' } })

    expect(await readItem(item)).toMatchObject({ status: 'in_progress', blockedReason: null })
  })
})

test.each([
  ['changeStatus', 'todo', 'blocked', { status: 'blocked' }],
  ['changeStatus', 'blocked', 'todo', { status: 'todo' }],
  ['changeStatus', 'done', 'in_progress', { status: 'in_progress' }],
  ['completeItem', 'done', 'done', { file: null }],
  ['reopenItem', 'todo', 'in_progress', {}],
])('refuses %s from %s to %s', async (kind, from, to, payload) => {
  const item = await createTestItem(event, { status: from })

  await expect(sendAction(producer, item, { kind, payload })).rejects.toMatchObject({
    reason: 'invalid_transition',
    details: { from, to },
  })
})

test.each([
  ['changeStatus', { status: 'in_progress' }],
  ['changeStatus', { status: 'blocked', blockedReason: 'No lift' }],
  ['reopenItem', { status: 'in_progress' }],
])('%s to the status of an item with %j succeeds and changes nothing', async (kind, fields) => {
  const { checklist, ...item } = await createTestItem(event, fields)

  await sendAction(producer, item, { kind, payload: { status: item.status } })

  expect(await readItem(item)).toEqual(item)
})

test('changeStatus replaces the reason of an item that is already blocked', async () => {
  const item = await createTestItem(event, { status: 'blocked', blockedReason: 'No lift' })

  await sendAction(lead, item, { kind: 'changeStatus', payload: { status: 'blocked', blockedReason: 'No power' } })

  expect(await readItem(item)).toMatchObject({ blockedReason: 'No power', version: 2 })
})

describe('completeItem', () => {
  test('records the completion and clears the attention flag and the block', async () => {
    const item = await createTestItem(event, { status: 'blocked', blockedReason: 'No lift', needsAttention: true })

    await completeWithPhoto(lead, item, { ageMs: 60_000 })

    const [photo] = await readItemRecords(item, 'files', { kind: 'completion' })
    const [entry] = await readItemRecords(item, 'activity', { type: 'completed' })
    expect(entry.data).toEqual({ note: 'At trim', fileId: photo.id, thumbnailKey: photo.thumbnailKey })
    expect(await readItem(item)).toMatchObject({
      status: 'done',
      needsAttention: false,
      blockedReason: null,
      completedAt: entry.createdAt,
      completedBy: lead.id,
      completionNote: 'At trim',
      completionPhotoFileId: photo.id,
      completionThumbnailKey: photo.thumbnailKey,
    })
  })

  test('needs a photo when the event requires one', async () => {
    const request = sendAction(lead, await createTestItem(event), { kind: 'completeItem', payload: { file: null } })

    await expect(request).rejects.toMatchObject({ reason: 'photo_required' })
  })

  test('does not accept a document as the photo', async () => {
    const item = await createTestItem(event)
    const file = await uploadFile(lead, item, { mimeType: 'application/pdf' })

    await expect(sendAction(lead, item, { kind: 'completeItem', payload: { file } })).rejects.toMatchObject({
      reason: 'photo_required',
    })
  })

  test('needs no photo when the event allows that', async () => {
    const item = await createTestItem(otherEvent)

    await sendAction(nonMember, item, { kind: 'completeItem', payload: { file: null } })

    expect(await readItem(item)).toMatchObject({ status: 'done', completionPhotoFileId: null })
  })

  test('a second completion conflicts, and its photo can be added to Files without another upload', async () => {
    const item = await createTestItem(event)
    const firstPhoto = await completeWithPhoto(lead, item)
    const payload = { file: await uploadFile(teamMember, item) }

    await expect(sendAction(teamMember, item, { kind: 'completeItem', payload })).rejects.toMatchObject({
      reason: 'version_conflict',
      details: { status: 'done', change: { type: 'completed', actorName: 'Diego Ruiz' } },
    })
    await sendAction(teamMember, item, { kind: 'addFile', payload })

    expect(await readItem(item)).toMatchObject({ completionPhotoFileId: firstPhoto.id })
    expect(await readItemRecords(item, 'files')).toHaveLength(2)
  })
})

test('reopenItem clears the completion and keeps its photo in Files', async () => {
  const item = await createTestItem(event)
  const photo = await completeWithPhoto(producer, item)

  await sendAction(producer, item, { kind: 'reopenItem' })

  expect(await readItem(item)).toMatchObject({
    status: 'in_progress',
    hasBeenCompleted: true,
    completedAt: null,
    completedBy: null,
    completionNote: null,
    completionPhotoFileId: null,
    completionThumbnailKey: null,
  })
  expect(await readItemRecords(item, 'files')).toMatchObject([{ id: photo.id }])
})

test('deleteFile refuses the completion photo until the item is reopened', async () => {
  const item = await createTestItem(event)
  const deletion = { kind: 'deleteFile', payload: { fileId: (await completeWithPhoto(producer, item)).id } }

  await expect(sendAction(producer, item, deletion)).rejects.toMatchObject({ reason: 'completion_photo_in_use' })
  await sendAction(producer, item, { kind: 'reopenItem' })
  await sendAction(producer, item, deletion)

  expect(await readItemRecords(item, 'files')).toEqual([])
})

describe('assignItem', () => {
  const assignUsers = (item, users) =>
    sendAction(producer, item, { kind: 'assignItem', payload: { assigneeIds: users.map(({ id }) => id) } })

  test('replaces the assignees and logs the difference by name', async () => {
    const item = await createTestItem(event, { assigneeIds: [lead.id, teamMember.id] })

    await assignUsers(item, [lead, vendor])

    expect(await readItem(item)).toMatchObject({ assigneeIds: [lead.id, vendor.id] })
    expect(await readItemRecords(item, 'activity', { type: 'assigned' })).toMatchObject([
      { data: { addedNames: ['Dana Whitfield'], removedNames: ['Theo Brandt'] } },
    ])
  })

  test('refuses to add a member of another event', async () => {
    await expect(assignUsers(await createTestItem(event), [lead, nonMember])).rejects.toMatchObject({
      reason: 'unknown_member',
      details: { userId: nonMember.id },
    })
  })

  test('accepts a list that keeps an assignee who has left the event', async () => {
    const item = await createTestItem(event, { assigneeIds: [nonMember.id] })

    await assignUsers(item, [nonMember, lead])

    expect(await readItem(item)).toMatchObject({ assigneeIds: [nonMember.id, lead.id] })
  })
})

test('setNeedsAttention sets and logs the flag', async () => {
  const item = await createTestItem(event)
  const payload = { needsAttention: true }

  await sendAction(producer, item, { kind: 'setNeedsAttention', payload })

  expect(await readItem(item)).toMatchObject({ needsAttention: true, version: 2 })
  expect(await readItemRecords(item, 'activity', { type: 'attention_changed' })).toMatchObject([{ data: payload }])
})
