// Kills during a photo completion, a wrong clock, and a change of user.
import { jest } from '@jest/globals'
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'
import { addComment, completeItem } from '../../support/writePath/actionInputs.js'
import { createMemoryDevice } from '../../../dev/fakes/createMemoryDevice.js'
import { selectDraft, selectDrafts } from '../../../mobile/src/store/draftsSlice.js'
import { selectUnsentActions } from '../../../mobile/src/store/queueSelectors.js'
import { updateTestItem } from '../../support/fixtures.js'
import { waitUntil } from '../../support/waitUntil.js'
import { dropRequest, deliverRequest } from '../../support/writePath/openPhone.js'
import { readObjectText } from '../../support/writePath/readObjectText.js'
import { createEventClients } from './createEventClients.js'

const PHOTO_CONTENT = 'completion photo'

/** Kills the app 'before' or 'after' the first call of the service method whose first argument contains `argument`. */
function killDuringCall(phone, { timing, serviceName, methodName, argument }) {
  const callMethod = phone.services[serviceName][methodName]
  return new Promise((resolve) => {
    const spy = jest.spyOn(phone.services[serviceName], methodName).mockImplementation(async (...parameters) => {
      if (!parameters[0].includes(argument)) return callMethod(...parameters)
      if (timing === 'after') await callMethod(...parameters)
      spy.mockRestore()
      phone.client.stop()
      resolve()
      // No code of a killed process continues.
      return new Promise(() => {})
    })
  })
}

async function expectOneCompletion({ phone, readItem, readSection, readUserActivity }) {
  await phone.waitUntilSent()
  const files = await readSection('files')
  expect(files).toHaveLength(1)
  expect(await readObjectText(files[0].storageKey)).toBe(PHOTO_CONTENT)
  expect(await readItem()).toMatchObject({ status: 'done', completionPhotoFileId: files[0].id })
  expect(await readUserActivity()).toMatchObject([{ type: 'completed' }])
  await waitUntil(async () => expect(await phone.listStagedFileIds()).toEqual([]))
}

describe('a photo completion is applied once when the app is killed', () => {
  test('before the user confirms it', async () => {
    const fixture = await createEventClients()
    const { phone } = fixture
    await phone.getSession().drafts.setDraft('completion', { file: await phone.stagePhoto(PHOTO_CONTENT) })

    await phone.restart()
    await phone.enqueue(completeItem(phone.select(selectDraft, 'completion').file))

    await expectOneCompletion(fixture)
  })

  test.each([
    ['after', 'the action is stored', 'keyValueStorage', 'setItem', 'queue:'],
    ['after', 'the upload is signed', 'functions', 'call', 'createUploadTarget'],
    ['after', 'the photo is uploaded', 'fileStorage', 'upload', 'original'],
    ['after', 'the thumbnail is uploaded', 'fileStorage', 'upload', 'thumbnail'],
    ['after', 'the server commits', 'functions', 'call', 'applyAction'],
    ['before', 'the local photo is deleted', 'fileStorage', 'remove', 'uploads/'],
  ])('%s %s', async (timing, description, serviceName, methodName, argument) => {
    const fixture = await createEventClients()
    const { phone } = fixture
    const file = await phone.stagePhoto(PHOTO_CONTENT)
    const kill = killDuringCall(phone, { timing, serviceName, methodName, argument })

    phone.enqueue(completeItem(file))
    await kill
    expect(await phone.listStagedFileIds()).toEqual([file.id])
    await phone.restart()

    await expectOneCompletion(fixture)
  })
})

test.each([-millisecondsInDay, millisecondsInDay])(
  'with a clock that is wrong by %i ms, a completion gets the time of the work and later changes arrive',
  async (offsetMs) => {
    const device = createMemoryDevice()
    device.clock.setOffsetMs(offsetMs)
    const { phone, item, readItem } = await createEventClients({ device })
    phone.setOnline(false)
    await phone.enqueue(completeItem(await phone.stagePhoto()))

    // One hour passes on the phone.
    device.clock.setOffsetMs(offsetMs + millisecondsInHour)
    phone.setOnline(true)
    await phone.waitUntilSent()

    const { completedAt, updatedAt } = await readItem()
    expect((updatedAt - completedAt) / millisecondsInHour).toBeCloseTo(1, 1)
    await phone.openItem(item)
    await updateTestItem(item, { status: 'in_progress' })
    await waitUntil(() => expect(phone.getItem().status).toBe('in_progress'))
  },
)

test('another user on the same phone neither sees nor sends the queue, and its owner sends it later', async () => {
  const fixture = await createEventClients()
  const { phone, item, user, teammate } = fixture
  phone.interceptRequest = dropRequest
  await phone.enqueue(completeItem(await phone.stagePhoto(PHOTO_CONTENT)))
  await phone.getSession().drafts.setDraft('comment', { text: 'Private' })
  await phone.client.signOut()

  phone.interceptRequest = deliverRequest
  await phone.client.signIn(teammate.email, teammate.password)
  await phone.openItem(item)
  expect(phone.select(selectUnsentActions)).toEqual([])
  expect(phone.select(selectDrafts)).toEqual({})
  await phone.enqueue(addComment('comment-1'))
  await waitUntil(() => expect(phone.select(selectUnsentActions)).toEqual([]))
  expect((await fixture.readItem()).status).toBe('todo')

  await phone.client.signOut()
  await phone.client.signIn(user.email, user.password)
  await expectOneCompletion(fixture)
})
