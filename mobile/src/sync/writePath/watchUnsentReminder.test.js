// The local notification about unsent changes.
import { addComment } from '../../../../tests/support/writePath/actionInputs.js'
import {
  advanceTime,
  createWritePathHarness,
  USER_ID,
} from '../../../../tests/support/writePath/createWritePathHarness.js'

function setActive(phone, isActive) {
  phone.device.appState.setActive(isActive)
  return advanceTime()
}

async function leaveAppWithUnsentComment() {
  const phone = await createWritePathHarness()
  await phone.enqueue(addComment('comment-1'))
  await setActive(phone, false)
  return phone
}

test('is scheduled for two minutes after leaving the app with an unsent change', async () => {
  const phone = await leaveAppWithUnsentComment()

  expect(phone.device.push.getReminder()).toMatchObject({
    delaySeconds: 120,
    data: { type: 'unsent_changes', userId: USER_ID },
  })
})

test('is scheduled for a change that is queued in the background', async () => {
  const phone = await createWritePathHarness()
  await setActive(phone, false)
  expect(phone.device.push.getReminder()).toBeNull()

  await phone.enqueue(addComment('comment-1'))

  expect(phone.device.push.getReminder()).not.toBeNull()
})

test('is not scheduled for a read flag', async () => {
  const phone = await createWritePathHarness()
  await phone.queue.markNotificationRead('mention-1')

  await setActive(phone, false)

  expect(phone.device.push.getReminder()).toBeNull()
})

test.each([
  ['the change is sent meanwhile', (phone) => phone.requests[0].resolve()],
  ['the user returns', (phone) => setActive(phone, true)],
  ['the app is launched again', (phone) => phone.restart()],
])('is cancelled when %s', async (description, triggerEvent) => {
  const phone = await leaveAppWithUnsentComment()

  await triggerEvent(phone)

  expect(phone.device.push.getReminder()).toBeNull()
})
