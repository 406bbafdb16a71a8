// How callable failures become reasons.
import { httpsCallable } from 'firebase/functions'
import { createFunctionsClient } from './functionsClient.js'

jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }))

function rejectNextCall(errorFields) {
  httpsCallable.mockReturnValueOnce(() => Promise.reject(Object.assign(new Error('Call failed'), errorFields)))
}

test.each([
  [
    { code: 'functions/aborted', details: { reason: 'version_conflict', version: 4 } },
    { reason: 'version_conflict', details: { version: 4 } },
  ],
  [{ code: 'functions/internal' }, { reason: 'network' }],
  [{ code: 'functions/permission-denied' }, { reason: 'network' }],
])('maps %j to %j', async (errorFields, expected) => {
  rejectNextCall(errorFields)

  await expect(createFunctionsClient({}, {}).call('applyAction', {})).rejects.toMatchObject(expected)
})

test('refreshes the token once after the server has rejected it', async () => {
  const auth = { refreshToken: jest.fn(async () => {}) }
  const functions = createFunctionsClient({}, auth)
  rejectNextCall({ code: 'functions/unauthenticated' })
  httpsCallable.mockReturnValue(async () => ({ data: {} }))

  await expect(functions.call('applyAction', {})).rejects.toMatchObject({ reason: 'unauthenticated' })
  await functions.call('applyAction', {})
  await functions.call('applyAction', {})

  expect(auth.refreshToken).toHaveBeenCalledTimes(1)
})
