// The data, size and collapse key of a push.
import { createPushMessage } from './createPushMessage.js'

function createMessage(fields) {
  const notification = { id: 'n1', userId: 'maya', type: 'mention', eventId: 'show', itemId: 'truss' }
  return createPushMessage({ ...notification, title: 'Title', text: 'Text', ...fields })
}

test('carries the ids that open the item', () => {
  expect(createMessage().data).toEqual({
    notificationId: 'n1',
    userId: 'maya',
    type: 'mention',
    eventId: 'show',
    itemId: 'truss',
  })
})

test('omits a null itemId, because FCM accepts only strings', () => {
  expect(createMessage({ type: 'assigned_event', itemId: null }).data).not.toHaveProperty('itemId')
})

test.each(['李', '🎪', '"', '\u0001', '\ud83c'])('fits in 4,096 bytes when the text repeats %j', (character) => {
  const longId = 'i'.repeat(128)
  const text = character.repeat(2000)

  const message = createMessage({ title: text, text, userId: longId, eventId: longId, itemId: longId })

  expect(Buffer.byteLength(JSON.stringify(message))).toBeLessThan(3600)
})

test('cuts long text between characters and marks the cut', () => {
  expect(createMessage({ text: `a${'🎪'.repeat(1000)}` }).body).toBe(`a${'🎪'.repeat(249)}…`)
})

test.each([
  ['a redelivered mention', true, 'mention', {}],
  ['another mention on the item', false, 'mention', { id: 'n2' }],
  ['another assignment in the event', true, 'assigned_item', { id: 'n2', itemId: 'chairs' }],
  ['an assignment in another event', false, 'assigned_item', { id: 'n2', eventId: 'gala' }],
  ['another alert about the item', true, 'attention', { id: 'n2' }],
  ['an alert about another item', false, 'attention', { id: 'n2', itemId: 'chairs' }],
])('%s replaces the earlier push: %s', (_, isReplacement, type, laterFields) => {
  expect(createMessage({ type, ...laterFields }).collapseKey === createMessage({ type }).collapseKey).toBe(
    isReplacement,
  )
})
