// Comment actions, and the trigger that notifies mentioned members.
import { handleCommentWritten } from '../../../backend/src/triggers/handleCommentWritten.js'
import {
  captureWrite,
  createTestItem,
  deleteTestItem,
  event,
  lead,
  nonMember,
  producer,
  readItemRecords,
  readRecord,
  readRecords,
  sendAction,
  teamMember,
  updateTestItem,
  vendor,
} from './support/isolatedBackend.js'
import { buildComment } from './support/requests.js'

const commentId = 'first'

let item

beforeEach(async () => {
  item = await createTestItem(event, { title: 'Fly the truss', assigneeIds: [vendor.id] })
})

const sendComment = (kind, fields) => sendAction(lead, item, { kind, payload: buildComment({ commentId, ...fields }) })
const readComment = () => readRecord(`items/${item.id}/comments`, commentId)

describe('actions', () => {
  test('addComment stores the comment with its author, and logs it', async () => {
    const { updatedAt } = await sendComment('addComment', { body: 'On it' })

    expect(await readComment()).toMatchObject({
      body: 'On it',
      authorId: lead.id,
      authorName: 'Diego Ruiz',
      editedAt: null,
      updatedAt,
    })
    expect(await readItemRecords(item, 'activity', { type: 'commented' })).toMatchObject([{ data: { commentId } }])
  })

  test('addComment drops mentions of users who cannot read the item', async () => {
    await updateTestItem(item, { assigneeIds: [] })

    await sendComment('addComment', { mentionIds: [nonMember.id, vendor.id, producer.id] })

    expect(await readComment()).toMatchObject({ mentionIds: [producer.id] })
  })

  test("addComment does not overwrite another author's comment", async () => {
    await sendComment('addComment')

    const request = sendAction(producer, item, { kind: 'addComment', payload: buildComment({ commentId }) })

    await expect(request).rejects.toMatchObject({ reason: 'already_exists' })
    expect(await readComment()).toMatchObject({ authorId: lead.id })
  })

  test('editComment replaces the text and mentions and marks the comment as edited', async () => {
    await sendComment('addComment', { mentionIds: [producer.id] })

    await sendComment('editComment', { body: 'Done', mentionIds: [vendor.id, nonMember.id] })

    expect(await readComment()).toMatchObject({ body: 'Done', mentionIds: [vendor.id], editedAt: expect.any(Number) })
  })

  test('deleteComment erases the text', async () => {
    await sendComment('addComment', { mentionIds: [producer.id] })

    await sendComment('deleteComment')

    expect(await readComment()).toMatchObject({ body: '', mentionIds: [], deletedAt: expect.any(Number) })
  })

  test('editComment does not restore a deleted comment', async () => {
    await sendComment('addComment')
    await sendComment('deleteComment')

    await expect(sendComment('editComment')).rejects.toMatchObject({ reason: 'not_found' })
  })
})

describe('trigger', () => {
  const captureCommentWrite = (write) =>
    captureWrite(`items/${item.id}/comments/${commentId}`, { itemId: item.id, commentId }, write)
  const captureMentions = (kind, users) =>
    captureCommentWrite(() => sendComment(kind, { mentionIds: users.map(({ id }) => id) }))
  const readNotifications = () => readRecords('notifications', { itemId: item.id })

  test('notifies a mentioned member once, even if delivered twice, and never the author', async () => {
    const triggerEvent = await captureMentions('addComment', [producer, lead])

    await handleCommentWritten(triggerEvent)
    await handleCommentWritten(triggerEvent)

    expect(await readNotifications()).toMatchObject([
      {
        userId: producer.id,
        eventId: event.id,
        type: 'mention',
        title: 'Diego Ruiz mentioned you',
        text: 'Check the rigging',
        context: 'Fly the truss',
        read: false,
      },
    ])
  })

  test('notifies only the members that an edit adds', async () => {
    await sendComment('addComment', { mentionIds: [producer.id] })

    await handleCommentWritten(await captureMentions('editComment', [producer, teamMember]))

    expect(await readNotifications()).toMatchObject([{ userId: teamMember.id }])
  })

  test('replaces the text of a notification when its comment is edited', async () => {
    await handleCommentWritten(await captureMentions('addComment', [producer]))
    const editComment = () => sendComment('editComment', { body: 'Rigging is fine', mentionIds: [producer.id] })

    await handleCommentWritten(await captureCommentWrite(editComment))

    expect(await readNotifications()).toMatchObject([{ userId: producer.id, text: 'Rigging is fine' }])
  })

  test.each(['deleteComment', 'editComment'])('deletes the notification when %s removes its mention', async (kind) => {
    await handleCommentWritten(await captureMentions('addComment', [producer]))

    await handleCommentWritten(await captureMentions(kind, []))

    expect(await readNotifications()).toEqual([])
  })

  test('notifies only members when the web writes the comment', async () => {
    const comment = {
      authorId: 'organizer',
      authorName: 'Organizer',
      body: 'Hi',
      mentionIds: [nonMember.id, vendor.id],
    }

    await handleCommentWritten(await captureCommentWrite((reference) => reference.create(comment)))

    expect(await readNotifications()).toMatchObject([{ userId: vendor.id }])
  })

  test.each([
    ['the vendor was unassigned', () => updateTestItem(item, { assigneeIds: [] })],
    ['the comment was deleted', () => sendComment('deleteComment')],
    ['the item was deleted', () => deleteTestItem(item)],
  ])('notifies nobody when it runs after %s', async (_, makeLaterChange) => {
    const triggerEvent = await captureMentions('addComment', [vendor])
    await makeLaterChange()

    await handleCommentWritten(triggerEvent)

    expect(await readNotifications()).toEqual([])
  })
})
